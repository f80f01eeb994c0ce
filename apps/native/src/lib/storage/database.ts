import { forEachInSlices } from "../in-slices";
import { accountStore, parseJson, type RecordStoreName, writeValues } from "./stores";
import type { RecordStore } from "./types";

/** Each account's stores that may still be written. */
const writable = new Map<string, WeakSet<RecordStore>>();

export function openDatabaseStore(accountId: string, name: RecordStoreName): RecordStore {
  const storage = accountStore(accountId, name);
  const store: RecordStore = {
    async readAll() {
      const records = new Map<string, unknown>();
      await forEachInSlices(storage.getAllKeys(), (key) =>
        records.set(key, parseJson(storage.getString(key))),
      );
      return records;
    },
    async write(records) {
      if (!writable.get(accountId)?.has(store)) throw new Error("The account has signed out");
      writeValues(storage, records);
    },
  };
  writable.set(accountId, (writable.get(accountId) ?? new WeakSet()).add(store));
  return store;
}

/** The stores opened so far refuse every later write, so a late reply leaves nothing behind. */
export async function deleteDatabase(accountId: string): Promise<void> {
  writable.delete(accountId);
}
