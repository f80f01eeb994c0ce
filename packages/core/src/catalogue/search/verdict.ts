// When a match may be taken without asking its owner.
import { clausesOf } from "@shelf/rules/case-text";
import { titleKey } from "@shelf/rules/title-key";

import type { IndexedWork } from "./entries";
import type { Finding } from "./lookup";
import { explainsAll, isAnswer, type Query, type Ranked } from "./ranking";

/** The lead that ten times the votes gives. */
const CLEAR_LEAD = 0.08;

function fitsExactly(best: Ranked): boolean {
  const { fit, yearsOff, hasDirector } = best;
  return (
    explainsAll(best) &&
    fit.typed >= 0.95 &&
    fit.title >= 0.85 &&
    !yearsOff &&
    hasDirector !== false
  );
}

/**
 * Enough once TMDB has nothing better: a typo or a neighbouring year. With the very year, also a
 * director spelt otherwise, or a clause too few or too many, as in "Rogue One" or "Jaws: Dødens gab".
 */
function fitsNearly({ title }: Query, best: Ranked): boolean {
  const { fit, yearsOff, hasDirector, usesWording } = best;
  const hasTheWords = explainsAll(best) && fit.typed >= 0.88;
  if (yearsOff !== 0)
    return hasTheWords && fit.title >= 0.85 && (yearsOff ?? 0) <= 1 && hasDirector !== false;
  const isAClause = !usesWording && clausesOf(title).map(titleKey).includes(titleKey(best.title));
  return (hasTheWords && fit.title >= 0.75) || isAClause;
}

function isRival(other: Ranked, best: Ranked): boolean {
  const hasTheYear = other.yearsOff === 0 && best.yearsOff !== 0;
  return (
    other.fit.typed >= best.fit.typed - 0.03 &&
    other.fit.title >= best.fit.title - (hasTheYear ? 0.25 : 0.1) &&
    (other.score > best.score - CLEAR_LEAD || (hasTheYear && explainsAll(other)))
  );
}

/** "Friends" does not say which seasons, nor "Alien Collection" which of the films made by now. */
function saysWhatItHolds({ seasons, parts, kinds }: Query, { entry }: Ranked): boolean {
  if (entry.kind === "set") return Array.isArray(parts) && parts.at(-1) === entry.parts.length;
  if (entry.kind !== "series" || Array.isArray(seasons)) return true;
  if (!entry.facts) return false;
  return seasons !== null || (entry.facts.seasons.length === 1 && !kinds.includes("film"));
}

export function isSure({ query, ranked, members }: Finding, askedTmdb: boolean): boolean {
  if (members.length > 0) return members.every((member) => isSure(member, false));
  const [best, ...others] = ranked;
  return (
    best !== undefined &&
    (fitsExactly(best) || (askedTmdb && fitsNearly(query, best))) &&
    saysWhatItHolds(query, best) &&
    !others.some((other) => isRival(other, best))
  );
}

/**
 * Whether a row's title and year, as ranked, bear out the work that its id names. A title that does
 * not fit may be a translation, so with the right year it clashes only when it is another work's.
 */
export function agreesWithId(ranked: Ranked[], work: IndexedWork): boolean {
  const own = ranked.find((one) => one.entry === work);
  if (!own || (own.usesWording && work.kind === "film")) return false;
  const isOutranked = ranked[0] !== own && isAnswer(ranked[0]);
  if (own.fit.typed >= 0.8) return (own.yearsOff ?? 0) <= (isOutranked ? 1 : 2);
  return !isOutranked && (own.yearsOff === null ? isWorthOffering(own) : own.yearsOff <= 1);
}

/**
 * "The Break-Up" holds all of "Up". A film that lacks words needs the year, or a fair share of them.
 * A series or a set may instead open the text, as in "Friends: The One with All the Weddings".
 */
function isCoincidence({ entry, fit, yearsOff, usesWording }: Ranked): boolean {
  if (fit.missing === 0) return false;
  if (entry.kind !== "film") return fit.typed < 0.3 && !fit.found.slice(0, 2).some(Boolean);
  return usesWording || (yearsOff === null ? fit.typed < 0.3 : yearsOff > 1);
}

export function isWorthOffering(ranked: Ranked): boolean {
  return !isCoincidence(ranked) && (ranked.fit.typed >= 0.6 || ranked.fit.title >= 0.75);
}
