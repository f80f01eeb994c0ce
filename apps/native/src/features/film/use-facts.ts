import type { FactsByWork } from "@shelf/rules/facts";

const NONE: FactsByWork = new Map();

/** The device holds no facts yet. */
export function useFacts(): FactsByWork {
  return NONE;
}
