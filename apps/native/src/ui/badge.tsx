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

export function FormatBadge({
  format,
  className,
}: {
  format: Format;
  className?: string;
}): ReactNode {
  return (
    <Badge label={FORMAT_NAMES[format]} colour={FORMAT_COLOURS[format]} className={className} />
  );
}
