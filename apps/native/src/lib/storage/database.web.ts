// One IndexedDB database for each account. Values are JSON text, as on phones.
import { deleteDB, type IDBPDatabase, openDB, unwrap } from "idb";

import type { RecordStore } from "../collection/engine/record-store";
import { tellOtherTabs } from "./other-tabs.web";
import { parseJson, RECORD_STORES, type RecordStoreName } from "./stores";

const connections = new Map<string, Promise<IDBPDatabase>>();

function connect(accountId: string): Promise<IDBPDatabase> {
  const connection: Promise<IDBPDatabase> =
    connections.get(accountId) ??
    // With no version asked for, a database that a newer app has upgraded still opens.
    openDB(`shelf.${accountId}`, undefined, {
      upgrade(database) {
        for (const name of RECORD_STORES) database.createObjectStore(name);
      },
      // A sign-out, in this tab or another, waits to delete it.
      blocking() {
        void connection.then((database) => database.close());
      },
    });
  connections.set(accountId, connection);
  return connection;
}

export function openDatabaseStore(accountId: string, name: RecordStoreName): RecordStore {
  const connection = connect(accountId);
  return {
    async readAll() {
      const { store } = (await connection).transaction(name);
      const [keys, texts] = await Promise.all([store.getAllKeys(), store.getAll()]);
      return new Map(keys.map((key, at) => [key as string, parseJson(texts[at])]));
    },
    async write(records) {
      // Only the outbox cannot be fetched again after a power cut.
      const durability = name === "outbox" ? "strict" : "relaxed";
      const transaction = (await connection).transaction(name, "readwrite", { durability });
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
  connections.delete(accountId);
  await deleteDB(`shelf.${accountId}`);
}
