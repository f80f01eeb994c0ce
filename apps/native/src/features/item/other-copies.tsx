import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useShelfIndex } from "@/features/film/ownership";
import { FoldedRows } from "@/ui/folded-rows";
import { FormatBadges, itemCaption } from "@/ui/item-badges";
import { Row } from "@/ui/rows";
import { Section } from "@/ui/section";
import type { Item } from "@shelf/rules/item";
import { overlapping } from "@shelf/rules/ownership";

/** The other items that hold one of this item's films or seasons. */
export function OtherCopies({ item }: { item: Item }): ReactNode {
  const others = overlapping(useShelfIndex(), item).filter(({ id }) => id !== item.id);
  if (others.length === 0) return null;
  return (
    <Section title="Also on your shelf">
      <FoldedRows>
        {others.map((other) => (
          <Row
            key={other.id}
            label={other.title}
            detail={itemCaption(other)}
            value={
              <View className="flex-row gap-1">
                <FormatBadges item={other} />
              </View>
            }
            onPress={() => router.replace(`/item/${other.id}`)}
          />
        ))}
      </FoldedRows>
    </Section>
  );
}
