import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import Svg, { Rect } from "react-native-svg";

import { coverArtOf } from "@/ui/cover-art";
import { palette } from "@/ui/palette";
import { Picture } from "@/ui/picture";
import type { Package } from "@shelf/rules/contents";

const HEIGHT = 290;
const FADE = [`${palette.page}33`, `${palette.page}80`, `${palette.page}e6`, palette.page] as const;
const FADE_STOPS = [0, 0.42, 0.74, 1] as const;

/** The motif of the drawn cover, enlarged. */
function Motif({ pkg: { title, year } }: { pkg: Package }): ReactNode {
  const { background, shapes } = coverArtOf(title, year);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 100 92" preserveAspectRatio="xMidYMid slice">
      <Rect width={100} height={92} fill={background} />
      {shapes.map(({ x, y, width, height, round, degrees = 0, colour }, layer) => (
        <Rect
          key={layer}
          x={x}
          y={y}
          width={width}
          height={height}
          rx={round ? Math.min(width, height) / 2 : 0}
          fill={colour}
          transform={`rotate(${degrees} ${x + width / 2} ${y + height / 2})`}
        />
      ))}
    </Svg>
  );
}

/** A still, fading to black. Until it loads, or with none, the cover lends its colours. */
export function Backdrop({ pkg, path }: { pkg: Package; path?: string | null }): ReactNode {
  const height = HEIGHT + useSafeAreaInsets().top;
  return (
    <View aria-hidden className="absolute inset-x-0 top-0 overflow-hidden" style={{ height }}>
      {pkg.posterPath ? (
        <Picture path={`/api/posters/w185${pkg.posterPath}`} blurRadius={30} />
      ) : (
        <Motif pkg={pkg} />
      )}
      {path && <Picture path={`/api/posters/w780${path}`} transition={200} />}
      <LinearGradient colors={FADE} locations={FADE_STOPS} style={StyleSheet.absoluteFill} />
    </View>
  );
}
