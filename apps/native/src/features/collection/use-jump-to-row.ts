import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useRef } from "react";

const SETTLED_FRAMES = 10;
const MOST_FRAMES = 90;

/**
 * Scrolls a row to `top` points below the list's top. The list only estimates the heights of rows
 * that it has not drawn, and a jump changes its estimate, so this follows the row until it stays put.
 */
export function useJumpToRow<Row>(
  list: RefObject<FlashListRef<Row> | null>,
  top: number,
): (index: number) => Promise<void> {
  const wanted = useRef(-1);
  return async (index) => {
    wanted.current = index;
    let lastY: number | undefined;
    let movedAt = 0;
    for (let frame = 0; frame < Math.min(movedAt + SETTLED_FRAMES, MOST_FRAMES); frame += 1) {
      const y = list.current?.getLayout(index)?.y;
      if (y === undefined || wanted.current !== index) return;
      if (y !== lastY) movedAt = frame;
      lastY = y;
      list.current?.scrollToOffset({
        offset: y - top,
        skipFirstItemOffset: false,
        animated: false,
      });
      await new Promise(requestAnimationFrame);
    }
  };
}
