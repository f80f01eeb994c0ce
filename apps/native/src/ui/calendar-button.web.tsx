import IconCalendar from "@tabler/icons-react-native/IconCalendar";
import { type CSSProperties, type ReactNode, useRef } from "react";
import { View } from "react-native";

import { EARLIEST_DAY } from "@shelf/rules/day";

import type { CalendarButtonProps } from "./calendar-button";
import { IconButton } from "./icon-button";

/** The browser's calendar opens from an input, which only anchors it, far enough left to fit. */
const ANCHOR: CSSProperties = {
  position: "absolute",
  right: 0,
  height: "100%",
  width: 230,
  opacity: 0,
  pointerEvents: "none",
  colorScheme: "dark",
};

export function CalendarButton({ day, latest, onPick }: CalendarButtonProps): ReactNode {
  const input = useRef<HTMLInputElement>(null);
  return (
    <View>
      <input
        ref={input}
        aria-hidden
        tabIndex={-1}
        type="date"
        min={EARLIEST_DAY}
        max={latest}
        value={day ?? ""}
        style={ANCHOR}
        onChange={(event) => onPick(event.target.value)}
      />
      <IconButton
        icon={IconCalendar}
        label="Open calendar"
        tone="quiet"
        onPress={() => input.current?.showPicker()}
      />
    </View>
  );
}
