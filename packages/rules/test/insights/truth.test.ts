import fc from "fast-check";
import { expect, test } from "vitest";

import { findingsFor } from "../../src/insights/choose";
import { INSIGHT_KINDS } from "../../src/insights/kinds";
import { CONDITIONS, FORMATS } from "../../src/media";
import { fromHundredths } from "../../src/money";
import { ALIEN, itemsWith } from "../items";
import { CLAIMS } from "./naive";

const FILMS = Array.from({ length: 90 }, (_, n) => ({
  ...ALIEN,
  tmdbId: n + 1,
  title: `Secret ${n}`,
  releaseDate: "2000-01-01",
}));
const FRANCHISES = Array.from({ length: 10 }, (_, n) => ({
  id: `${n}`,
  name: `Secret saga ${n}`,
  parts: FILMS.slice(3 * n, 3 * n + 3),
}));
const FACTS = new Map(
  FILMS.map((film, n) => [
    `film:${film.tmdbId}`,
    { ...film, runtime: n % 20 ? 80 + n : null, franchise: FRANCHISES[Math.floor(n / 3)] },
  ]),
);

const mostly = (usual, rare, weight = 8) =>
  fc.oneof({ arbitrary: usual, weight }, { arbitrary: rare, weight: 1 });
const rarely = (value) => mostly(fc.constant(null), value);
const dayFrom = (year, days) =>
  fc.nat(days).map((day) => new Date(Date.UTC(year, 0, 1 + day)).toISOString().slice(0, 10));
const amount = mostly(fc.integer({ min: 800, max: 1500 }), fc.constantFrom(0, 4000, 99_900), 40);
const currency = mostly(fc.constant("GBP"), fc.constant("EUR"));

const item = fc
  .record({
    title: fc.nat(200).map((n) => `Secret case ${n}`),
    contents: mostly(
      fc.tuple(fc.constantFrom(...FILMS)),
      fc.subarray(FILMS.slice(0, 6), { maxLength: 3 }),
    ),
    format: mostly(fc.constantFrom("DVD", "BLURAY"), fc.constantFrom(...FORMATS)),
    paid: fc.option(amount, { freq: 12 }),
    estimatedValue: fc.option(amount.map(fromHundredths), { freq: 2 }),
    currency,
    condition: fc.constantFrom(...CONDITIONS),
    purchaseDate: fc.option(dayFrom(2025, 1000), { freq: 12 }),
    barcode: fc.option(fc.constant("5012345678900"), { freq: 12 }),
    store: fc.option(fc.constantFrom("Secret bargains", "SECRET BARGAINS", "Secret A", "Secret B")),
    watched: fc.boolean(),
    lentTo: rarely(fc.constant("Secret friend")),
    listingId: rarely(fc.constant("listing")),
  })
  .map(({ paid, ...fields }) => ({
    ...fields,
    purchasePrice:
      paid === null ? null : fromHundredths(/bargains/i.test(fields.store) ? paid >> 1 : paid),
  }));

/** Some owners enter only a format and a date, which leaves room for the plain facts. */
const bareItem = item.map(({ title, format, purchaseDate }) => ({ title, format, purchaseDate }));
const offer = fc.record({
  tmdbId: fc.integer({ min: 1, max: 33 }),
  listingId: fc.uuid(),
  price: amount.map(fromHundredths),
  currency,
});

const inputs = fc.record({
  all: fc
    .oneof(
      ...[
        [item, 5],
        [item, 90],
        [bareItem, 20],
      ].map(([each, maxLength]) => fc.array(each, { maxLength, size: "max" })),
    )
    .map((rows) => itemsWith(...rows)),
  offers: fc.uniqueArray(offer, { selector: (each) => each.tmdbId + each.currency }),
  today: dayFrom(2027, 364),
  currency,
});

test("every sentence is true, and its template has no figure or name", () => {
  const kindsSeen = new Set();
  fc.assert(
    fc.property(fc.noBias(inputs), ({ all, ...given }) => {
      const withValue = all.filter((each) => each.estimatedValue ?? each.purchasePrice);
      const { currency } =
        withValue.find((each) => each.currency === given.currency) ?? withValue[0] ?? all[0] ?? {};
      const inCurrency = (each) => each.currency === currency;
      const valued = withValue.filter(inCurrency);
      const priced = valued.filter((each) => each.purchasePrice);
      const known = {
        ...given,
        all,
        valued,
        priced,
        facts: FACTS,
        offers: given.offers.filter(inCurrency),
      };

      for (const { kind, sentence, ...links } of findingsFor({
        ...given,
        shelf: { items: all, facts: FACTS },
      })) {
        kindsSeen.add(kind);
        expect(sentence.template.replaceAll("4K", "")).not.toMatch(/secret|[\d£€%]/i);
        expect(links.items).not.toEqual([]);
        CLAIMS[kind](sentence.values, { ...known, ...links, ...sentence });
      }
    }),
    { seed: 17, numRuns: 500, endOnFailure: true },
  );
  expect(kindsSeen).toEqual(new Set(INSIGHT_KINDS));
});
