import IconTag from "@tabler/icons-react-native/IconTag";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { api, unwrap } from "@/lib/api/client";
import { useQueryKey } from "@/lib/queries";
import { Button } from "@/ui/button";
import { ChipChoice } from "@/ui/choice";
import { EmptyView } from "@/ui/empty-view";
import { BY_CURSOR, PagedList } from "@/ui/paged-list";
import { StackScreen } from "@/ui/stack-screen";

import { LIST_AN_ITEM, ListingRow } from "./listing-row";

const VIEWS = [
  { value: false, label: "Live" },
  { value: true, label: "Ended" },
];

export function OwnListingsScreen(): ReactNode {
  const [ended, setEnded] = useState(false);
  const query = useInfiniteQuery({
    ...BY_CURSOR,
    ...useQueryKey("listings", "own", ended),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET("/me/listings", { params: { query: { ended, cursor } }, signal })),
  });

  return (
    <StackScreen
      title="Your listings"
      fallback="/marketplace"
      footer={<Button {...LIST_AN_ITEM} />}
    >
      <View className="px-4 pb-1">
        <ChipChoice label="Show" options={VIEWS} value={ended} onChange={setEnded} />
      </View>
      <PagedList
        key={String(ended)}
        query={query}
        rowsOf={(page) => page.listings}
        renderRow={(listing) => <ListingRow listing={listing} />}
        empty={
          <EmptyView
            icon={IconTag}
            title={ended ? "No ended listings" : "You have nothing listed"}
            hint={
              ended
                ? "What you sell, trade or withdraw is kept here."
                : "Listing is free, on any plan."
            }
          />
        }
      />
    </StackScreen>
  );
}
