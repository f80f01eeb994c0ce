import type { ReactNode } from "react";
import { View } from "react-native";

import { useAdded } from "@/features/item/add-visit";
import { AddingAsChip } from "@/features/item/adding-as";
import { numeral } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";
import type { Format } from "@shelf/rules/media";

/** For a footer: what + adds as, how many this visit has added, and Undo for the latest. */
export function QuickAddBar({ typedFormat }: { typedFormat: Format | null }): ReactNode {
  const added = useAdded();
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
