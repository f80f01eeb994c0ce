import type { NewRelease, Release } from "@shelf/api/schemas/releases";
import {
  deleteRelease,
  deleteSubmission,
  withBarcodeLock,
  linkCopies,
  refreshSubmittedFilm,
  releaseSeenBy,
  releasesOf,
  saveSubmission,
  submissionsOf,
  unlinkCopy,
} from "@shelf/db/queries/releases";
import type { FilmCard, Item } from "@shelf/rules/item";
import { type Claim, editionYearProblem } from "@shelf/rules/trust";

import type { Dependencies } from "../dependencies";
import { invalidInput, Refusal } from "../refusal";
import { readRelease, validBarcode } from "./look-up";
import { filmOnRecord, verify } from "./verification";

/** The latest time zone's year begins 14 hours before UTC's. */
const EARLIEST_NEW_YEAR_MS = 14 * 60 * 60_000;

/** Gives the release's id. A repeat verifies nothing, so it is no way around Re-verify's wait. */
async function saveClaim(
  deps: Dependencies,
  submittedBy: string,
  claim: Claim,
  film: FilmCard | null,
  repeats: (earlier: Claim) => boolean,
): Promise<string> {
  const { barcode, format, tmdbId } = claim;
  const releaseId = await withBarcodeLock(deps.db, barcode, async (tx) => {
    const earlier = (await submissionsOf(tx, barcode)).find(
      (own) => own.submittedBy === submittedBy && own.format === format,
    );
    if (earlier?.tmdbId === tmdbId && repeats(earlier)) {
      const standing = (await releasesOf(tx, barcode)).find((release) => release.format === format);
      if (standing) return standing.id;
    }
    const now = deps.clock.now();
    await saveSubmission(tx, { ...claim, film, submittedBy, createdAt: now });
    await refreshSubmittedFilm(tx, claim, film);
    return verify(tx, claim, now);
  });
  await linkCopies(deps.db, submittedBy, claim, releaseId);
  return releaseId;
}

export async function submitRelease(
  deps: Dependencies,
  userId: string,
  input: NewRelease,
): Promise<Release> {
  const { tmdbId, format, editionYear = null } = input;
  const barcode = validBarcode(input.barcode);
  const edition = input.edition || null;
  const film = await filmOnRecord(deps, tmdbId);

  const thisYear = new Date(+deps.clock.now() + EARLIEST_NEW_YEAR_MS).getUTCFullYear();
  const problem = editionYear && editionYearProblem(editionYear, film?.year ?? null, thisYear);
  if (problem) throw invalidInput("editionYear", problem);

  const claim = { barcode, tmdbId, format, edition, editionYear };
  const unchanged = (earlier: Claim): boolean =>
    earlier.edition === edition && earlier.editionYear === editionYear;
  return readRelease(deps, userId, await saveClaim(deps, userId, claim, film, unchanged));
}

async function releaseIdFor(
  deps: Dependencies,
  ownerId: string,
  item: Item,
): Promise<string | null> {
  const { barcode, tmdbId, format, edition } = item;
  if (!barcode || !tmdbId) return null;
  try {
    const film = await filmOnRecord(deps, tmdbId);
    const claim = { barcode, tmdbId, format, edition, editionYear: null };
    // An item has no edition year, so it must not replace a fuller submission of the same film.
    return await saveClaim(deps, ownerId, claim, film, () => true);
  } catch (error) {
    // An outage never stops an item from being saved. Its owner can submit the barcode later.
    if (error instanceof Refusal && error.code === "MOVIES_UNAVAILABLE") return null;
    throw error;
  }
}

/** Correcting an item's barcode or format takes back what it said before, which would mislead scans. */
async function retractMistake(deps: Dependencies, ownerId: string, item: Item): Promise<void> {
  const linked = item.releaseId && (await releaseSeenBy(deps.db, ownerId, item.releaseId));
  if (!linked || (linked.barcode === item.barcode && linked.format === item.format)) return;
  await unlinkCopy(deps.db, item.id);
  await withBarcodeLock(deps.db, linked.barcode, async (tx) => {
    if (!(await deleteSubmission(tx, ownerId, linked))) return;
    const remaining = await submissionsOf(tx, linked.barcode);
    if (remaining.some(({ format }) => format === linked.format))
      await verify(tx, linked, deps.clock.now());
    else await deleteRelease(tx, linked.id);
  });
}

/** A saved item with a barcode and a film is its owner's submission. Gives the item, linked. */
export async function claimForItem(deps: Dependencies, ownerId: string, item: Item): Promise<Item> {
  await retractMistake(deps, ownerId, item);
  const releaseId = await releaseIdFor(deps, ownerId, item);
  if (!releaseId && item.releaseId) await unlinkCopy(deps.db, item.id);
  return { ...item, releaseId };
}
