import type { Icon as TablerIcon } from "@tabler/icons-react-native";
import type { ReactNode } from "react";
import { PixelRatio, View } from "react-native";

import { palette, type Tone } from "./palette";
import { LARGEST_TEXT_SCALE } from "./text";

export type IconComponent = TablerIcon;

interface Props {
  glyph: IconComponent;
  size?: number;
  tone?: Tone;
  /** In place of a tone, for a format's colour. */
  colour?: string;
}

/** Decoration that grows with the text beside it. Screen readers skip it. */
export function Icon({ glyph: Drawing, size = 18, tone = "ink", colour }: Props): ReactNode {
  const scaled = size * Math.min(PixelRatio.getFontScale(), LARGEST_TEXT_SCALE);
  return (
    <View aria-hidden>
      <Drawing size={scaled} color={colour ?? palette[tone]} strokeWidth={size > 28 ? 1.4 : 1.9} />
    </View>
  );
}
