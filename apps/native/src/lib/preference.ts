// What the device remembers for the signed-in account, until it signs out. All of a browser's tabs share it.
// A key ends in the version of its value's shape: a new shape takes a new version, and a migration.
import { type Atom, atom, type PrimitiveAtom, type WritableAtom } from "jotai";

import { type Guard, isNumber, objectOf } from "@shelf/rules/guards";

import { accountIdAtom } from "./session-state";
import { onOtherTabValue } from "./storage/other-tabs";
import { PreferenceStore } from "./storage/preference-store";
import { store } from "./store";

type VersionedKey = `${string}.v${number}`;
type Values = ReadonlyMap<string, unknown>;

const preferencesAtom = atom((get) => {
  const accountId = get(accountIdAtom);
  return accountId === null ? null : new PreferenceStore(accountId);
});

/** Counts the writes to each preference, so that only its own readers draw again. */
const revisions = new Map<string | undefined, PrimitiveAtom<number>>();

onOtherTabValue((storeId, key, value) => {
  const preferences = store.get(preferencesAtom);
  if (preferences?.storage.id !== storeId) return;
  preferences.setInMemory(key, value);
  const revisionAtom = revisions.get(key.split(":")[0]);
  if (revisionAtom) store.set(revisionAtom, (count) => count + 1);
});

function storedAtom<Value>(
  key: VersionedKey,
  read: (values: Values) => Value,
): WritableAtom<Value, [Values], void> {
  const revisionAtom = atom(0);
  revisions.set(key, revisionAtom);
  return atom(
    (get) => {
      get(revisionAtom);
      return read(get(preferencesAtom)?.values ?? new Map());
    },
    (get, set, changes: Values) => {
      get(preferencesAtom)?.write(changes);
      set(revisionAtom, (count) => count + 1);
    },
  );
}

/** One value. It is `initial` while nothing valid is stored. */
export function preferenceAtom<Value>(
  key: VersionedKey,
  isValid: Guard<Value>,
  initial: NoInfer<Value>,
): WritableAtom<Value, [Value], void> {
  const valueAtom = storedAtom(key, (values) => {
    const value = values.get(key);
    return isValid(value) ? value : initial;
  });
  return atom(
    (get) => get(valueAtom),
    (_get, set, value: Value) => set(valueAtom, new Map([[key, value]])),
  );
}

interface PreferenceList<Entry> {
  /** Oldest first. */
  atom: Atom<Entry[]>;
  /** Adds the entry, or replaces the one with its id where it stands. */
  save: (entry: Entry) => void;
  remove: (id: string) => void;
}

/** Each entry has a key of its own, so neither another tab's write nor an unreadable entry costs the rest. */
export function preferenceList<Entry extends { id: string }>(
  key: VersionedKey,
  isEntry: Guard<Entry>,
): PreferenceList<Entry> {
  const isStored = objectOf<{ order: number; entry: Entry }>({ order: isNumber, entry: isEntry });
  const listAtom = storedAtom(key, (values) =>
    [...values]
      .flatMap(([name, value]) => (name.startsWith(`${key}:`) && isStored(value) ? [value] : []))
      .sort((a, b) => a.order - b.order),
  );
  const write = (id: string, value: unknown): void =>
    store.set(listAtom, new Map([[`${key}:${id}`, value]]));

  return {
    atom: atom((get) => get(listAtom).map(({ entry }) => entry)),
    save(entry) {
      const list = store.get(listAtom);
      const before = list.find((stored) => stored.entry.id === entry.id);
      write(entry.id, { order: before?.order ?? (list.at(-1)?.order ?? 0) + 1, entry });
    },
    remove(id) {
      if (store.get(listAtom).some(({ entry }) => entry.id === id)) write(id, undefined);
    },
  };
}
