import type { Href } from "expo-router";

import { itemFormHref } from "@/features/film/item-form-href";
import type { Release } from "@shelf/api/schemas/releases";
import { filmPackage, handPackage } from "@shelf/rules/contents";

import { rememberRelease } from "./use-release";

type Copy = Pick<Release, "film" | "edition">;

/** The Item form, filled in from a release, or from the user's own word where that differs. */
export function itemFormFor(release: Release, { film, edition }: Copy = release): Href {
  const { id, barcode, format } = release;
  rememberRelease(release);
  const releaseId = film?.tmdbId === release.tmdbId ? id : null;
  const pkg = film ? filmPackage(film) : handPackage("", null);
  return itemFormHref(pkg, { format, barcode, edition, releaseId });
}
