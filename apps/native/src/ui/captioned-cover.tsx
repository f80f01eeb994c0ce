import type { ReactNode } from "react";
import { View } from "react-native";

import { contentsLabel } from "@shelf/rules/contents";
import { CONDITION_NAMES } from "@shelf/rules/media";
import type { SharedItem } from "@shelf/rules/shared-item";

import { Badge, FormatBadge } from "./badge";
import { Cover } from "./cover";
import { Text } from "./text";

/** The lines of a tile in a grid. Give their parent `gap-1`. */
export function CaptionedCover({ item, width }: { item: SharedItem; width: number }): ReactNode {
  const inside = contentsLabel(item.contents);
  // A drawn cover carries the title already, so the line under it says something else.
  const subtitle = item.posterPath ? null : inside || item.year;
  return (
    <>
      <View>
        <Cover of={item} width={width} />
        {inside !== "" && !subtitle && (
          <View className="absolute bottom-1.5 left-1.5 max-w-[90%] rounded-md bg-page">
            <Badge tone="ink" label={inside} />
          </View>
        )}
      </View>
      <Text variant="label" tone={subtitle ? "quiet" : "ink"} numberOfLines={1} className="mt-0.5">
        {subtitle ?? item.title}
      </Text>
      <View className="flex-row flex-wrap items-center gap-x-1 gap-y-0.5">
        <FormatBadge format={item.format} extras={item.extraFormats.length} />
        <Text variant="caption" className="text-[11px]/4 opacity-80">
          {CONDITION_NAMES[item.condition]}
        </Text>
      </View>
      {item.edition !== null && (
        <Text variant="caption" tone="ink" numberOfLines={1}>
          {item.edition}
        </Text>
      )}
    </>
  );
}
