import { atom } from "jotai";

import type { Me } from "@shelf/api/schemas/account";
import { isBoolean, isNumber, isString, nullable, objectOf, oneOf } from "@shelf/rules/guards";
import { PLANS } from "@shelf/rules/plan";

import { onOtherTabValue } from "./storage/other-tabs";
import { deviceStore, parseJson, tryWriteValues } from "./storage/stores";
import { store } from "./store";
import { deleteToken, saveToken, readToken } from "./token-storage";

const ACCOUNT_KEY = "account.v1";

const isAccount = objectOf<Me>({
  id: isString,
  email: isString,
  displayName: nullable(isString),
  avatarUrl: nullable(isString),
  isPublic: isBoolean,
  hasPassword: isBoolean,
  itemCount: isNumber,
  plan: oneOf(PLANS),
  proUntil: nullable(isString),
});

function readAccount(): Me | null {
  const stored = parseJson(deviceStore.getString(ACCOUNT_KEY));
  return isAccount(stored) ? stored : null;
}

interface Session {
  token: string | null;
  /** Outlives an expired token, so that Sign in can greet its owner. */
  account: Me | null;
}

const sessionAtom = atom<Session>({
  token: readToken(),
  account: readAccount(),
});

/** The signed-in account, known from the device before the first paint. */
export const accountAtom = atom((get) => {
  const { token, account } = get(sessionAtom);
  return token === null ? null : account;
});

export const accountIdAtom = atom((get) => get(accountAtom)?.id ?? null);

/** Where the app opens. Someone who came by magic link has no name yet, and chooses one first. */
export const homeAtom = atom((get) => {
  const account = get(accountAtom);
  if (!account) return "/sign-in";
  return account.displayName === null ? "/welcome" : "/";
});

/** The account whose session the server ended. Its stores are still on the device. */
export const expiredAccountAtom = atom((get) => {
  const { token, account } = get(sessionAtom);
  return token === null ? account : null;
});

export function sessionToken(): string | null {
  const { token, account } = store.get(sessionAtom);
  return account && token;
}

let tokenStored = true;

function trySaveToken(token: string): boolean {
  try {
    saveToken(token);
    return true;
  } catch {
    return false;
  }
}

/** A full device still signs in, and stores the session when it is next saved. */
export function saveSession(token: string, account: Me): void {
  tryWriteValues(deviceStore, new Map([[ACCOUNT_KEY, account]]));
  if (!tokenStored || token !== store.get(sessionAtom).token) tokenStored = trySaveToken(token);
  store.set(sessionAtom, { token, account });
}

/** Ignores a late refusal of a token that has since been replaced. */
export function expireSession(refusedToken: string): void {
  const { token, account } = store.get(sessionAtom);
  if (token !== refusedToken) return;
  store.set(sessionAtom, { token: null, account });
  void deleteToken();
}

export async function dropSession(): Promise<void> {
  store.set(sessionAtom, { token: null, account: null });
  deviceStore.remove(ACCOUNT_KEY);
  await deleteToken();
}

/** Calls back when another tab has signed this tab's account out, unless someone has signed in since. */
export function onOtherTabSignOut(listener: (accountId: string) => void): void {
  onOtherTabValue((storeId, key, value) => {
    if (storeId !== deviceStore.id || key !== ACCOUNT_KEY || value !== undefined) return;
    const { token, account } = store.get(sessionAtom);
    if (account && (readToken() ?? token) === token) listener(account.id);
  });
}
