import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import Svg from "react-native-svg";

import { palette } from "@/ui/palette";
import { Text } from "@/ui/text";

import { Grow } from "./grow";
import type { Mark } from "./mark";
import { VictoryPie } from "./victory";

const RADIUS = 88;
const HOLE = 42;
const SIZE = 2 * RADIUS;
const LABEL = { width: 54, height: 26 };
/** A thinner slice has no room for its name, and leaves that to the legend. */
const THINNEST_NAMED = 0.1;

interface Props {
  marks: Mark[];
  /** What sits in the hole. */
  children: ReactNode;
}

/** A pie with a hole. Screen readers and keyboards use its legend, which has the same figures. */
export function RingChart({ marks, children }: Props): ReactNode {
  const [pressedKey, setPressedKey] = useState<string>();
  const drawn = marks.filter(({ size }) => size > 0);
  const sumOf = (some: Mark[]): number => some.reduce((sum, { size }) => sum + size, 0);
  // In turns, clockwise from the top.
  const slices = drawn.map((mark, index) => ({
    mark,
    start: sumOf(drawn.slice(0, index)) / sumOf(drawn),
    share: mark.size / sumOf(drawn),
  }));

  // Victory reports only the start of a touch on Android, which would open a slice on every scroll.
  function markAt({ nativeEvent }: GestureResponderEvent): Mark | undefined {
    const x = nativeEvent.locationX - RADIUS;
    const y = RADIUS - nativeEvent.locationY;
    const reach = Math.hypot(x, y);
    if (reach < HOLE || reach > RADIUS) return undefined;
    const turn = (Math.atan2(x, y) / (2 * Math.PI) + 1) % 1;
    return slices.find(({ start, share }) => turn < start + share)?.mark;
  }

  return (
    <View
      aria-hidden
      testID="ring"
      className="items-center justify-center"
      style={{ width: SIZE, height: SIZE }}
      onStartShouldSetResponder={() => true}
      onResponderGrant={(event) => setPressedKey(markAt(event)?.key)}
      onResponderTerminate={() => setPressedKey(undefined)}
      onResponderRelease={(event) => {
        setPressedKey(undefined);
        const mark = markAt(event);
        if (mark?.key === pressedKey) mark?.open();
      }}
    >
      <Grow key={drawn.map(({ size }) => size).join()} from="center">
        <Svg width={SIZE} height={SIZE}>
          <VictoryPie
            standalone={false}
            width={SIZE}
            height={SIZE}
            padding={0}
            innerRadius={HOLE}
            cornerRadius={6}
            labels={() => null}
            data={drawn.map(({ key, size, colour }) => ({ x: key, y: size, colour }))}
            style={{
              data: {
                fill: ({ datum }) => datum.colour,
                fillOpacity: ({ datum }) => (datum.x === pressedKey ? 0.7 : 1),
                stroke: palette.card,
                strokeWidth: drawn.length > 1 ? 3 : 0,
              },
            }}
          />
        </Svg>
        {slices
          .filter(({ share }) => share >= THINNEST_NAMED)
          .map(({ mark, start, share }) => {
            const angle = (start + share / 2) * 2 * Math.PI;
            const left = RADIUS + (Math.sin(angle) * (RADIUS + HOLE) - LABEL.width) / 2;
            const top = RADIUS - (Math.cos(angle) * (RADIUS + HOLE) + LABEL.height) / 2;
            return (
              <Text
                key={mark.key}
                allowFontScaling={false}
                variant="label"
                tone="onAmber"
                className="absolute text-center text-[11px]/[13px]"
                style={{ ...LABEL, left, top }}
              >
                {`${mark.name}\n${mark.shortFigure}`}
              </Text>
            );
          })}
      </Grow>
      <View className="pointer-events-none items-center">{children}</View>
    </View>
  );
}
