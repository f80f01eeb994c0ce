import type { LineMatch } from "@shelf/api/schemas/movies";
import { copyNamed, readCaseText, type CaseText } from "@shelf/rules/case-text";

import type { CatalogueContext } from "./context";
import type { IndexedFilm } from "./film-index";
import { filmOfLink, isLink, rankWithTmdb, type SearchOptions } from "./merged-ranking";
import { rankFilms, type RankedFilm } from "./ranking";
import { hitOf } from "./works";

interface Finding {
  verdict: LineMatch["verdict"];
  films: IndexedFilm[];
  degraded: boolean;
}

const CANDIDATES = 5;
const TIMEOUT_MS = 12_000;
/** A namesake with under this share of the best film's votes is no reason to ask. */
const RIVAL_VOTE_SHARE = 0.1;
/** How much of the line a sure match must explain. A typo is trusted only once TMDB has been asked. */
const SURE = { exactly: 0.95, withTypos: 0.88 };

function isRival(other: RankedFilm, best: RankedFilm): boolean {
  return (
    other.fit.typed >= best.fit.typed - 0.03 &&
    other.fit.title >= best.fit.title - 0.1 &&
    (other.yearsOff ?? 0) <= (best.yearsOff ?? 0) &&
    other.film.votes >= best.film.votes * RIVAL_VOTE_SHARE
  );
}

function verdictOf(ranked: RankedFilm[], threshold: number, degraded = false): Finding {
  const [best, ...others] = ranked;
  if (!best || (best.fit.typed < 0.6 && best.fit.title < 0.75)) {
    return { verdict: "unmatched", films: [], degraded };
  }
  const isSure =
    best.fit.typed >= threshold &&
    best.fit.title >= 0.85 &&
    (best.yearsOff ?? 0) <= 1 &&
    !others.some((other) => isRival(other, best));
  return { verdict: isSure ? "sure" : "unsure", films: ranked.map(({ film }) => film), degraded };
}

async function find(
  context: CatalogueContext,
  text: CaseText,
  options: SearchOptions,
  indexIsFull: boolean,
): Promise<Finding> {
  if (text.words.length === 0) return verdictOf([], SURE.exactly);
  if (isLink(text)) {
    const linked = await filmOfLink(context, text, options);
    return { ...linked, verdict: linked.films.length > 0 ? "sure" : "unmatched" };
  }
  // Most lines name a well-known film exactly, and so cost no call to TMDB.
  const local = verdictOf(rankFilms(context.cache.index, text), SURE.exactly);
  if (local.verdict === "sure" && indexIsFull) return local;

  const { ranked, degraded } = await rankWithTmdb(context, text, 1, options);
  return verdictOf(ranked, degraded ? SURE.exactly : SURE.withTypos, degraded);
}

/** One match for each line of a pasted list, in order. */
export async function matchLines(
  context: CatalogueContext,
  lines: string[],
  indexIsFull: boolean,
): Promise<LineMatch[]> {
  await context.cache.loaded();
  const options: SearchOptions = {
    caller: { priority: "list" },
    deadline: performance.now() + TIMEOUT_MS,
  };
  return Promise.all(
    lines.map(async (line) => {
      const text = readCaseText(line);
      const { verdict, films, degraded } = await find(context, text, options, indexIsFull);
      const candidates = films.slice(0, CANDIDATES).map(hitOf);
      return { verdict, candidates, degraded, ...copyNamed(text, films[0]?.title) };
    }),
  );
}
