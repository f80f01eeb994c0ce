// When a match may be taken without asking its owner.
import type { Finding } from "./lookup";
import { explainsAll, type Query, type Ranked } from "./ranking";

/** A typo, one clause of a title or a neighbouring year is trusted only once TMDB has nothing better. */
const LIMITS = {
  index: { typed: 0.95, titleInItsYear: 0.85, yearsOff: 0 },
  tmdb: { typed: 0.88, titleInItsYear: 0.75, yearsOff: 1 },
};
const LEAST_OF_TITLE = 0.85;
/** The lead that ten times the votes gives. */
const CLEAR_LEAD = 0.08;

export type Searched = keyof typeof LIMITS;

function isRival(other: Ranked, best: Ranked): boolean {
  const hasTheYear = other.yearsOff === 0 && best.yearsOff !== 0;
  return (
    other.fit.typed >= best.fit.typed - 0.03 &&
    other.fit.title >= best.fit.title - (hasTheYear ? 0.25 : 0.1) &&
    (other.score > best.score - CLEAR_LEAD || (hasTheYear && explainsAll(other)))
  );
}

/** "Friends" does not say which seasons, nor "Alien Collection" which of the films made by now. */
function saysWhatItHolds({ seasons, parts }: Query, { entry }: Ranked): boolean {
  if (entry.kind === "set") return Array.isArray(parts) && parts.at(-1) === entry.parts.length;
  if (entry.kind !== "series" || Array.isArray(seasons)) return true;
  return entry.facts !== null && (seasons !== null || entry.facts.seasons.length === 1);
}

export function isSure({ query, ranked, members }: Finding, searched: Searched): boolean {
  if (members.length > 0)
    return searched === "tmdb" && members.every((member) => isSure(member, "index"));
  const [best, ...others] = ranked;
  if (!best) return false;
  const limits = LIMITS[searched];
  const isItsYear = best.yearsOff === 0;
  return (
    explainsAll(best) &&
    best.fit.typed >= limits.typed &&
    best.fit.title >= (isItsYear ? limits.titleInItsYear : LEAST_OF_TITLE) &&
    (best.yearsOff ?? 0) <= limits.yearsOff &&
    // Files spell names in their own ways, so the year outweighs a director that nothing else has.
    (best.hasDirector !== false || (isItsYear && searched === "tmdb")) &&
    saysWhatItHolds(query, best) &&
    !others.some((other) => isRival(other, best))
  );
}

export function isWorthOffering({ fit }: Ranked): boolean {
  return fit.typed >= 0.6 || fit.title >= 0.75;
}
