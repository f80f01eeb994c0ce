import IconUsers from "@tabler/icons-react-native/IconUsers";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { api, unwrap } from "@/lib/api/client";
import { counted } from "@/lib/locale";
import { useQueryKey } from "@/lib/queries";
import { EmptyView } from "@/ui/empty-view";
import { BY_CURSOR, PagedList } from "@/ui/paged-list";
import { SearchBox } from "@/ui/search-box";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";

import { CollectorRow } from "./collector-row";
import { FollowButton } from "./follow-button";

export function CollectorsScreen(): ReactNode {
  const [typed, setTyped] = useState("");
  const name = typed.trim();
  const query = useInfiniteQuery({
    ...BY_CURSOR,
    ...useQueryKey("people", "search", name),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET("/profiles", { params: { query: { query: name, cursor } }, signal })),
    placeholderData: keepPreviousData,
  });

  return (
    <StackScreen title="Find collectors" fallback="/activity">
      <View className="px-4 pb-2">
        <SearchBox
          label="Search by name"
          value={typed}
          onChangeText={setTyped}
          busy={query.isPlaceholderData}
        />
      </View>
      <PagedList
        query={query}
        rowsOf={(page) => page.profiles}
        renderRow={(person) => (
          <CollectorRow person={person} detail={counted(person.itemCount, "item")}>
            <FollowButton small person={person} />
          </CollectorRow>
        )}
        skeleton={<RowsSkeleton round />}
        empty={
          <EmptyView
            icon={IconUsers}
            title={name ? "No one by that name" : "No other collectors yet"}
            hint="Only public profiles can be found. Friends can turn theirs on in Settings."
          />
        }
      />
    </StackScreen>
  );
}
