// Seeded shelves with sets, seasons, three currencies, blanks and missing facts.
import fc from "fast-check";

import { CONDITIONS, FORMATS } from "../../src/media";
import { fromHundredths, MAX_HUNDREDTHS } from "../../src/money";
import { itemsWith } from "../items";

export const TODAY = "2026-12-31";

const person = (n) => ({ id: `person-${n}`, name: `Person ${n % 3}` });
const filmAt = (n) => ({
  kind: "film",
  tmdbId: n,
  title: `Film ${n}`,
  year: n === 5 ? null : 1958 + n * 4,
  posterPath: null,
  genreIds: [[27], [27, 878], [18], [], [1]][n % 5],
});
const seriesAt = (n) => ({ ...filmAt(n), kind: "series", title: `Series ${n}` });

/** Films 0 to 3 are one franchise and 4 to 7 another, whose last is only announced. */
const franchiseOf = (n) => ({
  id: `franchise-${n >> 2}`,
  name: `Franchise ${n >> 2}`,
  parts: [0, 1, 2, 3]
    .map((part) => filmAt((n & ~3) + part))
    .map((film) => ({ ...film, releaseDate: film.tmdbId === 7 ? "2030-01-01" : "2000-01-01" })),
});

const ALL_FACTS = [
  ...Array.from({ length: 14 }, (_, n) => ({
    ...filmAt(n),
    directors: n % 6 === 0 ? [person(n % 4), person(9)] : [person(n % 4)],
    cast: n % 5 === 0 ? [] : [person(n % 3), person(3 + (n % 2))],
    runtime: n === 3 ? null : 80 + n * 7,
    franchise: n < 8 ? franchiseOf(n) : null,
    seasons: [],
  })),
  ...[0, 1, 2].map((n) => ({
    ...seriesAt(n),
    directors: [],
    cast: [person(n)],
    runtime: 45,
    franchise: null,
    seasons: [0, 1, 2, 3].map((number) => ({
      number,
      year: 2000,
      episodes: number === n ? null : 6 + number,
    })),
  })),
];

const blankOr = (value) => fc.option(value, { freq: 3 });
const work = fc.oneof(
  { weight: 4, arbitrary: fc.nat(13).map(filmAt) },
  {
    weight: 1,
    arbitrary: fc
      .tuple(fc.nat(2), fc.subarray([0, 1, 2, 3]))
      .map(([n, seasons]) => ({ ...seriesAt(n), seasons })),
  },
);
const amount = blankOr(
  fc.oneof(fc.constantFrom(0, 999), fc.nat(MAX_HUNDREDTHS)).map(fromHundredths),
);
const item = (from) =>
  fc.record({
    title: fc.constantFrom("heat", "ran"),
    contents: fc.array(work, { maxLength: 3 }),
    format: fc.constantFrom(...FORMATS),
    condition: fc.constantFrom(...CONDITIONS),
    purchasePrice: amount,
    estimatedValue: amount,
    currency: fc.constantFrom("USD", "EUR", "JPY"),
    purchaseDate: blankOr(
      fc
        .date({ min: new Date(from), max: new Date(TODAY), noInvalidDate: true })
        .map((date) => date.toISOString().slice(0, 10)),
    ),
    store: blankOr(fc.constantFrom("HMV", "hmv", "Unknown")),
    location: blankOr(fc.constantFrom("Attic", "Study")),
    tags: fc.subarray(["Signed", "signed", "Gift"]),
    watched: fc.boolean(),
    importId: blankOr(fc.constant("import-1")),
  });

const anyShelf = fc.record({
  items: fc
    .constantFrom("2012-01-01", "2025-06-01")
    .chain((from) => fc.array(item(from), { maxLength: 24, size: "max" }))
    .map((rows) => itemsWith(...rows)),
  facts: fc
    .subarray(ALL_FACTS)
    .map((known) => new Map(known.map((facts) => [`${facts.kind}:${facts.tmdbId}`, facts]))),
});

export function expectOfAnyShelf(check, numRuns = 100) {
  fc.assert(
    fc.property(anyShelf, (shelf) => void check(shelf)),
    { seed: 4, numRuns, endOnFailure: true },
  );
}
