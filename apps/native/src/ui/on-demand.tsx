import { atom, useAtomValue } from "jotai";
import { unwrap } from "jotai/utils";
import type { ComponentType, ReactNode } from "react";

import { store } from "@/lib/store";

/**
 * A heavy screen whose code a browser fetches only when it opens. Unlike `React.lazy` it never
 * suspends, because React holds back what suspended for 300 ms. `preload`, called as a finger lands,
 * has the screen ready by the time that it lifts.
 */
export function onDemand(
  load: () => Promise<ComponentType>,
): ComponentType & { preload: () => void } {
  const screenAtom = unwrap(atom(async () => ({ Screen: await load() })));
  function OnDemand(): ReactNode {
    const loaded = useAtomValue(screenAtom);
    return loaded && <loaded.Screen />;
  }
  return Object.assign(OnDemand, { preload: () => void store.get(screenAtom) });
}
