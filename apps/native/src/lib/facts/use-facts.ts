import { atom, useAtomValue } from "jotai";
import { useEffect } from "react";

import type { FactsByWork } from "@shelf/rules/facts";

import { api, unwrap } from "../api/client";
import { itemsAtom, useCollectionReady, wishesAtom } from "../collection/hooks";
import { onResume } from "../connection";
import { accountIdAtom } from "../session-state";
import { onFrame } from "../socket";
import { openRecordStore } from "../storage/record-store";
import { store } from "../store";
import { FactsSync } from "./facts-sync";

/** Lets the cards draw first, and makes one sync of a burst of changes. */
const SYNC_DELAY_MS = 300;

/** What the atom holds until the stored facts have been read. */
export const UNREAD_FACTS: FactsByWork = new Map();
export const factsAtom = atom(UNREAD_FACTS);
/** The keys of the works whose facts, the server says, will not come. It changes only with the facts. */
export const unavailableFactsAtom = atom<ReadonlySet<string>>(new Set<string>());

/** The facts of the works in the account's items and wishes, as far as the device has them. */
export function useFacts(): FactsByWork {
  return useAtomValue(factsAtom);
}

function startFactsSync(accountId: string): () => void {
  const facts = new FactsSync({
    store: openRecordStore(accountId, "facts"),
    packages: () => [...store.get(itemsAtom), ...store.get(wishesAtom)],
    fetchFacts: (works) => unwrap(api.POST("/facts", { body: { works } })),
    now: () => Date.now(),
    onChange(byWork, unavailable) {
      store.set(factsAtom, byWork);
      store.set(unavailableFactsAtom, unavailable);
    },
  });

  let timer: ReturnType<typeof setTimeout> | undefined;
  function syncSoon(): void {
    timer ??= setTimeout(() => {
      timer = undefined;
      void facts.sync();
    }, SYNC_DELAY_MS);
  }
  function recheck(): void {
    facts.recheck();
    syncSoon();
  }

  const subscriptions = [
    store.sub(itemsAtom, syncSoon),
    store.sub(wishesAtom, syncSoon),
    onResume(recheck),
    onFrame((frame) => {
      if (frame.type === "ready") recheck();
      if (frame.type !== "facts:changed") return;
      facts.markChanged(frame.workKeys);
      syncSoon();
    }),
  ];
  syncSoon();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    clearTimeout(timer);
    facts.close();
    store.set(factsAtom, UNREAD_FACTS);
  };
}

/** Starts once the device has the whole collection, since only then is it known which facts to keep. */
export function useFactsSync(): void {
  const accountId = useAtomValue(accountIdAtom);
  const ready = useCollectionReady();
  useEffect(() => (accountId && ready ? startFactsSync(accountId) : undefined), [accountId, ready]);
}
