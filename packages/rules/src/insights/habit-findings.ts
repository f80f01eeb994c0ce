import { isSet } from "../contents";
import { FORMAT_NAMES, FORMATS } from "../media";
import { itemValue } from "../statistics/amounts";
import type { Contribution } from "../statistics/figures";
import { copiesOf, isFilm, itemsHolding, ownedWorks } from "../statistics/owned-works";
import { type Finder, itemsOf, percent, sumOf, scoreOf, counted, TITLE } from "./finding";

const MIN_ITEMS_FOR_A_SHIFT = 12;
const MIN_ITEMS_IN_A_YEAR = 3;
/** Four formats are tried, so a gap must be wider than the usual two standard errors. */
const MIN_STANDARD_ERRORS = 2.3;
const MIN_PACE_CHANGE = 1.3;

/** Of films only: two items of one series, or even of one season, can hold different episodes. */
const doubles: Finder = ({ items }) => {
  const owned = ownedWorks(copiesOf({ items })).filter(isFilm);
  const films = owned
    .map(({ work, copies }) => ({ work, items: itemsHolding(copies) }))
    .filter((film) => film.items.length > 1)
    .sort((a, b) => b.items.length - a.items.length);
  const [most] = films;
  if (!most) return undefined;
  const sets = most.items.some(isSet) ? ", counting sets" : "";
  const lead = `${counted(most.items.length)} copies of ${TITLE}${sets}`;
  return {
    kind: "doubles",
    score: 0.35 + 0.4 * scoreOf(films.length / owned.length, 0.05),
    sentence:
      films.length === 1
        ? `You own ${lead}.`
        : `You own ${counted(films.length)} films more than once, including ${lead}.`,
    items: [...new Set(films.flatMap((film) => film.items))],
    title: most.work.title,
  };
};

/** Compares the later half of the dated purchases with the earlier half. */
const formatShift: Finder = ({ items }) => {
  const days = items.flatMap(({ purchaseDate }) => purchaseDate ?? []).sort();
  const middle = days[Math.floor(days.length / 2)] ?? "";
  const earlier = items.filter(({ purchaseDate: day }) => day !== null && day < middle);
  const later = items.filter(({ purchaseDate: day }) => day !== null && day >= middle);
  if (Math.min(earlier.length, later.length) < MIN_ITEMS_FOR_A_SHIFT / 2) return undefined;

  const shifts = FORMATS.map((format) => {
    const before = earlier.filter((item) => item.format === format).length;
    const since = later.filter((item) => item.format === format);
    const pooled = (before + since.length) / days.length;
    const error = Math.sqrt(pooled * (1 - pooled) * (1 / earlier.length + 1 / later.length));
    const rise = since.length / later.length - before / earlier.length;
    return { format, before, since, rise, sure: rise >= 0.1 && rise > MIN_STANDARD_ERRORS * error };
  });
  const [shift] = shifts.filter(({ sure }) => sure).sort((a, b) => b.rise - a.rise);
  if (!shift) return undefined;
  return {
    kind: "format-shift",
    score: scoreOf(shift.rise, 0.2),
    sentence: `You are moving to ${FORMAT_NAMES[shift.format]}: it makes up ${percent(shift.since.length, later.length)} of your latest ${counted(later.length)} dated purchases, up from ${percent(shift.before, earlier.length)} before them.`,
    items: shift.since,
  };
};

const pace: Finder = ({ ranked, today, amount, inCurrency }) => {
  const yearsAgo = (years: number): string =>
    `${Number(today.slice(0, 4)) - years}${today.slice(4)}`;
  const boughtIn = (years: number): Contribution[] =>
    ranked.spent.filter(
      ({ item: { purchaseDate: day } }) =>
        day !== null && day > yearsAgo(years + 1) && day <= yearsAgo(years),
    );
  const [latest, previous] = [boughtIn(0), boughtIn(1)];
  const [now, before] = [sumOf(latest), sumOf(previous)];
  if (Math.min(latest.length, previous.length) < MIN_ITEMS_IN_A_YEAR || now * before === 0)
    return undefined;
  const change = Math.max(now / before, before / now);
  if (change < MIN_PACE_CHANGE) return undefined;
  return {
    kind: "pace",
    score: scoreOf(change - 1, 0.8),
    sentence: `Your spending${inCurrency} has ${now > before ? "picked up" : "slowed"}: ${amount(now)} in the last 12 months, against ${amount(before)} in the 12 before.`,
    items: itemsOf(latest),
  };
};

const insurance: Finder = ({ items }) => {
  const gaps = [
    { lacks: "no price or value", found: items.filter((item) => itemValue(item) === null) },
    { lacks: "no purchase date", found: items.filter((item) => item.purchaseDate === null) },
  ].filter(({ found }) => found.length > 0);
  if (gaps.length === 0) {
    const sentence = "Every item has a value and a purchase date, which an insurer will ask for.";
    return { kind: "insurance", score: 0.12, sentence, items };
  }
  const incomplete = [...new Set(gaps.flatMap(({ found }) => found))];
  const listed = gaps.map(({ lacks, found }) => `${counted(found.length, "item")} with ${lacks}`);
  return {
    kind: "insurance",
    score: 0.15 + 0.6 * scoreOf(incomplete.length / items.length, 0.2),
    sentence: `An insurer would find ${listed.join(" and ")}.`,
    items: incomplete,
  };
};

const leadingFormat: Finder = ({ items }) => {
  const [first, second] = FORMATS.map((format) => ({
    name: FORMAT_NAMES[format],
    found: items.filter((item) => item.format === format),
  })).sort((a, b) => b.found.length - a.found.length);
  if (!first || !second) return undefined;
  const tied = first.found.length === second.found.length;
  const share = `${counted(first.found.length)} of your ${counted(items.length)} items`;
  let sentence = `${first.name} leads your shelf, with ${share}.`;
  if (tied) sentence = `${first.name} and ${second.name} are level, each with ${share}.`;
  if (items.length === 1) sentence = `Your shelf begins with ${TITLE} on ${first.name}.`;
  const found = tied ? [...first.found, ...second.found] : first.found;
  return { kind: "leading-format", score: 0.11, sentence, items: found };
};

export const HABIT_FINDERS = [doubles, formatShift, pace, insurance, leadingFormat];
