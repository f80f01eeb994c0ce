import { FlashList } from "@shopify/flash-list";
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query";
import { type ReactElement, type ReactNode, useState } from "react";
import { RefreshControl, View } from "react-native";

import { palette } from "./palette";
import { QueryView } from "./query-view";
import { Spinner } from "./spinner";

/** The options of an infinite query over one of the server's paged lists. */
export const BY_CURSOR = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: { nextCursor: string | null }): string | undefined =>
    page.nextCursor ?? undefined,
};

interface Props<Page, Row> {
  query: UseInfiniteQueryResult<InfiniteData<Page>>;
  rowsOf: (page: Page) => Row[];
  renderRow: (row: Row) => ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  skeleton?: ReactNode;
  /** For a grid, whose cells each bring 4 points of padding at the sides. */
  columns?: number;
}

const ROWS = { flexGrow: 1, paddingBottom: 16 };
const GRID = { ...ROWS, paddingHorizontal: 12 };

/** A list that loads its next page near the end, and refreshes when pulled. */
export function PagedList<Page, Row extends { id: string }>({
  query,
  rowsOf,
  renderRow,
  empty,
  header,
  skeleton,
  columns,
}: Props<Page, Row>): ReactNode {
  const [pulled, setPulled] = useState(false);

  async function refresh(): Promise<void> {
    setPulled(true);
    await query.refetch();
    setPulled(false);
  }

  function loadMore(): void {
    if (query.hasNextPage && !query.isError) void query.fetchNextPage({ cancelRefetch: false });
  }

  return (
    <QueryView query={query} skeleton={skeleton}>
      {({ pages }) => (
        <FlashList
          // A row that moved between two requests can come on both pages.
          data={[...new Map(pages.flatMap(rowsOf).map((row) => [row.id, row])).values()]}
          keyExtractor={({ id }) => id}
          renderItem={({ item }) => renderRow(item)}
          numColumns={columns}
          contentContainerStyle={columns ? GRID : ROWS}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={loadMore}
          onEndReachedThreshold={1}
          refreshControl={
            <RefreshControl refreshing={pulled} onRefresh={refresh} tintColor={palette.quiet} />
          }
          ListHeaderComponent={header}
          ListEmptyComponent={empty}
          ListFooterComponent={
            query.isFetchingNextPage ? (
              <View className="items-center p-4">
                <Spinner tone="quiet" label="Loading more" />
              </View>
            ) : null
          }
        />
      )}
    </QueryView>
  );
}
