import type { ReactNode } from "react";
import { View } from "react-native";

import { Text } from "@/ui/text";

import { barHeight } from "./bar-geometry";
import { largestSize, type Mark } from "./mark";

const HEIGHT = 20;

interface Props {
  marks: Mark[];
  /** The columns in view, from the first up to but not including `to`. */
  from: number;
  to: number;
}

/** A long chart in small, so that its whole shape shows beside the few columns that fit. */
export function Overview({ marks: all, from, to }: Props): ReactNode {
  // The unknown column is last, has no place in time, and could flatten the rest.
  const marks = all.filter(({ unknown }) => !unknown);
  const largest = largestSize(marks);
  return (
    <View aria-hidden className="flex-1 gap-0.5">
      <View testID="overview" className="flex-row items-end" style={{ height: HEIGHT }}>
        {marks.map(({ key, size, colour }, index) => (
          <View
            key={key}
            style={{
              flex: 1,
              marginHorizontal: `${16 / marks.length}%`,
              height: barHeight(size, largest, HEIGHT) || 1,
              borderTopLeftRadius: 2,
              borderTopRightRadius: 2,
              backgroundColor: colour,
              opacity: index >= from && index < to ? 1 : 0.4,
            }}
          />
        ))}
      </View>
      <View className="flex-row justify-between">
        <Text variant="caption">{marks[0]?.shortName}</Text>
        <Text variant="caption">{marks.at(-1)?.shortName}</Text>
      </View>
    </View>
  );
}
