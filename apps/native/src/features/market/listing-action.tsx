import IconTag from "@tabler/icons-react-native/IconTag";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { Row, RowGroup } from "@/ui/rows";
import type { Item } from "@shelf/rules/item";

/** On an item's screen: lists it, or leads to its listing. */
export function ListingAction({ item: { id, listingId } }: { item: Item }): ReactNode {
  return (
    <RowGroup>
      {listingId === null ? (
        <Row
          icon={IconTag}
          label="List on marketplace"
          detail="Sell it or trade it"
          onPress={() => router.push(`/listing/new?item=${id}`)}
        />
      ) : (
        <Row
          icon={IconTag}
          tone="amber"
          label="View listing"
          detail="This copy is on the marketplace"
          onPress={() => router.push(`/listing/${listingId}`)}
        />
      )}
    </RowGroup>
  );
}
