// A form's photos go up first, so that one request then publishes or changes the whole listing.
import type { ListingEdit } from "@shelf/api/schemas/listings";
import type { Db } from "@shelf/db/database";
import { deleteUploads, insertUpload, trimUploads } from "@shelf/db/queries/uploads";
import { MAX_LISTING_PHOTOS, UNUSED_UPLOADS } from "@shelf/rules/limits";

import type { Infrastructure } from "../infrastructure";
import { savePhoto } from "../photos/save";
import { invalidInput, Refusal } from "../refusal";

export async function uploadPhoto(
  deps: Infrastructure,
  ownerId: string,
  photo: Blob,
): Promise<{ url: string }> {
  const createdAt = deps.clock.now();
  const keep = {
    since: new Date(+createdAt - UNUSED_UPLOADS.keptMs),
    count: UNUSED_UPLOADS.count - 1,
  };
  let saved = "";
  await savePhoto(deps, { ownerId, photo, frame: "listing" }, (url) =>
    deps.db.transaction(async (tx) => {
      const expired = await trimUploads(tx, ownerId, keep);
      await insertUpload(tx, { url, ownerId, createdAt });
      saved = url;
      return expired;
    }),
  );
  return { url: saved };
}

/** A listing's photos after a change, which is safe to repeat. It uses up the uploads that it adds. */
export async function applyPhotoChanges(
  tx: Db,
  sellerId: string,
  present: string[],
  { addPhotos, removePhotos = [] }: Pick<ListingEdit, "addPhotos" | "removePhotos">,
): Promise<string[]> {
  const added = [...new Set(addPhotos)].filter((url) => !present.includes(url));
  const photoUrls = [...present.filter((url) => !removePhotos.includes(url)), ...added];
  if (photoUrls.length > MAX_LISTING_PHOTOS) throw new Refusal("TOO_MANY_PHOTOS");
  if (added.length > 0 && (await deleteUploads(tx, sellerId, added)).length < added.length)
    throw invalidInput("addPhotos", "A photo's upload has expired. Send it again.");
  return photoUrls;
}
