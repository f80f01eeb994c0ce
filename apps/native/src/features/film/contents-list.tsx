import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useFacts } from "@/lib/facts/use-facts";
import { counted } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Cover } from "@/ui/cover";
import { Icon } from "@/ui/icon";
import { Row, RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { contentsLabel, seasonsLabel, type Work, workKey } from "@shelf/rules/contents";
import type { Facts } from "@shelf/rules/facts";

import { namesOf, runningTime } from "./film-words";
import { openFilm } from "./open-film";

/** A list longer than `upTo` starts folded, so that what follows it stays within reach. */
const FOLD = { upTo: 6, shown: 4 };
const WORK_ROW = "flex-row items-center gap-3 px-4 py-2.5";

function WorkRow({ work, facts }: { work: Work; facts: Facts | undefined }): ReactNode {
  const length = work.kind === "film" ? runningTime(facts?.runtime) : contentsLabel([work]);
  const details = [work.year, length].filter(Boolean);
  const directors = namesOf(facts?.directors);
  const content = (
    <>
      <Cover of={work} width={40} />
      <View className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={2} className="text-base/5">
          {work.title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {[...details, directors].filter(Boolean).join(" · ")}
        </Text>
      </View>
    </>
  );
  if (work.kind !== "film" || work.tmdbId === null)
    return <View className={WORK_ROW}>{content}</View>;
  return (
    <Tappable
      aria-label={[work.title, ...details, directors].filter(Boolean).join(", ")}
      className={WORK_ROW}
      onPress={() => openFilm(work)}
    >
      {content}
      <Icon glyph={IconChevronRight} size={16} tone="quiet" />
    </Tappable>
  );
}

function SeasonRow({ number, facts }: { number: number; facts: Facts }): ReactNode {
  const { year, episodes } = facts.seasons.find((season) => season.number === number) ?? {};
  return (
    <Row
      label={seasonsLabel([number])}
      value={[year, episodes && counted(episodes, "episode")].filter(Boolean).join(" · ")}
    />
  );
}

/** "1 of 5 seasons" or "Every season". Specials do not count. */
function shareOfSeries(held: readonly number[], facts: Facts): string {
  const all = new Set([...facts.seasons.map(({ number }) => number), ...held].filter(Boolean));
  const count = held.filter(Boolean).length;
  return count === all.size ? "Every season" : `${count} of ${counted(all.size, "season")}`;
}

function FoldedRows({ summary, rows }: { summary: string; rows: ReactNode[] }): ReactNode {
  const [open, setOpen] = useState(false);
  const folded = !open && rows.length > FOLD.upTo;
  return (
    <Section title="In the case" trailing={<Text tone="quiet">{summary}</Text>}>
      <RowGroup>
        {folded ? rows.slice(0, FOLD.shown) : rows}
        {folded && (
          <Button variant="plain" label={`Show all ${rows.length}`} onPress={() => setOpen(true)} />
        )}
      </RowGroup>
    </Section>
  );
}

/** The works of a set, or the seasons of a series. One film needs no list, so it draws nothing. */
export function ContentsList({ contents }: { contents: readonly Work[] }): ReactNode {
  const facts = useFacts();
  if (contents.length > 1) {
    const rows = contents.map((work, place) => (
      <WorkRow key={place} work={work} facts={facts.get(workKey(work))} />
    ));
    return <FoldedRows summary={contentsLabel(contents)} rows={rows} />;
  }

  const [work] = contents;
  const series = work && facts.get(workKey(work));
  if (!work?.seasons?.length || !series?.seasons.length) return null;
  const rows = work.seasons.map((number) => (
    <SeasonRow key={number} number={number} facts={series} />
  ));
  return <FoldedRows summary={shareOfSeries(work.seasons, series)} rows={rows} />;
}
