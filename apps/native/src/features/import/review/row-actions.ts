import type { ImportRow } from "@shelf/api/schemas/imports";
import { type Package, pickPackage } from "@shelf/rules/contents";

import { choose } from "../choices";
import type { Review } from "./use-review";

const CANDIDATES_SHOWN = 3;

export function shownCandidates({ candidates }: ImportRow): Package[] {
  return candidates.slice(0, CANDIDATES_SHOWN);
}

/** Null keeps the row as typed. Either way, it is wanted. */
export function pick({ importId }: Review, { id }: ImportRow, pkg: Package | null): void {
  choose(importId, { picks: { [id]: pkg && pickPackage(pkg) }, ticks: { [id]: true } });
}

export function toggle({ importId, isTicked }: Review, row: ImportRow): void {
  choose(importId, { ticks: { [row.id]: !isTicked(row) } });
}
