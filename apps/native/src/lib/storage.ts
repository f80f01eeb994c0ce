import { createMMKV, type MMKV } from "react-native-mmkv";

const ACCOUNT_STORES = ["rows", "outbox", "preferences"] as const;
type AccountStoreName = (typeof ACCOUNT_STORES)[number];

const opened = new Map<string, MMKV>();

function open(id: string): MMKV {
  const storage = opened.get(id) ?? createMMKV({ id });
  opened.set(id, storage);
  return storage;
}

/** Holds who is signed in, and nothing else. */
export const deviceStore = open("shelf.device");

export function accountStore(accountId: string, name: AccountStoreName): MMKV {
  return open(`shelf.${accountId}.${name}`);
}

export function wipeAccountStores(accountId: string): void {
  for (const name of ACCOUNT_STORES) accountStore(accountId, name).clearAll();
}

export function readJson<Value>(storage: MMKV, key: string): Value | undefined {
  const text = storage.getString(key);
  return text === undefined ? undefined : (JSON.parse(text) as Value);
}

/** On a full device, the copies of the server's rows give way: they can be fetched again. */
export function makingRoom(write: () => void): void {
  try {
    write();
  } catch {
    for (const [id, storage] of opened) if (id.endsWith(".rows")) storage.clearAll();
    write();
  }
}

/** For what the app can do without. Says whether it was stored, since a full device refuses. */
export function tryWriteJson(storage: MMKV, key: string, value: unknown): boolean {
  try {
    makingRoom(() => storage.set(key, JSON.stringify(value)));
    return true;
  } catch {
    return false;
  }
}
