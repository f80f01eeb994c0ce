import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactNode } from "react";

import { Card } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";

import type { Mark } from "./mark";

interface Props {
  marks: Mark[];
  sentence: (only: Mark) => string;
  children: ReactNode;
}

/** One bar compares nothing, so it is said in words in place of the chart. */
export function ChartOrSentence({ marks, sentence, children }: Props): ReactNode {
  const [only, second] = marks.filter(({ size }) => size > 0);
  if (!only || second) return children;
  return (
    <Tappable onPress={only.open}>
      <Card className="flex-row items-center">
        <Text className="flex-1 text-base">{sentence(only)}</Text>
        <Icon glyph={IconChevronRight} size={16} tone="quiet" />
      </Card>
    </Tappable>
  );
}
