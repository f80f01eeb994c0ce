import type { ReactNode } from "react";

import { classes } from "./classes";
import { type IconComponent, Icon } from "./icon";
import type { Tone } from "./palette";
import { Spinner } from "./spinner";
import { Tappable } from "./tappable";
import { Text } from "./text";

const VARIANTS = {
  primary: { fill: "bg-amber", tone: "onAmber" },
  secondary: { fill: "border border-edge bg-raised", tone: "ink" },
  plain: { fill: "", tone: "amber" },
  danger: { fill: "bg-danger/15", tone: "danger" },
} satisfies Record<string, { fill: string; tone: Tone }>;

export interface Action {
  label: string;
  onPress: () => void;
  icon?: IconComponent;
}

interface Props extends Action {
  variant?: keyof typeof VARIANTS;
  small?: boolean;
  /** Shows a spinner and ignores taps. */
  busy?: boolean;
  disabled?: boolean;
  /** What a screen reader says, where the label alone is not enough. */
  "aria-label"?: string;
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = "primary",
  small = false,
  busy = false,
  disabled = false,
  "aria-label": spoken,
  className,
}: Props): ReactNode {
  const { fill, tone } = VARIANTS[variant];
  return (
    <Tappable
      aria-label={spoken ?? (busy ? label : undefined)}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={classes(
        "flex-row items-center justify-center gap-2 rounded-xl py-2",
        small ? "min-h-11 min-w-11 px-3.5" : "min-h-12 px-4",
        fill,
        className,
      )}
    >
      {busy ? <Spinner tone={tone} /> : icon && <Icon glyph={icon} tone={tone} />}
      <Text variant={small ? "label" : "row"} tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Tappable>
  );
}
