import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { Button } from "@/ui/button";
import { ScrollBody } from "@/ui/page";
import { availableData, QueryView } from "@/ui/query-view";
import { StackScreen } from "@/ui/stack-screen";

import { ReleaseReport } from "./release-report";
import { ReverifyButton } from "./reverify-button";
import { useRelease } from "./use-release";

export function ReleaseScreen(): ReactNode {
  const query = useRelease(useLocalSearchParams<{ id: string }>().id);
  const shown = availableData(query);
  return (
    <StackScreen title="Release" footer={shown && <ReverifyButton release={shown} />}>
      <QueryView query={query}>
        {(release) => (
          <ScrollBody>
            <ReleaseReport release={release} />
            <Button
              variant="plain"
              label="Wrong film?"
              onPress={() =>
                router.push({ pathname: "/release/new", params: { barcode: release.barcode } })
              }
            />
          </ScrollBody>
        )}
      </QueryView>
    </StackScreen>
  );
}
