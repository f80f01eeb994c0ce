// A saved item with a barcode and contents is its owner's claim on that barcode.
import { isSuspended } from "@shelf/db/queries/accounts";
import { withOwnerLock } from "@shelf/db/queries/collection";
import { lockBarcodes } from "@shelf/db/queries/releases";
import {
  type ClaimingItem,
  claimingItems,
  linkItems,
  type Submission,
  submissionsOf,
} from "@shelf/db/queries/submissions";
import type { Item } from "@shelf/rules/item";
import { sameContents } from "@shelf/rules/trust";

import type { Dependencies } from "../dependencies";
import { accountRates, takeAllowance } from "../rates";
import { claimedPackage, lookUpWorks } from "./claimed-package";
import { byBarcode, newClaim, replaceClaims, wordingOf } from "./claims";

/** An add has no `before`, and a removal no `after`. */
export interface ItemChange {
  before?: Item;
  after?: Item;
}

/** An imported item counts only once its owner has submitted its barcode, which links it. */
function claimedBarcode(item: Item | undefined): string | null {
  if (!item || item.contents.length === 0) return null;
  return item.importId && !item.releaseId ? null : item.barcode;
}

function changesClaim({ before, after }: ItemChange): boolean {
  const [was, is] = [before, after].map(
    (item) => item && claimedBarcode(item)?.concat(wordingOf(item)),
  );
  return was !== is;
}

function sameMatch(one: Submission | Item, other: ClaimingItem | Item): boolean {
  return one.barcode === other.barcode && one.format === other.format && sameContents(one, other);
}

/**
 * What the owner now claims of one barcode. An item that has just named other contents or another
 * format corrects any claim. Otherwise a submitted claim stays, and an item's follows the items.
 */
function nextClaim(
  present: Submission | undefined,
  items: ClaimingItem[],
  rematched: ReadonlySet<string>,
  claimOf: (item: ClaimingItem) => Submission | undefined,
): Submission | undefined {
  const agrees = (item: ClaimingItem): boolean => !!present && sameMatch(present, item);
  const correction = items.findLast(({ id }) => rematched.has(id));
  if (present && !present.fromItem)
    return correction && !agrees(correction) ? (claimOf(correction) ?? present) : present;

  const item = correction ?? items.findLast(agrees) ?? items.at(-1);
  if (!item) return undefined;
  const claim = claimOf(item);
  if (!claim) return agrees(item) ? present : undefined;
  return present && wordingOf(present) === wordingOf(claim) ? present : claim;
}

async function claimsAllowed(deps: Dependencies, ownerId: string, wanted: number): Promise<number> {
  if (wanted === 0 || (await isSuspended(deps.db, ownerId))) return 0;
  return (await takeAllowance(deps, accountRates("claims", ownerId), wanted)).allowed;
}

/**
 * Makes, corrects and withdraws the claims of items that were just saved, and gives each one's
 * release by item id. It may wait for TMDB, so call it after their transaction. While TMDB is down,
 * or past the owner's rate, an item stays unclaimed, and its owner can submit the barcode later.
 */
export async function claimBarcodes(
  deps: Dependencies,
  ownerId: string,
  allChanges: ItemChange[],
): Promise<Map<string, string | null>> {
  const changes = allChanges.filter(changesClaim);
  if (changes.length === 0) return new Map();
  const versions = changes.flatMap(({ before, after }) => [before, after]);
  const barcodes = [...new Set(versions.flatMap((item) => claimedBarcode(item) ?? []))];
  const savedIds = changes.flatMap(({ after }) => after?.id ?? []);
  const rematched = new Set(
    changes.flatMap(({ before, after }) =>
      !after || (before && sameMatch(before, after)) ? [] : after.id,
    ),
  );
  const works = (await claimingItems(deps.db, ownerId, barcodes)).flatMap((item) => item.contents);
  const found = await lookUpWorks(deps, works, ownerId);

  const source = { submittedBy: ownerId, fromItem: true, createdAt: deps.clock.now() };
  function claimOf(item: ClaimingItem): Submission | undefined {
    const claimed = claimedPackage(item, found);
    return claimed && newClaim(claimed, item, source);
  }

  return withOwnerLock(deps.db, ownerId, async (tx) => {
    await lockBarcodes(tx, barcodes);
    // Read again, since another device may have changed them while the works were looked up.
    const itemsWith = byBarcode(await claimingItems(tx, ownerId, barcodes));
    const present = new Set(await submissionsOf(tx, barcodes, ownerId));
    const claimsOn = byBarcode([...present]);
    const next = new Set(
      barcodes.flatMap(
        (barcode) => nextClaim(claimsOn(barcode)[0], itemsWith(barcode), rematched, claimOf) ?? [],
      ),
    );
    const made = [...next.difference(present)];
    const allowed = await claimsAllowed({ ...deps, db: tx }, ownerId, made.length);
    const refusedOn = byBarcode(made.splice(allowed));
    // A submitted claim goes only when its correction is made.
    const withdrawn = [...present.difference(next)].filter(
      ({ fromItem, barcode }) => fromItem || refusedOn(barcode).length === 0,
    );
    await replaceClaims(tx, { withdrawn, made }, source.createdAt);
    return linkItems(tx, ownerId, barcodes, savedIds);
  });
}
