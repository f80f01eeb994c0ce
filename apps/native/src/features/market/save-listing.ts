import { api, unwrap } from "@/lib/api/client";
import { requestSync } from "@/lib/collection/actions";
import { asForm } from "@/lib/photos/pick";
import type { Listing, Terms } from "@shelf/api/schemas/listings";

import { cacheListing } from "./listing-cache";

/** A photo in the form: one that the listing has, or one with a `file` still to send. */
export interface DraftPhoto {
  /** Part of its URL once the server has it: the whole URL, or the id that it is uploaded with. */
  key: string;
  uri: string;
  file?: Blob;
}

export interface ListingDraft {
  id: string;
  /** Given for a new listing. */
  itemId?: string;
  terms: Terms;
  photos: DraftPhoto[];
}

/** The listing was saved, but this photo was not. */
export class PhotoFailure extends Error {
  readonly photo: DraftPhoto;

  constructor(photo: DraftPhoto, cause: unknown) {
    super("A photo was not uploaded");
    this.photo = photo;
    this.cause = cause;
  }
}

async function saveTerms({ id, itemId, terms }: ListingDraft, isRetry: boolean): Promise<Listing> {
  if (itemId) {
    // The item may still be waiting in the outbox.
    await requestSync();
    const listing = await unwrap(api.POST("/listings", { body: { id, itemId, ...terms } }));
    // An earlier try may have made the listing, with the terms as they were then.
    if (!isRetry) return listing;
  }
  return unwrap(api.PATCH("/listings/{id}", { params: { path: { id } }, body: terms }));
}

/** Safe to repeat after any failure: it does only what is still missing. */
export async function saveListing(draft: ListingDraft, isRetry: boolean): Promise<Listing> {
  const { id, photos } = draft;
  let listing = await saveTerms(draft, isRetry);
  const stored = listing.photoUrls;
  try {
    for (const url of stored) {
      if (photos.some(({ key }) => url.includes(key))) continue;
      const path = { id, name: url.slice(url.lastIndexOf("/") + 1) };
      listing = await unwrap(api.DELETE("/listings/{id}/photos/{name}", { params: { path } }));
    }
    for (const photo of photos) {
      if (!photo.file || stored.some((url) => url.includes(photo.key))) continue;
      const form = asForm({ photo: photo.file, uploadId: photo.key });
      listing = await unwrap(
        api.POST("/listings/{id}/photos", { params: { path: { id } }, ...form }),
      ).catch((cause: unknown) => {
        throw new PhotoFailure(photo, cause);
      });
    }
    return listing;
  } finally {
    cacheListing(listing);
  }
}
