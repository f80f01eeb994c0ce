import type { ReactNode } from "react";

import { Section } from "@/ui/section";

import { useSimilarFilms } from "./catalogue-queries";
import { FilmRail, RailSkeleton } from "./film-rail";

/** Place it last: it is left out when there are none, or they cannot be loaded. */
export function SimilarFilms({ tmdbId }: { tmdbId: number }): ReactNode {
  const { data, isLoading } = useSimilarFilms(tmdbId);
  if (!isLoading && !data?.films.length) return null;
  return (
    <Section title="Similar films">
      {data ? <FilmRail films={data.films} /> : <RailSkeleton />}
    </Section>
  );
}
