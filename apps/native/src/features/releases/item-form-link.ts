import type { Href } from "expo-router";

import { itemFormHref } from "@/features/film/item-form-href";
import type { Release } from "@shelf/api/schemas/releases";
import type { Package } from "@shelf/rules/contents";
import { sameContents } from "@shelf/rules/trust";

import { rememberRelease } from "./use-release";

export type OwnClaim = Package & Partial<Pick<Release, "extraFormats" | "edition" | "region">>;

/** The Item form, filled in from a release, or from the user's own claim on its barcode. */
export function itemFormFor(release: Release, claim: OwnClaim = release): Href {
  const { id, barcode, format } = release;
  const { extraFormats, edition, region } = claim;
  rememberRelease(release);
  const releaseId = sameContents(claim, release) ? id : null;
  return itemFormHref(claim, { format, extraFormats, edition, region, barcode, releaseId });
}
