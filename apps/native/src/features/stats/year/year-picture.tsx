import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode, Ref } from "react";
import { StyleSheet, Text, type TextProps, View } from "react-native";

import { Cover } from "@/ui/cover";
import { FONTS } from "@/ui/fonts";
import { palette } from "@/ui/palette";
import type { Item } from "@shelf/rules/item";
import type { YearReview } from "@shelf/rules/statistics/year-review";

import { barHeight } from "../charts/bar-geometry";
import { distinctCovers } from "../figures/overlapping-covers";
import type { YearLines } from "./year-lines";

// The picture is the same on every device, so it is laid out in points that no text size changes.
export const PICTURE = { width: 360, height: 640 };
const WALL = { width: 430, gap: 5, widestCover: 140 };
/** Columns and rows. */
const WALL_SHAPES = [
  [6, 4],
  [5, 3],
  [4, 3],
  [4, 2],
  [3, 2],
  [3, 1],
] as const;
const MARGIN = 24;
const MONTH_BARS_HEIGHT = 46;
const FADE = [`${palette.onAmber}00`, palette.onAmber] as const;

function Print(props: TextProps): ReactNode {
  return <Text allowFontScaling={false} numberOfLines={1} {...props} />;
}

/** Whole rows only: the fewer the covers, the larger each is. */
function CoverWall({ items }: { items: Item[] }): ReactNode {
  const covers = distinctCovers(items);
  const [columns, rows] = WALL_SHAPES.find(([across, down]) => across * down <= covers.length) ?? [
    covers.length,
    1,
  ];
  // A wall runs off both edges, but a single row stays whole.
  const room = rows > 1 ? WALL.width : PICTURE.width - MARGIN;
  const width = Math.min(Math.floor(room / columns) - WALL.gap, WALL.widestCover);
  return (
    <View style={styles.top}>
      <View style={styles.wallFrame}>
        <View style={styles.wall}>
          {covers.slice(0, rows * columns).map((cover, index) => (
            <Cover key={index} of={cover} width={width} />
          ))}
        </View>
      </View>
      {rows > 1 && <LinearGradient colors={FADE} locations={[0.55, 0.96]} style={styles.fade} />}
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
          <View style={styles.words}>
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
        {review.items[0]?.posterPath && <Print style={styles.small}>Posters: TMDB</Print>}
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
    paddingHorizontal: MARGIN,
    paddingBottom: 6,
    backgroundColor: palette.onAmber,
  },
  top: { flex: 1, marginHorizontal: -MARGIN },
  fade: { position: "absolute", top: 0, right: 0, bottom: -2, left: 0 },
  wallFrame: { flex: 1, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  wall: {
    width: WALL.width,
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: WALL.gap,
    transform: [{ rotate: "-7deg" }],
  },
  fill: { flex: 1 },
  words: { maxWidth: "58%" },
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
