import type { ReactNode } from "react";
import { View } from "react-native";

import type { ShownCopy } from "@shelf/api/schemas/listings";
import { CONDITION_NAMES } from "@shelf/rules/media";

import { FormatBadge } from "./badge";
import { Cover } from "./cover";
import { Text } from "./text";

/** The lines of a tile in a grid. Give their parent `gap-1`. */
export function CaptionedCover({ copy, width }: { copy: ShownCopy; width: number }): ReactNode {
  return (
    <>
      <Cover film={copy} width={width} />
      <Text variant="label" numberOfLines={1} className="mt-0.5">
        {copy.title}
      </Text>
      <View className="flex-row items-center gap-1.5">
        <FormatBadge format={copy.format} />
        <Text variant="caption" numberOfLines={1} className="flex-1">
          {CONDITION_NAMES[copy.condition]}
        </Text>
      </View>
    </>
  );
}
