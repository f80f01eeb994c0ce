import { FlashList } from "@shopify/flash-list";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { ClosestNotice, NotFound } from "@/features/item-list/search-notices";
import { SyncNotice } from "@/features/sync/sync-notice";
import { useCollectionReady, useSyncProblem, useWishes } from "@/lib/collection/hooks";
import { useWishSearch } from "@/lib/shelf-search";
import { EmptyView } from "@/ui/empty-view";
import { IconButton } from "@/ui/icon-button";
import { SearchBox } from "@/ui/search-box";
import { RowsSkeleton } from "@/ui/skeleton";
import { TabScreen } from "@/ui/tab-screen";
import type { Wish } from "@shelf/rules/item";
import { searchShelf } from "@shelf/rules/shelf-search/search";

import { WishRow } from "./wish-row";
import { WishSheet } from "./wish-sheet";

function findFilm(): void {
  router.push("/add?for=wish");
}

function newestFirst(one: Wish, other: Wish): number {
  return Date.parse(other.createdAt) - Date.parse(one.createdAt);
}

function NoWishes(): ReactNode {
  const ready = useCollectionReady();
  const problem = useSyncProblem();
  if (!ready && !problem) return <RowsSkeleton />;
  if (!ready) {
    return (
      <EmptyView
        icon={IconHeart}
        title="Your wishlist isn't here yet"
        hint="It will load as soon as the server answers."
      />
    );
  }
  return (
    <EmptyView
      icon={IconHeart}
      title="Your wishlist is empty"
      hint="Keep the films you're hunting for here, ready for the next shop or sale."
      action={{ label: "Add a movie", icon: IconPlus, onPress: findFilm }}
    />
  );
}

function FilledWishlist({
  wishes,
  onEdit,
}: {
  wishes: readonly Wish[];
  onEdit: (wish: Wish) => void;
}): ReactNode {
  const [text, setText] = useState("");
  const search = useWishSearch();
  const { rows, exact, reasonFor } = searchShelf(search, [...wishes].sort(newestFirst), text);
  const findTyped = (): void =>
    router.push({ pathname: "/add", params: { for: "wish", query: text } });

  return (
    <>
      <View className="gap-2 px-4 pb-1">
        <SearchBox label="Search your wishlist" value={text} onChangeText={setText} />
        {!exact && rows.length > 0 && (
          <ClosestNotice list="wishlist" search={search} onSearch={findTyped} />
        )}
      </View>
      <FlashList
        // Each search starts at its top.
        key={text}
        data={rows}
        keyExtractor={({ id }) => id}
        keyboardShouldPersistTaps="handled"
        // A new wish goes on top, and should be seen there.
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item: wish }) => (
          <WishRow wish={wish} reason={reasonFor(wish)} onEdit={onEdit} />
        )}
        ListEmptyComponent={<NotFound list="wishlist" search={search} onSearch={findTyped} />}
      />
    </>
  );
}

export function WishlistScreen(): ReactNode {
  const wishes = useWishes();
  const [editing, setEditing] = useState<Wish>();

  return (
    <TabScreen
      title="Wishlist"
      actions={
        wishes.length > 0 && (
          <IconButton icon={IconPlus} label="Add a movie" variant="primary" onPress={findFilm} />
        )
      }
    >
      <SyncNotice className="mx-4 mb-2" />
      {wishes.length === 0 ? <NoWishes /> : <FilledWishlist wishes={wishes} onEdit={setEditing} />}
      {editing && <WishSheet wish={editing} onClose={() => setEditing(undefined)} />}
    </TabScreen>
  );
}
