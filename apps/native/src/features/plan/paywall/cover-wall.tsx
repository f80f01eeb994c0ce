import { type ReactNode, useId, useMemo } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, LinearGradient, RadialGradient, Rect, Stop } from "react-native-svg";

import { useItems } from "@/lib/collection/hooks";
import { Cover } from "@/ui/cover";
import { usePageWidth } from "@/ui/page";
import { palette } from "@/ui/palette";

const GAP = 8;
const ROWS = [0, 1, 2];

/** The collector's own covers, faded at the edges and tinted amber in the middle. */
export function CoverWall({ height }: { height: number }): ReactNode {
  const width = usePageWidth();
  const id = useId().replace(/\W/g, "");
  const cover = Math.max(72, Math.round(height / 3.9));
  const across = Math.ceil(width / (cover + GAP)) + 2;
  const items = useItems();
  const films = useMemo(() => {
    const newest = [...items].sort((a, b) => (a.createdAt < b.createdAt ? 1 : -1));
    // A shelf too small to fill the wall is padded with untitled designs.
    return Array.from(
      { length: across * ROWS.length },
      (_, place) => newest[place] ?? { title: " ", year: 1900 + place },
    );
  }, [items, across]);

  return (
    <View aria-hidden style={[styles.frame, { height }]}>
      <View style={styles.wall}>
        {ROWS.map((row) => (
          <View key={row} style={[styles.row, { marginLeft: (row % 2) * cover }]}>
            {films.slice(row * across, (row + 1) * across).map((film, place) => (
              <Cover key={place} of={film} width={cover} />
            ))}
          </View>
        ))}
      </View>
      <Svg width={width} height={height} style={StyleSheet.absoluteFill}>
        <Defs>
          <LinearGradient id={`ends${id}`} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={palette.page} stopOpacity={1} />
            <Stop offset="0.35" stopColor={palette.page} stopOpacity={0.45} />
            <Stop offset="0.92" stopColor={palette.page} stopOpacity={1} />
          </LinearGradient>
          <LinearGradient id={`sides${id}`} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={palette.page} stopOpacity={width > 600 ? 1 : 0.35} />
            <Stop offset="0.25" stopColor={palette.page} stopOpacity={0} />
            <Stop offset="0.75" stopColor={palette.page} stopOpacity={0} />
            <Stop offset="1" stopColor={palette.page} stopOpacity={width > 600 ? 1 : 0.35} />
          </LinearGradient>
          <RadialGradient id={`tint${id}`} cx="50%" cy="56%" rx="42%" ry="44%" fx="50%" fy="56%">
            <Stop offset="0" stopColor={palette.amber} stopOpacity={0.55} />
            <Stop offset="0.55" stopColor={palette.amber} stopOpacity={0.14} />
            <Stop offset="1" stopColor={palette.amber} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        {["ends", "sides", "tint"].map((layer) => (
          <Rect key={layer} width={width} height={height} fill={`url(#${layer}${id})`} />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { position: "absolute", top: 0, left: 0, right: 0, overflow: "hidden" },
  wall: { alignItems: "center", gap: GAP, marginTop: -44, transform: [{ rotate: "-7deg" }] },
  row: { flexDirection: "row", gap: GAP },
});
