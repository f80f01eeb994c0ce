import IconDisc from "@tabler/icons-react-native/IconDisc";
import IconMovie from "@tabler/icons-react-native/IconMovie";
import IconReceipt from "@tabler/icons-react-native/IconReceipt";
import IconScale from "@tabler/icons-react-native/IconScale";
import IconTrendingDown from "@tabler/icons-react-native/IconTrendingDown";
import IconTrendingUp from "@tabler/icons-react-native/IconTrendingUp";
import type { ReactNode } from "react";
import { View } from "react-native";

import { counted, money, numeral } from "@/lib/locale";
import { BigFigure } from "@/ui/big-figure";
import { Card } from "@/ui/card";
import { type IconComponent, Icon } from "@/ui/icon";
import { GUTTER, usePageWidth } from "@/ui/page";
import { palette, tint, type Tone } from "@/ui/palette";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { useTextScale } from "@/ui/text-scale";
import type { Measure } from "@shelf/rules/figures";
import type { Statistics } from "@shelf/rules/statistics";

import { openFigure } from "./figure-link";
import { exactFigure } from "./figure-words";
import type { Scope } from "./marks-of";

const GAP = 12;
/** Room for an icon and "Average" on one line, at the usual text size. */
const NARROWEST_TILE = 110;

interface TileProps {
  icon: IconComponent;
  tone: Tone;
  label: string;
  /** Null when nothing is known, which is not the same as zero. */
  figure: string | null;
  basis: string;
  wide?: boolean;
  onPress?: () => void;
}

function Tile({ icon, tone, label, figure, basis, wide, onPress }: TileProps): ReactNode {
  const row = usePageWidth() - 2 * GUTTER;
  const scale = useTextScale();
  const half = (row - GAP) / 2;
  const width = wide || half < NARROWEST_TILE * scale ? row : half;
  const frame = {
    "aria-label": `${label}: ${figure ?? "not known"}. ${basis}`,
    style: { flexGrow: 1, flexBasis: width === row ? "100%" : "40%" },
  } as const;
  const card = (
    <Card className="grow gap-1" style={{ padding: GAP }}>
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pb-1">
        <View className="rounded-md p-1" style={{ backgroundColor: tint(palette[tone]) }}>
          <Icon glyph={icon} size={14} tone={tone} />
        </View>
        <Text variant="overline">{label}</Text>
      </View>
      <BigFigure size={26} room={width - 2 * GAP - 2} tone={figure === null ? "quiet" : tone}>
        {figure ?? "—"}
      </BigFigure>
      <Text variant="caption">{basis}</Text>
    </Card>
  );
  return onPress ? (
    <Tappable {...frame} onPress={onPress}>
      {card}
    </Tappable>
  ) : (
    <View accessible role="group" {...frame}>
      {card}
    </View>
  );
}

function filmsBasis({ repeatedFilmCount, seriesCount }: Statistics): string {
  const notes = [
    repeatedFilmCount > 0 && `${numeral(repeatedFilmCount)} owned more than once`,
    seriesCount > 0 && `Plus ${numeral(seriesCount)} series`,
  ];
  return notes.filter(Boolean).join("\n") || "Each owned once";
}

export function Tiles({ stats, scope }: { stats: Statistics; scope: Scope }): ReactNode {
  const { itemCount, filmCount, averageValue, currencies, main } = stats;
  const opener = (measure: Measure) => () => openFigure({ ...scope, measure });

  return (
    <View className="flex-row flex-wrap" style={{ gap: GAP }}>
      <Tile
        icon={IconDisc}
        tone="amber"
        label="Items"
        figure={numeral(itemCount)}
        basis={currencies.length > 1 ? "In all currencies" : "On your shelf"}
        onPress={opener("count")}
      />
      <Tile
        icon={IconMovie}
        tone="amber"
        label="Films"
        figure={numeral(filmCount)}
        basis={filmsBasis(stats)}
        onPress={opener("films")}
      />
      <Tile
        icon={IconReceipt}
        tone="info"
        label="Spent"
        figure={main.pricedCount === 0 ? null : money(main.spent, main.currency)}
        basis={`${counted(main.pricedCount, "item")} with a price`}
        onPress={opener("spent")}
      />
      <Tile
        icon={IconScale}
        tone="info"
        label="Average"
        figure={averageValue === null ? null : money(averageValue, main.currency)}
        basis={`Of ${counted(main.valuedCount, "valued item")}`}
      />
      <Tile
        icon={main.gain < 0 ? IconTrendingDown : IconTrendingUp}
        tone={main.gain < 0 ? "danger" : "good"}
        label={main.gain === 0 ? "Gain or loss" : main.gain > 0 ? "Gain" : "Loss"}
        figure={
          main.comparedCount === 0 ? null : exactFigure(main.gain, { ...scope, measure: "gain" })
        }
        basis={
          main.comparedCount === 0
            ? "Needs an item with both a price and an estimate"
            : `Over the ${counted(main.comparedCount, "item")} with both a price and an estimate`
        }
        wide
        onPress={opener("gain")}
      />
    </View>
  );
}
