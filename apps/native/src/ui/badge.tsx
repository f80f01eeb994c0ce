import type { ReactNode } from "react";
import { View } from "react-native";

import { FORMAT_NAMES, type Format } from "@shelf/rules/media";

import { classes } from "./classes";
import { FORMAT_COLOURS, palette, tint, type Tone } from "./palette";
import { Text } from "./text";

interface Props {
  label: string;
  tone?: Tone;
  colour?: string;
  className?: string;
}

/** A small tinted label. In a column, give it `self-start`. */
export function Badge({
  label,
  tone = "amber",
  colour = palette[tone],
  className,
}: Props): ReactNode {
  return (
    <View
      className={classes("rounded-md px-1.5 py-0.5", className)}
      style={{ backgroundColor: tint(colour) }}
    >
      <Text
        variant="caption"
        numberOfLines={1}
        className="font-medium text-[11px]/4"
        style={{ color: colour }}
      >
        {label}
      </Text>
    </View>
  );
}

interface FormatProps {
  format: Format;
  /** How many other formats are in the case, where there is no room to name them. */
  extras?: number;
  className?: string;
}

export function FormatBadge({ format, extras = 0, className }: FormatProps): ReactNode {
  const label = `${FORMAT_NAMES[format]}${extras > 0 ? ` +${extras}` : ""}`;
  return <Badge label={label} colour={FORMAT_COLOURS[format]} className={className} />;
}
