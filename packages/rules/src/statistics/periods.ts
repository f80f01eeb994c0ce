import { localDay } from "../day";
import type { Item } from "../item";

/** The day it was bought, else the day it was added. The day of an import says nothing of either. */
export function dayAdded({ purchaseDate, importId, createdAt }: Item): string | null {
  return purchaseDate ?? (importId === null ? localDay(new Date(createdAt)) : null);
}

export function yearAdded(item: Item): string | undefined {
  return dayAdded(item)?.slice(0, 4);
}

export function monthAdded(item: Item): string | undefined {
  return dayAdded(item)?.slice(0, 7);
}

// A mistyped year, such as 0224, must not bring 1,800 empty bars with it.
const MAX_EMPTY_YEARS = 150;

/** Years (or decades, with a step of 10) in order, with the empty ones between. */
export function yearsSpanning(periods: readonly string[], step = 1): string[] {
  const years = [...new Set(periods.map((period) => period.slice(0, 4)))].sort();
  return years.flatMap((year, index) => {
    const gap = Number(years[index + 1]) - Number(year);
    const length = gap <= MAX_EMPTY_YEARS ? gap / step : 1;
    return Array.from({ length }, (_, at) => String(Number(year) + at * step).padStart(4, "0"));
  });
}

/** All twelve months of each year, like "2024-03". */
export function monthsSpanning(periods: readonly string[]): string[] {
  return yearsSpanning(periods).flatMap((year) =>
    Array.from({ length: 12 }, (_, index) => `${year}-${String(index + 1).padStart(2, "0")}`),
  );
}
