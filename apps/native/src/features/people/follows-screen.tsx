import IconUsers from "@tabler/icons-react-native/IconUsers";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { api, unwrap } from "@/lib/api/client";
import { useQueryKey } from "@/lib/queries";
import { EmptyView } from "@/ui/empty-view";
import { BY_CURSOR, PagedList } from "@/ui/paged-list";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";

import { CollectorRow } from "./collector-row";
import { FollowButton } from "./follow-button";

const LISTS = {
  followers: {
    title: "Followers",
    empty: {
      title: "No one to show",
      hint: "Others can follow you while your profile is public.",
    },
  },
  following: {
    title: "Following",
    empty: {
      title: "You follow no one",
      hint: "Follow other collectors to see what they add and list.",
      action: { label: "Find collectors", onPress: (): void => router.push("/collectors") },
    },
  },
};

const PRIVATE_FOLLOWERS = (
  <Text variant="caption" className="px-4 pb-1">
    Followers with private profiles are counted, but not named.
  </Text>
);

export function FollowsScreen(): ReactNode {
  const list = useLocalSearchParams().list === "followers" ? "followers" : "following";
  const query = useInfiniteQuery({
    ...BY_CURSOR,
    ...useQueryKey("people", list),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(api.GET("/follows", { params: { query: { list, cursor } }, signal })),
  });

  return (
    <StackScreen title={LISTS[list].title} fallback="/settings">
      <PagedList
        query={query}
        rowsOf={(page) => page.profiles}
        renderRow={(person) => (
          <CollectorRow person={person} detail={person.isPublic ? undefined : "Private profile"}>
            {(person.isPublic || person.isFollowed) && <FollowButton small person={person} />}
          </CollectorRow>
        )}
        header={list === "followers" ? PRIVATE_FOLLOWERS : undefined}
        skeleton={<RowsSkeleton round />}
        empty={<EmptyView icon={IconUsers} {...LISTS[list].empty} />}
      />
    </StackScreen>
  );
}
