import { expect, it } from "vitest";

import { completionOf } from "../../src/statistics/completion";
import { totalsByCurrency } from "../../src/statistics/currency-totals";
import { longestFilm, oldestFilm } from "../../src/statistics/extremes";
import { breakdownOf, contributionsTo, totalOf } from "../../src/statistics/figures";
import { GROUPING_NAMES } from "../../src/statistics/groupings";
import { growthOf } from "../../src/statistics/growth";
import { MEASURES } from "../../src/statistics/measures";
import { ownedTwice } from "../../src/statistics/owned-twice";
import { copiesOf } from "../../src/statistics/owned-works";
import { valueSummaryOf } from "../../src/statistics/value-summary";
import { yearReviewOf, yearsToReview } from "../../src/statistics/year-review";
import { copiesWhere, dayOf, distinct, holds, idOf, naiveTotal, seasonsOf, worksIn } from "./naive";
import { expectOfAnyShelf, TODAY } from "./shelves";

/** `addedBy` only narrows a figure, and is checked with growth. */
const SPLITS = GROUPING_NAMES.filter((by) => by !== "addedBy");
const QUALITY = ["VHS", "DVD", "BLURAY", "UHD4K"];
const ids = (items) => items.map(({ id }) => id).sort();

function expectBreakdown(shelf, measure, by, where = {}) {
  const copies = copiesWhere(shelf, where);
  const parts = breakdownOf(shelf, { measure, currency: "USD", where }, by);
  const counted = copies.filter((copy) => naiveTotal(shelf, [copy], measure).outOf > 0);
  expect(ids(parts.filter(({ outOf }) => outOf > 0))).toEqual(
    distinct(counted.flatMap(({ groups }) => groups(by))).sort(),
  );

  const found = parts.map(({ id, figure, known, outOf, currency }) => {
    const list = contributionsTo(shelf, { measure, currency, where: { ...where, [by]: id } });
    return { figure, known, outOf, shares: list.map((each) => each.figure) };
  });
  const expected = parts.map(({ id, currency }) => {
    const inGroup = copies.filter(({ groups }) => groups(by).includes(id));
    const totals = ["USD", currency, "EUR", "JPY"].map((each) =>
      naiveTotal(shelf, inGroup, measure, each),
    );
    return totals.find(({ known }) => known > 0) ?? totals[0];
  });
  expect(found, `${measure} by ${by}`).toEqual(expected);
}

it.each(Object.keys(MEASURES))(
  "%s agrees in total, by every grouping and in each list",
  (measure) => {
    expectOfAnyShelf((shelf) => {
      const { figure, known, outOf } = totalOf(shelf, { measure, currency: "JPY" });
      expect(naiveTotal(shelf, copiesWhere(shelf), measure, "JPY")).toMatchObject({
        figure,
        known,
        outOf,
      });
      for (const by of SPLITS) expectBreakdown(shelf, measure, by);
    }, 20);
  },
);

it.each([{ genre: "Horror" }, { format: "DVD" }, { director: "UNKNOWN" }])(
  "a bar of %o agrees when it is split",
  (where) => {
    expectOfAnyShelf((shelf) => {
      for (const measure of ["works", "value", "runtime"])
        for (const by of ["decade", "store", "actor"]) expectBreakdown(shelf, measure, by, where);
    }, 30);
  },
);

it("currencies and the top 10 agree", () => {
  expectOfAnyShelf((shelf) => {
    const totals = totalsByCurrency(shelf.items);
    for (const { currency, ...found } of totals) {
      const [value, spent] = ["value", "spent"].map((measure) =>
        naiveTotal(shelf, copiesWhere(shelf), measure, currency),
      );
      expect(found).toMatchObject({
        value: value.figure ?? 0,
        valuedCount: value.known,
        spent: spent.figure ?? 0,
        pricedCount: spent.known,
      });
      expect(value.known).toBeLessThanOrEqual(totals[0].valuedCount);
      expect(valueSummaryOf(shelf, { currency }).mostValuable.map(({ figure }) => figure)).toEqual(
        value.shares.filter(Boolean).slice(0, 10),
      );
    }
  });
});

it("growth agrees, as does the list behind each point", () => {
  expectOfAnyShelf((shelf) => {
    const { periods, formats, undated } = growthOf(shelf.items);
    const dated = shelf.items.filter(dayOf);
    expect(undated).toBe(shelf.items.length - dated.length);
    expect(formats.reduce((total, { counts }) => total + counts.at(-1), 0)).toBe(dated.length);
    for (const { format, counts } of formats) {
      const owned = periods.map((period) =>
        dated.filter((item) => item.format === format && dayOf(item) < `${period}-99`),
      );
      expect(counts).toEqual(owned.map(({ length }) => length));
      expect(
        periods.map(
          (addedBy) =>
            totalOf(shelf, { measure: "count", currency: "USD", where: { format, addedBy } })
              .figure,
        ),
      ).toEqual(counts);
    }
  });
});

