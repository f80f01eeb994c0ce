import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";

import { coverArtOf } from "./cover-art";
import { FONTS } from "./fonts";
import { wrappableTitle } from "./wrappable-title";

/** Narrower than this, a title could not be read, so the cover shows its initial. */
export const NARROWEST_TITLED = 64;

interface Props {
  title: string;
  year: number | null;
  width: number;
}

/** Plain views and styles, because a grid draws dozens of these in one frame. */
export function DrawnCover({ title, year, width }: Props): ReactNode {
  const { background, lettering, shapes, titleSize } = coverArtOf(title, year);
  const unit = width / 100;
  const titled = width >= NARROWEST_TITLED;
  const fontSize = (titled ? titleSize : 40) * unit;
  return (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: background }]}>
      {shapes.map((shape, layer) => (
        <View
          key={layer}
          style={{
            position: "absolute",
            left: shape.x * unit,
            top: shape.y * unit,
            width: shape.width * unit,
            height: shape.height * unit,
            borderRadius: shape.round ? (shape.width * unit) / 2 : 0,
            backgroundColor: shape.colour,
            transform: shape.degrees ? [{ rotate: `${shape.degrees}deg` }] : [],
          }}
        />
      ))}
      <View
        style={[
          styles.titleBlock,
          { top: 92 * unit, paddingHorizontal: 7 * unit, backgroundColor: background },
        ]}
      >
        <Text
          allowFontScaling={false}
          numberOfLines={3}
          style={[styles.title, { color: lettering, fontSize, lineHeight: fontSize * 1.12 }]}
        >
          {titled
            ? wrappableTitle(title)
            : [...title.replace(/^(the|an?) /i, "")][0]?.toUpperCase()}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  titleBlock: { position: "absolute", left: 0, right: 0, bottom: 0, justifyContent: "center" },
  title: { fontFamily: FONTS.display, textAlign: "center" },
});
