import { openDatabaseStore } from "./database";
import { migrate, MIGRATIONS } from "./migrations/migrate";
import { accountStore, readValues, type RecordStoreName } from "./stores";
import type { RecordStore } from "./types";

export { onOtherTabWrite } from "./other-tabs";

/** Its reader sees only migrated values, whether or not there is room to store them. */
export function openRecordStore(accountId: string, name: RecordStoreName): RecordStore {
  const database = openDatabaseStore(accountId, name);
  const oldStores = MIGRATIONS.flatMap(({ store, movedFrom, prefix }) =>
    store === name && movedFrom ? [{ storage: accountStore(accountId, movedFrom), prefix }] : [],
  );
  /** The migration's changes, until a write has stored them. */
  let unstored = new Map<string, unknown>();

  async function write(records: ReadonlyMap<string, unknown>): Promise<void> {
    const migrated = unstored;
    unstored = new Map();
    try {
      await database.write(new Map([...migrated, ...records]));
    } catch (error) {
      if (migrated.size > 0) unstored = migrated;
      throw error;
    }
    for (const { storage, prefix } of oldStores) {
      for (const key of migrated.keys()) if (key.startsWith(prefix)) storage.remove(key);
    }
  }

  async function readAll(): Promise<Map<string, unknown>> {
    // The former places first: another tab empties them only after it has written the database.
    const unmoved = oldStores.flatMap(({ storage, prefix }) => [...readValues(storage, prefix)]);
    const { values, changes } = migrate(name, [...unmoved, ...(await database.readAll())]);
    unstored = changes;
    if (changes.size > 0) await write(new Map()).catch(() => undefined);
    return values;
  }

  return { readAll, write };
}
