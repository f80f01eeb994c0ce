import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/ui/avatar";
import { Badge } from "@/ui/badge";
import { spokenItem } from "@/ui/item-badges";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Listing } from "@shelf/api/schemas/listings";

import { ItemSummary } from "./item-summary";
import { priceLabelOf, statusLabelOf } from "./listing-labels";

export const LIST_AN_ITEM = {
  label: "List an item",
  icon: IconPlus,
  onPress: (): void => router.push("/listing/new"),
};

export function ListingRow({ listing }: { listing: Listing }): ReactNode {
  const { seller } = listing;
  const status = statusLabelOf(listing);
  const orTrade = listing.type === "sale_or_trade" && "or trade";
  const spoken = [
    spokenItem(listing),
    priceLabelOf(listing),
    orTrade,
    status?.label ?? `from ${seller.displayName}`,
  ];
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join(", ")}
      className="flex-row items-center gap-3 border-b border-edge px-4 py-3"
      onPress={() => router.push(`/listing/${listing.id}`)}
    >
      <ItemSummary item={listing} coverWidth={64}>
        {status ? (
          <Badge {...status} className="self-start" />
        ) : (
          <View className="flex-row items-center gap-1.5">
            <Avatar person={seller} size={18} />
            <Text variant="caption" numberOfLines={1} className="flex-1">
              {seller.displayName}
            </Text>
          </View>
        )}
      </ItemSummary>
      <View className="max-w-2/5 items-end">
        <Text variant="heading" tone={listing.price === null ? "info" : "ink"}>
          {priceLabelOf(listing)}
        </Text>
        {orTrade && <Text variant="caption">{orTrade}</Text>}
      </View>
    </Tappable>
  );
}
