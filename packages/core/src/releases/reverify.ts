import type { Release } from "@shelf/api/schemas/releases";
import type { Db } from "@shelf/db/database";
import {
  lockBarcodes,
  markReverified,
  type ReleaseRow,
  releaseSeenBy,
} from "@shelf/db/queries/releases";
import { submissionsOf } from "@shelf/db/queries/submissions";

import type { Dependencies } from "../dependencies";
import { boundedLookUp } from "../named-contents";
import { Refusal } from "../refusal";
import { claimedPackage, lookUpWorks } from "./claimed-package";
import { replaceClaims } from "./claims";
import { readRelease, reverifyTime } from "./look-up";

async function dueRelease(db: Db, userId: string, id: string, now: Date): Promise<ReleaseRow> {
  const release = await releaseSeenBy(db, userId, id);
  if (!release) throw new Refusal("NOT_FOUND");
  if (!release.mayReverify) throw new Refusal("FORBIDDEN");
  const retryAt = reverifyTime(release, now);
  if (retryAt) throw new Refusal("VERIFIED_RECENTLY", { retryAt });
  return release;
}

/** Renews the release's claims with what the movie database now says of its works. */
export async function reverifyRelease(
  deps: Dependencies,
  userId: string,
  id: string,
): Promise<Release> {
  const release = await dueRelease(deps.db, userId, id, deps.clock.now());
  const found = await lookUpWorks(release.contents, boundedLookUp(deps, userId));
  if (!claimedPackage(release, found)) throw new Refusal("MOVIES_UNAVAILABLE");

  await deps.db.transaction(async (tx) => {
    await lockBarcodes(tx, [release.barcode]);
    const now = deps.clock.now();
    // Again, since another request may have re-verified it while the works were looked up.
    await dueRelease(tx, userId, id, now);
    await markReverified(tx, id, now);
    const claims = await submissionsOf(tx, [release.barcode]);
    const withdrawn = claims.filter(({ format }) => format === release.format);
    const made = withdrawn.map((claim) => ({ ...claim, ...claimedPackage(claim, found) }));
    await replaceClaims(tx, { withdrawn, made }, now);
  });
  return readRelease(deps, userId, id);
}
