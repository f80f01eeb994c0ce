import type { ReactNode } from "react";

import { useFacts } from "@/lib/facts/use-facts";
import { FoldedRows } from "@/ui/folded-rows";
import { Section } from "@/ui/section";
import { type Package, soleFilmId, workKey } from "@shelf/rules/contents";

import { CastRail } from "./cast-rail";
import { useFilm } from "./catalogue-queries";
import { DirectorRow, FranchiseRow, SeriesRow } from "./related-rows";

/** Each once, in the order given, with those that recur first. */
function commonestFirst<Entry extends { id: string }>(entries: readonly Entry[]): Entry[] {
  const counts = new Map<string, { entry: Entry; count: number }>();
  for (const entry of entries) {
    const before = counts.get(entry.id) ?? { entry, count: 0 };
    counts.set(entry.id, { ...before, count: before.count + 1 });
  }
  return [...counts.values()].sort((a, b) => b.count - a.count).map(({ entry }) => entry);
}

/** Where a package leads: to its franchises or its series, and to its directors and top cast. */
export function Related({ pkg: { contents } }: { pkg: Package }): ReactNode {
  const facts = useFacts();
  const { data: film } = useFilm(soleFilmId(contents));
  const works = contents.flatMap((work) => facts.get(workKey(work)) ?? film ?? []);

  const franchises = commonestFirst(works.flatMap(({ franchise }) => franchise ?? []));
  const series = contents.filter(({ kind, tmdbId }) => kind === "series" && tmdbId !== null);
  const directors = commonestFirst(
    works.flatMap((work) => (work.kind === "film" ? work.directors : [])),
  );
  const cast = commonestFirst(works.flatMap((work) => work.cast));
  const rows = [
    ...franchises.map((franchise) => <FranchiseRow key={franchise.id} franchise={franchise} />),
    ...series.map((work) => <SeriesRow key={workKey(work)} series={work} />),
    ...directors.map((person) => <DirectorRow key={`person:${person.id}`} person={person} />),
  ];

  return (
    <>
      {rows.length > 0 && (
        <Section title="Explore">
          <FoldedRows>{rows}</FoldedRows>
        </Section>
      )}
      {cast.length > 0 && (
        <Section title="Top cast">
          <CastRail cast={cast} />
        </Section>
      )}
    </>
  );
}
