import { atom, useAtomValue } from "jotai";
import { AccessibilityInfo } from "react-native";

import { store } from "@/lib/store";

const reducedMotionAtom = atom(false);

const note = (reduced: boolean): void => store.set(reducedMotionAtom, reduced);
void AccessibilityInfo.isReduceMotionEnabled().then(note);
AccessibilityInfo.addEventListener("reduceMotionChanged", note);

export function useReducedMotion(): boolean {
  return useAtomValue(reducedMotionAtom);
}
