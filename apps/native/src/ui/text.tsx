import type { ReactNode } from "react";
import { Text as NativeText, type TextProps } from "react-native";

import { classes } from "./classes";
import type { Tone } from "./palette";

export const LARGEST_TEXT_SCALE = 1.5;

const VARIANTS = {
  display: "font-display text-3xl",
  title: "font-display text-2xl",
  heading: "font-display text-xl",
  row: "font-medium text-base",
  label: "font-medium text-sm",
  body: "font-sans text-sm",
  caption: "font-sans text-xs",
  overline: "font-medium text-xs uppercase tracking-wider",
  mono: "font-mono text-sm",
};

const TONES: Record<Tone, string> = {
  ink: "text-ink",
  quiet: "text-quiet",
  amber: "text-amber",
  onAmber: "text-on-amber",
  danger: "text-danger",
  info: "text-info",
  good: "text-good",
};

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** Quiet for captions and overlines, and ink for the rest, unless given. */
  tone?: Tone;
}

export function Text({ variant = "body", tone, className, ...props }: Props): ReactNode {
  const usualTone = variant === "caption" || variant === "overline" ? "quiet" : "ink";
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      className={classes(VARIANTS[variant], TONES[tone ?? usualTone], className)}
      {...props}
    />
  );
}
