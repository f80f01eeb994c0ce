import { atom, useAtomValue } from "jotai";
import { unwrap } from "jotai/utils";
import type { ComponentType, ReactNode } from "react";

/**
 * A heavy screen whose code a browser fetches only when it opens. Unlike `React.lazy` it never
 * suspends, because React holds back what suspended for 300 ms.
 */
export function onDemand(load: () => Promise<ComponentType>): ComponentType {
  const screenAtom = unwrap(atom(async () => ({ Screen: await load() })));
  return function OnDemand(): ReactNode {
    const loaded = useAtomValue(screenAtom);
    return loaded && <loaded.Screen />;
  };
}
