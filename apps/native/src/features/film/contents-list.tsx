import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useFacts } from "@/lib/facts/use-facts";
import { counted } from "@/lib/locale";
import { Cover } from "@/ui/cover";
import { FoldedRows } from "@/ui/folded-rows";
import { Icon } from "@/ui/icon";
import { Row } from "@/ui/rows";
import { Section } from "@/ui/section";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { contentsLabel, seasonsLabel, type Work, workKey } from "@shelf/rules/contents";
import type { Facts } from "@shelf/rules/facts";

import { namesOf, runningTime } from "./film-words";
import { openFilm } from "./open-film";

const HEADING = "In the case";
const WORK_ROW = "flex-row items-center gap-3 px-4 py-2.5";

function WorkRow({ work, facts }: { work: Work; facts: Facts | undefined }): ReactNode {
  const length = work.kind === "film" ? runningTime(facts?.runtime) : contentsLabel([work]);
  const details = [work.year, length, namesOf(facts?.directors)].filter(Boolean);
  const content = (
    <>
      <Cover of={work} width={40} />
      <View className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={2} className="text-base/5">
          {work.title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {details.join(" · ")}
        </Text>
      </View>
    </>
  );
  if (work.kind !== "film" || work.tmdbId === null)
    return <View className={WORK_ROW}>{content}</View>;
  return (
    <Tappable
      aria-label={[work.title, ...details].join(", ")}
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

/** "1 of 5 seasons" or "every season". Specials do not count. */
function shareOfSeries(held: readonly number[], facts: Facts): string {
  const all = new Set([...facts.seasons.map(({ number }) => number), ...held].filter(Boolean));
  const count = held.filter(Boolean).length;
  return count === all.size ? "every season" : `${count} of ${counted(all.size, "season")}`;
}

function Seasons({ held, series }: { held: readonly number[]; series: Facts }): ReactNode {
  return (
    <Section title={HEADING} caption={`${series.title} · ${shareOfSeries(held, series)}`}>
      <FoldedRows>
        {held.map((number) => (
          <SeasonRow key={number} number={number} facts={series} />
        ))}
      </FoldedRows>
    </Section>
  );
}

/** The works of a set, or the seasons of a series. One film needs no list, so it draws nothing. */
export function ContentsList({ contents }: { contents: readonly Work[] }): ReactNode {
  const facts = useFacts();
  const label = contentsLabel(contents);
  if (label === "") return null;

  const only = contents.length === 1 ? contents[0] : undefined;
  const series = only && facts.get(workKey(only));
  if (only?.seasons?.length && series?.seasons.length) {
    return <Seasons held={only.seasons} series={series} />;
  }
  return (
    <Section title={HEADING} caption={label}>
      <FoldedRows>
        {contents.map((work, at) => (
          <WorkRow key={at} work={work} facts={facts.get(workKey(work))} />
        ))}
      </FoldedRows>
    </Section>
  );
}
