import type { ReactNode } from "react";
import { View } from "react-native";

import { BigFigure } from "@/ui/big-figure";
import { Card } from "@/ui/card";
import { type IconComponent, Icon } from "@/ui/icon";
import { GUTTER, usePageWidth } from "@/ui/page";
import { palette, tint, type Tone } from "@/ui/palette";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { useTextScale } from "@/ui/text-scale";

import { NOT_KNOWN } from "./figure-words";

const GAP = 12;
/** Room for an icon and "Average" on one line, at the usual text size. */
const NARROWEST_TILE = 110;

interface Props {
  icon: IconComponent;
  tone: Tone;
  label: string;
  figure: string;
  basis: string;
  onPress: () => void;
}

export function Tile({ icon, tone, label, figure, basis, onPress }: Props): ReactNode {
  const row = usePageWidth() - 2 * GUTTER;
  const half = (row - GAP) / 2;
  const width = half < NARROWEST_TILE * useTextScale() ? row : half;
  const known = figure !== NOT_KNOWN;
  return (
    <Tappable
      aria-label={`${label}: ${figure}. ${basis}`}
      style={{ flexGrow: 1, flexBasis: width === row ? "100%" : "40%" }}
      onPress={onPress}
    >
      <Card className="grow gap-1" style={{ padding: GAP }}>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pb-1">
          <View className="rounded-md p-1" style={{ backgroundColor: tint(palette[tone]) }}>
            <Icon glyph={icon} size={14} tone={tone} />
          </View>
          <Text variant="overline">{label}</Text>
        </View>
        <BigFigure size={26} room={width - 2 * GAP - 2} tone={known ? tone : "quiet"}>
          {known ? figure : "—"}
        </BigFigure>
        <Text variant="caption">{basis}</Text>
      </Card>
    </Tappable>
  );
}

/** Two to a row, or one where the text is large. */
export function Tiles({ children }: { children: ReactNode }): ReactNode {
  return (
    <View className="flex-row flex-wrap" style={{ gap: GAP }}>
      {children}
    </View>
  );
}
