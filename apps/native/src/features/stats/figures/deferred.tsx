import { type ReactNode, useDeferredValue } from "react";

/** Draws its content just after the first screenful, so that a view opens at once. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
