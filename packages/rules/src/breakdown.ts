import { UNKNOWN } from "./figures";

/** One bar or slice: a count, or an amount in hundredths. */
export interface Part {
  key: string;
  figure: number;
}

export interface Slice extends Part {
  /** Whole percentages that add up to 100, unless every figure is zero. */
  percent: number;
}

export type Sums = Map<string, number>;

export function addTo(sums: Sums, key: string, figure: number): void {
  sums.set(key, (sums.get(key) ?? 0) + figure);
}

export function partsFor(keys: readonly string[], sums: Sums): Part[] {
  return keys.map((key) => ({ key, figure: sums.get(key) ?? 0 }));
}

/** Rounds down, then gives the points left over to the largest remainders. */
export function withPercents(parts: Part[]): Slice[] {
  const total = parts.reduce((sum, { figure }) => sum + figure, 0);
  if (total === 0) return parts.map((part) => ({ ...part, percent: 0 }));
  const slices = parts.map((part) => ({
    ...part,
    percent: Math.floor((part.figure / total) * 100),
  }));
  const remainder = (slice: Slice): number => (slice.figure / total) * 100 - slice.percent;
  const leftOver = 100 - slices.reduce((sum, { percent }) => sum + percent, 0);
  const byRemainder = [...slices].sort((a, b) => remainder(b) - remainder(a));
  for (const slice of byRemainder.slice(0, leftOver)) slice.percent += 1;
  return slices;
}

export function largestFirst(sums: Sums): Part[] {
  return partsFor([...sums.keys()].sort(), sums).sort(
    (a, b) => Number(a.key === UNKNOWN) - Number(b.key === UNKNOWN) || b.figure - a.figure,
  );
}

export function byYear(months: Sums): Sums {
  const years: Sums = new Map();
  for (const [month, figure] of months)
    addTo(years, month === UNKNOWN ? month : month.slice(0, 4), figure);
  return years;
}

export function monthsOfYear(year: string): string[] {
  return Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, "0")}`);
}

// A mistyped year, such as 0224, must not bring 1,800 empty bars with it.
const MAX_EMPTY_STEPS = 60;

/** Years (or decades, with a step of 10) in order, the empty ones between included, unknown last. */
export function timeline(years: Sums, step = 1): Part[] {
  const known = [...years.keys()].filter((key) => key !== UNKNOWN).sort();
  const keys = known.flatMap((key, index) => {
    const gap = (Number(known[index + 1]) - Number(key)) / step;
    const length = gap <= MAX_EMPTY_STEPS ? gap : 1;
    return Array.from({ length }, (_, at) => String(Number(key) + at * step).padStart(4, "0"));
  });
  return partsFor(years.has(UNKNOWN) ? [...keys, UNKNOWN] : keys, years);
}

const MAX_MONTHS = 24;

/** The running total from first to last: by month while that takes two years or less, else by year. */
export function runningTotal(months: Sums): Part[] {
  const years = timeline(byYear(months));
  const known = [...months.keys()].sort();
  const span = years
    .flatMap(({ key }) => monthsOfYear(key))
    .filter((month) => month >= (known[0] ?? "") && month <= (known.at(-1) ?? ""));
  let total = 0;
  return (span.length <= MAX_MONTHS ? partsFor(span, months) : years).map(({ key, figure }) => ({
    key,
    figure: (total += figure),
  }));
}
