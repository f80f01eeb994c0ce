import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconArrowsExchange from "@tabler/icons-react-native/IconArrowsExchange";
import IconBuildingStore from "@tabler/icons-react-native/IconBuildingStore";
import IconCalendarStats from "@tabler/icons-react-native/IconCalendarStats";
import IconCoins from "@tabler/icons-react-native/IconCoins";
import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconDisc from "@tabler/icons-react-native/IconDisc";
import IconPlayerPlay from "@tabler/icons-react-native/IconPlayerPlay";
import IconShield from "@tabler/icons-react-native/IconShield";
import IconTag from "@tabler/icons-react-native/IconTag";
import IconTrendingDown from "@tabler/icons-react-native/IconTrendingDown";
import IconTrendingUp from "@tabler/icons-react-native/IconTrendingUp";
import { router } from "expo-router";

import { editItem } from "@/lib/collection/actions";
import type { IconComponent } from "@/ui/icon";
import type { Insight } from "@shelf/api/schemas/insights";
import type { InsightKind } from "@shelf/rules/insights/kinds";

interface Kind {
  name: string;
  icon: IconComponent;
  /** The label of its button. A plain fact has none. */
  action?: string;
  /** Where the button leads, if not to the insight's own screen. */
  href?: (insight: Insight) => string;
  /** The button beside each item on its own screen. */
  forItem?: { label: string; run: (id: string) => void };
  /** Its items are shown with their price, in place of their value. */
  ofSpending?: true;
}

const EDIT = { label: "Edit", run: (id: string) => router.push(`/item/${id}/edit`) };

export const KINDS: Record<InsightKind, Kind> = {
  typo: {
    name: "Worth a check",
    icon: IconAlertTriangle,
    action: "Check the price",
    href: ({ itemIds }) => `/item/${itemIds[0]}/edit`,
    forItem: EDIT,
    ofSpending: true,
  },
  "for-sale": { name: "For sale now", icon: IconTag, action: "See the listings" },
  doubles: {
    name: "Spare copies",
    icon: IconCopy,
    action: "List for sale",
    forItem: { label: "List", run: (id) => router.push(`/listing/new?item=${id}`) },
  },
  lent: {
    name: "Lent out",
    icon: IconArrowsExchange,
    action: "See what is lent",
    forItem: { label: "Returned", run: (id) => void editItem(id, { lentTo: null }) },
  },
  unwatched: {
    name: "Still unwatched",
    icon: IconPlayerPlay,
    action: "Open tonight's pick",
    href: ({ itemIds }) => `/item/${itemIds[0]}`,
    forItem: { label: "Watched", run: (id) => void editItem(id, { watched: true }) },
    ofSpending: true,
  },
  store: {
    name: "Where to buy",
    icon: IconBuildingStore,
    action: "Open your wishlist",
    href: () => "/wishlist",
    ofSpending: true,
  },
  pace: {
    name: "Spending pace",
    icon: IconCalendarStats,
    action: "Review the purchases",
    ofSpending: true,
  },
  insurance: { name: "For insurance", icon: IconShield, action: "Fill in details", forItem: EDIT },
  unvalued: {
    name: "No value yet",
    icon: IconCoins,
    action: "Add values",
    href: () => "/stats/values",
    forItem: EDIT,
  },
  worn: { name: "Worn", icon: IconAlertTriangle, action: "Check the value", forItem: EDIT },
  concentration: {
    name: "Where the value is",
    icon: IconShield,
    action: "Make the report",
    href: () => "/export",
  },
  "best-buy": { name: "Best buy", icon: IconTrendingUp },
  "worst-buy": { name: "Worst buy", icon: IconTrendingDown },
  "format-shift": { name: "A change of format", icon: IconDisc },
  "most-valuable": { name: "Most valuable", icon: IconCoins },
  worth: { name: "All together", icon: IconCoins },
  "leading-format": { name: "Formats", icon: IconDisc },
};
