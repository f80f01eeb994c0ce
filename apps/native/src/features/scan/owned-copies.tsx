import type { ReactNode } from "react";
import { View } from "react-native";

import { ItemLine } from "@/features/item-list/item-line";
import { useAnnounced } from "@/ui/announced";
import type { Action } from "@/ui/button";
import { Notice } from "@/ui/notice";
import type { Item } from "@shelf/rules/item";

/** More would leave no room for the camera. */
const MOST_SHOWN = 2;

/** The items that have the scanned barcode. */
export function OwnedCopies({ items, action }: { items: Item[]; action?: Action }): ReactNode {
  useAnnounced(`You own this: ${items[0]?.title}`);
  return (
    <View>
      <Notice
        tone="good"
        message="You own this"
        detail={items.length > 1 ? `${items.length} copies` : undefined}
        action={action}
        className="mx-4 mb-1"
      />
      {items.slice(0, MOST_SHOWN).map((item) => (
        <ItemLine key={item.id} item={item} />
      ))}
    </View>
  );
}
