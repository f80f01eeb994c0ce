import { counted, money, numeral } from "@/lib/locale";
import type { Figure } from "@shelf/rules/statistics/figures";
import type { Group } from "@shelf/rules/statistics/groupings";
import type { MeasureName } from "@shelf/rules/statistics/measures";
import type { Where } from "@shelf/rules/statistics/selection";
import type { Leader, YearReview } from "@shelf/rules/statistics/year-review";

import { coverage, monthName } from "../figures/figure-words";

/** One thing that a year in review says, in its picture and in the list under it. */
export interface YearLine {
  label: string;
  value: string;
  detail?: string;
  figure: Figure;
}

export type YearLines = Record<"counts" | "leaders" | "amounts", YearLine[]>;

const nameOfMonth = ({ id }: Group): string => monthName(id, "longMonth");

/** "7 items", or "7 items, tied with December". */
function lead(
  { figure, tiedWith }: Leader,
  noun: string,
  nameOf = ({ name }: Group) => name,
): string {
  const [other, another] = tiedWith;
  if (!other) return counted(figure, noun);
  return `${counted(figure, noun)}, tied with ${another ? counted(tiedWith.length, "other") : nameOf(other)}`;
}

const present = (lines: (YearLine | false | undefined)[]): YearLine[] =>
  lines.flatMap((line) => line || []);

export function yearLines(review: YearReview, works: "works" | "films"): YearLines {
  const { year, items, undated, films, runtime, busiestMonth, format, director, spending } = review;
  const added = (measure: MeasureName, where?: Where): Figure => ({
    measure,
    currency: films.currency,
    where: { yearAdded: year, ...where },
  });
  const hours = Math.round((runtime.figure ?? 0) / 60);
  return {
    counts: present([
      {
        label: items.length === 1 ? "Item added" : "Items added",
        value: numeral(items.length),
        detail:
          undated > 0 ? `${numeral(undated)} with no purchase date, by the day added` : undefined,
        figure: added("count"),
      },
      films.outOf > 0 && {
        label: films.outOf === 1 ? "Film" : "Films",
        value: numeral(films.outOf),
        figure: added("films"),
      },
      hours > 0 && {
        label: hours === 1 ? "Hour" : "Hours",
        value: `${numeral(hours)}${runtime.known < runtime.outOf ? "+" : ""}`,
        detail: coverage(runtime, "runtime", works),
        figure: added("runtime"),
      },
    ]),
    leaders: present([
      busiestMonth && {
        label: "Busiest month",
        value: nameOfMonth(busiestMonth),
        detail: lead(busiestMonth, "item", nameOfMonth),
        figure: added("count", { monthAdded: busiestMonth.id }),
      },
      format && {
        label: "Format that grew most",
        value: format.name,
        detail: `+${lead(format, "item")}`,
        figure: added("count", { format: format.id }),
      },
      director && {
        label: "Director of the year",
        value: director.name,
        detail: lead(director, "film"),
        figure: added("films", { director: director.id }),
      },
    ]),
    amounts: spending.map(({ currency, spent, pricedCount }) => ({
      label: `Spent in ${currency}`,
      value: money(spent, currency),
      detail: `On ${counted(pricedCount, "item")} with a price and a date`,
      figure: { measure: "spent", currency, where: { yearBought: year } },
    })),
  };
}
