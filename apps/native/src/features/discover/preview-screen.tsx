import IconHeart from "@tabler/icons-react-native/IconHeart";
import IconHeartCheck from "@tabler/icons-react-native/IconHeartCheck";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { itemFormHref } from "@/features/film/item-form-href";
import { useKnownPackage } from "@/features/film/known-package";
import { useShelfIndex, useWishIndex } from "@/features/film/ownership";
import { PackageHero } from "@/features/film/package-hero";
import { useFilm } from "@/features/film/use-film";
import { ApiFailure } from "@/lib/api/failure";
import { addWish } from "@/lib/collection/actions";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { FailureView } from "@/ui/query-view";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";
import { filmPackage, type Package, workKey } from "@shelf/rules/contents";
import { identical, ownedLabel } from "@shelf/rules/ownership";

function Actions({ film }: { film: Package }): ReactNode {
  const [wish] = identical(useWishIndex(), film);

  async function wishFor(): Promise<void> {
    if ((await addWish(film)).outcome === "saved") showToast("Added to your wishlist");
  }

  return (
    <>
      <Button
        label="Add to collection"
        icon={IconPlus}
        onPress={() => router.push(itemFormHref(film))}
      />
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
  const known = useKnownPackage(workKey({ kind: "film", tmdbId }));
  const shelf = useShelfIndex();
  const film = details.data ? filmPackage(details.data) : known;

  if (!film) {
    const error = tmdbId ? details.error : new ApiFailure("MOVIE_NOT_FOUND");
    const retry = tmdbId ? () => void details.refetch() : undefined;
    return (
      <StackScreen title="Film" fallback="/discover">
        {error ? <FailureView error={error} onRetry={retry} /> : <RowsSkeleton rows={1} />}
      </StackScreen>
    );
  }
  const owned = ownedLabel(shelf, film);
  return (
    <StackScreen overlay fallback="/discover" footer={<Actions film={film} />}>
      <ScrollBody contentContainerClassName="px-0 pt-0">
        <PackageHero pkg={film} />
        {owned !== "" && <Notice tone="good" message={owned} className="mx-4" />}
      </ScrollBody>
    </StackScreen>
  );
}
