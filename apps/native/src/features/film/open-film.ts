import { router } from "expo-router";

import { filmPackage } from "@shelf/rules/contents";
import type { FilmCard } from "@shelf/rules/item";

import { rememberPackage } from "./known-package";

export function openFilm(film: FilmCard): void {
  rememberPackage(filmPackage(film));
  router.push(`/film/${film.tmdbId}`);
}
