import type { ReactNode } from "react";
import { View } from "react-native";

import { runningTime } from "@/features/film/film-words";
import { ItemTappable } from "@/features/item-list/item-tappable";
import { Card } from "@/ui/card";
import { Cover } from "@/ui/cover";
import { Text } from "@/ui/text";
import { useTextScale } from "@/ui/text-scale";
import { type Extreme, longestFilm, oldestFilm } from "@shelf/rules/statistics/extremes";
import { copiesOf } from "@shelf/rules/statistics/owned-works";

import type { Scope } from "../figures/scope";

/** Room for "3 h 40 min", at the usual text size. */
const NARROWEST_CARD = 128;

function ExtremeCard({
  label,
  film,
  figure,
}: {
  label: string;
  film: Extreme;
  figure: string;
}): ReactNode {
  return (
    <ItemTappable
      item={film.item}
      aria-label={`${label}: ${film.work.title}, ${figure}`}
      style={{ flexGrow: 1, flexBasis: NARROWEST_CARD * useTextScale() }}
    >
      <Card className="grow items-center gap-2 p-3">
        <Text variant="overline">{label}</Text>
        <Cover of={film.work} width={96} />
        <View className="items-center self-stretch">
          <Text variant="heading" tone="amber">
            {figure}
          </Text>
          <Text variant="label" className="text-center">
            {film.work.title}
          </Text>
        </View>
      </Card>
    </ItemTappable>
  );
}

export function Extremes({ scope: { shelf, where } }: { scope: Scope }): ReactNode {
  const copies = copiesOf(shelf).filter(
    ({ item }) => item.format === (where.format ?? item.format),
  );
  const [oldest, longest] = [oldestFilm(copies), longestFilm(copies)];
  return (
    <View className="flex-row flex-wrap gap-3">
      {oldest && <ExtremeCard label="Oldest" film={oldest} figure={String(oldest.figure)} />}
      {longest && (
        <ExtremeCard label="Longest" film={longest} figure={runningTime(longest.figure)} />
      )}
    </View>
  );
}
