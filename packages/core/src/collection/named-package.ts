import type { NamedWork } from "@shelf/api/schemas/contents";
import type { NamedPackage } from "@shelf/api/schemas/items";
import { type Package, packageOf, soleFilmId, type Work } from "@shelf/rules/contents";

import type { Dependencies } from "../dependencies";
import { Refusal } from "../refusal";

type StoredPackage = Package & { tmdbId: number | null };

/** A work sent with its title is taken as sent, so it saves while TMDB is down or has dropped it. */
async function resolveWork(deps: Dependencies, named: NamedWork): Promise<Work> {
  const known =
    named.tmdbId && !named.title ? await deps.catalogue.work(named.kind, named.tmdbId) : named;
  if (!known?.title) throw new Refusal("MOVIE_NOT_FOUND");
  const { kind, tmdbId = null, title, year = null, posterPath = null, genreIds = [] } = known;
  const work = { kind, tmdbId, title, year, posterPath, genreIds };
  if (kind === "film") return work;
  return { ...work, seasons: [...new Set(named.seasons ?? known.seasons)].sort((a, b) => a - b) };
}

export async function resolvePackage(
  deps: Dependencies,
  named: NamedPackage,
): Promise<StoredPackage> {
  const works = named.contents ?? (named.tmdbId ? [{ ...named, kind: "film" as const }] : []);
  const contents = await Promise.all(works.map((work) => resolveWork(deps, work)));
  const usual = packageOf(contents);
  const { title = usual.title, year = usual.year, posterPath = usual.posterPath } = named;
  const genreIds = named.genreIds ?? usual.genreIds;
  return { title, year, posterPath, genreIds, contents, tmdbId: soleFilmId(contents) };
}

/** Naming other contents replaces the whole package. A title or year alone corrects only that. */
export async function resolvePackageChanges(
  deps: Dependencies,
  named: NamedPackage,
): Promise<Partial<StoredPackage>> {
  if (named.contents ? named.contents.length > 0 : named.tmdbId) return resolvePackage(deps, named);
  const { title, year, posterPath, genreIds } = named;
  if (named.tmdbId !== null && !named.contents) return { title, year, posterPath, genreIds };
  return { tmdbId: null, contents: [], title, year, posterPath: null, genreIds: genreIds ?? [] };
}
