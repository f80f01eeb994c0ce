import type { Href } from "expo-router";

import { contentsKey, type Package, soleFilmId } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";

import { rememberPackage } from "./known-package";
import { routeParams } from "./route-params";

const PREFILLED = ["format", "extraFormats", "edition", "region", "barcode"] as const;
type PrefilledName = (typeof PREFILLED)[number] | "releaseId";

/** The parameters of an item's form. */
export type FormRequest = Partial<
  Record<"tmdbId" | "hand" | "title" | "year" | PrefilledName, string>
> & {
  /** A `contentsKey`. */
  contents?: string;
  /** The ids of a wish to fulfil, of an item to edit and of a draft to continue. */
  wish?: string;
  item?: string;
  draft?: string;
  /** Tells values that were just typed or scanned from a reload of the same ones. */
  prefilledAt?: string;
};

/** The fields that a request fills in, unless it only repeats the one before it. */
export function newlyPrefilled(
  request: FormRequest,
  before: FormRequest,
): (typeof PREFILLED)[number][] {
  const named = PREFILLED.filter((name) => request[name === "extraFormats" ? "format" : name]);
  const isRepeat = [...named, "prefilledAt" as const].every(
    (name) => request[name] === before[name],
  );
  return isRepeat ? [] : named;
}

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
  const prefilledAt = Object.values(prefilled).some(Boolean) ? Date.now() : null;
  const params = routeParams({ ...requestFor(pkg), ...prefilled, prefilledAt });
  return { pathname: "/item/new", params };
}
