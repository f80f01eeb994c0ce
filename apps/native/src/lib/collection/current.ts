import { atom } from "jotai";

import { api } from "../api/client";
import { newId } from "../new-id";
import { refreshAccount } from "../session";
import { accountAtom, accountIdAtom } from "../session-state";
import { openRecordStore } from "../storage/record-store";
import { store } from "../store";
import { DeviceCollection } from "./engine/collection";
import type { CollectionStores, PlanUsage } from "./engine/dependencies";
import type { CollectionState } from "./engine/local-store";

const SIGNED_OUT: CollectionState = {
  items: [],
  wishes: [],
  unsaved: [],
  waitingIds: new Set(),
  loaded: false,
  ready: false,
  itemCount: 0,
  remainingCapacity: 0,
  problem: null,
};

const collectionAtom = atom<DeviceCollection | null>(null);
const changeCountAtom = atom(0);

/** Set when the server turns a queued add away, until the Paywall has been opened for it. */
export const limitReachedAtom = atom(false);

export const planUsageAtom = atom<PlanUsage>(
  (get) => get(accountAtom) ?? { plan: "free", itemCount: 0 },
);

export const collectionStateAtom = atom((get) => {
  get(changeCountAtom);
  get(planUsageAtom);
  return get(collectionAtom)?.state ?? SIGNED_OUT;
});

export function collectionStores(accountId: string): CollectionStores {
  return {
    rowStore: openRecordStore(accountId, "rows"),
    outboxStore: openRecordStore(accountId, "outbox"),
  };
}

function open(accountId: string): DeviceCollection {
  return new DeviceCollection({
    ...collectionStores(accountId),
    api,
    now: () => Date.now(),
    schedule(task, milliseconds) {
      const timer = setTimeout(task, milliseconds);
      return () => clearTimeout(timer);
    },
    newId,
    planUsage: () => store.get(planUsageAtom),
    onChange: () => store.set(changeCountAtom, (count) => count + 1),
    onPlanChanged: () => void refreshAccount().catch(() => undefined),
    onLimitReached: () => store.set(limitReachedAtom, true),
  });
}

/** Runs the instant the account changes, so one account's outbox never goes out under another's token. */
function followAccount(): void {
  store.get(collectionAtom)?.close();
  store.set(limitReachedAtom, false);
  const accountId = store.get(accountIdAtom);
  store.set(collectionAtom, accountId === null ? null : open(accountId));
}

followAccount();
store.sub(accountIdAtom, followAccount);

export function openCollection(): DeviceCollection | null {
  return store.get(collectionAtom);
}
