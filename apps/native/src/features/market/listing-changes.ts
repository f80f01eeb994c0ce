import type { ListingEdit, Terms } from "@shelf/api/schemas/listings";

/** What the form said at one moment. */
export interface ListingVersion {
  terms: Terms;
  photoUrls: string[];
}

/** Each group is sent whole, since an amount means nothing without its currency. */
const TERM_GROUPS: (keyof Terms)[][] = [
  ["type"],
  ["price", "currency"],
  ["tradeWants"],
  ["description"],
];

/**
 * Only what the seller changed, so that another device's changes stay. `earlier` holds what the form
 * opened with and each try since, any of which the server may have taken.
 */
export function listingChanges(
  earlier: ListingVersion[],
  { terms, photoUrls }: ListingVersion,
): Omit<ListingEdit, "id"> {
  const differs = (name: keyof Terms): boolean =>
    earlier.some((old) => old.terms[name] !== terms[name]);
  const changed = TERM_GROUPS.filter((group) => group.some(differs)).flat();
  const earlierUrls = new Set(earlier.flatMap((old) => old.photoUrls));
  return {
    ...Object.fromEntries(changed.map((name) => [name, terms[name]])),
    addPhotos: photoUrls.filter((url) => earlier.some((old) => !old.photoUrls.includes(url))),
    removePhotos: [...earlierUrls].filter((url) => !photoUrls.includes(url)),
  };
}
