import IconUsers from "@tabler/icons-react-native/IconUsers";
import IconUserSearch from "@tabler/icons-react-native/IconUserSearch";
import { useInfiniteQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { api, unwrap } from "@/lib/api/client";
import { useQueryKey } from "@/lib/queries";
import { EmptyView } from "@/ui/empty-view";
import { IconButton } from "@/ui/icon-button";
import { BY_CURSOR, PagedList } from "@/ui/paged-list";
import { TabScreen } from "@/ui/tab-screen";

import { EventRow } from "./event-row";

const FIND = {
  label: "Find collectors",
  icon: IconUserSearch,
  onPress: () => router.push("/collectors"),
};

export function ActivityScreen(): ReactNode {
  const feed = useInfiniteQuery({
    ...useQueryKey("feed"),
    queryFn: ({ pageParam: cursor }) => unwrap(api.GET("/feed", { params: { query: { cursor } } })),
    ...BY_CURSOR,
  });

  return (
    <TabScreen title="Activity" actions={<IconButton {...FIND} />}>
      <PagedList
        query={feed}
        rowsOf={(page) => page.events}
        renderRow={(event) => <EventRow event={event} />}
        empty={
          <EmptyView
            icon={IconUsers}
            title="No activity yet"
            hint="Follow other collectors to see what they add and list."
            action={FIND}
          />
        }
      />
    </TabScreen>
  );
}
