import { api, unwrap } from "@/lib/api/client";
import { failureCode } from "@/lib/api/failure";
import { asForm } from "@/lib/api/form";
import { requestSync } from "@/lib/collection/actions";
import { newId } from "@/lib/new-id";
import type { Listing, Terms } from "@shelf/api/schemas/listings";

import { listingChanges, type ListingVersion } from "./listing-changes";

/** A photo in the form: one that the listing has at `uri`, or one with a `file` still to send. */
export interface DraftPhoto {
  key: string;
  uri: string;
  file?: Blob;
}

export class PhotoFailure extends Error {
  readonly photo: DraftPhoto;

  constructor(photo: DraftPhoto, cause: unknown) {
    super("A photo was not uploaded");
    this.photo = photo;
    this.cause = cause;
  }
}

type Save = (draft: { terms: Terms; photos: DraftPhoto[] }) => Promise<Listing>;

/**
 * One form's save, which is safe to repeat. Photos go up first, each once, and nothing is published
 * or changed until all are there.
 */
export function listingSaver(
  target: { itemId: string } | { id: string; opened: ListingVersion },
): Save {
  const id = "id" in target ? target.id : newId();
  const earlier = "id" in target ? [target.opened] : [];
  const uploaded = new Map<string, string>();

  async function urlOf(photo: DraftPhoto): Promise<string> {
    const { key, uri, file } = photo;
    if (!file || uploaded.has(key)) return uploaded.get(key) ?? uri;
    const { url } = await unwrap(api.POST("/photos", asForm({ photo: file }))).catch(
      (cause: unknown) => {
        throw new PhotoFailure(photo, cause);
      },
    );
    uploaded.set(key, url);
    return url;
  }

  async function send(version: ListingVersion): Promise<Listing> {
    if ("itemId" in target) {
      // The item may still be waiting in the outbox.
      await requestSync();
      const body = { ...target, ...version.terms, id, addPhotos: version.photoUrls };
      const listing = await unwrap(api.POST("/listings", { body }));
      // An earlier try may have made the listing, as the form was then.
      if (earlier.length === 0) return listing;
    }
    const body = listingChanges(earlier, version);
    return unwrap(api.PATCH("/listings/{id}", { params: { path: { id } }, body }));
  }

  return async ({ terms, photos }) => {
    const photoUrls: string[] = [];
    for (const photo of photos) photoUrls.push(await urlOf(photo));
    try {
      return await send({ terms, photoUrls });
    } catch (error) {
      earlier.push({ terms, photoUrls });
      // The uploads may have expired.
      if (failureCode(error) === "INVALID_INPUT") uploaded.clear();
      throw error;
    }
  };
}
