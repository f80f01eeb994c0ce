import { useIsFocused } from "expo-router";
import { useState } from "react";

/**
 * The value, or the last one seen while the screen was in front, so that a covered screen does no
 * work. A list cannot use `useDeferredValue` for this: FlashList keeps what an abandoned render saw.
 */
export function useFrozenWhileHidden<Value>(value: Value): Value {
  const inFront = useIsFocused();
  const [frozen, setFrozen] = useState(value);
  if (inFront && frozen !== value) setFrozen(value);
  return inFront ? value : frozen;
}
