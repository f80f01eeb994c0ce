import { router } from "expo-router";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { addItems } from "@/lib/collection/actions";
import { collectionStateAtom } from "@/lib/collection/current";
import type { ItemDraft } from "@/lib/collection/drafts";
import { accountAtom } from "@/lib/session-state";
import { store } from "@/lib/store";
import type { Item } from "@shelf/rules/item";

export const PAYWALL_REASONS = ["limit", "import", "export", "insights", "settings"] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export interface ProGate {
  isPro: boolean;
  /** With "replace", the Paywall takes the place of a screen that is all Pro's. */
  openPaywall(reason: PaywallReason, how?: "navigate" | "replace"): void;
  /**
   * Saves the drafts that fit. The rest wait under "Not saved" until an unlock or a discard, and the
   * Paywall opens. Resolves once that has closed: with the items if all are saved, else with null.
   */
  addItems(drafts: readonly ItemDraft[]): Promise<Item[] | null>;
}

const isProAtom = atom((get) => get(accountAtom)?.plan === "pro");

const openPaywall: ProGate["openPaywall"] = (reason, how = "navigate") =>
  router[how](`/paywall?reason=${reason}`);

/** Answers the screen whose add opened the Paywall, unless the app has restarted since. */
export const paywallCallerAtom = atom<{ resolve(): void } | null>(null);

const addOrOpenPaywall: ProGate["addItems"] = async (drafts) => {
  const { outcome, items } = await addItems(drafts);
  if (outcome !== "at-limit") return outcome === "saved" ? items : null;

  await new Promise<void>((resolve) => {
    store.get(paywallCallerAtom)?.resolve();
    store.set(paywallCallerAtom, { resolve });
    openPaywall("limit");
  });
  const savedIds = new Set(store.get(collectionStateAtom).items.map(({ id }) => id));
  return items.every(({ id }) => savedIds.has(id)) ? items : null;
};

/** The one gate for what Pro unlocks: adds past the limit, exports and insights. */
export function useProGate(): ProGate {
  const isPro = useAtomValue(isProAtom);
  return useMemo(() => ({ isPro, openPaywall, addItems: addOrOpenPaywall }), [isPro]);
}
