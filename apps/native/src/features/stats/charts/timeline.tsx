import IconArrowUpRight from "@tabler/icons-react-native/IconArrowUpRight";
import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactNode } from "react";
import { AccessibilityInfo, type GestureResponderEvent, View } from "react-native";

import { Card } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { IconButton } from "@/ui/icon-button";
import { GUTTER, usePageWidth } from "@/ui/page";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";

import { Grow } from "./grow";
import type { Mark } from "./mark";

export const TIMELINE_HEIGHT = 132;

export function useTimelineWidth(): number {
  return usePageWidth() - 4 * GUTTER - 2;
}

interface Props {
  label: string;
  /** One a period, each with an equal share of the width. */
  marks: Mark[];
  selected: number;
  onSelect: (index: number) => void;
  drawing: ReactNode;
  /** More about the selected period. */
  children?: ReactNode;
}

/**
 * A whole span of time at once. Its periods are too narrow to tap, so one is chosen by sliding over
 * the drawing or with the arrows, and is read and opened above it.
 */
export function Timeline({
  label,
  marks,
  selected,
  onSelect,
  drawing,
  children,
}: Props): ReactNode {
  const width = useTimelineWidth();
  const last = marks.length - 1;
  const mark = marks[selected];
  if (!mark) return null;

  const select = (index: number): void => onSelect(Math.min(Math.max(index, 0), last));
  const follow = ({ nativeEvent }: GestureResponderEvent): void =>
    select(Math.floor((nativeEvent.locationX / width) * marks.length));
  const step = (by: number): void => {
    select(selected + by);
    AccessibilityInfo.announceForAccessibility(marks[selected + by]?.spoken ?? "");
  };

  return (
    <Card role="group" aria-label={label} className="gap-2 pt-3">
      <View className="-mr-1 flex-row items-center">
        <Tappable
          aria-label={mark.spoken}
          aria-live="polite"
          className="min-h-11 flex-1"
          onPress={mark.open}
        >
          <Text variant="overline">{mark.name}</Text>
          <View className="flex-row items-center gap-1">
            <Text variant="title" className="shrink">
              {mark.exactFigure}
            </Text>
            <Icon glyph={IconArrowUpRight} size={16} tone="amber" />
          </View>
        </Tappable>
        <IconButton
          icon={IconChevronLeft}
          label={`${label}: earlier`}
          variant="raised"
          disabled={selected === 0}
          onPress={() => step(-1)}
        />
        <IconButton
          icon={IconChevronRight}
          label={`${label}: later`}
          variant="raised"
          disabled={selected === last}
          onPress={() => step(1)}
        />
      </View>
      <View aria-hidden className="gap-1">
        <View
          testID="timeline"
          className="border-b border-line"
          style={{ width, height: TIMELINE_HEIGHT + 1 }}
          onStartShouldSetResponder={() => true}
          onResponderMove={follow}
          onResponderRelease={follow}
        >
          <Grow from="bottom">{drawing}</Grow>
        </View>
        <View className="flex-row justify-between">
          <Text variant="caption">{marks[0]?.shortName}</Text>
          {(last % 2 === 0 || last > 20) && last > 0 && (
            <Text variant="caption">{marks[last >> 1]?.shortName}</Text>
          )}
          <Text variant="caption">{marks[last]?.shortName}</Text>
        </View>
      </View>
      {children}
    </Card>
  );
}
