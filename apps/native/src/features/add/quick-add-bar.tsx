import type { ReactNode } from "react";
import { View } from "react-native";

import { type Added, useStillOnShelf } from "@/features/item/add-visit";
import { AddingAsChip } from "@/features/item/adding-as";
import { numeral } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";
import type { Format } from "@shelf/rules/media";

interface Props {
  /** Newest first. */
  added: Added[];
  typedFormat?: Format | null;
}

/** For a footer: what + adds as, how many it has added, and Undo for the latest. */
export function QuickAddBar({ typedFormat, ...props }: Props): ReactNode {
  const added = useStillOnShelf(props.added);
  const [latest] = added;
  return (
    <View className="-my-2 flex-row items-center gap-2">
      <View className="flex-1 items-start">
        <AddingAsChip typedFormat={typedFormat} brief={latest !== undefined} />
      </View>
      {latest && (
        <Text variant="label" tone="good">
          {numeral(added.length)} added
        </Text>
      )}
      {latest?.undo && (
        <Button
          small
          variant="plain"
          label="Undo"
          aria-label={`Undo adding ${latest.item.title}`}
          className="-mr-1 px-1"
          onPress={latest.undo}
        />
      )}
    </View>
  );
}
