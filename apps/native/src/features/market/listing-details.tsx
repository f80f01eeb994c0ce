import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ContentsList } from "@/features/film/contents-list";
import { deviceLocale } from "@/lib/locale";
import { Avatar } from "@/ui/avatar";
import { Badge } from "@/ui/badge";
import { Card } from "@/ui/card";
import { Cover } from "@/ui/cover";
import { Icon } from "@/ui/icon";
import { ItemBadges } from "@/ui/item-badges";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { Section } from "@/ui/section";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Listing } from "@shelf/api/schemas/listings";
import { localDay, showDay } from "@shelf/rules/day";
import { takesTrades } from "@shelf/rules/listing";
import { regionLabel } from "@shelf/rules/media";

import { priceLabelOf, OFFER_NAMES, statusLabelOf } from "./listing-labels";
import { ListingPhotos } from "./listing-photos";

const ROW = "flex-row items-center gap-3 p-4";

function SellerCard({ listing: { seller, createdAt } }: { listing: Listing }): ReactNode {
  const who = (
    <>
      <Avatar person={seller} size={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="row">{seller.displayName}</Text>
        <Text variant="caption">Listed {showDay(localDay(new Date(createdAt)), deviceLocale)}</Text>
      </View>
    </>
  );
  return (
    <Card className="p-0">
      {seller.isPublic ? (
        <Tappable
          className={ROW}
          accessibilityHint="Opens their profile"
          onPress={() => router.push(`/collector/${seller.id}`)}
        >
          {who}
          <Icon glyph={IconChevronRight} size={16} tone="quiet" />
        </Tappable>
      ) : (
        <View className={ROW}>{who}</View>
      )}
    </Card>
  );
}

function TextSection({ title, text }: { title: string; text: string }): ReactNode {
  return (
    <Section title={title} className="gap-1.5">
      <Text selectable className="text-[15px]/5.5">
        {text}
      </Text>
    </Section>
  );
}

export function ListingDetails({ listing }: { listing: Listing }): ReactNode {
  const status = statusLabelOf(listing);
  return (
    <ScrollBody>
      <View className="flex-row items-center gap-4">
        <Cover of={listing} width={108} />
        <View className="flex-1 gap-1.5">
          {status ? (
            <Badge {...status} className="self-start" />
          ) : (
            <Text variant="overline">{OFFER_NAMES[listing.type]}</Text>
          )}
          <Text role="heading" aria-level={2} variant="title">
            {listing.title}
          </Text>
          <ItemBadges item={listing} />
          {listing.region !== null && <Text variant="caption">{regionLabel(listing.region)}</Text>}
          {listing.price !== null && (
            <Text variant="display" tone={status ? "quiet" : "amber"} className="mt-1">
              {priceLabelOf(listing)}
            </Text>
          )}
        </View>
      </View>
      <ListingPhotos urls={listing.photoUrls} />
      {listing.description !== "" && (
        <TextSection title="About this copy" text={listing.description} />
      )}
      <ContentsList contents={listing.contents} />
      {takesTrades(listing.type) && (
        <TextSection title="Would trade for" text={listing.tradeWants ?? "Open to offers."} />
      )}
      <Section title="Seller">
        <SellerCard listing={listing} />
        <Notice message="Shelf handles no payments. Agree payment and delivery between yourselves." />
      </Section>
    </ScrollBody>
  );
}
