// Answers of the movie routes, for `fakeServer.on`.
import { packageOf } from "@shelf/rules/contents";

const BLANK = { originalTitle: null, otherTitle: null, director: null, franchiseId: null };
const work = (fields) => ({ year: 1979, posterPath: null, genreIds: [], ...fields });

export function aFilm(tmdbId, title, fields) {
  const pkg = packageOf([work({ kind: "film", tmdbId, title })]);
  return { ...BLANK, ...pkg, kind: "film", tmdbId, ...fields };
}

export function aSeries(tmdbId, title, seasons) {
  const pkg = packageOf([work({ kind: "series", tmdbId, title, seasons })]);
  return { ...BLANK, ...pkg, kind: "series", tmdbId };
}

export function aSet(title, films, fields) {
  const pkg = packageOf(films.flatMap(({ contents }) => contents));
  return { ...BLANK, ...pkg, kind: "set", tmdbId: null, title, ...fields };
}

export function searchPage(results, fields) {
  const page = { nextCursor: null, degraded: false, partial: false, catalogue: "tmdb" };
  return { ...page, format: null, edition: null, results, ...fields };
}
