import type { Href } from "expo-router";

import { rememberFilm } from "@/features/film/use-film";
import type { Release } from "@shelf/api/schemas/releases";

import { rememberRelease } from "./use-release";

type Copy = Pick<Release, "film" | "edition">;

/** The Item form, filled in from a release, or from the user's own word where that differs. */
export function itemFormFor(release: Release, { film, edition }: Copy = release): Href {
  const { id, barcode, format } = release;
  rememberRelease(release);
  if (film) rememberFilm(film);
  return {
    pathname: "/item/new",
    params: {
      tmdbId: film?.tmdbId,
      format,
      barcode,
      ...(edition && { edition }),
      ...(film?.tmdbId === release.tmdbId && { releaseId: id }),
    },
  };
}
