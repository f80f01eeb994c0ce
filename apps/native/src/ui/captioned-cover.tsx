import type { ReactNode } from "react";
import { View } from "react-native";

import type { ShownCopy } from "@shelf/api/schemas/listings";
import { CONDITION_NAMES } from "@shelf/rules/media";

import { FormatBadge } from "./badge";
import { Cover } from "./cover";
import { Text } from "./text";

/** The lines of a tile in a grid. Give their parent `gap-1`. */
export function CaptionedCover({ copy, width }: { copy: ShownCopy; width: number }): ReactNode {
  // A drawn cover carries the title already, so the line under it gives the year.
  const year = copy.posterPath ? null : copy.year;
  return (
    <>
      <Cover film={copy} width={width} />
      <Text variant="label" tone={year ? "quiet" : "ink"} numberOfLines={1} className="mt-0.5">
        {year ?? copy.title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1 gap-y-0.5">
        <FormatBadge format={copy.format} />
        <Text variant="caption" className="text-[11px]/4">
          {CONDITION_NAMES[copy.condition]}
        </Text>
      </View>
    </>
  );
}
