import type { RowBody } from "@shelf/api/schemas/items";
import { contentsKey, type Package, packageOf, soleFilmId, type Work } from "@shelf/rules/contents";
import type { ItemChanges } from "@shelf/rules/item";

import { type LookUpWork, resolveContents } from "../named-contents";
import { invalidInput } from "../refusal";

/** The title and year follow new contents, unless the owner had given the case a title. */
function repackaged(stored: Package, contents: Work[]): Package {
  const { title, year } = stored;
  const keepsTitle = contents.length === 0 || title !== packageOf(stored.contents).title;
  return { ...packageOf(contents), ...(keepsTitle && { title, year }) };
}

/** Looks up a body's works. What the body changes depends on the row, which is read later under a lock. */
export async function resolveChanges(
  { tmdbId, contents: named, ...sent }: RowBody,
  lookUp: LookUpWork,
): Promise<(stored: Package) => ItemChanges> {
  const contents = named && (await resolveContents(named, lookUp));
  if (contents && (tmdbId === undefined || tmdbId === soleFilmId(contents)))
    return (stored) => ({ ...repackaged(stored, contents), ...sent });

  const film = tmdbId && (await resolveContents([{ ...sent, kind: "film", tmdbId }], lookUp));
  return (stored) => {
    // A program that knows only `tmdbId` sends back the contents that it read. Any others contradict it.
    if (contents && contentsKey(contents) !== contentsKey(stored.contents))
      throw invalidInput("tmdbId", "It disagrees with the contents; send only one of the two");
    if (film) return { ...sent, ...packageOf(film), ...(sent.title && { title: sent.title }) };
    const dropsFilm = tmdbId === null && soleFilmId(stored.contents) !== null;
    return dropsFilm ? { ...repackaged(stored, []), ...sent, posterPath: null } : sent;
  };
}
