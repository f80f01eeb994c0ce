import type { WorkId } from "./facts";

export type WorkLink = WorkId | { imdbId: string };

const TMDB_ID = /(?:themoviedb\.org\/(movie|tv)\/|\btmdb(?:id)?[:=-] ?)([1-9]\d{0,8})(?!\d)/i;

/** The work that an IMDb or TMDB id in the text names, bare or in a link. */
export function readWorkLink(text: string): WorkLink | null {
  const [, path, tmdbId] = TMDB_ID.exec(text) ?? [];
  if (tmdbId) {
    return { kind: path?.toLowerCase() === "tv" ? "series" : "film", tmdbId: Number(tmdbId) };
  }
  const imdbId = /\btt\d{7,9}\b/i.exec(text)?.[0].toLowerCase();
  return imdbId ? { imdbId } : null;
}
