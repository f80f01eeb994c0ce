import { atom } from "jotai";

import type { Me } from "@shelf/api/schemas/account";

import { deviceStore, readJson, tryWriteJson } from "./storage";
import { store } from "./store";
import { deleteToken, saveToken, readToken } from "./token-storage";

const ACCOUNT_KEY = "account.v1";

interface Session {
  token: string | null;
  /** Outlives an expired token, so that Sign in can greet its owner. */
  account: Me | null;
}

const sessionAtom = atom<Session>({
  token: readToken(),
  account: readJson<Me>(deviceStore, ACCOUNT_KEY) ?? null,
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

export function saveSession(token: string, account: Me): void {
  tryWriteJson(deviceStore, ACCOUNT_KEY, account);
  if (token !== store.get(sessionAtom).token) saveToken(token);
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
