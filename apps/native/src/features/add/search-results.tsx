import IconCloudOff from "@tabler/icons-react-native/IconCloudOff";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconZoomQuestion from "@tabler/icons-react-native/IconZoomQuestion";
import { type ReactNode, useEffect, useRef } from "react";
import { FlatList, Platform, View } from "react-native";

import { StarterNote } from "@/features/search/starter-note";
import type { Search, SearchResult } from "@/features/search/use-search";
import { failureCode } from "@/lib/api/failure";
import { failureMessage } from "@/lib/api/failure-messages";
import type { Action } from "@/ui/button";
import { EmptyView } from "@/ui/empty-view";
import { ScrollBody } from "@/ui/page";
import { RowsSkeleton } from "@/ui/skeleton";
import { Spinner } from "@/ui/spinner";

interface Props {
  search: Search;
  renderRow: (result: SearchResult) => ReactNode;
  onByHand?: () => void;
  /** Given while the search is narrowed to one kind. */
  onSearchAll?: () => void;
}

function NoResults({ search, onByHand, onSearchAll }: Omit<Props, "renderRow">): ReactNode {
  const { failure, fromStarter, retry } = search;
  const byHand = onByHand && { label: "Add as typed", icon: IconPencil, onPress: onByHand };
  if (!failure) {
    return (
      <EmptyView
        icon={IconZoomQuestion}
        title="Can't find it?"
        hint={
          fromStarter
            ? "Nothing matches. This server is not connected to TMDB, so it searches only a starter catalogue."
            : "Nothing matches. Try fewer words, or its original title."
        }
        action={onSearchAll ? { label: "Search everything", onPress: onSearchAll } : byHand}
      />
    );
  }
  const offline = failureCode(failure) === "offline";
  const again: Action = { label: "Retry", onPress: retry };
  return (
    <EmptyView
      icon={IconCloudOff}
      title={failureMessage(failure)}
      hint={offline ? "The search will run when you're connected again." : undefined}
      action={offline ? byHand : again}
      secondAction={offline ? undefined : byHand}
    />
  );
}

/** Rows are keyed and never recycled, so a press that began on one film cannot end on another. */
export function SearchResults({ search, renderRow, ...actions }: Props): ReactNode {
  const { query, results, busy, hasMore, freezeResults } = search;
  const list = useRef<FlatList<SearchResult>>(null);
  useEffect(() => {
    if (query !== "") list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  if (results.length === 0) {
    if (busy) return <RowsSkeleton rows={4} />;
    return (
      <ScrollBody role="status">
        <NoResults search={search} {...actions} />
      </ScrollBody>
    );
  }
  return (
    <View className="flex-1" onTouchStart={freezeResults} onPointerMove={freezeResults}>
      <FlatList
        ref={list}
        role="group"
        aria-label="Results"
        data={results}
        keyExtractor={({ key }) => key}
        renderItem={({ item }) => <View className="pr-3 pl-4">{renderRow(item)}</View>}
        initialNumToRender={8}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        // A browser would also dismiss it when a new query scrolls the list back to the top.
        keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
        onEndReached={search.loadMore}
        onEndReachedThreshold={1}
        ListHeaderComponent={search.fromStarter ? <StarterNote className="px-4 pb-1" /> : null}
        ListFooterComponent={
          <View className="p-4">
            {hasMore && busy && <Spinner tone="quiet" label="Loading more" />}
          </View>
        }
      />
    </View>
  );
}
