import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useRef } from "react";

const MOST_TRIES = 6;
const LAYOUT_MS = 150;

/**
 * Scrolls a row to `top` points below the list's top. The list only estimates the heights of rows
 * that it has not drawn, and a jump changes its estimate, so this repeats until the row stays put.
 */
export function useJumpToRow<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  top: number,
): (index: number) => Promise<void> {
  const wanted = useRef(-1);
  return async (index) => {
    wanted.current = index;
    for (let tries = 0; tries < MOST_TRIES && wanted.current === index; tries += 1) {
      const before = list.current?.getLayout(index)?.y;
      await list.current?.scrollToIndex({ index, viewOffset: -top });
      await new Promise((resolve) => setTimeout(resolve, LAYOUT_MS));
      if (list.current?.getLayout(index)?.y === before) return;
    }
  };
}
