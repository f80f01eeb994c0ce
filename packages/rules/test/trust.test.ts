import { expect, test } from "vitest";

import {
  bestMatches,
  editionYearProblem,
  judgeClaim,
  judgeSubmitter,
  leadingClaims,
  scoreOf,
  SIGNALS,
  UNKNOWN_TITLE,
  verdictFor,
} from "../src/trust";

const WEEK = 7 * 86_400_000;
const film = (tmdbId, year = 1979) => ({ kind: "film", tmdbId, title: "A film", year });
const season = (number) => ({ kind: "series", tmdbId: 348, year: 2002, seasons: [number] });
const [ALIEN, ALIENS] = [{ contents: [film(348)] }, { contents: [film(679)] }];
const agreeing = { ...ALIEN, format: "BLURAY" };

/** The signals that fail when one thing is changed in a claim that passes all twelve. */
function failures({ claim = {}, submitterSignals = {}, ...evidence }) {
  const whole = {
    barcode: "0715515116916",
    edition: null,
    editionYear: null,
    worksFound: true,
    ...agreeing,
    ...claim,
  };
  const signals = judgeClaim({
    claim: whole,
    submitterSignals: judgeSubmitter({
      accountAgeMs: WEEK + 1,
      verifiedReleases: 3,
      rejectedReleases: 0,
      ...submitterSignals,
    }),
    otherReleases: [],
    otherClaims: [whole],
    isCleanText: (text) => !text.includes("rude"),
    ...evidence,
  });
  return SIGNALS.filter((signal) => !signals[signal]);
}

test.each([
  [{}, []],
  [{ claim: { barcode: "5012345678901" } }, ["checkDigit"]],
  [{ claim: { barcode: "2012345678903" } }, ["knownPrefix"]],
  [{ otherReleases: [{ ...ALIENS, status: "pending" }] }, ["noDuplicate"]],
  [{ otherReleases: [{ ...ALIENS, status: "rejected" }] }, []],
  [{ otherReleases: [{ ...ALIEN, status: "verified" }] }, []],
  [{ claim: { worksFound: false } }, ["filmExists", "filmDated"]],
  [{ claim: { contents: [film(1), film(2, null)] } }, ["filmDated"]],
  [{ claim: { format: "UHD4K" } }, ["plausibleFormat"]],
  [{ claim: { format: "UHD4K", editionYear: 2015 } }, ["plausibleFormat"]],
  [{ claim: { format: "UHD4K", editionYear: 2016 } }, []],
  [{ claim: { format: "VHS", contents: [film(1), film(2, 2008)] } }, []],
  [{ claim: { format: "VHS", contents: [film(1), film(2, 2009)] } }, ["plausibleFormat"]],
  [{ claim: { format: "VHS", editionYear: 2009 } }, ["plausibleFormat"]],
  [{ submitterSignals: { accountAgeMs: WEEK } }, ["settledAccount"]],
  [{ submitterSignals: { verifiedReleases: 2 } }, ["provenSubmitter"]],
  [{ submitterSignals: { rejectedReleases: 1 } }, ["noRejections"]],
  [{ otherClaims: [] }, ["seconded"]],
  [{ claim: { edition: "Director's Cut, Vol. 2 — Édition spéciale 2.35:1" } }, []],
  [{ claim: { edition: "x".repeat(80) } }, []],
  [{ claim: { edition: "x".repeat(81) } }, ["cleanEdition"]],
  [{ claim: { edition: "A rude word" } }, ["cleanEdition"]],
  [{ otherClaims: [agreeing, { ...agreeing, ...ALIENS }] }, ["noConflict"]],
  [{ otherClaims: [{ ...agreeing, format: "DVD" }] }, ["noConflict"]],
  [
    {
      claim: { contents: [film(1), film(2)] },
      otherClaims: [{ ...agreeing, contents: [film(2), film(1)] }],
    },
    [],
  ],
  [
    {
      claim: { contents: [season(1)] },
      otherClaims: [agreeing, { ...agreeing, contents: [season(2)] }],
    },
    ["seconded", "noConflict"],
  ],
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

test.each([
  [[1, 2, 2], 1, "verified", [2, 2]],
  [[1, 2], 2, "pending", [2]],
  [[1, 2], 1, "rejected", [2]],
  [[1, 1, 2], 1, "rejected", [1, 1]],
])("of the claims %j, with film %i %s, %j lead", (chosen, present, status, leading) => {
  const claims = chosen.map((id) => ({ id, contents: [film(id)] }));
  const found = leadingClaims(claims, { contents: [film(present)], status });
  expect(found.map(({ id }) => id)).toEqual(leading);
});

test("a scan takes the usable release with most submitters, and all of a tie", () => {
  const [one, two, tied] = [1, 2, 2].map((submitters) => ({
    ...ALIEN,
    status: "pending",
    submitters,
  }));
  const rejected = { ...ALIEN, status: "rejected", submitters: 3 };
  const untitled = { ...two, contents: [{ ...film(9), title: UNKNOWN_TITLE }] };
  expect(bestMatches([rejected, untitled, one])).toEqual([one]);
  expect(bestMatches([one, two, tied])).toEqual([two, tied]);
});

test("an edition's year lies between its newest work's and this one", () => {
  const contents = [film(1, 1979), film(2, 1986), film(3, null)];
  const allowed = [1985, 1986, 2027, 2028].filter(
    (year) => !editionYearProblem(year, contents, 2027),
  );
  expect(allowed).toEqual([1986, 2027]);
});
