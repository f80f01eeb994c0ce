import { useState } from "react";

import { useWindowEvent } from "@/lib/window-event";
import type { ImportRow } from "@shelf/api/schemas/imports";

import { pick, shownCandidates, toggle } from "./row-actions";
import type { Review } from "./use-review";

export const KEYS_HINT = "↑ ↓ move · 1 2 3 pick · T as typed · X leave out or in · S search";

const STEPS: Record<string, number> = { arrowdown: 1, arrowup: -1 };

interface Options {
  review: Review;
  rows: ImportRow[];
  onMove: (index: number) => void;
  onSearch: (row: ImportRow) => void;
}

/** Reviews by keyboard, in a browser. Gives the row that the keys act on, from the first arrow on. */
export function useReviewKeys({ review, rows, onMove, onSearch }: Options): ImportRow | undefined {
  const [index, setIndex] = useState(-1);
  const row = rows[index];

  function move(step: number): void {
    const next = Math.min(Math.max(index + step, 0), rows.length - 1);
    setIndex(next);
    onMove(next);
  }

  /** How far the key moves on, if it is one of ours. */
  function press(key: string): number | undefined {
    if (!row || key in STEPS) return STEPS[key];
    const candidate = shownCandidates(row)[Number(key) - 1];
    if (candidate || key === "t") pick(review, row, candidate ?? null);
    else if (key === "x") toggle(review, row);
    else if (key === "s") onSearch(row);
    else return undefined;
    return key === "s" ? 0 : 1;
  }

  useWindowEvent("keydown", (event) => {
    const isForDialog = document.querySelector("[aria-modal]") !== null;
    if (isForDialog || event.ctrlKey || event.metaKey || event.altKey || rows.length === 0) return;
    const step = press(event.key.toLowerCase());
    if (step === undefined) return;
    event.preventDefault();
    move(step);
  });
  return row;
}
