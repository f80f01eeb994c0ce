import { router } from "expo-router";
import { atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { newRowId, addItems } from "@/lib/collection/actions";
import type { ItemDraft } from "@/lib/collection/drafts";
import { accountAtom } from "@/lib/session-state";
import type { Item } from "@shelf/rules/item";

import { forgetSaved, holdAdd } from "./waiting-add";

export const PAYWALL_REASONS = ["limit", "export", "insights", "settings"] as const;
export type PaywallReason = (typeof PAYWALL_REASONS)[number];

export interface ProGate {
  isPro: boolean;
  /** With "replace", the Paywall takes the place of a screen that is all Pro's. */
  openPaywall(reason: PaywallReason, how?: "navigate" | "replace"): void;
  /**
   * Saves at once when the drafts fit. When they do not, it opens the Paywall and resolves once
   * that has closed: with the items after an unlock, and with null when nothing was saved.
   */
  addItems(drafts: readonly ItemDraft[]): Promise<Item[] | null>;
}

const isProAtom = atom((get) => get(accountAtom)?.plan === "pro");

const openPaywall: ProGate["openPaywall"] = (reason, how = "navigate") =>
  router[how](`/paywall?reason=${reason}`);

const addOrOpenPaywall: ProGate["addItems"] = async (drafts) => {
  const result = await addItems(drafts);
  if (result.outcome === "storage-full") return null;
  if (result.outcome === "saved") {
    forgetSaved(result.items);
    return result.items;
  }
  const answer = holdAdd(drafts.map((draft) => ({ ...draft, id: draft.id ?? newRowId() })));
  openPaywall("limit");
  return answer;
};

/** The one gate for what Pro unlocks: adds past the limit, exports and insights. */
export function useProGate(): ProGate {
  const isPro = useAtomValue(isProAtom);
  return useMemo(() => ({ isPro, openPaywall, addItems: addOrOpenPaywall }), [isPro]);
}
