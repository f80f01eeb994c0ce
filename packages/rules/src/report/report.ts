import { printedDigits } from "../barcode";
import { BY_TITLE, sortShelf } from "../browse";
import { isSet, seasonsLabel, type Work } from "../contents";
import type { Item } from "../item";
import { CONDITION_NAMES, formatsLabel } from "../media";
import { showAmount } from "../money";
import { itemPrice, itemValue } from "../statistics/amounts";
import { contributionsTo } from "../statistics/figures";
import { documentOf, intoPages } from "./pages";
import { type ReportHeading, summaryOf } from "./summary";
import { type Block, type Column, note, row, type Table, together } from "./tables";

interface ReportOptions extends ReportHeading {
  /** For each currency that gets a schedule, the value in hundredths above which an item is in it. */
  scheduleAbove?: Record<string, number>;
}

const COLUMNS: Column[] = [
  { name: "Title", width: 135 },
  { name: "Year", width: 29 },
  { name: "Format", width: 56 },
  { name: "Edition", width: 74 },
  { name: "Barcode", width: 74 },
  { name: "Condition", width: 52 },
  { name: "Bought", width: 58 },
  { name: "Price", width: 62, figures: true },
  { name: "Value", width: 62, figures: true },
  { name: "Basis", width: 48 },
];

/** So that a page can end within the largest sets. */
const WORKS_PER_NOTE = 24;

function workName({ title, year, seasons }: Work): string {
  return [title, year && `(${year})`, seasonsLabel(seasons)].filter(Boolean).join(" ");
}

/** None where the title says it all: one film, or seasons that it names. */
function contentsNotes(item: Item): Block[] {
  if (!isSet(item) && item.title.endsWith(seasonsLabel(item.contents[0]?.seasons))) return [];
  return Array.from({ length: Math.ceil(item.contents.length / WORKS_PER_NOTE) }, (_, at) => {
    const works = item.contents.slice(at * WORKS_PER_NOTE, (at + 1) * WORKS_PER_NOTE);
    return note(COLUMNS, `${at === 0 ? "Contains" : "and"} ${works.map(workName).join("; ")}`);
  });
}

function basisOf({ estimatedValue, purchasePrice }: Item): string {
  if (estimatedValue !== null) return "Estimate";
  return purchasePrice === null ? "" : "Price";
}

function rowsOf(item: Item, locale: string): Block[] {
  const amount = (hundredths: number | null): string =>
    hundredths === null ? "—" : showAmount(hundredths, item.currency, locale);
  const first = row(COLUMNS, [
    item.title,
    String(item.year ?? ""),
    formatsLabel(item),
    item.edition ?? "",
    printedDigits(item.barcode ?? ""),
    CONDITION_NAMES[item.condition],
    item.purchaseDate ?? "",
    amount(itemPrice(item)),
    amount(itemValue(item)),
    basisOf(item),
  ]);
  const [firstNote, ...otherNotes] = contentsNotes(item);
  return firstNote ? [together([first, firstNote]), ...otherNotes] : [first];
}

function scheduleOf(
  items: readonly Item[],
  currency: string,
  above: number,
  locale: string,
): Table {
  const listed = contributionsTo({ items }, { measure: "value", currency }).filter(
    ({ figure }) => figure > above,
  );
  const sum = listed.reduce((total, { figure }) => total + figure, 0);
  const total: Record<string, string> = {
    Title: "Total",
    Value: showAmount(sum, currency, locale),
  };
  const totalCells = COLUMNS.map(({ name }) => total[name] ?? "");
  return {
    title: `Schedule of items valued above ${showAmount(above, currency, locale)}`,
    columns: COLUMNS,
    rows: [
      ...listed.flatMap(({ item }) => rowsOf(item, locale)),
      listed.length > 0 ? row(COLUMNS, totalCells, "total") : row(COLUMNS, ["None"]),
    ],
  };
}

/** The insurance report, as pages to print: a summary to sign, any schedules, and every item. */
export function shelfAsReport(items: readonly Item[], options: ReportOptions): string {
  const { day, locale, scheduleAbove = {} } = options;
  const schedules = Object.entries(scheduleAbove).map(([currency, above]) =>
    scheduleOf(items, currency, above, locale),
  );
  const rows = sortShelf(items, BY_TITLE).flatMap((item) => rowsOf(item, locale));
  return documentOf(`Shelf inventory ${day}`, [
    ...intoPages(summaryOf(items, options)),
    ...intoPages([...schedules, { title: "All items", columns: COLUMNS, rows }]),
  ]);
}
