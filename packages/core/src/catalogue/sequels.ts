import { titleWords } from "@shelf/rules/title-key";

import type { IndexedFilm } from "./film-index";
import type { TitleFit } from "./title-fit";
import type { TypedWord } from "./typed-words";
import { commonForm, isDistinctive } from "./vocabulary";

const ONE_DIGIT = /^[1-9]$/;
/** A namesake with under this share of the best-known one's votes is not of the series. */
const LEAST_VOTE_SHARE = 1 / 8;

function numberIn(film: IndexedFilm): string | undefined {
  return titleWords(film.title)
    .map(commonForm)
    .findLast((word) => ONE_DIGIT.test(word));
}

/** "Die Hard 3" is no film's title: it means the third of the well-known films that open that way. */
export function numberedInSeries(
  words: TypedWord[],
  fits: Map<IndexedFilm, TitleFit>,
): IndexedFilm | undefined {
  const parseNumberCursor = words.findLastIndex((word) => !word.optional);
  const number = commonForm(words[parseNumberCursor]?.key ?? "");
  const nameIndexes = words.flatMap((word, at) =>
    at < parseNumberCursor && !word.optional && isDistinctive(word.key) ? [at] : [],
  );
  if (!ONE_DIGIT.test(number) || nameIndexes.length === 0) return undefined;

  const namesakes = [...fits]
    .filter(([, fit]) => fit.opens && fit.jumps === 0)
    .filter(([, fit]) => nameIndexes.every((at) => (fit.found[at] ?? 0) > 0.7))
    .map(([film]) => film);
  if (namesakes.some((film) => numberIn(film) === number)) return undefined;
  // A first film is the one that bears the bare name, though other titles may open with it earlier.
  const [bare] = namesakes
    .filter((film) => titleWords(film.title).filter(isDistinctive).length === nameIndexes.length)
    .sort((a, b) => b.votes - a.votes);
  if (number === "1" && bare) return bare;

  const leastVotes = LEAST_VOTE_SHARE * Math.max(...namesakes.map((film) => film.votes));
  const series = namesakes
    .filter((film) => film.year !== null && film.votes >= leastVotes)
    .sort((a, b) => (a.year ?? 0) - (b.year ?? 0));

  const film = series[Number(number) - 1];
  return film && numberIn(film) === undefined ? film : undefined;
}
