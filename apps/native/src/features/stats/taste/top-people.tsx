import type { ReactNode } from "react";
import { View } from "react-native";

import { usePageWidth } from "@/ui/page";
import { RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { useTextScale } from "@/ui/text-scale";
import {
  breakdownOf,
  contributionsTo,
  type Figure,
  isKnown,
  totalOf,
} from "@shelf/rules/statistics/figures";

import { marksOf } from "../figures/marks-of";
import { OverlappingCovers } from "../figures/overlapping-covers";
import type { Scope } from "../figures/scope";
import { knownFor } from "./known-for";

const TOP_PEOPLE = 5;
const TITLES = { director: "Top directors", actor: "Top actors" };
/** At the usual text size, a narrower page has room beside a name for only one cover. */
const NARROWEST_WITH_COVERS = 300;

export function TopPeople({ scope, by }: { scope: Scope; by: keyof typeof TITLES }): ReactNode {
  const coverCount = usePageWidth() / useTextScale() < NARROWEST_WITH_COVERS ? 1 : 4;
  const figure: Figure = { ...scope, measure: "films" };
  const parts = breakdownOf(scope.shelf, figure, by);
  // One film makes a favourite only where nobody has more.
  const least = (parts[0]?.outOf ?? 0) > 1 ? 2 : 1;
  const top = parts.slice(0, TOP_PEOPLE).filter((part) => isKnown(part) && part.outOf >= least);
  if (top.length === 0) return null;

  const filmsOf = (id: string) =>
    contributionsTo(
      scope.shelf,
      { ...figure, where: { ...scope.where, [by]: id } },
      coverCount,
    ).flatMap(({ owned }) => owned?.work ?? []);
  return (
    <Section title={TITLES[by]} caption={knownFor(parts, totalOf(scope.shelf, figure), "films")}>
      <RowGroup>
        {marksOf(top, figure, by).map((mark) => (
          <Tappable
            key={mark.key}
            aria-label={mark.spoken}
            className="flex-row items-center gap-3 py-2 pr-3 pl-4"
            onPress={mark.open}
          >
            <View className="flex-1">
              <Text variant="heading" className="text-lg/6">
                {mark.name}
              </Text>
              <Text variant="label" tone="amber">
                {mark.exactFigure}
              </Text>
            </View>
            <OverlappingCovers of={filmsOf(mark.key)} most={coverCount} width={40} />
          </Tappable>
        ))}
      </RowGroup>
    </Section>
  );
}
