import { atom, type WritableAtom } from "jotai";

import { accountIdAtom } from "./session-state";
import { accountStore, readJson, tryWriteJson } from "./storage";

/**
 * An atom that the device remembers for the signed-in account, until it signs out.
 * When a value's shape changes, change its key too, as in "collection.view.v2".
 */
export function preferenceAtom<Value>(
  key: string,
  initial: Value,
): WritableAtom<Value, [Value], void> {
  const slotAtom = atom((get) => {
    const accountId = get(accountIdAtom);
    const storage = accountId === null ? undefined : accountStore(accountId, "preferences");
    return { storage, valueAtom: atom((storage && readJson<Value>(storage, key)) ?? initial) };
  });

  return atom(
    (get) => get(get(slotAtom).valueAtom),
    (get, set, value: Value) => {
      const { storage, valueAtom } = get(slotAtom);
      if (storage) tryWriteJson(storage, key, value ?? null);
      set(valueAtom, value);
    },
  );
}
