import { hasKnownPrefix, hasValidCheckDigit } from "./barcode";
import { contentsKey, type Package, type Work } from "./contents";
import { MAX_LENGTH } from "./limits";
import type { Format } from "./media";

export const RELEASE_STATUSES = ["pending", "verified", "rejected"] as const;
export type Verdict = (typeof RELEASE_STATUSES)[number];

export const VERIFIED_FROM = 75;
export const REJECTED_BELOW = 40;
export const REVERIFY_WAIT_MS = 10 * 60_000;

/** Of a claimed work that the movie database lacks, and that has no clean title of its own. */
export const UNKNOWN_TITLE = "Unknown film";

const FIRST_4K_YEAR = 2016;
const LAST_VHS_YEAR = 2008;
const MIN_ACCOUNT_AGE_MS = 7 * 24 * 60 * 60_000;
const MIN_VERIFIED_RELEASES = 3;

/** In the order in which they are always listed. */
export const SIGNALS = [
  "checkDigit",
  "knownPrefix",
  "noDuplicate",
  "filmExists",
  "filmDated",
  "plausibleFormat",
  "settledAccount",
  "provenSubmitter",
  "noRejections",
  "seconded",
  "cleanEdition",
  "noConflict",
] as const;
export type Signal = (typeof SIGNALS)[number];
export type Signals = Record<Signal, boolean>;

type Contents = Pick<Package, "contents">;
type JudgedContents = Contents & { status: Verdict };

/** One person's statement that a barcode holds these contents on this format. */
export interface Claim extends Contents {
  barcode: string;
  /** The movie database has every one of its works. */
  worksFound: boolean;
  format: Format;
  edition: string | null;
  editionYear: number | null;
}

/** A submitter's record, not counting the release being judged. */
export interface SubmitterRecord {
  accountAgeMs: number;
  verifiedReleases: number;
  rejectedReleases: number;
}
export type SubmitterSignals = Pick<Signals, "settledAccount" | "provenSubmitter" | "noRejections">;

export interface Evidence {
  claim: Claim;
  submitterSignals: SubmitterSignals;
  /** The barcode's releases on other formats. */
  otherReleases: JudgedContents[];
  /** What everyone but the submitter says of the barcode. */
  otherClaims: Pick<Claim, "contents" | "format">[];
  /** Passed in, so that the app never ships a word list. */
  isCleanText(text: string, knownWorks: readonly Work[]): boolean;
}

function isCleanEdition({ claim, isCleanText }: Evidence): boolean {
  const { edition, contents, worksFound } = claim;
  if (!edition) return true;
  return edition.length <= MAX_LENGTH.edition && isCleanText(edition, worksFound ? contents : []);
}

export function sameContents(one: Contents, other: Contents): boolean {
  return contentsKey(one.contents) === contentsKey(other.contents);
}

function isPlausible(format: Format, year: number | null): boolean {
  if (format === "UHD4K") return year !== null && year >= FIRST_4K_YEAR;
  if (format === "VHS") return year !== null && year <= LAST_VHS_YEAR;
  return true;
}

export function judgeSubmitter(record: SubmitterRecord): SubmitterSignals {
  return {
    settledAccount: record.accountAgeMs > MIN_ACCOUNT_AGE_MS,
    provenSubmitter: record.verifiedReleases >= MIN_VERIFIED_RELEASES,
    noRejections: record.rejectedReleases === 0,
  };
}

export function judgeClaim(evidence: Evidence): Signals {
  const { claim, submitterSignals, otherReleases, otherClaims } = evidence;
  const { contents, worksFound, format, editionYear } = claim;
  const agrees = (other: Contents): boolean => sameContents(other, claim);
  return {
    checkDigit: hasValidCheckDigit(claim.barcode),
    knownPrefix: hasKnownPrefix(claim.barcode),
    noDuplicate: otherReleases.every((other) => other.status === "rejected" || agrees(other)),
    filmExists: worksFound,
    filmDated: worksFound && contents.every(({ year }) => year !== null),
    plausibleFormat: contents.every(({ year }) => isPlausible(format, editionYear ?? year)),
    settledAccount: submitterSignals.settledAccount,
    provenSubmitter: submitterSignals.provenSubmitter,
    noRejections: submitterSignals.noRejections,
    seconded: otherClaims.some(agrees),
    cleanEdition: isCleanEdition(evidence),
    noConflict: otherClaims.every((other) => agrees(other) && other.format === format),
  };
}

export function scoreOf(signals: Signals): number {
  const passed = SIGNALS.filter((signal) => signals[signal]).length;
  return Math.round((100 * passed) / SIGNALS.length);
}

export function verdictFor(score: number): Verdict {
  if (score >= VERIFIED_FROM) return "verified";
  return score < REJECTED_BELOW ? "rejected" : "pending";
}

/**
 * Of a release's claims, oldest first, those that name its contents. The most chosen contents win,
 * and a tie keeps the present ones unless they are rejected.
 */
export function leadingClaims<Row extends Contents>(
  claims: Row[],
  present?: JudgedContents,
): Row[] {
  const groups = new Map<string, Row[]>();
  for (const claim of claims) {
    const key = contentsKey(claim.contents);
    const group = groups.get(key) ?? [];
    group.push(claim);
    groups.set(key, group);
  }
  const presentGroup = present && groups.get(contentsKey(present.contents));
  const tieBreak = present?.status === "rejected" ? -0.5 : 0.5;
  const weight = (group: Row[]): number => group.length + (group === presentGroup ? tieBreak : 0);
  return [...groups.values()].sort((a, b) => weight(b) - weight(a))[0] ?? [];
}

/** Of a barcode's releases, the usable ones with most submitters. With several, a scan asks. */
export function bestMatches<Row extends JudgedContents & { submitters: number }>(
  releases: Row[],
): Row[] {
  const usable = releases.filter(
    ({ status, contents }) =>
      status !== "rejected" && contents.some(({ title }) => title !== UNKNOWN_TITLE),
  );
  const most = Math.max(...usable.map(({ submitters }) => submitters));
  return usable.filter(({ submitters }) => submitters === most);
}

export function editionYearProblem(
  editionYear: number,
  contents: readonly Pick<Work, "year">[],
  thisYear: number,
): string | undefined {
  if (editionYear > thisYear) return "The edition's year can't be in the future";
  const newest = Math.max(...contents.map(({ year }) => year ?? 0));
  if (editionYear < newest) return `The edition can't be older than what it holds (${newest})`;
  return undefined;
}
