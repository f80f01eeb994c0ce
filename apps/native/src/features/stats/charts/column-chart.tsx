import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { type ReactNode, useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import Svg from "react-native-svg";

import { Card } from "@/ui/card";
import { IconButton } from "@/ui/icon-button";
import { GUTTER, usePageWidth } from "@/ui/page";
import { useReducedMotion } from "@/ui/reduced-motion";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { useTextScale } from "@/ui/text-scale";

import { type BarEdges, barHeight, barPath } from "./bar-geometry";
import { Grow } from "./grow";
import { largestSize, type Mark } from "./mark";
import { Overview } from "./overview";
import { VictoryBar } from "./victory";

const PLOT_HEIGHT = 104;
const NARROWEST_COLUMN = 44;
/** Room for "99.99" or "1970s" at the usual text size. */
const LABEL_WIDTH = 36;
const CARD_PADDING = 8;

interface Props {
  label: string;
  marks: Mark[];
  /** The end that shows first when the columns don't fit. */
  startAt?: "first" | "last";
}

/** Victory draws the shapes. The labels and touch targets are views, so they scale and screen readers find them. */
export function ColumnChart({ label, marks, startAt = "last" }: Props): ReactNode {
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
  const largest = largestSize(marks);
  const heights = marks.map(({ size }) => barHeight(size, largest, PLOT_HEIGHT));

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
            <Plot marks={marks} heights={heights} width={width} height={height} />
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
                  tone={mark.size === 0 ? "quiet" : "ink"}
                  numberOfLines={1}
                  className="text-xs"
                  style={{ marginBottom: (heights[index] ?? 0) + 2 }}
                >
                  {mark.shortFigure}
                </Text>
              </View>
              <Text variant="caption" className="pt-1.5 text-center text-[0.6875rem]/[0.875rem]">
                {mark.shortName}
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

interface PlotProps {
  marks: Mark[];
  heights: number[];
  width: number;
  height: number;
}

function Plot({ marks, heights, width, height }: PlotProps): ReactNode {
  const bars = marks.map(({ colour }, index) => ({
    x: index + 0.5,
    y: heights[index] ?? 0,
    colour,
  }));
  return (
    <Svg width={width} height={height}>
      <VictoryBar
        standalone={false}
        width={width}
        height={height}
        padding={0}
        domain={{ x: [0, marks.length], y: [0, height] }}
        data={bars.filter(({ y }) => y > 0)}
        barWidth={Math.min((width / marks.length) * 0.64, 56)}
        getPath={(bar) => barPath(bar as unknown as BarEdges)}
        style={{ data: { fill: ({ datum }) => datum.colour } }}
      />
    </Svg>
  );
}
