import { atom } from "jotai";

import { addItems } from "@/lib/collection/actions";
import type { ItemDraft } from "@/lib/collection/drafts";
import { preferenceAtom } from "@/lib/preference";
import { store } from "@/lib/store";
import type { Item } from "@shelf/rules/item";

export type WaitingDraft = ItemDraft & { id: string };

const keptAtom = preferenceAtom<readonly WaitingDraft[]>("plan.waiting-add.v1", Array.isArray, []);

/** The add that met the limit. It outlives a restart, and its ids see that it is saved once. */
export const waitingAddAtom = atom((get) => get(keptAtom));

/** The screen that asked for the add, unless the app has restarted since. */
let answerAsker: ((items: Item[] | null) => void) | undefined;

/** Resolves when the wait ends: with the saved items, or with null when nothing was saved. */
export function holdAdd(drafts: readonly WaitingDraft[]): Promise<Item[] | null> {
  answerAsker?.(null);
  store.set(keptAtom, drafts);
  return new Promise((resolve) => (answerAsker = resolve));
}

export function isAddAwaited(): boolean {
  return answerAsker !== undefined;
}

/** Stops waiting for what has been saved after all, say into a place that a delete freed. */
export function forgetSaved(items: readonly Item[]): void {
  const waiting = store.get(keptAtom);
  if (waiting.length === 0) return;
  const saved = new Set(items.map(({ id }) => id));
  const rest = waiting.filter(({ id }) => !saved.has(id));
  store.set(keptAtom, rest);
}

/** Null when nothing waits, or when it still cannot be saved. */
export async function saveWaitingAdd(): Promise<Item[] | null> {
  const waiting = store.get(keptAtom);
  if (waiting.length === 0) return null;
  const result = await addItems(waiting);
  if (result.outcome !== "saved") return null;
  forgetSaved(result.items);
  return result.items;
}

/** The form and the list keep their own drafts, so ending the wait loses nothing typed. */
export function endWait(saved: Item[] | null): void {
  store.set(keptAtom, []);
  answerAsker?.(saved);
  answerAsker = undefined;
}
