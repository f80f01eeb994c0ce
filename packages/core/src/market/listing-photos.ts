import type { Listing } from "@shelf/api/schemas/listings";
import { MAX_LISTING_PHOTOS } from "@shelf/rules/limits";
import { isLive } from "@shelf/rules/listing";

import type { Infrastructure } from "../infrastructure";
import { savePhoto } from "../photos/save";
import { Refusal } from "../refusal";
import { reviseListing, sellersListing } from "./listings";

interface Upload {
  id: string;
  photo: Blob;
  uploadId?: string;
}

/** False when this upload is already there. Refuses when the listing can take no photo. */
function needsUpload({ status, photoUrls }: Listing, uploadId: string | undefined): boolean {
  if (uploadId && photoUrls.some((url) => url.includes(`/${uploadId}_`))) return false;
  if (!isLive(status)) throw new Refusal("LISTING_ENDED");
  if (photoUrls.length >= MAX_LISTING_PHOTOS) throw new Refusal("TOO_MANY_PHOTOS");
  return true;
}

export async function addListingPhoto(
  deps: Infrastructure,
  sellerId: string,
  { id, photo, uploadId }: Upload,
): Promise<Listing> {
  // Checked before the costly decoding, and again when the photo is recorded.
  let listing = await sellersListing(deps.db, sellerId, id);
  if (!needsUpload(listing, uploadId)) return listing;

  await savePhoto(
    deps,
    { ownerId: sellerId, photo, frame: "listing", tag: uploadId },
    async (url) => {
      listing = await reviseListing(deps, sellerId, id, (current) =>
        needsUpload(current, uploadId) ? { photoUrls: [...current.photoUrls, url] } : undefined,
      );
      return listing.photoUrls.includes(url) ? [] : [url];
    },
  );
  return listing;
}

export function removeListingPhoto(
  deps: Infrastructure,
  sellerId: string,
  { id, name }: { id: string; name: string },
): Promise<Listing> {
  return reviseListing(deps, sellerId, id, ({ photoUrls }) => ({
    photoUrls: photoUrls.filter((url) => !url.endsWith(`/${name}`)),
  }));
}
