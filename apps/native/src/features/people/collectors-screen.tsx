import IconUsers from "@tabler/icons-react-native/IconUsers";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { api, unwrap } from "@/lib/api/client";
import { counted } from "@/lib/locale";
import { useQueryKey } from "@/lib/queries";
import { Avatar } from "@/ui/avatar";
import { EmptyView } from "@/ui/empty-view";
import { BY_CURSOR, PagedList } from "@/ui/paged-list";
import { SearchBox } from "@/ui/search-box";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { FoundCollector } from "@shelf/api/schemas/people";

import { FollowButton } from "./follow-button";

function CollectorRow({ person }: { person: FoundCollector }): ReactNode {
  const size = counted(person.itemCount, "item");
  return (
    <View className="flex-row items-center gap-3 border-b border-edge px-4">
      <Tappable
        aria-label={`${person.displayName}, ${size}`}
        className="flex-1 flex-row items-center gap-3 py-3"
        onPress={() => router.push(`/collector/${person.id}`)}
      >
        <Avatar person={person} size={44} />
        <View className="flex-1 gap-0.5">
          <Text variant="row">{person.displayName}</Text>
          <Text variant="caption">{size}</Text>
        </View>
      </Tappable>
      <FollowButton key={person.id} small person={person} />
    </View>
  );
}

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
        renderRow={(person) => <CollectorRow person={person} />}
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
