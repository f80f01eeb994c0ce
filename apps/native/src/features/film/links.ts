import { router } from "expo-router";

import type { CopyNamed } from "@shelf/rules/case-text";
import { filmPackage, packageOf, type Work } from "@shelf/rules/contents";
import type { Franchise, Person } from "@shelf/rules/facts";
import type { FilmCard } from "@shelf/rules/item";

import { rememberPackage } from "./known-package";
import { routeParams } from "./route-params";

export function openFilm(film: FilmCard): void {
  rememberPackage(filmPackage(film));
  router.push(`/film/${film.tmdbId}`);
}

/** The `seasons` start ticked. */
export function openSeries(
  series: Work,
  typed?: Partial<CopyNamed> & { seasons?: number[] },
): void {
  rememberPackage(packageOf([{ ...series, seasons: [] }]));
  router.push({
    pathname: "/series/[tmdbId]",
    params: routeParams({ tmdbId: series.tmdbId, ...typed }),
  });
}

export function openWork(work: Work): void {
  if (work.kind === "series") openSeries(work);
  else openFilm(work);
}

export interface PersonView {
  /** Which of their films are listed first. */
  credit?: "directed" | "actedIn";
  /** Gives each film a heart in place of +. */
  for?: "wish";
}

export function openPerson({ id, name }: Person, view?: PersonView): void {
  router.push({ pathname: "/person/[id]", params: { id, name, ...view } });
}

export function openFranchise({ id, name }: Pick<Franchise, "id" | "name">): void {
  router.push({ pathname: "/franchise/[id]", params: { id, name } });
}
