import escapeHtml from "escape-html";

import { TMDB_NOTICE } from "./attribution";
import { BY_TITLE, sortShelf } from "./browse";
import { isSet, seasonsLabel, type Work } from "./contents";
import { showDay } from "./day";
import type { Item } from "./item";
import { CONDITION_NAMES, formatsLabel } from "./media";
import { showAmount, showCount } from "./money";
import { itemPrice, itemValue } from "./statistics/amounts";
import { totalsByCurrency, type CurrencyTotals } from "./statistics/currency-totals";

export interface ReportHeading {
  owner: string;
  day: string;
  locale: string;
}

// WebKit, which prints on iOS, repeats neither a table's header nor a fixed footer, so the pages
// are laid out here. Sizes are CSS pixels, and fit A4 and Letter in both WebKit and Chromium.
const PAGE_WIDTH = 650;
const ROWS_HEIGHT = 800;
const LINE = 12;
const CELL_PADDING = 3;
/** A little over the mean width of a small letter at 9 pixels. */
const LETTER = 4.6;

const COLUMNS = [
  { name: "Title", width: 150 },
  { name: "Year", width: 30 },
  { name: "Format", width: 62 },
  { name: "Edition", width: 80 },
  { name: "Barcode", width: 76 },
  { name: "Condition", width: 54 },
  { name: "Purchase date", width: 74 },
  { name: "Price", width: 62 },
  { name: "Value", width: 62 },
];

const STYLE = `
@page { margin: 12mm }
* { box-sizing: border-box; margin: 0 }
body { font: 9px/${LINE}px Helvetica, Arial, sans-serif; color: #171310; -webkit-text-size-adjust: none }
section { min-height: ${ROWS_HEIGHT + 70}px; display: flex; flex-direction: column }
section + section { page-break-before: always }
h1 { font: 24px/32px Georgia, serif }
header { margin-bottom: 18px }
header p, header table { font-size: 11px; line-height: 16px; margin-top: 6px }
table { width: 100%; border-collapse: collapse; table-layout: fixed }
tr { page-break-inside: avoid }
th, td { padding: ${CELL_PADDING}px; text-align: left; vertical-align: top; overflow-wrap: anywhere }
th { border-bottom: 1px solid #171310 }
td { border-bottom: 1px solid #d9d4cc; unicode-bidi: isolate }
tr > :nth-last-child(-n + 2) { text-align: right }
.continued td { border-bottom: 0; padding-bottom: 0 }
tr > td[colspan] { padding: 0 ${CELL_PADDING}px ${CELL_PADDING}px; text-align: left; color: #5c554c }
footer { margin-top: auto; padding-top: 10px; display: flex; justify-content: space-between; gap: 16px; color: #5c554c }
footer span + span { white-space: nowrap }`;

function cellsHtml(cells: string[], tag = "td"): string {
  return cells.map((cell) => `<${tag}>${escapeHtml(cell)}</${tag}>`).join("");
}

function row(cells: string[], tag?: string): string {
  return `<tr>${cellsHtml(cells, tag)}</tr>`;
}

function cellsOf(item: Item, locale: string): string[] {
  const amount = (hundredths: number | null): string =>
    hundredths === null ? "—" : showAmount(hundredths, item.currency, locale);
  return [
    item.title,
    String(item.year ?? ""),
    formatsLabel(item),
    item.edition ?? "",
    item.barcode ?? "",
    CONDITION_NAMES[item.condition],
    item.purchaseDate ?? "",
    amount(itemPrice(item)),
    amount(itemValue(item)),
  ];
}

function workName({ title, year, seasons }: Work): string {
  return [title, year && `(${year})`, seasonsLabel(seasons)].filter(Boolean).join(" ");
}

/** Empty where the title says it all: one film, or seasons that it names. */
function contentsNote(item: Item): string {
  if (!isSet(item) && item.title.endsWith(seasonsLabel(item.contents[0]?.seasons))) return "";
  return `Contains ${item.contents.map(workName).join("; ")}`;
}

/** Errs high: a row shorter than this only leaves a little white at the foot of its page. */
function linesOf(text: string, width: number): number {
  const perLine = (width - 2 * CELL_PADDING) / LETTER;
  const letters =
    text.length + 0.4 * text.replace(/[^A-Z]/g, "").length + text.replace(/[ -\u1fff]/g, "").length;
  // Once it wraps, each line can end a word early.
  return Math.ceil(letters / (letters <= perLine ? perLine : perLine - 4));
}

/** An item's row and the note of its contents, which stay on one page. */
interface Entry {
  html: string;
  height: number;
}

function entryOf(item: Item, locale: string): Entry {
  const cells = cellsOf(item, locale);
  const note = contentsNote(item);
  const lines = Math.max(...COLUMNS.map(({ width }, at) => linesOf(cells[at] ?? "", width)));
  return {
    html: note
      ? `<tr class="continued">${cellsHtml(cells)}</tr><tr><td colspan="${COLUMNS.length}">${escapeHtml(note)}</td></tr>`
      : row(cells),
    height: (lines + linesOf(note, PAGE_WIDTH)) * LINE + 2 * CELL_PADDING + 1,
  };
}

function intoPages(entries: Entry[], takenOnFirst: number): string[][] {
  const pages: string[][] = [[]];
  let taken = takenOnFirst;
  for (const { html, height } of entries) {
    if (taken + height > ROWS_HEIGHT) {
      pages.push([]);
      taken = 0;
    }
    pages.at(-1)?.push(html);
    taken += height;
  }
  return pages;
}

function summary(totals: CurrencyTotals[], { owner, day, locale }: ReportHeading): string {
  const lines = totals.map(({ currency, itemCount, valuedCount, pricedCount, spent, value }) =>
    row([
      currency,
      showCount(itemCount, locale),
      showCount(valuedCount, locale),
      pricedCount === 0 ? "—" : showAmount(spent, currency, locale),
      valuedCount === 0 ? "—" : showAmount(value, currency, locale),
    ]),
  );
  return `<header><h1>Film collection inventory</h1>
<p>Owner: <b>${escapeHtml(owner)}</b><br>Date: ${escapeHtml(showDay(day, locale))}</p>
<table>${row(["Currency", "Items", "Items valued", "Total spent", "Total value"], "th")}${lines.join("")}</table>
<p>A value is the owner's estimate, or the price paid where there is none. A dash is unknown and adds nothing. Currencies are not converted.</p></header>`;
}

/** The insurance report, as a page to print. */
export function shelfAsReport(items: readonly Item[], heading: ReportHeading): string {
  const totals = totalsByCurrency(items);
  const entries = sortShelf(items, BY_TITLE).map((item) => entryOf(item, heading.locale));
  const pages = intoPages(entries, 160 + 23 * totals.length);
  const widths = COLUMNS.map(
    ({ width }) => `<col style="width:${((100 * width) / PAGE_WIDTH).toFixed(1)}%">`,
  ).join("");
  const header = `${widths}<thead>${row(
    COLUMNS.map(({ name }) => name),
    "th",
  )}</thead>`;

  const sections = pages.map(
    (page, index) => `<section>${index === 0 ? summary(totals, heading) : ""}
<table>${header}<tbody>${page.join("")}</tbody></table>
<footer><span>${TMDB_NOTICE}</span><span>Page ${index + 1} of ${pages.length}</span></footer></section>`,
  );
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>Shelf inventory ${heading.day}</title><style>${STYLE}</style></head><body>${sections.join("")}</body></html>`;
}
