// One IndexedDB database for each account. Values are JSON text, as on phones.
import { deleteDB, type IDBPDatabase, openDB, unwrap } from "idb";

import { tellOtherTabs } from "./other-tabs.web";
import { parseJson, RECORD_STORES, type RecordStoreName } from "./stores";
import type { RecordStore } from "./types";

type Connect = () => Promise<IDBPDatabase>;

/** How many records are parsed between two frames. A record of rows holds thousands of them. */
const PAGE_SIZES: Record<RecordStoreName, number> = { rows: 4, outbox: 1000, facts: 1000 };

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
      const readPage = (range?: IDBKeyRange): Promise<[IDBValidKey[], string[]]> =>
        Promise.all([
          store.getAllKeys(range, PAGE_SIZES[name]),
          store.getAll(range, PAGE_SIZES[name]),
        ]);
      for (let [keys, texts] = await readPage(); keys.length > 0;) {
        // The browser reads the next page while this one is parsed.
        const next = readPage(IDBKeyRange.lowerBound(keys[keys.length - 1], true));
        for (const [at, key] of keys.entries()) records.set(key as string, parseJson(texts[at]));
        [keys, texts] = await next;
      }
      return records;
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
