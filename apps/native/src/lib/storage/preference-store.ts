import type { MMKV } from "react-native-mmkv";

import { migrate } from "./migrations/migrate";
import { accountStore, readValues, tryWriteValues } from "./stores";

/** One account's preferences. What a full device refuses stays in memory, and is stored once there is room. */
export class PreferenceStore {
  readonly storage: MMKV;
  readonly values: Map<string, unknown>;
  private readonly unstored = new Map<string, unknown>();

  constructor(accountId: string) {
    this.storage = accountStore(accountId, "preferences");
    const { values, changes } = migrate("preferences", readValues(this.storage));
    this.values = values;
    this.write(changes);
  }

  /** Deletes where the value is undefined. */
  write(changes: ReadonlyMap<string, unknown>): void {
    changes.forEach((value, key) => this.setInMemory(key, value));
    if (!tryWriteValues(this.storage, changes)) {
      changes.forEach((value, key) => this.unstored.set(key, value));
    } else if (tryWriteValues(this.storage, this.unstored)) this.unstored.clear();
  }

  setInMemory(key: string, value: unknown): void {
    this.unstored.delete(key);
    if (value === undefined) this.values.delete(key);
    else this.values.set(key, value);
  }
}
