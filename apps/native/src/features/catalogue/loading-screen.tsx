import IconZoomQuestion from "@tabler/icons-react-native/IconZoomQuestion";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";

import { failureCode } from "@/lib/api/failure";
import { EmptyView } from "@/ui/empty-view";
import { QueryView } from "@/ui/query-view";
import { StackScreen } from "@/ui/stack-screen";

interface Props {
  title: string;
  query: UseQueryResult;
}

/** In place of a page whose subject is still loading, or could not be loaded. */
export function LoadingScreen({ title, query }: Props): ReactNode {
  return (
    <StackScreen title={title}>
      {failureCode(query.error) === "MOVIE_NOT_FOUND" ? (
        <EmptyView
          icon={IconZoomQuestion}
          title="Not in the movie database"
          hint="Go back, and search for it by name."
        />
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </StackScreen>
  );
}
