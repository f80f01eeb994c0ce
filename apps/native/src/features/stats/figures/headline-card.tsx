import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";

import { BigFigure } from "@/ui/big-figure";
import { Card } from "@/ui/card";
import { GUTTER, usePageWidth } from "@/ui/page";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { FORMAT_NAMES } from "@shelf/rules/media";
import type { MeasureName } from "@shelf/rules/statistics/measures";

import { openFigure } from "./figure-link";
import { type Scope, scopeColour } from "./scope";

interface Props {
  scope: Scope;
  measure: MeasureName;
  title: string;
  figure: string;
  basis: string;
  children: ReactNode;
}

/** The one large figure that a view leads with. */
export function HeadlineCard({ scope, measure, title, figure, basis, children }: Props): ReactNode {
  const room = usePageWidth() - 2 * GUTTER - 50;
  const colour = scopeColour(scope);
  const { format } = scope.where;
  const heading = format ? `${title} · ${FORMAT_NAMES[format]}` : title;
  return (
    <Card className="gap-0 p-0">
      <LinearGradient
        colors={[`${colour}38`, `${colour}00`]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.8, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Tappable
        aria-label={`${heading}: ${figure}`}
        accessibilityHint={basis}
        className="px-4 pt-4"
        onPress={() => openFigure({ ...scope, measure })}
      >
        <Text variant="overline" tone="ink">
          {heading}
        </Text>
        <BigFigure size={52} room={room}>
          {figure}
        </BigFigure>
        <Text variant="caption">{basis}</Text>
      </Tappable>
      {children}
    </Card>
  );
}
