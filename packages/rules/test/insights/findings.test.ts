import { expect, test } from "vitest";

import { findingsFor } from "../../src/insights/choose";
import { fillIn, isFaithful } from "../../src/insights/sentence";
import { ALIEN, ALIEN_SET, ALIENS, itemsWith, theWire } from "../items";

const plain = (count, vary = (_n) => ({})) =>
  itemsWith(
    ...Array.from({ length: count }, (_, n) => ({
      purchasePrice: "10.00",
      purchaseDate: "2020-01-01",
      barcode: "5012345678900",
      ...vary(n),
    })),
  );
const only =
  (...changes) =>
  (n) =>
    changes[n] ?? {};

function said(items, inputs = {}) {
  const findings = findingsFor({ shelf: { items }, offers: [], today: "2027-06-29", ...inputs });
  return Object.fromEntries(findings.map(({ kind, sentence }) => [kind, fillIn(sentence)]));
}

test.each([
  [
    "doubles",
    only(
      ALIEN_SET,
      { contents: [ALIEN] },
      { tmdbId: 4, format: "UHD4K" },
      { estimatedValue: "4.40" },
    ),
    "Selling 2 items that you also own in a set or on a better format would bring about $14, at your estimates or what you paid.",
  ],
  [
    "store",
    (n) => (n < 8 ? { store: "CeX", purchasePrice: `${6 + 2 * (n % 2)}.00` } : { store: "HMV" }),
    "A film on DVD has cost you $3 less at CeX than elsewhere, on average over 20 purchases. Look there first.",
  ],
  [
    "pace",
    (n) => ({ purchaseDate: n < 12 ? "2026-06-15" : "2027-03-01" }),
    "You spent $80 in the last 180 days. At this pace you will spend about $162 this year, 35% more than last.",
  ],
  [
    "insurance",
    only(
      { estimatedValue: "45.50", purchaseDate: null },
      { estimatedValue: "30.00", barcode: null },
    ),
    "An insurer would ask for the purchase date or barcode of 2 of your most valuable items, worth $75.50. Fill in what is missing.",
  ],
  [
    "lent",
    only({ lentTo: "[TITLE] $&" }),
    "Film 0, worth $10, is lent to [TITLE] $&. Ask for it back.",
  ],
  [
    "lent",
    only({ lentTo: "Sam" }, { lentTo: "Jo", purchasePrice: null }),
    "2 items worth at least $10 are lent out. Start by asking Sam for Film 0.",
  ],
  [
    "typo",
    only({ purchasePrice: "1299.00" }),
    "Film 0 has a price of $1,299, where your typical price is $10. Check that it is not a typo.",
  ],
])("finds %s", (kind, vary, sentence) => {
  expect(said(plain(20, vary))[kind]).toBe(sentence);
});

test.each([
  ["typo", "a box set", only({ purchasePrice: "120.00" })],
  ["typo", "another currency", only({ purchasePrice: "3000.00", currency: "JPY" })],
  ["typo", "a whole series", only({ contents: [theWire(1, 2, 3)], purchasePrice: "599.00" })],
  ["doubles", "a repeated season", only({ contents: [theWire(1)] }, { contents: [theWire(1)] })],
  [
    "doubles",
    "a copy whose twin is listed",
    only({ format: "UHD4K", listingId: "1" }, { tmdbId: 1 }),
  ],
  [
    "doubles",
    "a set with one film repeated",
    only(ALIEN_SET, { contents: [ALIENS], format: "UHD4K" }),
  ],
  [
    "store",
    "four purchases",
    (n) => (n < 4 ? { store: "CeX", purchasePrice: "1.00" } : { store: "HMV" }),
  ],
  [
    "store",
    "one dear purchase",
    (n) => ({ store: `${n % 2}`, purchasePrice: n ? "9.00" : "90.00" }),
  ],
  ["unwatched", "an owner who marks nothing", only()],
])("says nothing of %s for %s", (kind, _, vary) => {
  expect(said(plain(20, vary))).not.toHaveProperty(kind);
});

test("among $2 tapes, one valued at $60 is the best buy and no typo", () => {
  const values = only({ estimatedValue: "60.00" }, { estimatedValue: "5.00" });
  const found = said(plain(12, (n) => ({ format: "VHS", purchasePrice: "2.00", ...values(n) })));
  expect(found["best-buy"]).toBe("Your best buy is Film 0: you paid $2 and value it at $60.");
  expect(found).not.toHaveProperty("typo");
});

test("plain facts fill in on a small shelf, and not beside a large one's advice", () => {
  const kinds = (count) => Object.keys(said(plain(count, only({ lentTo: "Sam" }))));
  expect(kinds(10)).toEqual(["lent", "worth", "leading-format"]);
  expect(kinds(100)).toEqual(["lent"]);
});

test("amounts follow the chosen currency while it has a total", () => {
  const items = plain(5, (n) => (n < 2 ? { currency: "GBP" } : {}));
  const worth = (currency) => said(items, { currency }).worth;
  expect(worth("GBP")).toBe("The 2 items that have a value in GBP come to £20.");
  expect(worth("JPY")).toBe("The 3 items that have a value in USD come to $30.");
});

test.each([
  ["For [TITLE] on 4K you gave [PAID], and now it is worth [VALUE]!", true],
  ["[TITLE]: you paid [VALUE] and value it at [PAID].", false],
  ["[TITLE]: you paid [PAID].", false],
  ["[TITLE]: [PAID], now [VALUE], yes [VALUE].", false],
  ["[TITLE]: [PAID], now [VALUE], up 40%.", false],
  ["[TITLE]: [PAID] has doubled to [VALUE].", false],
  ["[TITLE]: €[PAID], now [VALUE].", false],
  ["[TITLE]: [PAID], now [VALUE] at [store].", false],
])("the rewording %s is faithful: %s", (wording, faithful) => {
  expect(isFaithful(wording, "[TITLE] on 4K: you paid [PAID] and value it at [VALUE].")).toBe(
    faithful,
  );
});
