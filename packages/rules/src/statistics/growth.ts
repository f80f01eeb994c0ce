import type { Item } from "../item";
import { FORMATS, type Format } from "../media";
import { monthAdded, monthsSpanning, yearsSpanning } from "./periods";

const MAX_MONTHS = 36;

export interface Growth {
  /** Months while they span three years or less, and else years. */
  periods: string[];
  /** For each format that has any, how many were owned at the end of each period. */
  formats: { format: Format; counts: number[] }[];
  /** Imported items with no purchase date, which are left out. */
  undated: number;
}

export function growthOf(items: readonly Item[]): Growth {
  const dated = items.flatMap((item) => {
    const month = monthAdded(item);
    return month ? [{ month, format: item.format }] : [];
  });
  const known = [...new Set(dated.map(({ month }) => month))].sort();
  const allMonths = monthsSpanning(known);
  const months = allMonths.slice(
    allMonths.indexOf(known[0] ?? ""),
    allMonths.indexOf(known.at(-1) ?? "") + 1,
  );
  const periods = months.length <= MAX_MONTHS ? months : yearsSpanning(known);

  const formats = FORMATS.flatMap((format) => {
    const added = new Map<string, number>();
    for (const each of dated) {
      if (each.format !== format) continue;
      const period = each.month.slice(0, periods[0]?.length);
      added.set(period, (added.get(period) ?? 0) + 1);
    }
    let owned = 0;
    const counts = periods.map((period) => (owned += added.get(period) ?? 0));
    return owned > 0 ? [{ format, counts }] : [];
  });
  return { periods, formats, undated: items.length - dated.length };
}
