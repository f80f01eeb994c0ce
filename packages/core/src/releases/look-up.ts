import type { Release } from "@shelf/api/schemas/releases";
import {
  type ReleaseRow,
  releaseSeenBy,
  releasesSeenBy,
  type SeenRelease,
} from "@shelf/db/queries/releases";
import { BARCODE_INVALID, readBarcode } from "@shelf/rules/barcode";
import { soleFilmId } from "@shelf/rules/contents";
import { withFilmId } from "@shelf/rules/shared-item";
import { REVERIFY_WAIT_MS, SIGNALS } from "@shelf/rules/trust";

import type { Infrastructure } from "../infrastructure";
import { Refusal } from "../refusal";
import { rejudgeRelease } from "./claims";

/** The 13 digits of a typed barcode, or a refusal that says what is wrong with it. */
export function validBarcode(typed: string): string {
  const { value, problem = "Give a barcode" } = readBarcode(typed);
  if (value) return value;
  const issues = [{ field: "barcode", message: problem }];
  throw new Refusal("BARCODE_INVALID", problem === BARCODE_INVALID ? undefined : { issues });
}

/** Empty when Re-verify is allowed now. */
export function reverifyTime(
  { reverifiedAt }: Pick<ReleaseRow, "reverifiedAt">,
  now: Date,
): string | null {
  const allowedAt = reverifiedAt && new Date(reverifiedAt.getTime() + REVERIFY_WAIT_MS);
  return allowedAt && allowedAt > now ? allowedAt.toISOString() : null;
}

function toRelease(
  deps: Infrastructure,
  viewerId: string,
  { submittedBy, ...row }: SeenRelease,
): Release {
  const { contents, signals } = row;
  return {
    ...withFilmId(row),
    film: (soleFilmId(contents) && signals.filmExists && contents[0]) || null,
    edition: signals.cleanEdition || submittedBy === viewerId ? row.edition : null,
    signals: SIGNALS.map((signal) => ({ signal, passed: signals[signal] })),
    verifiedAt: row.verifiedAt?.toISOString() ?? null,
    reverifyAt: reverifyTime(row, deps.clock.now()),
  };
}

export async function lookUpBarcode(
  deps: Infrastructure,
  viewerId: string,
  typed: string,
): Promise<Release[]> {
  const barcode = validBarcode(typed);
  const stored = await releasesSeenBy(deps.db, viewerId, barcode);
  // The upgrade from 1.0.0 withdrew these releases' leading claims, and SQL cannot judge their rivals.
  const unclaimed = stored.filter(({ submitters }) => submitters === 0);
  for (const release of unclaimed) await rejudgeRelease(deps.db, release, deps.clock.now());
  const rows = unclaimed.length > 0 ? await releasesSeenBy(deps.db, viewerId, barcode) : stored;
  return rows
    .filter(({ submitters }) => submitters > 0)
    .map((row) => toRelease(deps, viewerId, row));
}

export async function readRelease(
  deps: Infrastructure,
  viewerId: string,
  id: string,
): Promise<Release> {
  const row = await releaseSeenBy(deps.db, viewerId, id);
  if (!row) throw new Refusal("NOT_FOUND");
  return toRelease(deps, viewerId, row);
}
