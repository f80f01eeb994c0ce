import { FlashList } from "@shopify/flash-list";
import IconDisc from "@tabler/icons-react-native/IconDisc";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useCollectionReady, useItem, useItems, useSyncProblem } from "@/lib/collection/hooks";
import { useItemSearch } from "@/lib/shelf-search";
import { EmptyView } from "@/ui/empty-view";
import { spokenItem } from "@/ui/item-badges";
import { SearchBox } from "@/ui/search-box";
import { RowsSkeleton } from "@/ui/skeleton";
import { StackScreen } from "@/ui/stack-screen";
import { Tappable } from "@/ui/tappable";
import { sortShelf } from "@shelf/rules/browse";
import { searchShelf } from "@shelf/rules/shelf-search/search";

import { ItemSummary } from "./item-summary";
import { ListingForm } from "./listing-form";

function NothingToList({ searching }: { searching: boolean }): ReactNode {
  const ready = useCollectionReady();
  const problem = useSyncProblem();
  if (!ready && !problem) return <RowsSkeleton />;
  if (!ready)
    return (
      <EmptyView
        icon={IconDisc}
        title="Your shelf isn't here yet"
        hint="It will load as soon as the server answers."
      />
    );
  return (
    <EmptyView
      icon={IconDisc}
      title={searching ? "No unlisted item matches" : "Nothing to list"}
      hint="A listing starts from an item on your shelf."
      action={{ label: "Add a movie", onPress: () => router.push("/add") }}
    />
  );
}

function ItemChooser(): ReactNode {
  const [text, setText] = useState("");
  const search = useItemSearch();
  const unlisted = useItems().filter(({ listingId }) => listingId === null);
  const sorted = sortShelf(unlisted, { by: "title", descending: false });
  return (
    <StackScreen title="Choose an item" leave="close" fallback="/marketplace">
      <View className="px-4 pb-2">
        <SearchBox label="Search your shelf" value={text} onChangeText={setText} />
      </View>
      <FlashList
        data={searchShelf(search, sorted, text).rows}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        ListEmptyComponent={<NothingToList searching={unlisted.length > 0} />}
        renderItem={({ item }) => (
          <Tappable
            aria-label={spokenItem(item)}
            className="flex-row px-4 py-2"
            onPress={() => router.setParams({ item: item.id })}
          >
            <ItemSummary item={item} />
          </Tappable>
        )}
      />
    </StackScreen>
  );
}

export function NewListingScreen(): ReactNode {
  const item = useItem(useLocalSearchParams<{ item?: string }>().item);
  return item ? <ListingForm key={item.id} item={item} /> : <ItemChooser />;
}
