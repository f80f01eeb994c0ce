import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactElement, type ReactNode, useEffect, useRef } from "react";
import { useWindowDimensions, View } from "react-native";

import { useFrozenWhileHidden } from "@/lib/frozen-while-hidden";
import { GUTTER, usePageWidth } from "@/ui/page";
import { SkeletonBlock, Skeleton } from "@/ui/skeleton";
import { LARGEST_TEXT_SCALE } from "@/ui/text";
import type { Item } from "@shelf/rules/item";

import { BounceCover, PlaceholderGrid } from "./placeholder-grid";
import { ROW_COVER_WIDTH, ShelfRow, ShelfTile } from "./shelf-entries";
import { layoutAtom } from "./view-settings";

const GAP = 10;
const WIDEST_TILE = 150;

/** More rows than the tallest screen shows, so that they hide all of the placeholders. */
const LONG_LIST_ROWS = 20;

function useGrid(): { columns: number; tileWidth: number } {
  const available = usePageWidth() - 2 * GUTTER + GAP;
  const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
  const columns = Math.max(2, Math.ceil(available / (WIDEST_TILE * textScale)));
  // An even width gives a cover a whole height, so no placeholder shows between two rows.
  return { columns, tileWidth: 2 * Math.floor((available / columns - GAP) / 2) };
}

interface Props {
  items: readonly Item[];
  /** When this changes, the list returns to its top. */
  arrangement: string;
  header: ReactElement;
  empty: ReactElement;
}

export function ShelfList({ items, arrangement, header, empty }: Props): ReactNode {
  const grid = useAtomValue(layoutAtom) === "grid";
  const { columns, tileWidth } = useGrid();
  const list = useRef<FlashListRef<Item[]>>(null);
  useScrollToTop(list);

  const arranged = useRef(arrangement);
  useEffect(() => {
    if (arranged.current !== arrangement)
      list.current?.scrollToOffset({ offset: 0, animated: false });
    arranged.current = arrangement;
  }, [arrangement]);

  // The list lays out every entry that it is given, so it gets whole rows: a third as many.
  // A new width starts a new list, which in a hidden browser screen would draw every row.
  const perRow = useFrozenWhileHidden(grid ? columns : 1);
  const rows = Array.from({ length: Math.ceil(items.length / perRow) }, (_, row) =>
    items.slice(row * perRow, (row + 1) * perRow),
  );

  return (
    <View className="flex-1">
      {rows.length > LONG_LIST_ROWS && (
        <PlaceholderGrid columns={perRow} width={grid ? tileWidth : ROW_COVER_WIDTH} />
      )}
      <FlashList
        key={perRow}
        ref={list}
        data={rows}
        // The phones' default. A browser's is twice that, and every filter redraws it all.
        drawDistance={250}
        renderItem={({ item: row }) => (
          <View
            className={grid ? "flex-row bg-page px-4 pb-4" : "flex-row bg-page px-4 pb-3"}
            style={{ gap: GAP }}
          >
            {row.map((item, column) =>
              grid ? (
                <ShelfTile key={column} item={item} width={tileWidth} />
              ) : (
                <ShelfRow key={column} item={item} />
              ),
            )}
          </View>
        )}
        ListHeaderComponent={
          <View className="bg-page">
            <BounceCover end="top" />
            {header}
          </View>
        }
        ListFooterComponent={<BounceCover end="bottom" />}
        ListEmptyComponent={empty}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode={process.env.EXPO_OS === "web" ? "none" : "on-drag"}
        keyboardShouldPersistTaps="handled"
      />
    </View>
  );
}

export function ShelfSkeleton(): ReactNode {
  const { columns, tileWidth } = useGrid();
  return (
    <Skeleton className="flex-row flex-wrap gap-x-2.5 gap-y-4">
      {Array.from({ length: columns * 2 }, (_, tile) => (
        <View key={tile} className="gap-2">
          <SkeletonBlock style={{ width: tileWidth, height: tileWidth * 1.5 }} />
          <SkeletonBlock className="h-3.5 w-3/4" />
          <SkeletonBlock className="h-3.5 w-1/2" />
        </View>
      ))}
    </Skeleton>
  );
}
