import type { NamedWork } from "@shelf/api/schemas/contents";
import type { NamedPackage } from "@shelf/api/schemas/items";
import { contentsKey, type Package, packageOf, soleFilmId, type Work } from "@shelf/rules/contents";

import { invalidInput } from "../refusal";

/** The title and year follow new contents, unless the owner had given the case a title. */
function repackaged(stored: Package, contents: Work[]): Package {
  const { title, year } = stored;
  const keepsTitle = contents.length === 0 || title !== packageOf(stored.contents).title;
  return { ...packageOf(contents), ...(keepsTitle && { title, year }) };
}

/** Looks up the works at once. What they change depends on the row, which is read later under a lock. */
export async function resolvePackage(
  { tmdbId, contents: named, ...sent }: NamedPackage,
  resolve: (named: NamedWork[]) => Promise<Work[]>,
): Promise<(stored: Package) => Partial<Package>> {
  const contents = named && (await resolve(named));
  if (contents && (tmdbId === undefined || tmdbId === soleFilmId(contents)))
    return (stored) => ({ ...repackaged(stored, contents), ...sent });

  const film = tmdbId && (await resolve([{ ...(sent.title && sent), kind: "film", tmdbId }]));
  return (stored) => {
    // A program that knows only `tmdbId` sends back the contents that it read. Any others contradict it.
    if (contents && contentsKey(contents) !== contentsKey(stored.contents))
      throw invalidInput("tmdbId", "It disagrees with the contents; send only one of the two");
    if (film) return { ...sent, ...packageOf(film), ...(sent.title && { title: sent.title }) };
    const dropsFilm = tmdbId === null && soleFilmId(stored.contents) !== null;
    return dropsFilm ? { ...repackaged(stored, []), ...sent, posterPath: null } : sent;
  };
}
