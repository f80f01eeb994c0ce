import type { ReactNode } from "react";
import { FlatList, View } from "react-native";

import { openFilm } from "@/features/film/open-film";
import { Cover } from "@/ui/cover";
import { SkeletonBlock, Skeleton } from "@/ui/skeleton";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { FilmHit } from "@shelf/api/schemas/movies";

const COVER_WIDTH = 132;

function RailFilm({ film }: { film: FilmHit }): ReactNode {
  return (
    <Tappable
      aria-label={[film.title, film.year].filter(Boolean).join(", ")}
      onPress={() => openFilm(film)}
    >
      <Cover of={film} width={COVER_WIDTH} />
      <View className="pt-2" style={{ width: COVER_WIDTH }}>
        <Text variant="label" numberOfLines={1}>
          {film.title}
        </Text>
        <Text variant="caption">{film.year}</Text>
      </View>
    </Tappable>
  );
}

/** Runs from edge to edge of a screen that has a gutter. */
export function FilmRail({ films }: { films: FilmHit[] }): ReactNode {
  return (
    <FlatList
      horizontal
      data={films}
      keyExtractor={({ tmdbId }) => `${tmdbId}`}
      renderItem={({ item }) => <RailFilm film={item} />}
      initialNumToRender={6}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-3 px-4"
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
