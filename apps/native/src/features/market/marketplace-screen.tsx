import IconBuildingStore from "@tabler/icons-react-native/IconBuildingStore";
import IconSearchOff from "@tabler/icons-react-native/IconSearchOff";
import IconTag from "@tabler/icons-react-native/IconTag";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { InboxButton } from "@/features/chat/inbox-button";
import { api, unwrap } from "@/lib/api/client";
import { useQueryKey } from "@/lib/queries";
import { Chip, ChipStrip } from "@/ui/chip";
import { EmptyView } from "@/ui/empty-view";
import { IconButton } from "@/ui/icon-button";
import { FORMAT_OPTIONS, type Option } from "@/ui/option";
import { usePageWidth } from "@/ui/page";
import { BY_CURSOR, PagedList } from "@/ui/paged-list";
import { PickerChip } from "@/ui/picker";
import { SearchBox } from "@/ui/search-box";
import { TabScreen } from "@/ui/tab-screen";
import type { ListingType } from "@shelf/rules/listing";
import type { Format } from "@shelf/rules/media";

import { OFFER_NAMES } from "./listing-labels";
import { LIST_AN_ITEM, ListingRow } from "./listing-row";
import { type PriceCap, PriceChip } from "./price-chip";

interface Filter {
  text: string;
  wished: boolean;
  type: ListingType | null;
  format: Format | null;
  cap: PriceCap | null;
}

const EVERYTHING: Filter = { text: "", wished: false, type: null, format: null, cap: null };
const TYPES: Option<Filter["type"]>[] = [
  { value: null, label: "Sale or trade" },
  { value: "sale", label: OFFER_NAMES.sale },
  { value: "trade", label: OFFER_NAMES.trade },
];
const FORMATS: Option<Filter["format"]>[] = [
  { value: null, label: "Any format" },
  ...FORMAT_OPTIONS,
];

export function MarketplaceScreen(): ReactNode {
  const [filter, setFilter] = useState(EVERYTHING);
  const { text, wished, type, format, cap } = filter;
  const wanted = {
    query: text.trim() || undefined,
    wished: wished || undefined,
    type: type ?? undefined,
    format: format ?? undefined,
    ...cap,
  };
  const query = useInfiniteQuery({
    ...BY_CURSOR,
    ...useQueryKey("listings", "browse", wanted),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET("/listings", { params: { query: { ...wanted, cursor } }, signal })),
    placeholderData: keepPreviousData,
  });

  // On the smallest phones the whole word does not fit beside three buttons.
  const narrow = usePageWidth() < 350;
  const filtered = Object.values(wanted).some(Boolean);
  const clear = (): void => setFilter(EVERYTHING);

  return (
    <TabScreen
      title={narrow ? "Market" : "Marketplace"}
      actions={
        <>
          <IconButton
            icon={IconTag}
            label="Your listings"
            onPress={() => router.push("/listing/yours")}
          />
          <InboxButton />
        </>
      }
    >
      <View className="px-4">
        <SearchBox
          label="Search listings"
          value={text}
          onChangeText={(next) => setFilter({ ...filter, text: next })}
          busy={query.isPlaceholderData}
        />
      </View>
      <View className="py-1">
        <ChipStrip>
          <Chip
            label="On my wishlist"
            selected={wished}
            onPress={() => setFilter({ ...filter, wished: !wished })}
          />
          <PickerChip
            label="Type"
            options={TYPES}
            value={type}
            onChange={(next) => setFilter({ ...filter, type: next })}
          />
          <PickerChip
            label="Format"
            options={FORMATS}
            value={format}
            onChange={(next) => setFilter({ ...filter, format: next })}
          />
          <PriceChip value={cap} onChange={(next) => setFilter({ ...filter, cap: next })} />
          {filtered && <Chip kind="action" label="Clear" onPress={clear} />}
        </ChipStrip>
      </View>
      <PagedList
        key={JSON.stringify(wanted)}
        query={query}
        rowsOf={(page) => page.listings}
        renderRow={(listing) => <ListingRow listing={listing} />}
        empty={
          filtered ? (
            <EmptyView
              icon={IconSearchOff}
              title="No listings match"
              hint="Try fewer words or filters."
              action={{ label: "Clear filters", onPress: clear }}
            />
          ) : (
            <EmptyView
              icon={IconBuildingStore}
              title="Nothing on offer yet"
              hint="Sell or trade a spare copy from your shelf."
              action={LIST_AN_ITEM}
            />
          )
        }
      />
    </TabScreen>
  );
}
