// One IndexedDB database for each account. Values are JSON text, as on phones.
import { deleteDB, type IDBPDatabase, openDB, unwrap } from "idb";

import { tellOtherTabs } from "./other-tabs.web";
import { parseJson, RECORD_STORES, type RecordStoreName } from "./stores";
import type { RecordStore } from "./types";

type Connect = () => Promise<IDBPDatabase>;

/** Records are read in pages, so that the screen can draw between them. */
const PAGE_SIZE = 1000;

const connectors = new Map<string, Connect>();

/** Connects again after a failure, but never after a sign-out, so a late write leaves nothing behind. */
function connectorFor(accountId: string): Connect {
  let connection: Promise<IDBPDatabase> | undefined;
  const forget = (): void => (connection = undefined);
  return () => {
    if (connection) return connection;
    // With no version asked for, a database that a newer app has upgraded still opens.
    connection = openDB(`shelf.${accountId}`, undefined, {
      upgrade: (database) => RECORD_STORES.forEach((name) => database.createObjectStore(name)),
      // A sign-out, in this tab or another, waits to delete it.
      blocking: () => void connection?.then((database) => database.close()),
      terminated: forget,
    });
    connection.catch(forget);
    return connection;
  };
}

export function openDatabaseStore(accountId: string, name: RecordStoreName): RecordStore {
  const connect = connectors.get(accountId) ?? connectorFor(accountId);
  connectors.set(accountId, connect);
  return {
    async readAll() {
      const { store } = (await connect()).transaction(name);
      const records = new Map<string, unknown>();
      let rest: IDBKeyRange | undefined;
      for (;;) {
        const [keys, texts] = await Promise.all([
          store.getAllKeys(rest, PAGE_SIZE),
          store.getAll(rest, PAGE_SIZE),
        ]);
        for (const [at, key] of keys.entries()) records.set(key as string, parseJson(texts[at]));
        if (keys.length < PAGE_SIZE) return records;
        rest = IDBKeyRange.lowerBound(keys[PAGE_SIZE - 1], true);
      }
    },
    async write(records) {
      // Only the outbox cannot be fetched again after a power cut.
      const durability = name === "outbox" ? "strict" : "relaxed";
      const transaction = (await connect()).transaction(name, "readwrite", { durability });
      const store = unwrap(transaction).objectStore(name);
      for (const [key, value] of records) {
        if (value === undefined) store.delete(key);
        else store.put(JSON.stringify(value), key);
      }
      await transaction.done;
      tellOtherTabs(name);
    },
  };
}

export async function deleteDatabase(accountId: string): Promise<void> {
  connectors.delete(accountId);
  await deleteDB(`shelf.${accountId}`);
}
