import { runningTime } from "@/features/film/film-words";
import { counted, deviceLocale, money, numeral } from "@/lib/locale";
import { showDay } from "@shelf/rules/day";
import { shortAmount } from "@shelf/rules/money";
import type { Total } from "@shelf/rules/statistics/figures";
import { type MeasureName, MEASURES } from "@shelf/rules/statistics/measures";

/** From here on, minutes are noise. */
const WHOLE_HOURS_FROM = 10 * 60;

export const NOT_KNOWN = "Not known";

export function monthName(
  month: string,
  style: Parameters<typeof showDay>[2] = "monthOfYear",
): string {
  return showDay(`${month}-01`, deviceLocale, style);
}

const NOUNS: Record<string, [string, string]> = {
  work: ["film or series", "films and series"],
  series: ["series", "series"],
};

function countOf(count: number, unit: string): string {
  const [one = unit, many] = NOUNS[unit] ?? [];
  return counted(count, one, many);
}

export function exactFigure(
  { figure, currency }: Pick<Total, "figure" | "currency">,
  measure: MeasureName,
): string {
  const { unit, signed } = MEASURES[measure];
  if (figure === null) return NOT_KNOWN;
  if (unit === "money") return `${signed && figure > 0 ? "+" : ""}${money(figure, currency)}`;
  if (unit !== "minute") return countOf(figure, unit);
  return (
    (figure < WHOLE_HOURS_FROM && runningTime(figure)) || counted(Math.round(figure / 60), "hour")
  );
}

/** Cents show only on a chart whose every amount is small enough for them. */
export function shortFigure(figure: number | null, measure: MeasureName, largest: number): string {
  if (figure === null) return "–";
  if (MEASURES[measure].unit !== "money")
    return figure < 10_000 ? numeral(figure) : shortAmount(figure * 100, deviceLocale);
  const withCents = largest < 100_00 || figure < 1_00;
  return shortAmount(withCents ? figure : Math.round(figure / 100) * 100, deviceLocale);
}

/** What a total rests on: "Runtime known for 412 of 430 films". Empty for a measure that nothing can lack. */
export function coverage(
  total: Total,
  measure: MeasureName,
  works: "works" | "films" = "works",
): string {
  const { known, outOf, inOtherCurrencies, currency } = total;
  const { needs, unit } = MEASURES[measure];
  if (!needs) return "";
  const all = countOf(
    outOf,
    unit === "money" ? "item" : unit === "season" ? "series" : MEASURES[works].unit,
  );
  const some = known < outOf ? `${numeral(known)} of ` : outOf > 1 ? "all " : "";
  return `${needs} ${inOtherCurrencies > 0 ? `in ${currency}` : "known"} for ${some}${all}`;
}
