import { useAtomValue } from "jotai";

import { useItems } from "@/lib/collection/hooks";
import { preferenceAtom } from "@/lib/preference";
import { store } from "@/lib/store";
import {
  arrayOf,
  isBoolean,
  isString,
  nullable,
  objectOf,
  oneOf,
  partialOf,
} from "@shelf/rules/guards";
import type { Item } from "@shelf/rules/item";
import { isFilmCard, ITEM_GUARDS } from "@shelf/rules/row-guards";

import { type Entry, GROUPS } from "./entries";

/** The list under review. It is stored, so that a restart or the free limit loses no line of it. */
export interface KeptList {
  entries: Entry[];
  notTitles: string[];
  fromStarter: boolean;
}

const isEntry = objectOf<Entry>({
  id: isString,
  text: isString,
  query: isString,
  copy: partialOf<Item>(ITEM_GUARDS),
  unread: arrayOf(isString),
  group: oneOf(GROUPS),
  film: nullable(isFilmCard),
  chosen: isBoolean,
});

const isKeptList = objectOf<KeptList>({
  entries: arrayOf(isEntry),
  notTitles: arrayOf(isString),
  fromStarter: isBoolean,
});

const NO_LIST: KeptList = { entries: [], notTitles: [], fromStarter: false };

export const pastedTextAtom = preferenceAtom("list.text.v1", isString, "");
const listAtom = preferenceAtom("list.review.v2", isKeptList, NO_LIST);

export function changeList(change: (list: KeptList) => Partial<KeptList>): void {
  const list = store.get(listAtom);
  store.set(listAtom, { ...list, ...change(list) });
}

export function changeEntries(ids: readonly string[], change: Partial<Entry>): void {
  const named = new Set(ids);
  changeList(({ entries }) => ({
    entries: entries.map((entry) => (named.has(entry.id) ? { ...entry, ...change } : entry)),
  }));
}

export function dropEntry(id: string): void {
  if (!store.get(listAtom).entries.some((entry) => entry.id === id)) return;
  changeList(({ entries }) => ({ entries: entries.filter((entry) => entry.id !== id) }));
}

export function clearList(): void {
  store.set(listAtom, NO_LIST);
}

/** Without the lines that are on the shelf, which the Paywall may have saved after a restart. */
export function useKeptList(): KeptList {
  const list = useAtomValue(listAtom);
  const items = useItems();
  if (list.entries.length === 0) return list;
  const shelved = new Set(items.map(({ id }) => id));
  return { ...list, entries: list.entries.filter(({ id }) => !shelved.has(id)) };
}
