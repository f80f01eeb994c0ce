import { useAtomValue } from "jotai";

import type { Me } from "@shelf/api/schemas/account";
import { sessionKeyOf } from "@shelf/rules/account";

import { api, bearer, unwrap } from "./api/client";
import { formerAccounts, sendSignOut } from "./ended-sessions";
import {
  accountAtom,
  dropSession,
  expiredAccountAtom,
  onOtherTabSignOut,
  saveSession,
  sessionToken,
} from "./session-state";
import { endWipe, finishInterruptedWipes, wipeAccountStores } from "./storage/wipe";
import { store } from "./store";

type SignOutListener = (accountId: string) => void;

const signOutListeners = new Set<SignOutListener>();

/** For signed-in screens, which are unmounted before the account goes. */
export function useAccount(): Me {
  const account = useAtomValue(accountAtom);
  if (!account) throw new Error("useAccount needs a signed-in screen");
  return account;
}

export function currentAccount(): Me | null {
  return store.get(accountAtom);
}

/** Takes the whole account, or only the fields that the server says have changed. */
export function setAccount(change: Partial<Me>): void {
  const token = sessionToken();
  const account = currentAccount();
  if (token && account && (change.id ?? account.id) === account.id)
    saveSession(token, { ...account, ...change });
}

export async function refreshAccount(): Promise<Me> {
  const before = JSON.stringify(currentAccount());
  const account = await unwrap(api.GET("/me"));
  // A reply that a checkout or an edit has overtaken would put the old values back.
  const now = currentAccount();
  if (now && JSON.stringify(now) !== before) return refreshAccount();
  setAccount(account);
  return account;
}

export async function setPassword(body: {
  password: string;
  currentPassword?: string;
}): Promise<void> {
  await unwrap(api.POST("/auth/password", { body }));
  setAccount({ hasPassword: true });
}

export async function beginSession(token: string): Promise<Me> {
  const account = await unwrap(api.GET("/me", { headers: bearer(token) }));
  const expired = store.get(expiredAccountAtom);
  if (expired) formerAccounts.set(expired.id, expired.email);
  formerAccounts.remove(account.id);
  endWipe(account.id);
  saveSession(token, account);
  return account;
}

/** Runs just before an account's stores are wiped. An expired session does not call it. */
export function onSignOut(listener: SignOutListener): () => void {
  signOutListeners.add(listener);
  return () => signOutListeners.delete(listener);
}

/** Leaves nothing of the account on the device, whether or not the server can be told now. */
export async function signOut(): Promise<void> {
  const token = sessionToken();
  const account = currentAccount();
  if (!token || !account) return;
  // The wipe starts first, so that a full device has room to note the sign-out.
  const forgetting = forgetAccount(account.id);
  sendSignOut(sessionKeyOf(token));
  await forgetting;
}

/** Wipes the account from the device, also when the server has just ended its session. */
export async function forgetAccount(accountId: string): Promise<void> {
  for (const listener of signOutListeners) listener(accountId);
  await Promise.all([dropSession(), wipeAccountStores(accountId)]);
}

// This tab may have stored something since the other one wiped the account.
onOtherTabSignOut((accountId) => void forgetAccount(accountId));
void finishInterruptedWipes();
