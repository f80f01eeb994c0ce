import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useFilm } from "@/features/film/catalogue-queries";
import { itemFormHref } from "@/features/film/item-form-href";
import { useKnownPackage } from "@/features/film/known-package";
import { useShelfIndex } from "@/features/film/ownership";
import { PackageScreen } from "@/features/film/package-screen";
import { Related } from "@/features/film/related";
import { SimilarFilms } from "@/features/film/similar-films";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { filmPackage, type Package, workKey } from "@shelf/rules/contents";
import { identical, including, ownedLabel } from "@shelf/rules/ownership";

import { LoadingScreen } from "./loading-screen";
import { WishButton } from "./wish-button";

function OwnedNotice({ film }: { film: Package }): ReactNode {
  const shelf = useShelfIndex();
  const item = identical(shelf, film)[0] ?? including(shelf, film)[0];
  if (!item) return null;
  const action = { label: "View", onPress: () => router.push(`/item/${item.id}`) };
  return <Notice tone="good" message={ownedLabel(shelf, film)} action={action} />;
}

export function FilmScreen(): ReactNode {
  const tmdbId = Number(useLocalSearchParams<{ tmdbId: string }>().tmdbId);
  const details = useFilm(tmdbId);
  const known = useKnownPackage(workKey({ kind: "film", tmdbId }));
  const film = details.data ? filmPackage(details.data) : known;

  if (!film) return <LoadingScreen title="Film" query={details} />;
  return (
    <PackageScreen
      pkg={film}
      fallback="/discover"
      footer={
        <View className="flex-row gap-3">
          <WishButton pkg={film} />
          <Button
            label="Add to collection"
            className="flex-1 px-2"
            onPress={() => router.push(itemFormHref(film))}
          />
        </View>
      }
    >
      <OwnedNotice film={film} />
      <Related pkg={film} />
      <SimilarFilms tmdbId={tmdbId} />
    </PackageScreen>
  );
}
