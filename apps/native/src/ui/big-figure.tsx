import type { ReactNode } from "react";

import type { Tone } from "@/ui/palette";
import { Text } from "@/ui/text";

import { useTextScale } from "./text-scale";

/** The serif's digits and signs are at most about this wide, in ems. */
const CHARACTER_WIDTH = 0.54;

interface Props {
  size: number;
  /** The width that it must fit. */
  room: number;
  tone?: Tone;
  children: string;
}

/** A serif figure that shrinks to fit, since a wrapped or cut amount would read as another. */
export function BigFigure({ size, room, tone, children }: Props): ReactNode {
  const scale = useTextScale();
  const fontSize = Math.min(size * scale, room / (children.length * CHARACTER_WIDTH));
  return (
    <Text
      variant="display"
      tone={tone}
      allowFontScaling={false}
      style={{ fontSize, lineHeight: size * scale * 1.2 }}
    >
      {children}
    </Text>
  );
}
