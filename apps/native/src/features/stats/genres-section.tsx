import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { Section } from "@/ui/section";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Part } from "@shelf/rules/breakdown";
import { UNKNOWN } from "@shelf/rules/figures";

import { marksOf, type Scope } from "./marks-of";

const TOP_GENRES = 6;

export function GenresSection({ genres, scope }: { genres: Part[]; scope: Scope }): ReactNode {
  const [all, setAll] = useState(false);
  const top = genres.filter(({ key }, rank) => rank < TOP_GENRES || key === UNKNOWN);
  const largest = Math.max(...genres.map(({ figure }) => figure));
  return (
    <Section title="Top genres" caption="A film or series counts once in each of its genres">
      <Card role="group" aria-label="Top genres" className="gap-0 py-2">
        {marksOf(all ? genres : top, { ...scope, measure: "works" }, "genre").map((mark) => (
          <Tappable
            key={mark.key}
            aria-label={mark.spoken}
            className="min-h-12 justify-center gap-1.5 py-2"
            onPress={mark.open}
          >
            <View className="flex-row justify-between gap-3">
              <Text variant="label" className="shrink">
                {mark.label}
              </Text>
              <Text>{mark.shortFigure}</Text>
            </View>
            <View
              className="h-2 min-w-1 rounded-full"
              style={{ width: `${(100 * mark.figure) / largest}%`, backgroundColor: mark.colour }}
            />
          </Tappable>
        ))}
        {top.length < genres.length && (
          <Button
            small
            variant="plain"
            label={all ? "Show fewer" : "Show all genres"}
            onPress={() => setAll(!all)}
          />
        )}
      </Card>
    </Section>
  );
}
