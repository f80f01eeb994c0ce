import { expect, test } from "vitest";

import {
  editionYearProblem,
  judgeClaim,
  judgeSubmitter,
  leadingFilm,
  scoreOf,
  SIGNALS,
  verdictFor,
} from "../src/trust";

const WEEK = 7 * 86_400_000;
const agreeing = { tmdbId: 348, format: "BLURAY" };

/** The signals that fail when one thing is changed in a claim that passes all twelve. */
function failures({ claim = {}, submitterSignals = {}, ...evidence }) {
  const whole = {
    barcode: "0715515116916",
    edition: null,
    editionYear: null,
    ...agreeing,
    ...claim,
  };
  const signals = judgeClaim({
    claim: whole,
    film: { year: 1979 },
    submitterSignals: judgeSubmitter({
      accountAgeMs: WEEK + 1,
      verifiedReleases: 3,
      rejectedReleases: 0,
      ...submitterSignals,
    }),
    otherReleases: [],
    otherClaims: [whole],
    isProfane: (text) => text.includes("rude"),
    ...evidence,
  });
  return SIGNALS.filter((signal) => !signals[signal]);
}

test.each([
  [{}, []],
  [{ claim: { barcode: "5012345678901" } }, ["checkDigit"]],
  [{ claim: { barcode: "2012345678903" } }, ["knownPrefix"]],
  [{ otherReleases: [{ tmdbId: 679, status: "pending" }] }, ["noDuplicate"]],
  [{ otherReleases: [{ tmdbId: 679, status: "rejected" }] }, []],
  [{ otherReleases: [{ tmdbId: 348, status: "verified" }] }, []],
  [{ film: null }, ["filmExists", "filmDated"]],
  [{ film: { year: null } }, ["filmDated"]],
  [{ claim: { format: "UHD4K" } }, ["plausibleFormat"]],
  [{ claim: { format: "UHD4K", editionYear: 2015 } }, ["plausibleFormat"]],
  [{ claim: { format: "UHD4K", editionYear: 2016 } }, []],
  [{ claim: { format: "VHS" }, film: { year: 2008 } }, []],
  [{ claim: { format: "VHS" }, film: { year: 2009 } }, ["plausibleFormat"]],
  [{ claim: { format: "VHS", editionYear: 2009 } }, ["plausibleFormat"]],
  [{ submitterSignals: { accountAgeMs: WEEK } }, ["settledAccount"]],
  [{ submitterSignals: { verifiedReleases: 2 } }, ["provenSubmitter"]],
  [{ submitterSignals: { rejectedReleases: 1 } }, ["noRejections"]],
  [{ otherClaims: [] }, ["seconded"]],
  [{ claim: { edition: "Director's Cut, Vol. 2 — Édition spéciale 2.35:1" } }, []],
  [{ claim: { edition: "x".repeat(80) } }, []],
  [{ claim: { edition: "x".repeat(81) } }, ["cleanEdition"]],
  [{ claim: { edition: "Two\nlines" } }, ["cleanEdition"]],
  [{ claim: { edition: "See https://example.test" } }, ["cleanEdition"]],
  [{ claim: { edition: "Cheap at Example.COM" } }, ["cleanEdition"]],
  [{ claim: { edition: "A rude word" } }, ["cleanEdition"]],
  [{ otherClaims: [agreeing, { ...agreeing, tmdbId: 679 }] }, ["noConflict"]],
  [{ otherClaims: [{ ...agreeing, format: "DVD" }] }, ["noConflict"]],
])("%j fails %j", (change, failing) => {
  expect(failures(change)).toEqual(failing);
});

test.each([
  [0, 0, "rejected"],
  [4, 33, "rejected"],
  [5, 42, "pending"],
  [8, 67, "pending"],
  [9, 75, "verified"],
  [12, 100, "verified"],
])("%i of 12 scores %i and is %s", (passed, score, verdict) => {
  const signals = Object.fromEntries(SIGNALS.map((signal, place) => [signal, place < passed]));
  expect([scoreOf(signals), verdictFor(score)]).toEqual([score, verdict]);
});

test("the most chosen film leads, and a tie keeps the present one unless it is rejected", () => {
  expect(leadingFilm([1, 2, 2], { tmdbId: 1, status: "verified" })).toBe(2);
  expect(leadingFilm([1, 2], { tmdbId: 2, status: "pending" })).toBe(2);
  expect(leadingFilm([1, 2], { tmdbId: 1, status: "rejected" })).toBe(2);
  expect(leadingFilm([1, 1, 2], { tmdbId: 1, status: "rejected" })).toBe(1);
});

test("an edition's year lies between the film's and this one", () => {
  const allowed = [1978, 1979, 2027, 2028].filter((year) => !editionYearProblem(year, 1979, 2027));
  expect(allowed).toEqual([1979, 2027]);
});
