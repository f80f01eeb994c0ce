import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode, Ref } from "react";
import { StyleSheet, Text, type TextProps, View } from "react-native";

import { Cover } from "@/ui/cover";
import { FONTS } from "@/ui/fonts";
import { palette } from "@/ui/palette";
import type { Item } from "@shelf/rules/item";
import type { YearReview } from "@shelf/rules/statistics/year-review";

import { barHeight } from "../charts/bar-geometry";
import type { YearLines } from "./year-lines";

// The picture is the same on every device, so it is laid out in points that no text size changes.
export const PICTURE = { width: 360, height: 540 };
const WALL = { width: 430, gap: 5, mostRows: 3, widestCover: 128 };
const MONTH_BARS_HEIGHT = 46;
const FADE = [`${palette.onAmber}00`, `${palette.onAmber}b0`, palette.onAmber] as const;

function Print(props: TextProps): ReactNode {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

/** Whole rows only: the fewer the covers, the larger each is. */
function CoverWall({ items }: { items: Item[] }): ReactNode {
  const columns = items.length >= 18 ? 6 : items.length >= 10 ? 5 : Math.min(items.length, 4);
  const rows = Math.min(Math.floor(items.length / columns), WALL.mostRows);
  const width = Math.min(Math.floor(WALL.width / columns) - WALL.gap, WALL.widestCover);
  return (
    <View style={[styles.wall, { top: rows === 1 ? 22 : -30 }]}>
      {items.slice(0, rows * columns).map(({ id, title, year, posterPath }) => (
        <Cover key={id} of={{ title, year, posterPath }} width={width} />
      ))}
    </View>
  );
}

function MonthBars({ review: { months, busiestMonth } }: { review: YearReview }): ReactNode {
  const most = busiestMonth?.figure ?? 0;
  return (
    <View style={styles.months}>
      {months.map(({ id, outOf }) => (
        <View
          key={id}
          style={[
            styles.month,
            {
              height: barHeight(outOf, most, MONTH_BARS_HEIGHT) || 1,
              opacity: outOf === most ? 1 : 0.38,
            },
          ]}
        />
      ))}
    </View>
  );
}

interface Props {
  review: YearReview;
  lines: YearLines;
  ref: Ref<View>;
}

export function YearPicture({
  review,
  lines: { counts, leaders, amounts },
  ref,
}: Props): ReactNode {
  return (
    <View ref={ref} collapsable={false} testID="year-picture" style={styles.picture}>
      <CoverWall items={review.items} />
      <LinearGradient colors={FADE} locations={[0.2, 0.37, 0.5]} style={StyleSheet.absoluteFill} />

      <Print style={styles.overline}>A year on my shelf</Print>
      <View style={styles.line}>
        <Print style={styles.year}>{review.year}</Print>
        <MonthBars review={review} />
      </View>
      <View style={styles.counts}>
        {counts.map(({ label, value }) => (
          <View key={label} style={styles.fill}>
            <Print style={styles.count}>{value}</Print>
            <Print style={styles.small}>{label}</Print>
          </View>
        ))}
      </View>
      {leaders.map(({ label, value, detail }) => (
        <View key={label} style={[styles.line, styles.ruled]}>
          <View>
            <Print style={styles.label}>{label}</Print>
            <Print style={styles.small}>{detail}</Print>
          </View>
          <Print numberOfLines={2} style={styles.leader}>
            {value}
          </Print>
        </View>
      ))}
      <View style={[styles.line, styles.ruled]}>
        <Print style={styles.brand}>Shelf</Print>
        {amounts.length > 0 && (
          <Print numberOfLines={2} style={[styles.label, styles.spent]}>
            {amounts.map(({ value }) => value).join(" + ")} spent
          </Print>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    ...PICTURE,
    justifyContent: "flex-end",
    overflow: "hidden",
    paddingHorizontal: 24,
    paddingBottom: 6,
    backgroundColor: palette.onAmber,
  },
  wall: {
    position: "absolute",
    left: (PICTURE.width - WALL.width) / 2,
    width: WALL.width,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: WALL.gap,
    transform: [{ rotate: "-7deg" }],
  },
  fill: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", justifyContent: "space-between", gap: 12 },
  ruled: { height: 44, borderTopWidth: 1, borderTopColor: palette.line },
  counts: { flexDirection: "row", paddingBottom: 14 },
  months: { flexDirection: "row", alignItems: "flex-end", gap: 3, height: MONTH_BARS_HEIGHT + 4 },
  month: { width: 7, borderRadius: 2, backgroundColor: palette.amber },
  overline: {
    fontFamily: FONTS.medium,
    fontSize: 11,
    letterSpacing: 2.2,
    textTransform: "uppercase",
    color: palette.ink,
  },
  year: { fontFamily: FONTS.display, fontSize: 72, lineHeight: 78, color: palette.ink },
  count: { fontFamily: FONTS.display, fontSize: 30, lineHeight: 34, color: palette.amber },
  leader: {
    flex: 1,
    textAlign: "right",
    fontFamily: FONTS.display,
    fontSize: 18,
    lineHeight: 20,
    color: palette.ink,
  },
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 15, color: palette.ink },
  small: { fontFamily: FONTS.sans, fontSize: 11, lineHeight: 14, color: palette.quiet },
  spent: { flex: 1, textAlign: "right" },
  brand: { fontFamily: FONTS.display, fontSize: 16, color: palette.amber },
});
