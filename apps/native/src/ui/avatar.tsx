import type { ReactNode } from "react";
import { Text, View } from "react-native";

import { hashOf } from "./cover-art";
import { FONTS } from "./fonts";
import { FORMAT_COLOURS, palette, tint } from "./palette";
import { Picture } from "./picture";

const COLOURS = [palette.amber, ...Object.values(FORMAT_COLOURS)];

interface Props {
  person: { displayName: string | null; avatarUrl: string | null };
  size?: number;
}

/** A collector's photo, or their initial. Screen readers skip it, so put the name beside it. */
export function Avatar({ person, size = 40 }: Props): ReactNode {
  const name = person.displayName ?? "?";
  const colour = COLOURS[hashOf(name) % COLOURS.length] ?? palette.amber;
  return (
    <View
      aria-hidden
      className="items-center justify-center overflow-hidden rounded-full"
      style={{ width: size, height: size, backgroundColor: tint(colour) }}
    >
      <Text
        allowFontScaling={false}
        style={{ fontFamily: FONTS.display, fontSize: size * 0.48, color: colour }}
      >
        {[...name][0]?.toUpperCase()}
      </Text>
      {person.avatarUrl !== null && <Picture path={person.avatarUrl} />}
    </View>
  );
}
