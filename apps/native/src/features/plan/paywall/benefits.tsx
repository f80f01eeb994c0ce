import IconInfinity from "@tabler/icons-react-native/IconInfinity";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useItemCount } from "@/lib/collection/hooks";
import { numeral } from "@/lib/locale";
import { Icon, type IconComponent } from "@/ui/icon";
import { RowGroup } from "@/ui/rows";
import { Text } from "@/ui/text";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import type { PaywallReason } from "../use-pro-gate";
import type { OwnFigures } from "./own-figures";
import { ReportPage } from "./report-page";

const PICTURE = { width: 36, height: 48 };

function Tile({ glyph }: { glyph: IconComponent }): ReactNode {
  return (
    <View className="items-center justify-center rounded-md bg-amber/15" style={PICTURE}>
      <Icon glyph={glyph} size={20} tone="amber" />
    </View>
  );
}

/** What each of Pro's three benefits means for this shelf. The one that was asked for comes first. */
export function Benefits({
  reason,
  figures,
}: {
  reason: PaywallReason;
  figures: OwnFigures;
}): ReactNode {
  const { totalValue, subjects } = figures;
  const benefits = [
    {
      reason: "limit",
      picture: <Tile glyph={IconInfinity} />,
      name: "Unlimited items",
      detail: `Free holds ${FREE_ITEM_LIMIT}, and you have ${numeral(useItemCount())}`,
    },
    {
      reason: "export",
      picture: <ReportPage figures={figures} height={PICTURE.height} />,
      name: "PDF and CSV export",
      detail: totalValue
        ? `Your ${totalValue} shelf, ready for an insurer`
        : "A report for your insurer",
    },
    {
      reason: "insights",
      picture: <Tile glyph={IconSparkles} />,
      name: "AI insights",
      detail: subjects[0] ? `Advice on your ${subjects[0]}` : "What to sell, buy, watch and insure",
    },
  ].sort((a, b) => Number(b.reason === reason) - Number(a.reason === reason));

  return (
    <RowGroup>
      {benefits.map(({ picture, name, detail }) => (
        <View key={name} accessible className="flex-row items-center gap-3 px-3 py-2">
          <View aria-hidden>{picture}</View>
          <View className="flex-1">
            <Text variant="label">{name}</Text>
            <Text variant="caption">{detail}</Text>
          </View>
        </View>
      ))}
    </RowGroup>
  );
}
