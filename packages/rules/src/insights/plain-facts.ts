// What can be said of a shelf that is too small for advice.
import type { Item } from "../item";
import { type Format, FORMAT_NAMES, FORMATS } from "../media";
import { itemPrice, itemValue } from "../statistics/amounts";
import { contributionsTo } from "../statistics/figures";
import { compareText } from "../statistics/order";
import { type Finder, itemsOf, sumOf } from "./finding";
import { counted, say } from "./sentence";

const LATEST_PURCHASES = 5;

function extremeBuy(which: "best" | "worst"): Finder {
  return ({ shelf, currency, amount, inCurrency }) => {
    const gains = contributionsTo(shelf, { measure: "gain", currency });
    const { item, figure = 0 } = gains.at(which === "best" ? 0 : -1) ?? {};
    if (!item || (which === "best" ? figure <= 0 : figure >= 0)) return undefined;
    return {
      kind: `${which}-buy`,
      sentence: say`Your ${which} buy${inCurrency} is ${{ title: item.title }}: you paid ${{ paid: amount(itemPrice(item) ?? 0) }} and value it at ${{ value: amount(itemValue(item) ?? 0) }}.`,
      items: [item],
    };
  };
}

/** The format of more than half of the items. */
function majorityOf(items: readonly Item[]): { format: Format; items: Item[] } | undefined {
  return FORMATS.map((format) => ({
    format,
    items: items.filter((item) => item.format === format),
  })).find((most) => most.items.length > items.length / 2);
}

const formatShift: Finder = ({ shelf }) => {
  const dated = shelf.items
    .filter(({ purchaseDate }) => purchaseDate !== null)
    .sort((a, b) => compareText(b.purchaseDate ?? "", a.purchaseDate ?? ""));
  const now = majorityOf(dated.slice(0, LATEST_PURCHASES));
  const before = majorityOf(dated.slice(LATEST_PURCHASES));
  if (dated.length < 2 * LATEST_PURCHASES || !now || !before || now.format === before.format)
    return undefined;
  return {
    kind: "format-shift",
    sentence: say`Most of your latest purchases are on ${FORMAT_NAMES[now.format]}, and most before them on ${FORMAT_NAMES[before.format]}.`,
    items: now.items,
  };
};

const mostValuable: Finder = ({ byValue: [first, second], amount, inCurrency }) => {
  if (!first || !second || first.figure === second.figure) return undefined;
  return {
    kind: "most-valuable",
    sentence: say`${{ title: first.item.title }} is your most valuable item${inCurrency}, at ${{ value: amount(first.figure) }}.`,
    items: [first.item],
  };
};

const worth: Finder = ({ byValue, amount, inCurrency }) => {
  if (byValue.length < 2) return undefined;
  return {
    kind: "worth",
    sentence: say`The ${{ items: counted(byValue.length, "item") }} that have a value${inCurrency} come to ${{ total: amount(sumOf(byValue)) }}.`,
    items: itemsOf(byValue),
  };
};

const leadingFormat: Finder = ({ shelf: { items } }) => {
  const most = majorityOf(items);
  if (!most?.items[0]) return undefined;
  const format = FORMAT_NAMES[most.format];
  return {
    kind: "leading-format",
    sentence:
      items.length === 1
        ? say`Your shelf begins with ${{ title: most.items[0].title }} on ${format}.`
        : say`${format} leads your shelf, with ${{ count: counted(most.items.length) }} of your ${{ items: counted(items.length, "item") }}.`,
    items: most.items,
  };
};

export const PLAIN_FACTS = [
  extremeBuy("best"),
  extremeBuy("worst"),
  formatShift,
  mostValuable,
  worth,
  leadingFormat,
];
