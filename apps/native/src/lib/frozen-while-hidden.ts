import { useIsFocused } from "expo-router";
import { type Atom, atom, useAtomValue } from "jotai";
import { useMemo } from "react";

import { store } from "./store";

/**
 * The atom's value, or the last that it had while the screen was in front. A covered screen does not
 * subscribe, and so does no work. A list cannot use `useDeferredValue` for this: FlashList keeps
 * what an abandoned render saw.
 */
export function useFrozenWhileHidden<Value>(source: Atom<Value>): Value {
  const inFront = useIsFocused();
  return useAtomValue(
    useMemo(() => (inFront ? source : atom(store.get(source))), [inFront, source]),
  );
}
