import type { NewRelease, Release } from "@shelf/api/schemas/releases";
import { withOwnerLock } from "@shelf/db/queries/collection";
import { lockBarcodes } from "@shelf/db/queries/releases";
import { linkItems, type Submission, submissionsOf } from "@shelf/db/queries/submissions";
import { editionYearProblem } from "@shelf/rules/trust";

import type { Dependencies } from "../dependencies";
import { boundedLookUp } from "../named-contents";
import { accountRates, limitRate } from "../rates";
import { invalidInput, Refusal } from "../refusal";
import { refuseSuspended } from "../suspension";
import { claimedPackage, lookUpWorks } from "./claimed-package";
import { newClaim, replaceClaims, wordingOf } from "./claims";
import { lookUpBarcode, validBarcode } from "./look-up";

/** The latest time zone's year begins 14 hours before UTC's. */
const EARLIEST_NEW_YEAR_MS = 14 * 60 * 60_000;

async function checkedClaim(
  deps: Dependencies,
  submittedBy: string,
  input: NewRelease,
): Promise<Submission> {
  const { tmdbId, contents = [{ kind: "film", tmdbId }], title, editionYear } = input;
  const barcode = validBarcode(input.barcode);
  const claimed = claimedPackage(
    { title, contents },
    await lookUpWorks(contents, boundedLookUp(deps, submittedBy)),
  );
  if (!claimed) throw new Refusal("MOVIES_UNAVAILABLE");

  const createdAt = deps.clock.now();
  const thisYear = new Date(+createdAt + EARLIEST_NEW_YEAR_MS).getUTCFullYear();
  const problem = editionYear && editionYearProblem(editionYear, claimed.contents, thisYear);
  if (problem) throw invalidInput("editionYear", problem);
  return newClaim(claimed, { ...input, barcode }, { submittedBy, fromItem: false, createdAt });
}

/** A repeat verifies nothing, so it is no way around Re-verify's wait. */
export async function submitRelease(
  deps: Dependencies,
  userId: string,
  input: NewRelease,
): Promise<Release> {
  await refuseSuspended(deps.db, userId);
  const claim = await checkedClaim(deps, userId, input);
  const { barcode, format, editionYear, createdAt } = claim;
  const isRepeated = (own: Submission): boolean =>
    !own.fromItem && own.editionYear === editionYear && wordingOf(own) === wordingOf(claim);

  return withOwnerLock(deps.db, userId, async (tx) => {
    await lockBarcodes(tx, [barcode]);
    const earlier = await submissionsOf(tx, [barcode], userId);
    if (!earlier.some(isRepeated)) {
      await limitRate({ ...deps, db: tx }, accountRates("claims", userId));
      await replaceClaims(tx, { withdrawn: earlier, made: [claim] }, createdAt);
    }
    await linkItems(tx, userId, [barcode]);

    const releases = await lookUpBarcode({ ...deps, db: tx }, userId, barcode);
    const release = releases.find((found) => found.format === format);
    if (!release) throw new Error("A claim always has a release");
    return release;
  });
}
