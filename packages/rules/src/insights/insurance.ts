import { itemValue } from "../statistics/amounts";
import { type Finder, itemsOf, sumOf, typicalOf } from "./finding";
import { agree, counted, eitherOf, percent, say } from "./sentence";

const MOST_VALUABLE = 10;
const ASKED_BY_INSURERS = [
  ["purchasePrice", "price paid"],
  ["purchaseDate", "purchase date"],
  ["barcode", "barcode"],
] as const;
/** From this share of the value, the top tenth of the items is worth insuring by name. */
const CONCENTRATED = 1 / 3;

export const insurance: Finder = ({ byValue, amount, inCurrency }) => {
  const top = byValue.slice(0, MOST_VALUABLE).filter(({ figure }) => figure > 0);
  const gaps = ASKED_BY_INSURERS.filter(([field]) => top.some(({ item }) => item[field] === null));
  const found = top.filter(({ item }) => gaps.some(([field]) => item[field] === null));
  if (found.length === 0) return undefined;
  const asked = eitherOf(gaps.map(([, name]) => name));
  return {
    kind: "insurance",
    sentence: say`An insurer would ask for the ${asked} of ${{ count: counted(found.length) }} of your most valuable items${inCurrency}, worth ${{ value: amount(sumOf(found)) }}. Fill in what is missing.`,
    items: itemsOf(found),
  };
};

export const unvalued: Finder = ({ shelf }) => {
  const items = shelf.items.filter((item) => itemValue(item) === null);
  if (items.length === 0) return undefined;
  return {
    kind: "unvalued",
    sentence: say`${{ items: counted(items.length, "item") }} with no price or value would add nothing to a claim. Give ${agree(items, "it", "each")} an estimate.`,
    items,
  };
};

/** It counts all that is lent, though some of it may have no value in this currency. */
export const lent: Finder = ({ shelf, byValue, amount }) => {
  const valued = byValue.filter(({ item }) => item.lentTo !== null);
  const [first] = valued;
  if (!first?.figure || first.figure < typicalOf(byValue)) return undefined;
  const all = shelf.items.filter((item) => item.lentTo !== null);
  const { title, lentTo } = first.item;
  const borrower = lentTo ?? "";
  const value = `${valued.length < all.length ? "at least " : ""}${amount(sumOf(valued))}`;
  return {
    kind: "lent",
    sentence:
      all.length === 1
        ? say`${{ title }}, worth ${{ value }}, is lent to ${{ borrower }}. Ask for it back.`
        : say`${{ items: counted(all.length, "item") }} worth ${{ value }} are lent out. Start by asking ${{ borrower }} for ${{ title }}.`,
    items: [...new Set([...itemsOf(valued), ...all])],
  };
};

export const worn: Finder = ({ byValue, amount }) => {
  const valuable = 2 * typicalOf(byValue);
  const found = byValue.filter(
    ({ item, figure }) => figure > valuable && ["fair", "poor"].includes(item.condition),
  );
  if (!found[0]) return undefined;
  const { title, condition } = found[0].item;
  return {
    kind: "worn",
    sentence: say`${{ title }} is valued at ${{ value: amount(found[0].figure) }} in ${condition} condition. Check that the value allows for the wear.`,
    items: itemsOf(found),
  };
};

export const concentration: Finder = ({ byValue, inCurrency }) => {
  const top = byValue.slice(0, Math.round(byValue.length / 10));
  if (top.length < 2 || sumOf(top) <= CONCENTRATED * sumOf(byValue)) return undefined;
  return {
    kind: "concentration",
    sentence: say`Just ${{ items: counted(top.length, "item") }} hold ${{ share: percent(sumOf(top), sumOf(byValue)) }} of your shelf's value${inCurrency}. Send your insurer a report that names them.`,
    items: itemsOf(top),
  };
};
