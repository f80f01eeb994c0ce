import { hasKnownPrefix, hasValidCheckDigit } from "./barcode";
import { MAX_LENGTH } from "./limits";
import type { Format } from "./media";

export const RELEASE_STATUSES = ["pending", "verified", "rejected"] as const;
export type Verdict = (typeof RELEASE_STATUSES)[number];

export const VERIFIED_FROM = 75;
export const REJECTED_BELOW = 40;
export const REVERIFY_WAIT_MS = 10 * 60_000;

const FIRST_4K_YEAR = 2016;
const LAST_VHS_YEAR = 2008;
const SETTLED_ACCOUNT_MS = 7 * 24 * 60 * 60_000;
const PROVEN_RELEASES = 3;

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

/** One person's word that a barcode is a film on a format. */
export interface Claim {
  barcode: string;
  tmdbId: number;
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
  /** Empty when the movie database has no such film. */
  film: { year: number | null } | null;
  submitterSignals: SubmitterSignals;
  /** The barcode's releases on other formats. */
  otherReleases: { tmdbId: number; status: Verdict }[];
  /** What everyone but the submitter says of the barcode. */
  otherClaims: Pick<Claim, "tmdbId" | "format">[];
  /** Passed in, so that the app never ships a word list. */
  isProfane(text: string): boolean;
}

const UNPRINTABLE = /[\p{C}\p{Zl}\p{Zp}]/u;
const LINK =
  /:\/\/|\bwww\.|[a-z\d]\.(com|net|org|info|biz|io|co|uk|de|fr|ru|cn|tv|me|ly|gg|app|xyz|shop|store|site|online|link|top)\b|[a-z]\.[a-z]{2,}\//i;

function isCleanEdition({ claim: { edition }, isProfane }: Evidence): boolean {
  if (!edition) return true;
  if (edition.length > MAX_LENGTH.edition) return false;
  return !UNPRINTABLE.test(edition) && !LINK.test(edition) && !isProfane(edition);
}

function isPlausible(format: Format, year: number | null): boolean {
  if (format === "UHD4K") return year !== null && year >= FIRST_4K_YEAR;
  if (format === "VHS") return year !== null && year <= LAST_VHS_YEAR;
  return true;
}

export function judgeSubmitter(submitterSignals: SubmitterRecord): SubmitterSignals {
  return {
    settledAccount: submitterSignals.accountAgeMs > SETTLED_ACCOUNT_MS,
    provenSubmitter: submitterSignals.verifiedReleases >= PROVEN_RELEASES,
    noRejections: submitterSignals.rejectedReleases === 0,
  };
}

export function judgeClaim(evidence: Evidence): Signals {
  const { claim, film, submitterSignals, otherReleases, otherClaims } = evidence;
  const sameFilm = (other: { tmdbId: number }): boolean => other.tmdbId === claim.tmdbId;
  const filmYear = film?.year ?? null;
  return {
    checkDigit: hasValidCheckDigit(claim.barcode),
    knownPrefix: hasKnownPrefix(claim.barcode),
    noDuplicate: otherReleases.every((other) => other.status === "rejected" || sameFilm(other)),
    filmExists: film !== null,
    filmDated: filmYear !== null,
    plausibleFormat: isPlausible(claim.format, claim.editionYear ?? filmYear),
    settledAccount: submitterSignals.settledAccount,
    provenSubmitter: submitterSignals.provenSubmitter,
    noRejections: submitterSignals.noRejections,
    seconded: otherClaims.some(sameFilm),
    cleanEdition: isCleanEdition(evidence),
    noConflict: otherClaims.every((other) => sameFilm(other) && other.format === claim.format),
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
 * The film that holds a release, from each submitter's choice, oldest first. The most chosen wins,
 * and a tie keeps the present one unless it is rejected.
 */
export function leadingFilm(
  choices: number[],
  present?: { tmdbId: number; status: Verdict },
): number | undefined {
  const votes = new Map<number, number>();
  for (const tmdbId of choices) votes.set(tmdbId, (votes.get(tmdbId) ?? 0) + 1);
  const tieBreak = present?.status === "rejected" ? -0.5 : 0.5;
  const weight = (tmdbId: number): number =>
    (votes.get(tmdbId) ?? 0) + (tmdbId === present?.tmdbId ? tieBreak : 0);
  return [...votes.keys()].sort((a, b) => weight(b) - weight(a))[0];
}

export function editionYearProblem(
  editionYear: number,
  filmYear: number | null,
  thisYear: number,
): string | undefined {
  if (editionYear > thisYear) return "The edition's year can't be in the future";
  if (filmYear !== null && editionYear < filmYear)
    return `The edition can't be older than the film (${filmYear})`;
  return undefined;
}
