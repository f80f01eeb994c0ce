import type { ReactNode } from "react";
import Svg, { Circle, Line, Path, Text as SvgText } from "react-native-svg";

import { FONTS } from "@/ui/fonts";
import { palette } from "@/ui/palette";

import { barHeight, barPath } from "./bar-geometry";
import { largestSize, type Mark } from "./mark";
import { TIMELINE_HEIGHT as HEIGHT, useTimelineWidth } from "./timeline";
import { VictoryArea } from "./victory";

/** Leaves room for the dot on the highest point. */
const TALLEST = HEIGHT - 6;
/** A thinner band has no room for its name, and leaves that to the legend. */
const THINNEST_NAMED = 16;

/** A century of bars is one path, which draws many times faster than a hundred. */
export function ThinBars({ marks, selected }: { marks: Mark[]; selected: number }): ReactNode {
  const width = useTimelineWidth();
  const column = width / marks.length;
  const half = Math.min(column * 0.36, 16);
  const largest = largestSize(marks);
  const bars = marks.map(({ size }, index) => {
    const x = (index + 0.5) * column;
    const y1 = HEIGHT - barHeight(size, largest, TALLEST);
    return barPath({ x0: x - half, x1: x + half, y0: HEIGHT, y1 });
  });
  const x = (selected + 0.5) * column;
  return (
    <Svg width={width} height={HEIGHT}>
      <Line x1={x} x2={x} y1={0} y2={HEIGHT} stroke={palette.line} />
      <Path d={bars.join("")} fill={marks[0]?.colour} />
      <Path d={bars[selected]} fill={palette.ink} />
    </Svg>
  );
}

export interface Band {
  name: string;
  colour: string;
  /** One for each period, never falling. */
  sizes: number[];
}

/** Bands on top of each other, the first lowest. */
export function StackedAreas({ bands, selected }: { bands: Band[]; selected: number }): ReactNode {
  const width = useTimelineWidth();
  const count = bands[0]?.sizes.length ?? 0;
  const last = count - 1;
  const sumOf = (layers: number, period: number): number =>
    bands.slice(0, layers).reduce((sum, { sizes }) => sum + (sizes[period] ?? 0), 0);
  const heightOf = (layers: number, period: number): number =>
    (sumOf(layers, period) / sumOf(bands.length, last)) * TALLEST;

  const areas = bands.map(({ name, colour, sizes }, layer) => {
    const pointAt = (period: number, x: number): object => ({
      x,
      y0: heightOf(layer, period),
      y: heightOf(layer + 1, period),
    });
    return (
      <VictoryArea
        key={name}
        standalone={false}
        width={width}
        height={HEIGHT}
        padding={0}
        domain={{ x: [0, count], y: [0, HEIGHT] }}
        interpolation="monotoneX"
        data={[
          pointAt(-1, 0),
          ...sizes.map((_, period) => pointAt(period, period + 0.5)),
          pointAt(last, count),
        ]}
        style={{ data: { fill: colour, stroke: palette.card, strokeWidth: 1.5 } }}
      />
    );
  });
  const names = bands.map(({ name }, layer) => {
    const [bottom, top] = [heightOf(layer, last), heightOf(layer + 1, last)];
    return (
      top - bottom >= THINNEST_NAMED && (
        <SvgText
          key={name}
          x={width - 4}
          y={HEIGHT - bottom - 5}
          textAnchor="end"
          fontFamily={FONTS.medium}
          fontSize={10}
          fill={palette.onAmber}
        >
          {name}
        </SvgText>
      )
    );
  });
  const x = ((selected + 0.5) / count) * width;
  const y = HEIGHT - heightOf(bands.length, selected);
  return (
    <Svg width={width} height={HEIGHT}>
      {areas}
      {selected < last && (
        <Line x1={x} x2={x} y1={y} y2={HEIGHT} stroke={palette.ink} strokeWidth={1.5} />
      )}
      <Circle cx={x} cy={y} r={4} fill={palette.ink} stroke={palette.card} strokeWidth={2} />
      {names}
    </Svg>
  );
}
