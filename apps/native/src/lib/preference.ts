import { atom, type WritableAtom } from "jotai";

import { onOtherTabPreference } from "./other-tab-preference";
import { accountIdAtom } from "./session-state";
import { accountStore, readJson, tryWriteJson } from "./storage";
import { store } from "./store";

/**
 * An atom that the device remembers for the signed-in account, until it signs out.
 * When a value's shape changes, change its key too, as in "collection.view.v2".
 */
export function preferenceAtom<Value>(
  key: string,
  initial: Value,
  { acrossTabs = false } = {},
): WritableAtom<Value, [Value], void> {
  const slotAtom = atom((get) => {
    const accountId = get(accountIdAtom);
    const storage = accountId === null ? undefined : accountStore(accountId, "preferences");
    return { storage, valueAtom: atom((storage && readJson<Value>(storage, key)) ?? initial) };
  });

  // Otherwise this tab's next write would undo the other's, such as a message that waits there.
  if (acrossTabs)
    onOtherTabPreference(key, () => {
      const { storage, valueAtom } = store.get(slotAtom);
      if (storage) store.set(valueAtom, readJson<Value>(storage, key) ?? initial);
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
