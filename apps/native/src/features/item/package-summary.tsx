import type { ReactNode } from "react";
import { View } from "react-native";

import { yearAndRuntime } from "@/features/film/film-words";
import { useFilm } from "@/features/film/use-film";
import { Cover } from "@/ui/cover";
import { Text } from "@/ui/text";
import type { FilmCard } from "@shelf/rules/item";

/** The film at the head of its form. The cover sets the height, so late details move no field. */
export function PackageSummary({ film }: { film: FilmCard }): ReactNode {
  const { data: details } = useFilm(film.tmdbId);
  const facts = yearAndRuntime(film.year, details?.runtime);
  return (
    <View className="flex-row items-center gap-4">
      <Cover of={film} width={68} />
      <View className="flex-1 gap-0.5">
        <Text
          role="heading"
          aria-level={2}
          variant={film.title.length > 22 ? "heading" : "title"}
          numberOfLines={3}
        >
          {film.title}
        </Text>
        {facts !== "" && <Text tone="quiet">{facts}</Text>}
        {details?.director && <Text tone="quiet">Directed by {details.director}</Text>}
      </View>
    </View>
  );
}
