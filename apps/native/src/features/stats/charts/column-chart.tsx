import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import Svg from "react-native-svg";

import { Card } from "@/ui/card";
import { IconButton } from "@/ui/icon-button";
import { GUTTER, usePageWidth } from "@/ui/page";
import { tint } from "@/ui/palette";
import { useReducedMotion } from "@/ui/reduced-motion";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { useTextScale } from "@/ui/text-scale";

import { Grow } from "./grow";
import type { Mark } from "./mark";
import { Overview } from "./overview";
import { VictoryArea, VictoryBar } from "./victory";

const PLOT_HEIGHT = 124;
const NARROWEST_COLUMN = 44;
/** Room for "99.99" or "1970s" at the usual text size. */
const LABEL_WIDTH = 36;
const CARD_PADDING = 8;
const DOT = 8;
/** The least height of a figure above zero, so that it never looks like none. */
const MIN_BAR_HEIGHT = 3;

interface Props {
  label: string;
  marks: Mark[];
  shape?: "bars" | "area";
  /** The end that shows first when the columns don't fit. */
  startAt?: "first" | "last";
}

/** Victory draws the shapes. The labels and touch targets are views, so they scale and screen readers find them. */
export function ColumnChart({ label, marks, shape = "bars", startAt = "last" }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const [first, setFirst] = useState(0);
  const reduced = useReducedMotion();
  const scale = useTextScale();
  const room = usePageWidth() - 2 * (GUTTER + CARD_PADDING + 1);
  const narrowest = Math.max(NARROWEST_COLUMN, LABEL_WIDTH * scale);
  // Whole columns only, and scrolling stops on them: half of "38" would read as 8.
  const shown = Math.min(Math.floor(room / narrowest), marks.length);
  const hidden = marks.length - shown;
  const columnWidth = room / shown;
  const scrollBy = (columns: number): void =>
    scroller.current?.scrollTo({
      x: Math.min(Math.max(first + columns, 0), hidden) * columnWidth,
      animated: !reduced,
    });
  const width = columnWidth * marks.length;
  const height = PLOT_HEIGHT + 22 * scale;
  const largest = Math.max(...marks.map(({ figure }) => figure));
  const heights = marks.map(
    ({ figure }) => figure && Math.max((figure / largest) * PLOT_HEIGHT, MIN_BAR_HEIGHT),
  );

  return (
    <Card className="gap-1" style={{ paddingHorizontal: CARD_PADDING, paddingVertical: 12 }}>
      <ScrollView
        ref={scroller}
        horizontal
        bounces={hidden > 0}
        snapToInterval={columnWidth}
        decelerationRate="fast"
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setFirst(Math.round(nativeEvent.contentOffset.x / columnWidth))
        }
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={() => {
          if (startAt === "last") scroller.current?.scrollToEnd({ animated: false });
        }}
      >
        <View role="group" aria-label={label} className="flex-row" style={{ width }}>
          <Grow key={heights.join()} from="bottom">
            <Plot shape={shape} marks={marks} heights={heights} width={width} height={height} />
          </Grow>
          {marks.map((mark, index) => (
            <Tappable
              key={mark.key}
              aria-label={mark.spoken}
              style={{ width: columnWidth }}
              onPress={mark.open}
            >
              <View className="items-center justify-end border-b border-line" style={{ height }}>
                <Text
                  variant="label"
                  tone={mark.figure === 0 ? "quiet" : "ink"}
                  numberOfLines={1}
                  className="text-xs"
                  style={{ marginBottom: (heights[index] ?? 0) + (shape === "area" ? DOT : 2) }}
                >
                  {mark.shortFigure}
                </Text>
                {shape === "area" && (
                  <View
                    className="absolute rounded-full"
                    style={{
                      width: DOT,
                      height: DOT,
                      bottom: (heights[index] ?? 0) - DOT / 2 - 1,
                      backgroundColor: mark.colour,
                    }}
                  />
                )}
              </View>
              <Text variant="caption" className="pt-1.5 text-center text-[0.6875rem]/[0.875rem]">
                {mark.label}
              </Text>
            </Tappable>
          ))}
        </View>
      </ScrollView>
      {hidden > 0 && (
        <View className="mt-2 -mb-1 flex-row items-center">
          <IconButton
            icon={IconChevronLeft}
            label={`${label}: scroll left`}
            tone="quiet"
            disabled={first <= 0}
            onPress={() => scrollBy(-shown)}
          />
          <Overview marks={marks} from={first} to={first + shown} />
          <IconButton
            icon={IconChevronRight}
            label={`${label}: scroll right`}
            tone="quiet"
            disabled={first >= hidden}
            onPress={() => scrollBy(shown)}
          />
        </View>
      )}
    </Card>
  );
}

interface PlotProps extends Pick<Props, "marks" | "shape"> {
  heights: number[];
  width: number;
  height: number;
}

function Plot({ shape, marks, heights, width, height }: PlotProps): ReactNode {
  const points = marks.map(({ colour }, index) => ({
    x: index + 0.5,
    y: heights[index] ?? 0,
    colour,
  }));
  const domain: Record<"x" | "y", [number, number]> = { x: [0, marks.length], y: [0, height] };
  const frame = { standalone: false, width, height, padding: 0, domain };
  const colour = marks[0]?.colour ?? "";
  return (
    <Svg width={width} height={height}>
      {shape === "bars" ? (
        <VictoryBar
          {...frame}
          data={points.filter(({ y }) => y > 0)}
          barWidth={Math.min((width / marks.length) * 0.64, 56)}
          cornerRadius={{ top: ({ datum }) => Math.min(datum.y, 6) }}
          style={{ data: { fill: ({ datum }) => datum.colour } }}
        />
      ) : (
        <VictoryArea
          {...frame}
          interpolation="monotoneX"
          data={[{ x: 0, y: 0 }, ...points, { x: marks.length, y: heights.at(-1) }]}
          style={{ data: { fill: tint(colour), stroke: colour, strokeWidth: 2 } }}
        />
      )}
    </Svg>
  );
}
