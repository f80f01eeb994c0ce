import type { MMKV } from "react-native-mmkv";

import { deleteDatabase } from "./database";
import { ACCOUNT_STORES, accountStore, parseJson } from "./stores";

export { accountStore, deviceStore } from "./stores";

export async function wipeAccountStores(accountId: string): Promise<void> {
  for (const name of ACCOUNT_STORES) accountStore(accountId, name).clearAll();
  await deleteDatabase(accountId);
}

export function readJson<Value>(storage: MMKV, key: string): Value | undefined {
  return parseJson(storage.getString(key)) as Value | undefined;
}

/** For what the app can do without. Says whether it was stored, since a full device refuses. */
export function tryWriteJson(storage: MMKV, key: string, value: unknown): boolean {
  try {
    storage.set(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}
