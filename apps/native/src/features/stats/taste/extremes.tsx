import type { ReactNode } from "react";
import { View } from "react-native";

import { runningTime } from "@/features/film/film-words";
import { ItemTappable } from "@/features/item-list/item-tappable";
import { Card } from "@/ui/card";
import { Cover } from "@/ui/cover";
import { Text } from "@/ui/text";
import { useTextScale } from "@/ui/text-scale";
import { type Extreme, longestFilm, oldestFilm } from "@shelf/rules/statistics/extremes";
import { totalOf } from "@shelf/rules/statistics/figures";
import { copiesIn, select } from "@shelf/rules/statistics/selection";

import { coverage } from "../figures/figure-words";
import type { Scope } from "../figures/scope";

/** Room for "3 h 40 min", at the usual text size. */
const NARROWEST_CARD = 128;

interface CardProps {
  label: string;
  film: Extreme;
  figure: string;
  basis?: string;
}

function ExtremeCard({ label, film, figure, basis }: CardProps): ReactNode {
  return (
    <ItemTappable
      item={film.item}
      aria-label={`${label}: ${film.work.title}, ${figure}${basis ? `. ${basis}` : ""}`}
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
          {basis !== undefined && (
            <Text variant="caption" className="text-center">
              {basis}
            </Text>
          )}
        </View>
      </Card>
    </ItemTappable>
  );
}

export function Extremes({ scope }: { scope: Scope }): ReactNode {
  const { shelf, where } = scope;
  const copies = copiesIn(select(shelf, where, true));
  const runtime = totalOf(shelf, {
    ...scope,
    measure: "runtime",
    where: { ...where, kind: "film" },
  });
  const [oldest, longest] = [oldestFilm(copies), longestFilm(copies)];
  return (
    <View className="flex-row flex-wrap gap-3">
      {oldest && <ExtremeCard label="Oldest" film={oldest} figure={String(oldest.figure)} />}
      {longest && (
        <ExtremeCard
          label="Longest"
          film={longest}
          figure={runningTime(longest.figure)}
          basis={runtime.known < runtime.outOf ? coverage(runtime, "runtime", "films") : undefined}
        />
      )}
    </View>
  );
}
