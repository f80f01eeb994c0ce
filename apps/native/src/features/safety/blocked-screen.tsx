import IconBan from "@tabler/icons-react-native/IconBan";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { api, unwrap } from "@/lib/api/client";
import { useQueryKey } from "@/lib/queries";
import { Avatar } from "@/ui/avatar";
import { Button } from "@/ui/button";
import { EmptyView } from "@/ui/empty-view";
import { ScrollBody } from "@/ui/page";
import { FailureNotice, QueryView } from "@/ui/query-view";
import { RowGroup } from "@/ui/rows";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import type { CollectorCard } from "@shelf/api/schemas/common";

import { useBlock } from "./use-block";

function BlockedRow({ person }: { person: CollectorCard }): ReactNode {
  const blocking = useBlock(person);
  return (
    <View className="gap-2 px-4 py-3">
      <View className="flex-row items-center gap-3">
        <Avatar person={person} />
        <Text variant="row" className="flex-1">
          {person.displayName}
        </Text>
        <Button
          small
          variant="secondary"
          label="Unblock"
          aria-label={`Unblock ${person.displayName}`}
          busy={blocking.isPending}
          onPress={() => blocking.mutate(false)}
        />
      </View>
      <FailureNotice error={blocking.error} />
    </View>
  );
}

export function BlockedScreen(): ReactNode {
  const query = useQuery({
    ...useQueryKey("people", "blocked"),
    queryFn: ({ signal }) => unwrap(api.GET("/blocks", { signal })),
  });
  return (
    <StackScreen title="Blocked collectors" fallback="/settings">
      <QueryView query={query} skeleton={<RowsSkeleton round rows={3} />}>
        {({ blocked }) =>
          blocked.length === 0 ? (
            <EmptyView
              icon={IconBan}
              title="No one is blocked"
              hint="You can block a collector from their profile, a listing or a chat."
            />
          ) : (
            <ScrollBody>
              <RowGroup>
                {blocked.map((person) => (
                  <BlockedRow key={person.id} person={person} />
                ))}
              </RowGroup>
            </ScrollBody>
          )
        }
      </QueryView>
    </StackScreen>
  );
}
