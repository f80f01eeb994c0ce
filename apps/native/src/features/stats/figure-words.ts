import { counted, deviceLocale, money, numeral } from "@/lib/locale";
import { showDay } from "@shelf/rules/day";
import { type Figure, type Grouping, isAmount, type Measure, UNKNOWN } from "@shelf/rules/figures";
import { CONDITION_NAMES, FORMAT_NAMES } from "@shelf/rules/media";
import { shortAmount } from "@shelf/rules/money";

const NAMES: Record<string, string> = { ...FORMAT_NAMES, ...CONDITION_NAMES };
const UNKNOWN_NAMES: Partial<Record<Grouping, string>> = {
  bought: "No date",
  decade: "Unknown year",
  genre: "Unknown genre",
};
const TOTAL_NAMES: Record<Measure, string> = {
  count: "All items",
  films: "All films",
  works: "All films and series",
  value: "Total value",
  spent: "Total spent",
  gain: "Gain or loss",
};
const COUNTED_NOUNS = { count: "item", films: "film", works: "work" };

const isMonth = (key: string): boolean => /^\d{4}-(0[1-9]|1[0-2])$/.test(key);

/** What a figure is called, on its list and to a screen reader. */
export function figureName({ measure, group }: Figure): string {
  if (!group) return TOTAL_NAMES[measure];
  const { by, key } = group;
  if (key === UNKNOWN) return UNKNOWN_NAMES[by] ?? "Unknown";
  if (by === "decade") return `${key}s`;
  const name = isMonth(key)
    ? showDay(`${key}-01`, deviceLocale, "monthOfYear")
    : (NAMES[key] ?? key);
  return by === "ownedBy" ? `Up to ${name}` : name;
}

/** The same, to fit under a column. */
export function columnName(by: Grouping, key: string): string {
  if (key === UNKNOWN) return { bought: "No date", decade: "No year" }[by as string] ?? "Unknown";
  if (by === "decade") return `${key}s`;
  if (!isMonth(key)) return NAMES[key] ?? key;
  const month = showDay(`${key}-01`, deviceLocale, "shortMonth");
  return by === "ownedBy" ? `${month} ${key.slice(0, 4)}` : month;
}

export function exactFigure(figure: number, { measure, currency }: Figure): string {
  if (!isAmount(measure)) return counted(figure, COUNTED_NOUNS[measure]);
  return `${measure === "gain" && figure > 0 ? "+" : ""}${money(figure, currency)}`;
}

/** Cents show only on a chart whose every amount is small enough for them. */
export function shortFigure(figure: number, { measure }: Figure, largest: number): string {
  if (!isAmount(measure))
    return figure < 10_000 ? numeral(figure) : shortAmount(figure * 100, deviceLocale);
  const withCents = largest < 100_00 || figure < 1_00;
  return shortAmount(withCents ? figure : Math.round(figure / 100) * 100, deviceLocale);
}
