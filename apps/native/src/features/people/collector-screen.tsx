import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { SafetyMenu } from "@/features/safety/safety-menu";
import { api, unwrap } from "@/lib/api/client";
import { goBack } from "@/lib/navigation";
import { useQueryKey } from "@/lib/queries";
import { useAccount } from "@/lib/session";
import { CaptionedCover } from "@/ui/captioned-cover";
import { EmptyView } from "@/ui/empty-view";
import { spokenItem } from "@/ui/item-badges";
import { usePageWidth } from "@/ui/page";
import { BY_CURSOR, PagedList } from "@/ui/paged-list";
import { availableData, QueryView } from "@/ui/query-view";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import type { SharedItem } from "@shelf/rules/shared-item";

import { ProfileHeader } from "./profile-header";

const NARROWEST_CELL = 112;

function ItemTile({ item, cellWidth }: { item: SharedItem; cellWidth: number }): ReactNode {
  return (
    <View accessible role="group" aria-label={spokenItem(item)} className="gap-1 px-1 pb-4">
      <CaptionedCover item={item} width={cellWidth - 8} />
      {item.edition !== null && (
        <Text variant="caption" numberOfLines={1}>
          {item.edition}
        </Text>
      )}
    </View>
  );
}

export function CollectorScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const isOwn = useAccount().id === id;
  const room = usePageWidth() - 24;
  const columns = Math.max(2, Math.floor(room / NARROWEST_CELL));

  const profile = useQuery({
    ...useQueryKey("people", "profile", id),
    queryFn: ({ signal }) =>
      unwrap(api.GET("/profiles/{id}", { params: { path: { id } }, signal })),
  });
  const shelf = useInfiniteQuery({
    ...BY_CURSOR,
    ...useQueryKey("public-shelf", id),
    queryFn: ({ pageParam: cursor, signal }) =>
      unwrap(
        api.GET("/profiles/{id}/items", { params: { path: { id }, query: { cursor } }, signal }),
      ),
  });
  const person = availableData(profile);
  const skeleton = <RowsSkeleton round />;

  function body(): ReactNode {
    if (!person)
      return (
        <QueryView query={profile} skeleton={skeleton}>
          {() => null}
        </QueryView>
      );
    return (
      <PagedList
        query={shelf}
        columns={columns}
        skeleton={skeleton}
        header={<ProfileHeader profile={person} isOwn={isOwn} />}
        rowsOf={(page) => page.items}
        renderRow={(item) => <ItemTile item={item} cellWidth={room / columns} />}
        empty={<EmptyView title="Nothing on this shelf yet" />}
      />
    );
  }

  return (
    <StackScreen actions={person && !isOwn && <SafetyMenu person={person} onBlocked={goBack} />}>
      {body()}
    </StackScreen>
  );
}
