import type { ReactNode } from "react";
import { View } from "react-native";

import { useShelfIndex, useWishIndex } from "@/features/film/ownership";
import { numeral } from "@/lib/locale";
import { Card } from "@/ui/card";
import { palette } from "@/ui/palette";
import { ProgressBar } from "@/ui/progress-bar";
import { Text } from "@/ui/text";
import type { Package } from "@shelf/rules/contents";
import { countHeld } from "@shelf/rules/ownership";

/** "7 of 13 on your shelf", over a bar. */
export function OwnedProgress({ parts }: { parts: Package[] }): ReactNode {
  const owned = countHeld(useShelfIndex(), parts);
  const wished = countHeld(useWishIndex(), parts);
  return (
    <Card className="gap-2.5 py-3">
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        <Text variant="title" tone={owned === parts.length ? "good" : "ink"}>
          {numeral(owned)} of {numeral(parts.length)}
        </Text>
        <Text tone="quiet" className="grow">
          on your shelf
        </Text>
        {wished > 0 && <Text tone="amber">{numeral(wished)} wished for</Text>}
      </View>
      <ProgressBar
        label="On your shelf"
        value={owned}
        max={parts.length}
        colour={palette.good}
        className="mb-1"
      />
    </Card>
  );
}
