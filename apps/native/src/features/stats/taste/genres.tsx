import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Cover } from "@/ui/cover";
import { Section } from "@/ui/section";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { useTextScale } from "@/ui/text-scale";
import type { Work } from "@shelf/rules/contents";
import { genreNames } from "@shelf/rules/genres";
import { breakdownOf, isKnown, totalOf } from "@shelf/rules/statistics/figures";

import type { Mark } from "../charts/mark";
import { marksOf } from "../figures/marks-of";
import { itemsInScope, type Scope, worksMeasure } from "../figures/scope";
import { knownFor } from "./known-for";

const TOP_GENRES = 6;
/** Room for "Documentary", at the usual text size. */
const NARROWEST_TILE = 130;
const TILTED = {
  position: "absolute",
  right: -2,
  bottom: -30,
  transform: [{ rotate: "14deg" }],
} as const;

/** A different work for each genre, as far as they go. */
function examplesOf(genres: readonly Mark[], works: readonly Work[]): (Work | undefined)[] {
  const used = new Set<string>();
  return genres.map(({ key }) => {
    const isOfGenre = ({ genreIds }: Work): boolean => genreNames(genreIds).includes(key);
    const example =
      works.find((work) => !used.has(work.title) && isOfGenre(work)) ?? works.find(isOfGenre);
    if (example) used.add(example.title);
    return example;
  });
}

function GenreTile({ mark, example }: { mark: Mark; example?: Work }): ReactNode {
  return (
    <Tappable
      aria-label={mark.spoken}
      style={{ flexGrow: 1, flexBasis: NARROWEST_TILE * useTextScale() }}
      onPress={mark.open}
    >
      <Card className="grow gap-4 p-3 pb-2">
        {example && (
          <View style={TILTED}>
            <Cover of={example} width={56} />
          </View>
        )}
        <Text variant="label">{mark.name}</Text>
        <Text variant="title" style={{ color: mark.colour }}>
          {mark.shortFigure}
        </Text>
      </Card>
    </Tappable>
  );
}

export function Genres({ scope }: { scope: Scope }): ReactNode {
  const [all, setAll] = useState(false);
  const figure = { ...scope, measure: worksMeasure(scope.shelf) };
  const parts = breakdownOf(scope.shelf, figure, "genre");
  const marks = marksOf(parts.filter(isKnown), figure, "genre");
  if (marks.length === 0) return null;

  const shown = marks.slice(0, all ? undefined : TOP_GENRES);
  const examples = examplesOf(
    shown,
    itemsInScope(scope).flatMap(({ contents }) => contents),
  );
  const known = knownFor(parts, totalOf(scope.shelf, figure), figure.measure);
  return (
    <Section
      title="Genres"
      caption={
        known ? `${known}. One can have several.` : "A film or series counts in each of its genres"
      }
    >
      <View role="group" aria-label="Genres" className="flex-row flex-wrap gap-3">
        {shown.map((mark, index) => (
          <GenreTile key={mark.key} mark={mark} example={examples[index]} />
        ))}
      </View>
      {!all && marks.length > TOP_GENRES && (
        <Button
          variant="secondary"
          label={`Show all ${marks.length} genres`}
          onPress={() => setAll(true)}
        />
      )}
    </Section>
  );
}
