import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Cover } from "@/ui/cover";
import { SkeletonBlock, Skeleton } from "@/ui/skeleton";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { genreNames } from "@shelf/rules/genres";
import type { FilmCard } from "@shelf/rules/item";

import { Backdrop } from "./backdrop";
import { yearAndRuntime } from "./film-words";
import { useFilm } from "./use-film";

const COVER_TOP = 150;

/** An overview longer than this starts folded to three lines. */
const SHORT_OVERVIEW = 170;

function Overview({ text }: { text: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const body = "text-[15px]/5.5";
  if (text.length <= SHORT_OVERVIEW) return <Text className={body}>{text}</Text>;
  return (
    <Tappable aria-expanded={open} className="gap-1" onPress={() => setOpen(!open)}>
      <Text numberOfLines={open ? undefined : 3} className={body}>
        {text}
      </Text>
      <Text variant="label" tone="amber">
        {open ? "Less" : "More"}
      </Text>
    </Tappable>
  );
}

interface Props {
  film: FilmCard;
  /** Badges, shown under the title, where the backdrop has faded. */
  children?: ReactNode;
}

/**
 * The top of a film's screen, from edge to edge, for a StackScreen with `overlay`. It draws what
 * the card holds at once, and adds the backdrop, director, runtime and overview if they load.
 */
export function PackageHero({ film, children }: Props): ReactNode {
  const { data: details, isLoading } = useFilm(film.tmdbId);
  const { top } = useSafeAreaInsets();
  const shown = { ...film, posterPath: film.posterPath ?? details?.posterPath ?? null };
  const facts = yearAndRuntime(film.year, details?.runtime);
  const genres = genreNames(film.genreIds.length > 0 ? film.genreIds : (details?.genreIds ?? []));

  return (
    <View className="gap-4 px-4" style={{ paddingTop: COVER_TOP + top }}>
      <Backdrop film={shown} path={details?.backdropPath} />
      <View className="flex-row items-end gap-4">
        <View className="rounded-[9px] border border-line">
          <Cover of={shown} width={108} />
        </View>
        <View className="flex-1 gap-1">
          <Text role="heading" variant={film.title.length > 24 ? "title" : "display"}>
            {film.title}
          </Text>
          {details?.originalTitle && <Text tone="quiet">{details.originalTitle}</Text>}
          {facts !== "" && <Text tone="quiet">{facts}</Text>}
          {details?.director && <Text>Directed by {details.director}</Text>}
          {children && <View className="mt-1 flex-row flex-wrap gap-1.5">{children}</View>}
        </View>
      </View>
      {genres.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {genres.map((genre) => (
            <View key={genre} className="rounded-full border border-line px-2.5 py-1">
              <Text variant="caption">{genre}</Text>
            </View>
          ))}
        </View>
      )}
      {isLoading && (
        <Skeleton className="gap-2.5 py-1">
          <SkeletonBlock className="h-3.5" />
          <SkeletonBlock className="h-3.5" />
          <SkeletonBlock className="h-3.5 w-2/3" />
        </Skeleton>
      )}
      {details?.overview ? <Overview text={details.overview} /> : null}
    </View>
  );
}
