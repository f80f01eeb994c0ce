import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { QueryView } from "@/ui/query-view";
import { StackScreen } from "@/ui/stack-screen";

/** In place of a page whose subject is still loading, or could not be loaded. */
export function LoadingScreen({
  title,
  query,
}: {
  title: string;
  query: UseQueryResult;
}): ReactNode {
  return (
    <StackScreen title={title}>
      <QueryView query={query}>{() => null}</QueryView>
    </StackScreen>
  );
}
