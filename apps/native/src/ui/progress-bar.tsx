import type { ReactNode } from "react";
import { View } from "react-native";

import { classes } from "./classes";
import { palette } from "./palette";

interface Props {
  /** Spoken. */
  label: string;
  value: number;
  max: number;
  colour?: string;
  className?: string;
}

export function ProgressBar({
  label,
  value,
  max,
  colour = palette.amber,
  className,
}: Props): ReactNode {
  const reached = Math.min(value, max);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={max}
      aria-valuenow={reached}
      className={classes("h-1 overflow-hidden rounded-full bg-line", className)}
    >
      <View
        className="h-full rounded-full"
        style={{ width: `${max > 0 ? (100 * reached) / max : 0}%`, backgroundColor: colour }}
      />
    </View>
  );
}