it("owned twice agrees, and selling every spare item loses no film and no picture quality", () => {
  expectOfAnyShelf((shelf) => {
    const found = ownedTwice(shelf);
    const kept = shelf.items.filter((item) => !found.some(({ spare }) => spare.includes(item)));
    const copies = copiesWhere(shelf);
    const shareASeason = (a, b) =>
      seasonsOf(shelf, a).some((number) => number > 0 && seasonsOf(shelf, b).includes(number));
    const repeated = copies.filter(({ item, work }) =>
      copies.some(
        (other) =>
          other.item !== item &&
          idOf(other.work) === idOf(work) &&
          (work.kind === "film" || shareASeason(work, other.work)),
      ),
    );
    expect(found.flatMap(({ key, items }) => items.map(({ id }) => `${key} ${id}`)).sort()).toEqual(
      distinct(repeated.map(({ item, work }) => `${idOf(work)} ${item.id}`)).sort(),
    );
    for (const { item, work } of copies)
      expect(
        kept.some(
          (other) =>
            holds(other, work) && QUALITY.indexOf(other.format) >= QUALITY.indexOf(item.format),
        ),
      ).toBe(true);
  });
});

it("what is missing from each franchise and series agrees, and the nearest come first", () => {
  expectOfAnyShelf((shelf) => {
    const owned = shelf.items.flatMap(worksIn);
    const expected = owned.flatMap((work) => {
      const facts = shelf.facts.get(idOf(work));
      if (work.kind === "film") {
        const parts = facts?.franchise?.parts ?? [];
        return parts
          .filter((part) => part.releaseDate <= TODAY && !owned.map(idOf).includes(idOf(part)))
          .map(idOf);
      }
      const held = owned
        .filter((each) => idOf(each) === idOf(work))
        .flatMap((each) => seasonsOf(shelf, each));
      if (!facts || held.length === 0) return [];
      return [1, 2, 3]
        .filter((number) => !held.includes(number))
        .map((number) => `${idOf(work)} ${number}`);
    });
    const { incomplete } = completionOf(shelf, TODAY);
    const missing = incomplete.flatMap((each) =>
      each.missing.map((work) => [idOf(work), ...(work.seasons ?? [])].join(" ")),
    );
    expect(missing.sort()).toEqual(distinct(expected).sort());
    const gaps = incomplete.map((each) => each.missing.length);
    expect(gaps).toEqual([...gaps].sort());
  });
});

it("each year in review agrees", () => {
  expectOfAnyShelf((shelf) => {
    const years = distinct(shelf.items.filter(dayOf).map((item) => dayOf(item).slice(0, 4)));
    expect(yearsToReview(shelf.items)).toEqual(years.sort().reverse());
    for (const year of years) {
      const review = yearReviewOf(shelf, year);
      const copies = copiesWhere(shelf, { yearAdded: year });
      const most = (measure, by) => {
        const groups = distinct(copies.flatMap((copy) => copy.groups(by))).filter(
          (id) => id !== "UNKNOWN",
        );
        return Math.max(
          0,
          ...groups.map(
            (id) =>
              naiveTotal(
                shelf,
                copies.filter((copy) => copy.groups(by).includes(id)),
                measure,
              ).figure,
          ),
        );
      };
      expect(ids(review.items)).toEqual(ids(distinct(copies.map(({ item }) => item))));
      for (const measure of ["films", "runtime"])
        expect(review[measure].figure).toBe(naiveTotal(shelf, copies, measure).figure);
      expect(review.busiestMonth.figure).toBe(most("count", "monthAdded"));
      expect(review.format.figure).toBe(most("count", "format"));
      expect(review.director?.figure ?? 1).toBe(Math.max(1, most("films", "director")));
      for (const currency of ["USD", "EUR", "JPY"])
        expect(review.spending.find((each) => each.currency === currency)?.spent ?? null).toBe(
          naiveTotal(
            shelf,
            copies.map((copy) => (copy.item.purchaseDate ? copy : { item: {} })),
            "spent",
            currency,
          ).figure,
        );
    }
  }, 40);
});

it("the oldest and the longest film agree", () => {
  expectOfAnyShelf((shelf) => {
    const films = shelf.items.flatMap(worksIn).filter(({ kind }) => kind === "film");
    expect(oldestFilm(copiesOf(shelf))?.figure ?? Infinity).toBe(
      Math.min(...films.map(({ year }) => year ?? Infinity)),
    );
    expect(longestFilm(copiesOf(shelf))?.figure ?? 0).toBe(
      Math.max(0, ...films.map((film) => shelf.facts.get(idOf(film))?.runtime ?? 0)),
    );
  });
});

it("the order of items changes nothing", () => {
  const figures = (shelf) => [
    valueSummaryOf(shelf, { currency: "USD" }),
    ownedTwice(shelf).map(({ key, items, spare }) => [key, items, spare]),
    ["store", "tag", "director"].map((by) =>
      breakdownOf(shelf, { measure: "count", currency: "USD" }, by),
    ),
  ];
  expectOfAnyShelf(
    (shelf) =>
      expect(figures({ ...shelf, items: [...shelf.items].reverse() })).toEqual(figures(shelf)),
    40,
  );
});
