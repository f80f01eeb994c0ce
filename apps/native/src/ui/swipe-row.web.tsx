import { type PointerEvent, type ReactNode, useRef, useState } from "react";
import { View } from "react-native";

import { SWIPE_THRESHOLD, SwipeAction, type SwipeRowProps } from "./swipe-action";

const FURTHEST = 96;

/** A smaller movement is a tap. */
const SLOP = 10;

/** Pointer events do in a browser what would otherwise take 1 MB of gesture and animation code. */
export function SwipeRow({ label, onSwipe, children }: SwipeRowProps): ReactNode {
  const startX = useRef(0);
  const [pulled, setPulled] = useState(0);

  function drag(event: PointerEvent<HTMLDivElement>): void {
    const distance = startX.current - event.clientX;
    if (event.buttons === 0 || (pulled === 0 && distance < SLOP)) return;
    // Capturing also keeps the release from clicking a button in the row.
    event.currentTarget.setPointerCapture(event.pointerId);
    setPulled(Math.max(1, Math.min(distance, FURTHEST)));
  }

  return (
    <View className="overflow-hidden">
      {pulled > 0 && (
        <View className="absolute inset-y-0 right-0 flex-row">
          <SwipeAction label={label} />
        </View>
      )}
      <div
        className="touch-pan-y bg-page select-none"
        style={{ transform: `translateX(${-pulled}px)` }}
        onPointerDown={(event) => (startX.current = event.clientX)}
        onPointerMove={drag}
        onPointerCancel={() => setPulled(0)}
        onPointerUp={() => {
          setPulled(0);
          if (pulled >= SWIPE_THRESHOLD) onSwipe();
        }}
      >
        {children}
      </div>
    </View>
  );
}
