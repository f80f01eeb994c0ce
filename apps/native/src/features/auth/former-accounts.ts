// An account whose session has ended keeps its shelf on the device, until it turns out to be deleted
// or its email has a new account.
import { useEffect } from "react";

import { api, unwrap } from "@/lib/api/client";
import { collectionStores, openCollection } from "@/lib/collection/current";
import { onResume } from "@/lib/connection";
import { formerAccounts, resendSignOuts } from "@/lib/ended-sessions";
import { currentAccount, forgetAccount } from "@/lib/session";
import { accountIdAtom, expiredAccountAtom } from "@/lib/session-state";
import { wipeAccountStores } from "@/lib/storage/wipe";
import { store } from "@/lib/store";
import { showToast } from "@/lib/toast";

async function forgetFormerAccount(id: string): Promise<void> {
  await wipeAccountStores(id);
  formerAccounts.remove(id);
}

export async function forgetDeletedAccount(id: string): Promise<void> {
  const latest = currentAccount() ?? store.get(expiredAccountAtom);
  if (id !== latest?.id) return forgetFormerAccount(id);
  await forgetAccount(id);
  showToast("Your account is deleted");
}

async function checkAccount(id: string, email: unknown): Promise<void> {
  const { deleted } = await unwrap(api.GET("/auth/deletions/{id}", { params: { path: { id } } }));
  if (deleted) return forgetDeletedAccount(id);
  const account = currentAccount();
  const signedUpAgain = account && account.email === email && account.id !== id;
  if (signedUpAgain && (await openCollection()?.offerRowsFrom(collectionStores(id))))
    await forgetFormerAccount(id);
}

function followUp(): void {
  resendSignOuts();
  const accounts = formerAccounts.all();
  const expired = store.get(expiredAccountAtom);
  if (expired) accounts.push([expired.id, expired.email]);
  void Promise.allSettled(accounts.map(([id, email]) => checkAccount(id, email)));
}

/** At launch, when the account changes, and at each new connection. */
export function useEndedSessionsWatch(): void {
  useEffect(() => {
    followUp();
    const stops = [store.sub(accountIdAtom, followUp), onResume(followUp)];
    return () => stops.forEach((stop) => stop());
  }, []);
}
