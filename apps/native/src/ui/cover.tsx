import { type ReactNode, useState } from "react";
import { StyleSheet, Text, View } from "react-native";

import { coverArtOf } from "./cover-art";
import { FONTS } from "./fonts";
import { palette } from "./palette";
import { Picture } from "./picture";

/** Narrower than this, a title could not be read, so the cover shows its initial. */
const NARROWEST_TITLED = 64;

interface Props {
  film: { title: string; year?: number | null; posterPath?: string | null };
  /** The height is always one and a half times this. */
  width: number;
  radius?: number;
}

function posterSize(width: number): string {
  if (width <= NARROWEST_TITLED) return "w185";
  return width <= 170 ? "w342" : "w500";
}

/** Plain views and styles, because a grid draws dozens of these in one frame. */
function DrawnCover({ film: { title, year = null }, width }: Props): ReactNode {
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
          {titled ? title : [...title.replace(/^(the|an?) /i, "")][0]?.toUpperCase()}
        </Text>
      </View>
    </View>
  );
}

/** A film's poster, or a cover drawn for it. Screen readers skip it, so name the film beside it. */
export function Cover({
  film,
  width,
  radius = width < NARROWEST_TITLED ? 6 : 8,
}: Props): ReactNode {
  const [failedPath, setFailedPath] = useState<string>();
  const path = film.posterPath && `/api/posters/${posterSize(width)}${film.posterPath}`;
  return (
    <View aria-hidden style={[styles.frame, { width, height: width * 1.5, borderRadius: radius }]}>
      {path && path !== failedPath ? (
        <Picture path={path} onError={() => setFailedPath(path)} />
      ) : (
        <DrawnCover film={film} width={width} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: "hidden", backgroundColor: palette.raised },
  titleBlock: { position: "absolute", left: 0, right: 0, bottom: 0, justifyContent: "center" },
  title: { fontFamily: FONTS.display, textAlign: "center" },
});
