import escapeHtml from "escape-html";

import { showDay } from "../day";
import type { Item } from "../item";
import { showAmount, showCount } from "../money";
import { totalsByCurrency } from "../statistics/currency-totals";
import { GROUPINGS, UNKNOWN } from "../statistics/groupings";
import { compareText } from "../statistics/order";
import { itemsIn, split } from "../statistics/selection";
import { type Block, type Column, row, type Table, TITLE_HEIGHT } from "./tables";

export interface ReportHeading {
  owner: string;
  day: string;
  locale: string;
}

const COLUMNS: Column[] = [
  { name: "Currency", width: 60 },
  { name: "Items", width: 60, figures: true },
  { name: "Items valued", width: 80, figures: true },
  { name: "Spent", width: 110, figures: true },
  { name: "Value", width: 110, figures: true },
];

const DECLARATION: Block = {
  html: `<h2>Declaration</h2>
<p>The condition grades and values in this report are the owner's own, and are not an independent appraisal. A value is the owner's estimate or, where there is none, the price paid: each is marked as one or the other. A dash is unknown and adds nothing. A set has one value, and currencies are not converted.</p>
<div class="signature"><span>Owner's signature</span><span>Date</span></div>`,
  height: TITLE_HEIGHT + 125,
};

function headerOf(items: readonly Item[], { owner, day, locale }: ReportHeading): Block {
  const totals = totalsByCurrency(items).filter(({ valuedCount }) => valuedCount > 0);
  const values = totals.map(({ value, currency }) => showAmount(value, currency, locale));
  const valued = totals.reduce((sum, { valuedCount }) => sum + valuedCount, 0);
  return {
    html: `<header><h1>Film collection inventory</h1>
<p>Owner: <b>${escapeHtml(owner)}</b><br>Date: ${escapeHtml(showDay(day, locale))}</p>
<p><strong>${escapeHtml(values.join(" + ") || "—")}</strong>Total value. Items: ${showCount(items.length, locale)}, of which ${showCount(valued, locale)} valued.</p></header>`,
    height: 130 + 32 * Math.ceil(Math.max(1, values.length) / 3),
  };
}

/** A row for each group and currency, and then each currency's total. */
function subtotalsOf(items: readonly Item[], by: "format" | "location", locale: string): Table {
  const { label = "", unknown = "", nameOf } = GROUPINGS[by];
  const columns = [{ name: label, width: 230 }, ...COLUMNS];
  const rowsOf = (name: string, group: readonly Item[], className?: string): Block[] =>
    totalsByCurrency(group).map(({ currency, itemCount, valuedCount, pricedCount, ...sums }) => {
      const counts = [itemCount, valuedCount].map((count) => showCount(count, locale));
      const spent = pricedCount === 0 ? "—" : showAmount(sums.spent, currency, locale);
      const value = valuedCount === 0 ? "—" : showAmount(sums.value, currency, locale);
      return row(columns, [name, currency, ...counts, spent, value], className);
    });

  const subtotals = split({ items }, GROUPINGS[by])
    .sort((a, b) => Number(a.id === UNKNOWN) - Number(b.id === UNKNOWN) || compareText(a.id, b.id))
    .flatMap((group) =>
      rowsOf(group.id === UNKNOWN ? unknown : (nameOf?.(group.id) ?? group.name), itemsIn(group)),
    );
  return { title: `By ${by}`, columns, rows: [...subtotals, ...rowsOf("Total", items, "total")] };
}

export function summaryOf(items: readonly Item[], heading: ReportHeading): (Block | Table)[] {
  const hasLocations = items.some(({ location }) => location !== null);
  return [
    headerOf(items, heading),
    subtotalsOf(items, "format", heading.locale),
    ...(hasLocations ? [subtotalsOf(items, "location", heading.locale)] : []),
    DECLARATION,
  ];
}
