import { accountIdsAmong } from "@shelf/db/queries/accounts";
import { detachPhotosOfDeletedItems, photoUrlsInUse } from "@shelf/db/queries/photos";

import type { Infrastructure } from "../infrastructure";
import { discardPhotos, namesIn, photosOnDisk } from "./files";

/** An upload or a restore puts a file in place before the database refers to it. */
const MIN_AGE_MS = 2 * 60 * 60_000;

/** The listing of a deleted item stays for its chats, but its photos go. */
export async function discardPhotosOfDeletedItems(
  deps: Infrastructure,
  ownerId: string,
): Promise<void> {
  await discardPhotos(deps, await detachPhotosOfDeletedItems(deps.db, ownerId));
}

/**
 * Deletes the photos that nothing refers to, such as those that a stop left behind. It leaves the
 * folders of unknown accounts, since this may be a new database that awaits its restore.
 */
export async function sweepPhotos(deps: Infrastructure): Promise<void> {
  const cutoff = +deps.clock.now() - MIN_AGE_MS;
  for (const ownerId of await accountIdsAmong(deps.db, await namesIn(deps.settings.mediaPath))) {
    const inUse = new Set(await photoUrlsInUse(deps.db, ownerId));
    const unused = (await photosOnDisk(deps, ownerId)).flatMap(({ url, ctimeMs }) =>
      ctimeMs < cutoff && !inUse.has(url) ? url : [],
    );
    await discardPhotos(deps, unused);
  }
}
