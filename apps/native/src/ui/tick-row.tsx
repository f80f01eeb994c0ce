import IconCheck from "@tabler/icons-react-native/IconCheck";
import type { ReactNode } from "react";
import { View } from "react-native";

import { haptic } from "@/lib/haptics";

import { classes } from "./classes";
import { Icon } from "./icon";
import { Tappable } from "./tappable";

interface Props {
  /** Spoken. */
  label: string;
  ticked: boolean;
  onToggle: () => void;
  className?: string;
  children: ReactNode;
}

/** A row that is one checkbox, with its tick at the right. It brings no gutter. */
export function TickRow({ label, ticked, onToggle, className, children }: Props): ReactNode {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={ticked}
      className={classes("min-h-13 flex-row items-center gap-3 py-2", className)}
      onPress={() => {
        haptic("tap");
        onToggle();
      }}
    >
      {children}
      <View
        className={classes(
          "size-6 items-center justify-center rounded-full",
          ticked ? "bg-amber" : "border-[1.5px] border-quiet",
        )}
      >
        {ticked && <Icon glyph={IconCheck} size={16} tone="onAmber" />}
      </View>
    </Tappable>
  );
}
