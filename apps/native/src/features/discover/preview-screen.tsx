import IconHeart from "@tabler/icons-react-native/IconHeart";
import IconHeartCheck from "@tabler/icons-react-native/IconHeartCheck";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ownedOn } from "@/features/film/film-words";
import { cardOf, useCopiesByFilm, useWishedFilms } from "@/features/film/ownership";
import { PackageHero } from "@/features/film/package-hero";
import { rememberedFilm, rememberFilm, useFilm } from "@/features/film/use-film";
import { ApiFailure } from "@/lib/api/failure";
import { addWish } from "@/lib/collection/actions";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { FailureView } from "@/ui/query-view";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";
import type { FilmCard } from "@shelf/rules/item";

function Actions({ film }: { film: FilmCard & { tmdbId: number } }): ReactNode {
  const wish = useWishedFilms().get(film.tmdbId);

  function openForm(): void {
    rememberFilm(film);
    router.push({ pathname: "/item/new", params: { tmdbId: film.tmdbId } });
  }
  async function wishFor(): Promise<void> {
    if ((await addWish(cardOf(film))).outcome === "saved") showToast("Added to your wishlist");
  }

  return (
    <>
      <Button label="Add to collection" icon={IconPlus} onPress={openForm} />
      <Button
        variant="secondary"
        label={wish ? "On your wishlist" : "Add to wishlist"}
        icon={wish ? IconHeartCheck : IconHeart}
        disabled={wish !== undefined}
        onPress={wishFor}
      />
    </>
  );
}

export function PreviewScreen(): ReactNode {
  const tmdbId = Number(useLocalSearchParams<{ tmdbId: string }>().tmdbId);
  const details = useFilm(tmdbId);
  const copies = useCopiesByFilm().get(tmdbId);
  const film = details.data ?? rememberedFilm(tmdbId);

  if (!film) {
    const error = tmdbId ? details.error : new ApiFailure("MOVIE_NOT_FOUND");
    const retry = tmdbId ? () => void details.refetch() : undefined;
    return (
      <StackScreen title="Film" fallback="/discover">
        {error ? <FailureView error={error} onRetry={retry} /> : <RowsSkeleton rows={1} />}
      </StackScreen>
    );
  }
  return (
    <StackScreen overlay fallback="/discover" footer={<Actions film={{ ...film, tmdbId }} />}>
      <ScrollBody contentContainerClassName="px-0 pt-0">
        <PackageHero film={film} />
        {copies && <Notice tone="good" message={ownedOn(copies)} className="mx-4" />}
      </ScrollBody>
    </StackScreen>
  );
}
