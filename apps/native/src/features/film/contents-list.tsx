import type { ReactNode } from "react";

import { useFacts } from "@/lib/facts/use-facts";
import { Cover } from "@/ui/cover";
import { FoldedRows } from "@/ui/folded-rows";
import { Row } from "@/ui/rows";
import { Section } from "@/ui/section";
import { contentsLabel, seasonsLabel, type Work, workKey } from "@shelf/rules/contents";

import { namesOf, runningTime, seasonDetails } from "./film-words";
import { openWork } from "./links";
import { PictureRow } from "./picture-row";
import { useSeasons } from "./use-seasons";

function WorkRow({ work }: { work: Work }): ReactNode {
  const facts = useFacts().get(workKey(work));
  const length = work.kind === "film" ? runningTime(facts?.runtime) : contentsLabel([work]);
  return (
    <PictureRow
      picture={<Cover of={work} width={40} />}
      title={work.title}
      details={[work.year, length, namesOf(facts?.directors)]}
      onPress={work.tmdbId === null ? undefined : () => openWork(work)}
    />
  );
}

function SeasonRows({ series }: { series: Work }): ReactNode {
  const held = useSeasons(series).listed.filter(({ number }) => series.seasons?.includes(number));
  return (
    <FoldedRows>
      {held.map((season) => (
        <Row
          key={season.number}
          label={seasonsLabel([season.number])}
          value={seasonDetails(season)}
        />
      ))}
    </FoldedRows>
  );
}

/** The works of a set, or the seasons of a series. One film needs no list, so it draws nothing. */
export function ContentsList({ contents }: { contents: readonly Work[] }): ReactNode {
  const label = contentsLabel(contents);
  if (label === "") return null;
  const series = contents.length === 1 && contents[0]?.seasons?.length ? contents[0] : undefined;
  return (
    <Section title="In the case" caption={series?.title ?? label}>
      {series ? (
        <SeasonRows series={series} />
      ) : (
        <FoldedRows>
          {contents.map((work, at) => (
            <WorkRow key={at} work={work} />
          ))}
        </FoldedRows>
      )}
    </Section>
  );
}
