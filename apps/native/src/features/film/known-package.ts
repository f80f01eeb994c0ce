import { queryCache } from "@/lib/query-cache";
import { contentsKey, type Package, packageOf, pickPackage, workKey } from "@shelf/rules/contents";

import { useShelfIndex, useWishIndex } from "./ownership";

/** Call it before opening a screen whose address names the package, which then needs no network. */
export function rememberPackage(pkg: Package): void {
  queryCache.setQueryData(["package", contentsKey(pkg.contents)], pickPackage(pkg));
}

/** By `contentsKey`: a remembered package, or one work out of an item or a wish. */
export function useKnownPackage(key: string): Package | undefined {
  const [shelf, wishes] = [useShelfIndex(), useWishIndex()];
  const holder = shelf.get(key)?.[0] ?? wishes.get(key)?.[0];
  const work = holder?.contents.find((held) => workKey(held) === key);
  return queryCache.getQueryData<Package>(["package", key]) ?? (work && packageOf([work]));
}
