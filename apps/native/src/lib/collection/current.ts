import { randomUUID } from "expo-crypto";
import { atom } from "jotai";

import { api } from "../api/client";
import { accountAtom, accountIdAtom } from "../session-state";
import { accountStore } from "../storage/stores";
import { store } from "../store";
import { DeviceCollection } from "./engine/collection";
import type { PlanUsage, DeviceClock } from "./engine/dependencies";
import { EMPTY_COLLECTION } from "./engine/local-store";

export const collectionStateAtom = atom(EMPTY_COLLECTION);

/** Set when the server turns a queued add away, until the Paywall has been opened for it. */
export const limitReachedAtom = atom(false);

export const planUsageAtom = atom<PlanUsage>((get) => {
  const account = get(accountAtom);
  return { plan: account?.plan ?? "free", itemCount: account?.itemCount ?? 0 };
});

const collectionAtom = atom<DeviceCollection | null>(null);

const clock: DeviceClock = {
  now: () => Date.now(),
  after(milliseconds, task) {
    const timer = setTimeout(task, milliseconds);
    return () => clearTimeout(timer);
  },
};

function open(accountId: string): DeviceCollection {
  return new DeviceCollection(
    {
      copyStore: accountStore(accountId, "rows"),
      outboxStore: accountStore(accountId, "outbox"),
      api,
      clock,
      newId: randomUUID,
      planUsage: () => store.get(planUsageAtom),
    },
    {
      onChange: (state) => store.set(collectionStateAtom, state),
      onLimitReached: () => store.set(limitReachedAtom, true),
    },
  );
}

/** Runs the instant the account changes, so one account's outbox never goes out under another's token. */
function followAccount(): void {
  store.get(collectionAtom)?.close();
  store.set(collectionStateAtom, EMPTY_COLLECTION);
  store.set(limitReachedAtom, false);
  const accountId = store.get(accountIdAtom);
  store.set(collectionAtom, accountId === null ? null : open(accountId));
}

followAccount();
store.sub(accountIdAtom, followAccount);

export function openCollection(): DeviceCollection | null {
  return store.get(collectionAtom);
}
