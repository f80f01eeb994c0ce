import type { NewRelease } from "@shelf/api/schemas/releases";
import type { Db } from "@shelf/db/database";
import {
  deleteReleases,
  findSubmitters,
  lockBarcodes,
  type ReleaseRow,
  releasesOf,
  saveReleases,
} from "@shelf/db/queries/releases";
import {
  deleteSubmissions,
  saveSubmissions,
  type Submission,
  submissionsOf,
} from "@shelf/db/queries/submissions";
import { contentsKey } from "@shelf/rules/contents";
import type { SharedItem } from "@shelf/rules/shared-item";

import type { ClaimedPackage } from "./claimed-package";
import { ifClean } from "./clean-text";
import { judgeRelease } from "./verification";

export function newClaim(
  claimed: ClaimedPackage,
  { barcode, format, extraFormats = [], edition, editionYear = null, region }: NewRelease,
  source: Pick<Submission, "submittedBy" | "fromItem" | "createdAt">,
): Submission {
  return {
    ...claimed,
    ...source,
    id: crypto.randomUUID(),
    barcode,
    format,
    extraFormats: [...new Set(extraFormats)].filter((extra) => extra !== format),
    edition: edition || null,
    editionYear,
    region: ifClean(region),
  };
}

/** Equal for two claims, or two items, that say the same of their case. */
export function wordingOf(said: Submission | SharedItem): string {
  const { contents, title, format, extraFormats, edition, region } = said;
  return JSON.stringify([contentsKey(contents), title, format, extraFormats, edition, region]);
}

function releaseKey({ barcode, format }: Submission | ReleaseRow): string {
  return `${barcode}:${format}`;
}

export function idsOf(rows: { id: string }[]): string[] {
  return rows.map(({ id }) => id);
}

export function byBarcode<Row extends { barcode: string }>(
  rows: Row[],
): (barcode: string) => Row[] {
  const groups = Map.groupBy(rows, ({ barcode }) => barcode);
  return (barcode) => groups.get(barcode) ?? [];
}

/**
 * The one way that claims change. Each release that gains or loses one is verified afresh, or deleted
 * with its last. Call it with their barcodes locked. Any number of claims takes the same few queries.
 */
export async function replaceClaims(
  tx: Db,
  { withdrawn, made }: { withdrawn: Submission[]; made: Submission[] },
  now: Date,
): Promise<void> {
  const changed = new Map([...withdrawn, ...made].map((claim) => [releaseKey(claim), claim]));
  if (changed.size === 0) return;
  await deleteSubmissions(tx, idsOf(withdrawn));
  await saveSubmissions(tx, made);

  const barcodes = [...changed.values()].map(({ barcode }) => barcode);
  const claims = await submissionsOf(tx, barcodes);
  const claimed = new Set(claims.map(releaseKey));
  const lostLastClaim = (key: string): boolean => changed.has(key) && !claimed.has(key);
  const { kept = [], unclaimed = [] } = Object.groupBy(await releasesOf(tx, barcodes), (release) =>
    lostLastClaim(releaseKey(release)) ? "unclaimed" : "kept",
  );
  await deleteReleases(tx, idsOf(unclaimed));

  const submitterIds = new Set(claims.flatMap(({ submittedBy }) => submittedBy ?? []));
  const submitterRows = await findSubmitters(tx, [...submitterIds]);
  const submitters = new Map(submitterRows.map((row) => [row.id, row]));
  const claimsOn = byBarcode(claims);
  const releasesOn = byBarcode(kept);
  const judged = [...changed.values()].flatMap(({ barcode, format }) => {
    const record = { claims: claimsOn(barcode), releases: releasesOn(barcode), submitters };
    return judgeRelease(format, record, now) ?? [];
  });
  await saveReleases(tx, judged);
}

/** Verifies a release afresh from the claims that it has, if any. */
export function rejudgeRelease(db: Db, { barcode, format }: ReleaseRow, now: Date): Promise<void> {
  return db.transaction(async (tx) => {
    await lockBarcodes(tx, [barcode]);
    const claims = (await submissionsOf(tx, [barcode])).filter((claim) => claim.format === format);
    await replaceClaims(tx, { withdrawn: [], made: claims }, now);
  });
}
