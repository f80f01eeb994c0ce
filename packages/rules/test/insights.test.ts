import { expect, test } from "vitest";

import { allFindings, bestFindings, withTitle } from "../src/insights/choose";
import { isFaithful } from "../src/insights/faithful";
import { ALIEN, ALIEN_SET, itemsWith, theWire } from "./items";

const TODAY = "2027-06-15";
const plain = (count, vary = (_n) => ({})) =>
  itemsWith(
    ...Array.from({ length: count }, (_, n) => ({
      purchasePrice: "10.00",
      purchaseDate: "2020-01-01",
      ...vary(n),
    })),
  );
const only = (changes) => (n) => changes[n] ?? {};

function said(kind, items) {
  const finding = allFindings(items, TODAY).find((found) => found.kind === kind);
  return finding && withTitle(finding.sentence, finding);
}

test.each([
  [
    "typo",
    only([{ purchasePrice: "1299.00" }]),
    "Film 0 has a price of $1,299.00, where your typical price is $10.00. It may be a typo.",
  ],
  [
    "concentration",
    only([{ estimatedValue: "100.00" }, { estimatedValue: "80.00" }]),
    "Your 2 most valuable items hold 50% of your shelf's value, led by Film 0.",
  ],
  [
    "best-buy",
    only([{ estimatedValue: "45.50" }, { estimatedValue: "4550.00" }]),
    "Your best buy is Film 0: you paid $10.00 and value it at $45.50, up $35.50.",
  ],
  [
    "worst-buy",
    only([{ estimatedValue: "0.00" }]),
    "Film 0 has lost the most: you paid $10.00 and value it at $0.00, down $10.00.",
  ],
  [
    "worn",
    only([{ estimatedValue: "60.00", condition: "poor" }, { condition: "poor" }]),
    "Film 0 is valued at $60.00 but is in poor condition.",
  ],
  ["doubles", only([{}, { tmdbId: 1, title: "Film 0" }]), "You own 2 copies of Film 0."],
  [
    "format-shift",
    (n) => (n < 10 ? {} : { purchaseDate: "2024-01-01", format: n < 18 ? "UHD4K" : "DVD" }),
    "You are moving to 4K: it makes up 80% of your latest 10 dated purchases, up from 0% before them.",
  ],
  [
    "pace",
    (n) => ({ purchaseDate: n < 5 ? "2026-06-15" : "2026-06-16" }),
    "Your spending has picked up: $150.00 in the last 12 months, against $50.00 in the 12 before.",
  ],
  [
    "insurance",
    only([{ purchasePrice: null, purchaseDate: null }, { purchaseDate: null }]),
    "An insurer would find 1 item with no price or value and 2 items with no purchase date.",
  ],
  [
    "worth",
    only([{ currency: "JPY", purchasePrice: "3000.00" }]),
    "The 19 items that have a value in USD come to $190.00.",
  ],
])("finds %s", (kind, vary, sentence) => {
  expect(said(kind, plain(20, vary))).toBe(sentence);
});

test("an even shelf gets only the three basic findings", () => {
  const kinds = (findings) => findings.map(({ kind }) => kind);
  expect(kinds(allFindings(plain(20), TODAY))).toEqual(["insurance", "leading-format", "worth"]);
});

test("a box set, another currency and a tiny shelf raise no typo", () => {
  for (const items of [
    plain(20, only([{ purchasePrice: "120.00" }])),
    plain(20, only([{ purchasePrice: "3000.00", currency: "JPY" }])),
    plain(3, only([{ purchasePrice: "900.00" }])),
  ]) {
    expect(said("typo", items)).toBeUndefined();
  }
});

test("a film in a set is a double under its own title, and each item is linked once", () => {
  expect(said("doubles", itemsWith(ALIEN_SET, { contents: [ALIEN] }))).toBe(
    "You own 2 copies of Alien, counting sets.",
  );
  const twoSets = itemsWith(ALIEN_SET, ALIEN_SET);
  expect(said("doubles", twoSets)).toMatch(/^You own 2 films more than once/);
  expect(allFindings(twoSets, TODAY).find(({ kind }) => kind === "doubles").items).toEqual(twoSets);
});

test("two seasons of one series are not doubles", () => {
  const seasons = itemsWith({ contents: [theWire(1)] }, { contents: [theWire(2)] });
  expect(said("doubles", seasons)).toBeUndefined();
});

test("a complete series is a typo only at a price that its size does not explain", () => {
  const shelf = (purchasePrice) =>
    plain(20, only([{ contents: [theWire(1, 2, 3, 4, 5)], purchasePrice }]));
  expect(said("typo", shelf("299.00"))).toBeUndefined();
  expect(said("typo", shelf("5999.00"))).toMatch(/a price of \$5,999.00/);
});

test("every shelf gets up to five valid findings, the most unusual first", () => {
  const amounts = [null, "0.00", "0.01", "7.50", "12.00", "40.00", "99999999.99"];
  for (let size = 1; size <= 150; size += 1) {
    const pick = (list, n, salt) => list[(n * salt + ((n * n) % size) + size) % list.length];
    const items = plain(size, (n) => ({
      purchasePrice: pick(amounts.slice(0, 1 + (size % 7)), n, 3),
      estimatedValue: pick(amounts.slice(0, 1 + (size % 6)), n, 5),
      condition: pick(["mint", "good", "poor"], n, 2),
      format: pick(["DVD", "VHS", "UHD4K"], n, 7),
      purchaseDate: pick([null, "2025-09-01", "2026-09-01", "2027-01-01"], n, 11),
    }));
    const best = bestFindings(items, TODAY);
    expect(best.length).toBeGreaterThanOrEqual(Math.min(3, allFindings(items, TODAY).length));
    expect([2, 3, 4, 5]).toContain(best.length);
    expect(best).toEqual(best.toSorted((a, b) => b.score - a.score));
    for (const { sentence, score, items: linked } of best) {
      expect(`${sentence} ${score}`).not.toMatch(/NaN|undefined|Infinity|Film/);
      expect(linked.length).toBeGreaterThan(0);
    }
  }
});

test.each([
  ["[TITLE] and 2 others: $1,200.00, or 40%.", true],
  ["Two others and [TITLE] make $1200, a full 40 percent.", true],
  ["[TITLE] and 3 others.", false],
  ["[TITLE] and three others.", false],
  ["[TITLE] is nearly half of it.", false],
  ["[TITLE] is worth $40.", false],
  ["[TITLE] is worth €1,200.00.", false],
  ["[TITLE] is worth $1,200k.", false],
  ["Casablanca and 2 others.", false],
  ["[TITLE] and [OTHER].", false],
])("the rewording %s is faithful: %s", (wording, faithful) => {
  expect(isFaithful(wording, "[TITLE] and 2 more hold $1,200.00, which is 40%.")).toBe(faithful);
});
