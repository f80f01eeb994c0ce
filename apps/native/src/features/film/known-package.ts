import { useAtomValue } from "jotai";

import { preferenceAtom } from "@/lib/preference";
import { store } from "@/lib/store";
import { contentsKey, type Package, packageOf, pickPackage, workKey } from "@shelf/rules/contents";
import { arrayOf } from "@shelf/rules/guards";
import { isPackage } from "@shelf/rules/row-guards";

import { useShelfIndex, useWishIndex } from "./ownership";

const MAX_REMEMBERED = 10;

/** Newest first. They are stored, so that a reload still knows what its address means. */
const rememberedAtom = preferenceAtom("film.opened-packages.v2", arrayOf(isPackage), []);

/** Call it before opening a screen whose address names the package, which then needs no network. */
export function rememberPackage(pkg: Package): void {
  const key = contentsKey(pkg.contents);
  const others = store.get(rememberedAtom).filter(({ contents }) => contentsKey(contents) !== key);
  store.set(rememberedAtom, [pickPackage(pkg), ...others].slice(0, MAX_REMEMBERED));
}

/** By `contentsKey`: a remembered package, or one work out of an item or a wish. */
export function useKnownPackage(key: string): Package | undefined {
  const [shelf, wishes] = [useShelfIndex(), useWishIndex()];
  const remembered = useAtomValue(rememberedAtom).find(
    ({ contents }) => contentsKey(contents) === key,
  );
  const holder = shelf.get(key)?.[0] ?? wishes.get(key)?.[0];
  const work = holder?.contents.find((held) => workKey(held) === key);
  return remembered ?? (work && packageOf([work]));
}
