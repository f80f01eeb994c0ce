import { useAtomValue } from "jotai";
import { useEffect } from "react";

import { useItems, useUnsaved } from "@/lib/collection/hooks";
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
import { isPackage, ITEM_GUARDS } from "@shelf/rules/row-guards";

import { type Entry, GROUPS } from "./entries";

/** The list under review. It is stored, so that a restart loses no line of it. */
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
  match: nullable(isPackage),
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

export function isListed({ id }: Entry): boolean {
  return store.get(listAtom).entries.some((entry) => entry.id === id);
}

export function clearList(): void {
  store.set(listAtom, NO_LIST);
}

/** A line leaves the list as soon as the outbox has its item, saved or waiting for Pro. */
export function useKeptList(): KeptList {
  const list = useAtomValue(listAtom);
  const [items, unsaved] = [useItems(), useUnsaved()];
  useEffect(() => {
    const { entries } = store.get(listAtom);
    if (entries.length === 0) return;
    const added = new Set([...items, ...unsaved.map(({ row }) => row)].map(({ id }) => id));
    const left = entries.filter(({ id }) => !added.has(id));
    if (left.length < entries.length) changeList(() => ({ entries: left }));
  }, [items, unsaved]);
  return list;
}
