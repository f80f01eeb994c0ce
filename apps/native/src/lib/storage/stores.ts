// The synchronous stores: MMKV on phones, which the library lays on localStorage in the browser.
import { createMMKV, type MMKV } from "react-native-mmkv";

export const RECORD_STORES = ["rows", "outbox", "facts"] as const;
export type RecordStoreName = (typeof RECORD_STORES)[number];

export const ACCOUNT_STORES = [...RECORD_STORES, "preferences"] as const;
export type AccountStoreName = (typeof ACCOUNT_STORES)[number];

const opened = new Map<string, MMKV>();

function open(id: string): MMKV {
  const storage = opened.get(id) ?? createMMKV({ id });
  opened.set(id, storage);
  return storage;
}

/** Holds who is signed in, and the device marks. */
export const deviceStore = open("shelf.device");

export function accountStore(accountId: string, name: AccountStoreName): MMKV {
  return open(`shelf.${accountId}.${name}`);
}

/** Undefined for text that is missing or is not JSON. */
export function parseJson(text: string | undefined): unknown {
  try {
    return text === undefined ? undefined : JSON.parse(text);
  } catch {
    return undefined;
  }
}

/** The values whose keys start with `prefix`. */
export function readValues(storage: MMKV, prefix = ""): Map<string, unknown> {
  const keys = storage.getAllKeys().filter((key) => key.startsWith(prefix));
  return new Map(keys.map((key) => [key, parseJson(storage.getString(key))]));
}

/** Sets values, then deletes where the value is undefined. A full device throws, and keeps none of them. */
export function writeValues(storage: MMKV, values: ReadonlyMap<string, unknown>): void {
  const replaced: [string, string | undefined][] = [];
  try {
    for (const [key, value] of values) {
      if (value === undefined) continue;
      const before = storage.getString(key);
      storage.set(key, JSON.stringify(value));
      replaced.push([key, before]);
    }
  } catch (error) {
    for (const [key, before] of replaced.reverse()) {
      if (before === undefined) storage.remove(key);
      else storage.set(key, before);
    }
    throw error;
  }
  for (const [key, value] of values) if (value === undefined) storage.remove(key);
}

/** For what the app can do without. Says whether they were stored. */
export function tryWriteValues(storage: MMKV, values: ReadonlyMap<string, unknown>): boolean {
  try {
    writeValues(storage, values);
    return true;
  } catch {
    return false;
  }
}

interface DeviceMarks {
  set(name: string, value?: string): void;
  remove(name: string): void;
  all(): [name: string, value: unknown][];
}

/** Notes of unfinished work, which outlive a sign-out and a launch. A full device does without them. */
export function deviceMarks(prefix: `${string}.v${number}:`): DeviceMarks {
  return {
    set: (name, value) =>
      void tryWriteValues(deviceStore, new Map([[prefix + name, value ?? true]])),
    remove: (name) => void deviceStore.remove(prefix + name),
    all: () =>
      [...readValues(deviceStore, prefix)].map(([key, value]) => [key.slice(prefix.length), value]),
  };
}
