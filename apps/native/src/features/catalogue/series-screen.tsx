import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useSeries } from "@/features/film/catalogue-queries";
import { seasonDetails } from "@/features/film/film-words";
import { useKnownPackage } from "@/features/film/known-package";
import { useOwnedShare } from "@/features/film/ownership";
import { OwnershipMarks, useOwnershipLabels } from "@/features/film/ownership-marks";
import { PackageScreen } from "@/features/film/package-screen";
import { useSeasons } from "@/features/film/use-seasons";
import { Button } from "@/ui/button";
import { FailureNotice } from "@/ui/query-view";
import { RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { RowsSkeleton } from "@/ui/skeleton";
import { Text } from "@/ui/text";
import { TickRow } from "@/ui/tick-row";
import {
  packageOf,
  seasonPackages,
  seasonsLabel,
  toggledSeason,
  type Work,
  workKey,
} from "@shelf/rules/contents";
import type { Season } from "@shelf/rules/facts";
import { MAX_SEASON } from "@shelf/rules/limits";
import { FORMATS } from "@shelf/rules/media";

import { LoadingScreen } from "./loading-screen";
import { SeasonActions } from "./season-actions";

type Params = { tmdbId: string } & Partial<Record<"seasons" | "format" | "edition", string>>;

interface RowProps {
  series: Work;
  season: Season;
  ticked: boolean;
  onToggle: () => void;
}

function SeasonRow({ series, season, ...tick }: RowProps): ReactNode {
  const marks = useOwnershipLabels(packageOf([{ ...series, seasons: [season.number] }]));
  const name = seasonsLabel([season.number]);
  const details = seasonDetails(season);
  return (
    <TickRow
      {...tick}
      label={[name, details, marks.owned, marks.wished].filter(Boolean).join(", ")}
      className="px-4"
    >
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-baseline gap-x-2">
          <Text variant="row">{name}</Text>
          <Text variant="caption">{details}</Text>
        </View>
        <OwnershipMarks {...marks} />
      </View>
    </TickRow>
  );
}

/** The work's seasons start ticked. */
function SeriesPage({ series, params }: { series: Work; params: Params }): ReactNode {
  const { error, isLoading, refetch } = useSeries(series.tmdbId);
  const { listed, aired } = useSeasons(series);
  const [chosen, setChosen] = useState(series.seasons);
  const ticked = chosen ?? (aired.length === 1 ? aired : []);
  const isAll = aired.every((number) => ticked.includes(number));

  return (
    <PackageScreen
      pkg={packageOf([{ ...series, seasons: [] }])}
      footer={
        <SeasonActions
          series={series}
          seasons={ticked}
          typed={{
            format: FORMATS.find((format) => format === params.format),
            edition: params.edition,
          }}
          onAdded={() => setChosen([])}
        />
      }
    >
      <Section
        title="Seasons"
        caption={useOwnedShare(seasonPackages(series, aired), "season")}
        trailing={
          aired.length > 1 && (
            <Button
              small
              variant="plain"
              label={isAll ? "Clear" : "Select all"}
              className="-mr-3.5"
              onPress={() => setChosen(isAll ? [] : aired)}
            />
          )
        }
      >
        {listed.length > 0 && (
          <RowGroup>
            {listed.map((season) => (
              <SeasonRow
                key={season.number}
                series={series}
                season={season}
                ticked={ticked.includes(season.number)}
                onToggle={() => setChosen(toggledSeason(ticked, season.number))}
              />
            ))}
          </RowGroup>
        )}
        {aired.length === 0 && isLoading && <RowsSkeleton rows={3} />}
        {aired.length === 0 && <FailureNotice error={error} onRetry={() => void refetch()} />}
      </Section>
    </PackageScreen>
  );
}

export function SeriesScreen(): ReactNode {
  const params = useLocalSearchParams<Params>();
  const tmdbId = Number(params.tmdbId);
  const details = useSeries(tmdbId);
  const known = useKnownPackage(workKey({ kind: "series", tmdbId }));
  const series = (known ?? details.data)?.contents[0];
  const seasons = params.seasons
    ?.match(/\d+/g)
    ?.map(Number)
    .filter((number) => number <= MAX_SEASON);

  if (!series) return <LoadingScreen title="TV series" query={details} />;
  return <SeriesPage series={{ ...series, seasons }} params={params} />;
}
