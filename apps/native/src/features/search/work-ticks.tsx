import type { ReactNode } from "react";
import { View } from "react-native";

import { titleWithYear } from "@/features/film/film-words";
import { useSeasons } from "@/features/film/use-seasons";
import { Chip } from "@/ui/chip";
import { Cover } from "@/ui/cover";
import { Text } from "@/ui/text";
import { TickRow } from "@/ui/tick-row";
import { contentsLabel, seasonsLabel, toggledSeason, type Work } from "@shelf/rules/contents";

interface Props {
  work: Work;
  ticked: boolean;
  /** Null takes the work out of the case. */
  onChange: (work: Work | null) => void;
}

function SeasonChips({ work, ticked, onChange }: Props): ReactNode {
  const { listed } = useSeasons(work);
  const held = (ticked && work.seasons) || [];

  function toggle(pressed: number): void {
    const seasons = toggledSeason(held, pressed);
    onChange(seasons.length > 0 ? { ...work, seasons } : null);
  }

  return (
    <View
      role="group"
      aria-label={`Seasons of ${work.title}`}
      className="-mt-1 flex-row flex-wrap gap-x-1.5 pb-1 pl-13"
    >
      {listed.map(({ number }) => (
        <Chip
          key={number}
          label={number === 0 ? seasonsLabel([0]) : `${number}`}
          aria-label={seasonsLabel([number])}
          selected={held.includes(number)}
          onPress={() => toggle(number)}
        />
      ))}
    </View>
  );
}

/** One work of a case with its tick, and under a series a chip for each season. */
export function WorkTicks(props: Props): ReactNode {
  const { work, ticked, onChange } = props;
  const inside = contentsLabel([ticked ? work : { ...work, seasons: [] }]);
  const details = [work.year, inside, work.tmdbId === null && "As typed"].filter(Boolean);
  return (
    <View>
      <TickRow
        label={titleWithYear(work)}
        ticked={ticked}
        onToggle={() => onChange(ticked ? null : work)}
      >
        <View className={ticked ? undefined : "opacity-40"}>
          <Cover of={work} width={40} />
        </View>
        <View className="flex-1 gap-0.5">
          <Text
            variant="row"
            tone={ticked ? "ink" : "quiet"}
            numberOfLines={2}
            className="text-base/5"
          >
            {work.title}
          </Text>
          <Text variant="caption">{details.join(" · ")}</Text>
        </View>
      </TickRow>
      {work.kind === "series" && <SeasonChips {...props} />}
    </View>
  );
}
