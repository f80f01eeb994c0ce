import type { Href } from "expo-router";

import { contentsKey, type Package, soleFilmId } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";

import { rememberPackage } from "./known-package";

type PrefilledName = "format" | "extraFormats" | "edition" | "region" | "barcode" | "releaseId";

/** The parameters of /item/new. `contents` is a `contentsKey`, and `wish` is the id of one. */
export type FormRequest = Partial<
  Record<
    "tmdbId" | "contents" | "wish" | "draft" | "hand" | "title" | "year" | PrefilledName,
    string
  >
>;

function requestFor({ title, year, contents }: Package): FormRequest {
  if (contents.length === 0) return { hand: "1", title, year: year?.toString() };
  const tmdbId = soleFilmId(contents);
  return tmdbId ? { tmdbId: `${tmdbId}` } : { contents: contentsKey(contents) };
}

/** The form for a new item that holds this package. */
export function itemFormHref(
  pkg: Package,
  prefilled: { [Name in PrefilledName]?: Item[Name] | null } = {},
): Href {
  if (pkg.contents.length > 0) rememberPackage(pkg);
  const params = Object.entries({ ...requestFor(pkg), ...prefilled })
    .map(([name, value]) => [name, value?.toString()])
    .filter(([, value]) => value);
  return { pathname: "/item/new", params: Object.fromEntries(params) };
}
