import type { ReactNode } from "react";
import { View } from "react-native";

import { Cover } from "@/ui/cover";
import { Rail } from "@/ui/rail";
import { SkeletonBlock, Skeleton } from "@/ui/skeleton";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { filmPackage } from "@shelf/rules/contents";
import type { FilmCard } from "@shelf/rules/item";

import { openFilm } from "./links";
import { OwnershipMarks, useOwnershipLabels } from "./ownership-marks";

const COVER_WIDTH = 132;

function RailFilm({ film }: { film: FilmCard }): ReactNode {
  const { owned, wished } = useOwnershipLabels(filmPackage(film));
  return (
    <Tappable
      aria-label={[film.title, film.year, owned, wished].filter(Boolean).join(", ")}
      onPress={() => openFilm(film)}
    >
      <Cover of={film} width={COVER_WIDTH} />
      <View className="pt-2" style={{ width: COVER_WIDTH }}>
        <Text variant="label" numberOfLines={1}>
          {film.title}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="caption">{film.year}</Text>
          <OwnershipMarks owned={owned && "Owned"} wished={wished && "Wished for"} />
        </View>
      </View>
    </Tappable>
  );
}

export function FilmRail({ films }: { films: FilmCard[] }): ReactNode {
  return (
    <Rail
      data={films}
      keyExtractor={({ tmdbId }) => `${tmdbId}`}
      renderItem={({ item }) => <RailFilm film={item} />}
    />
  );
}

export function RailSkeleton(): ReactNode {
  return (
    <Skeleton className="-mr-4 flex-row gap-3 overflow-hidden">
      {Array.from({ length: 5 }, (_, place) => (
        <View key={place} className="gap-2">
          <SkeletonBlock style={{ width: COVER_WIDTH, height: COVER_WIDTH * 1.5 }} />
          <SkeletonBlock className="h-3.5 w-24" />
          <SkeletonBlock className="h-2.5 w-10" />
        </View>
      ))}
    </Skeleton>
  );
}
