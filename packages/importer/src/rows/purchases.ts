import type { Draft } from "@shelf/api/schemas/imports";
import { type Reading, refused } from "@shelf/rules/reading";

import {
  amountIn,
  currenciesIn,
  currenciesInHeading,
  currenciesNamed,
  localeOfAmounts,
} from "../values/amounts";
import { dayIn, dependsOnOrder, orderOfDays } from "../values/days";
import { memoized } from "../values/memoized";
import type { Cell, RowCells } from "./cells";
import type { Question, ReadingOptions } from "./entry";

type Purchase = Pick<Draft, "purchasePrice" | "estimatedValue" | "currency" | "purchaseDate">;
export type PurchaseReader = (cells: RowCells) => { purchase: Purchase; open: Question[] };

const amountsOf = (cells: RowCells): Cell[] => [
  ...cells.all("purchasePrice"),
  ...cells.all("estimatedValue"),
];

/** The rules word their problems for a form, where something can be typed. */
function reworded(reading: Reading, problem: string): Reading {
  return reading.problem ? refused(problem) : reading;
}

/** A sign such as "$" means the owner's currency where it can. */
function choose(currencies: string[], preferred: string): string | undefined {
  return currencies.includes(preferred) ? preferred : currencies[0];
}

/** The value that over half of these have. */
function majority(values: (string | undefined)[]): string | undefined {
  const groups = Map.groupBy(values, (value) => value);
  return [...groups].find(([, group]) => group.length > values.length / 2)?.[0];
}

/** Reads amounts and dates, which need the whole column: its currency, decimal mark and order of day and month. */
export function purchaseReader(
  rows: RowCells[],
  { locale, today, answers }: ReadingOptions,
): PurchaseReader {
  const priced = rows.filter((cells) => amountsOf(cells).length > 0);
  const amounts = priced.flatMap(amountsOf);
  const amountLocale = localeOfAmounts(amounts.map(({ text }) => text)) ?? locale;
  const amountOf = memoized((text) => reworded(amountIn(text, amountLocale), "Not an amount"));
  const order = orderOfDays(rows.map((cells) => cells.text("purchaseDate")));
  const headings = [...new Set(amounts.map(({ heading }) => heading))];
  const ofHeading = new Map(
    headings.map((text) => [text, choose(currenciesInHeading(text), answers.currency)]),
  );

  const ofCell = ({ text, heading }: Cell, preferred = answers.currency): string | undefined =>
    choose(currenciesIn(text), ofHeading.get(heading) ?? preferred) ?? ofHeading.get(heading);
  const named = (text: string): string | undefined =>
    choose(currenciesNamed(text), answers.currency);
  const signed = (cells: RowCells): string | undefined =>
    amountsOf(cells)
      .map((cell) => ofCell(cell))
      .find(Boolean);
  const usual = majority(priced.map((cells) => named(cells.text("currency")) ?? signed(cells)));

  return (cells) => {
    const stated = cells.read("currency", named, "Not a currency") ?? signed(cells) ?? usual;
    const currency = stated ?? answers.currency;
    const read = (
      meaning: Exclude<keyof Purchase, "currency">,
      reader: (cell: Cell) => Reading,
    ): string | undefined => {
      const [cell] = cells.all(meaning);
      if (!cell) return undefined;
      const { value, problem } = reader(cell);
      if (problem) cells.reject(cell, problem);
      return value ?? undefined;
    };
    const amount = (cell: Cell): Reading => {
      const own = ofCell(cell, currency) ?? currency;
      return own === currency
        ? amountOf(cell.text)
        : refused(`In ${own}, but this item is in ${currency}`);
    };
    const purchase = {
      purchasePrice: read("purchasePrice", amount),
      estimatedValue: read("estimatedValue", amount),
      currency,
      purchaseDate: read("purchaseDate", ({ text }) =>
        reworded(
          dayIn(text, locale, today, order ?? answers.dateOrder),
          "Not a whole date in the past",
        ),
      ),
    };
    const open: Question[] = [];
    if (!stated && (purchase.purchasePrice ?? purchase.estimatedValue)) open.push("currency");
    if (!order && dependsOnOrder(cells.text("purchaseDate"))) open.push("dateOrder");
    return { purchase, open };
  };
}
