import type { ReleaseRow, SubmitterRow } from "@shelf/db/queries/releases";
import type { Submission } from "@shelf/db/queries/submissions";
import { pickPackage } from "@shelf/rules/contents";
import type { Format } from "@shelf/rules/media";
import {
  judgeClaim,
  judgeSubmitter,
  leadingClaims,
  sameContents,
  scoreOf,
  type SubmitterSignals,
  type Verdict,
  verdictFor,
} from "@shelf/rules/trust";

import { isCleanText } from "./clean-text";

/** All that is on record for one barcode. */
interface BarcodeRecord {
  claims: Submission[];
  releases: ReleaseRow[];
  submitters: ReadonlyMap<string | null, SubmitterRow>;
}

const NO_SUBMITTER = judgeSubmitter({ accountAgeMs: 0, verifiedReleases: 0, rejectedReleases: 0 });

function submitterSignalsOf(
  lead: Submission,
  submitter: SubmitterRow | undefined,
  present: ReleaseRow | undefined,
  now: Date,
): SubmitterSignals {
  // A release keeps the signals of a submitter who has deleted their account.
  if (!submitter) return present && sameContents(present, lead) ? present.signals : NO_SUBMITTER;
  const itself = (status: Verdict): number =>
    Number(present?.submittedBy === submitter.id && present.status === status);
  return judgeSubmitter({
    accountAgeMs: +now - +submitter.joinedAt,
    verifiedReleases: submitter.verified - itself("verified"),
    rejectedReleases: submitter.rejected - itself("rejected"),
  });
}

/** The release that the claims on one format make. Nothing when there are none. */
export function judgeRelease(
  format: Format,
  { claims, releases, submitters }: BarcodeRecord,
  now: Date,
): ReleaseRow | undefined {
  const present = releases.find((release) => release.format === format);
  const leading = leadingClaims(
    claims.filter((claim) => claim.format === format),
    present,
  );
  const lead = leading.find((claim) => claim.submittedBy === present?.submittedBy) ?? leading[0];
  if (!lead) return undefined;
  const { barcode, extraFormats, edition, editionYear, region, submittedBy } = lead;

  const signals = judgeClaim({
    claim: lead,
    submitterSignals: submitterSignalsOf(lead, submitters.get(submittedBy), present, now),
    otherReleases: releases.filter((release) => release !== present && release.submitters > 0),
    otherClaims: claims.filter((claim) => claim !== lead),
    isCleanText,
  });
  const trustScore = scoreOf(signals);
  const status = verdictFor(trustScore);
  return {
    ...pickPackage(lead),
    id: present?.id ?? crypto.randomUUID(),
    barcode,
    format,
    extraFormats,
    edition,
    editionYear,
    region,
    submittedBy,
    submitters: leading.length,
    signals,
    trustScore,
    status,
    verifiedAt: status === "verified" ? now : null,
    reverifiedAt: present?.reverifiedAt ?? null,
  };
}
