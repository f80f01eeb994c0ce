import type { ReactNode } from "react";
import { View } from "react-native";

import { numeral } from "@/lib/locale";
import { ProgressBar } from "@/ui/progress-bar";
import { FailureNotice } from "@/ui/query-view";
import { Spinner } from "@/ui/spinner";
import { Text } from "@/ui/text";

import type { StepProps } from "./opened-import";

/** Draws nothing once every row is here. */
export function MatchingProgress({
  file: { rows, progress, nextCursor },
  error,
}: StepProps): ReactNode {
  if (nextCursor === null) return null;
  return (
    <View className="gap-2 pb-1">
      <FailureNotice error={error} />
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Spinner label="Matching" />
        <Text variant="label" className="grow">
          Matching {numeral(rows.length)} of {numeral(progress.total)}
        </Text>
        <Text variant="caption">You can leave and come back</Text>
      </View>
      <ProgressBar
        label="Rows matched"
        value={rows.length}
        max={progress.total}
        className="h-1.5"
      />
    </View>
  );
}
