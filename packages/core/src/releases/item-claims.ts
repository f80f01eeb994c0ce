// A saved item with a barcode and contents is its owner's claim on that barcode.
import type { Db } from "@shelf/db/database";
import { isSuspended } from "@shelf/db/queries/accounts";
import { lockBarcodes } from "@shelf/db/queries/releases";
import type { Snapshot } from "@shelf/db/queries/snapshot";
import {
  type ClaimingItem,
  claimingItems,
  linkItems,
  type Submission,
  submissionsOf,
} from "@shelf/db/queries/submissions";
import type { Work } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";
import { sameContents } from "@shelf/rules/trust";

import type { Dependencies } from "../dependencies";
import { accountRates, takeAllowance } from "../rates";
import { claimedPackage, type FoundWorks } from "./claimed-package";
import { byBarcode, idsOf, newClaim, replaceClaims, wordingOf } from "./claims";

/** An add has no `before`, and a removal no `after`. */
interface ItemChange {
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

/** The items whose claims differ between two states of a shelf. */
export function changedClaims(stored: Snapshot, saved: Snapshot): ItemChange[] {
  return [...new Set([...stored.items.keys(), ...saved.items.keys()])]
    .map((id) => ({
      before: stored.items.get(id)?.row as Item | undefined,
      after: saved.items.get(id)?.row as Item | undefined,
    }))
    .filter(changesClaim);
}

function barcodesOf(changes: ItemChange[]): string[] {
  const versions = changes.flatMap(({ before, after }) => [before, after]);
  return [...new Set(versions.flatMap((item) => claimedBarcode(item) ?? []))];
}

/** All that the claims can name: a claim may pass to another of the owner's items with its barcode. */
export async function worksToClaim(
  db: Db,
  ownerId: string,
  changes: ItemChange[],
): Promise<Work[]> {
  const changedIds = new Set(changes.map(({ before }) => before?.id));
  const stored = await claimingItems(db, ownerId, barcodesOf(changes));
  return [
    ...stored.filter(({ id }) => !changedIds.has(id)),
    ...changes.flatMap(({ after }) => after ?? []).filter(claimedBarcode),
  ].flatMap(({ contents }) => contents);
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
 * Makes, corrects and withdraws claims in the transaction that has just saved their items, and sets
 * each item's `releaseId`. With a work that is not in `found`, or past the owner's rate, an item
 * stays unclaimed, and its owner can submit the barcode later.
 */
export async function claimBarcodes(
  deps: Dependencies,
  ownerId: string,
  changes: ItemChange[],
  found: FoundWorks,
): Promise<void> {
  const { db: tx, clock } = deps;
  const barcodes = barcodesOf(changes);
  const rematched = new Set(
    changes.flatMap(({ before, after }) =>
      !after || (before && sameMatch(before, after)) ? [] : after.id,
    ),
  );
  const source = { submittedBy: ownerId, fromItem: true, createdAt: clock.now() };
  function claimOf(item: ClaimingItem): Submission | undefined {
    const claimed = claimedPackage(item, found);
    return claimed && newClaim(claimed, item, source);
  }

  await lockBarcodes(tx, barcodes);
  const itemsWith = byBarcode(await claimingItems(tx, ownerId, barcodes));
  const present = new Set(await submissionsOf(tx, barcodes, ownerId));
  const claimsOn = byBarcode([...present]);
  const next = new Set(
    barcodes.flatMap(
      (barcode) => nextClaim(claimsOn(barcode)[0], itemsWith(barcode), rematched, claimOf) ?? [],
    ),
  );
  const made = [...next.difference(present)];
  const refusedOn = byBarcode(made.splice(await claimsAllowed(deps, ownerId, made.length)));
  // A submitted claim goes only when its correction is made.
  const withdrawn = [...present.difference(next)].filter(
    ({ fromItem, barcode }) => fromItem || refusedOn(barcode).length === 0,
  );
  await replaceClaims(tx, { withdrawn, made }, source.createdAt);

  const saved = changes.flatMap(({ after }) => after ?? []);
  const links = await linkItems(tx, ownerId, barcodes, idsOf(saved));
  for (const item of saved) item.releaseId = links.get(item.id) ?? null;
}
