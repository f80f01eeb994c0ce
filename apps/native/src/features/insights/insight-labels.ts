import IconAlertTriangle from "@tabler/icons-react-native/IconAlertTriangle";
import IconArrowsExchange from "@tabler/icons-react-native/IconArrowsExchange";
import IconBandage from "@tabler/icons-react-native/IconBandage";
import IconCalendarStats from "@tabler/icons-react-native/IconCalendarStats";
import IconChartPie from "@tabler/icons-react-native/IconChartPie";
import IconCoins from "@tabler/icons-react-native/IconCoins";
import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconDiamond from "@tabler/icons-react-native/IconDiamond";
import IconDisc from "@tabler/icons-react-native/IconDisc";
import IconShield from "@tabler/icons-react-native/IconShield";
import IconTrendingDown from "@tabler/icons-react-native/IconTrendingDown";
import IconTrendingUp from "@tabler/icons-react-native/IconTrendingUp";

import type { IconComponent } from "@/ui/icon";
import type { FindingKind } from "@shelf/rules/insights/finding";

export const INSIGHT_LABELS: Record<FindingKind, { name: string; icon: IconComponent }> = {
  typo: { name: "Worth a check", icon: IconAlertTriangle },
  concentration: { name: "Where the value is", icon: IconChartPie },
  "best-buy": { name: "Best buy", icon: IconTrendingUp },
  "worst-buy": { name: "Worst buy", icon: IconTrendingDown },
  worn: { name: "Handle with care", icon: IconBandage },
  doubles: { name: "Doubles", icon: IconCopy },
  "format-shift": { name: "A change of format", icon: IconArrowsExchange },
  pace: { name: "Spending pace", icon: IconCalendarStats },
  insurance: { name: "For insurance", icon: IconShield },
  worth: { name: "All together", icon: IconCoins },
  "most-valuable": { name: "Top of the shelf", icon: IconDiamond },
  "leading-format": { name: "Formats", icon: IconDisc },
};
