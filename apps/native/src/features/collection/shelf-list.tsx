import type { FlashListRef } from "@shopify/flash-list";
import { useScrollToTop } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef } from "react";
import { useWindowDimensions, View } from "react-native";

import { ItemList } from "@/features/item-list/item-list";
import { GUTTER, usePageWidth } from "@/ui/page";
import { SkeletonBlock, Skeleton } from "@/ui/skeleton";
import { LARGEST_TEXT_SCALE, Text } from "@/ui/text";
import { MONEY_SORTS, type SortField } from "@shelf/rules/browse";
import type { Item } from "@shelf/rules/item";
import { itemPrice } from "@shelf/rules/statistics/amounts";

import { LetterRail } from "./letter-rail";
import { BounceCover, PlaceholderGrid } from "./placeholder-grid";
import { ROW_COVER_WIDTH, ShelfLine, ShelfTile } from "./shelf-entries";
import { type ShelfRow, shelfRows } from "./shelf-rows";
import { SlidingHeader, useSlidingHeader } from "./sliding-header";
import { useJumpToRow } from "./use-jump-to-row";
import { layoutAtom } from "./view-settings";

const GAP = 10;
const WIDEST_TILE = 150;
/** The height of the three lines under a cover. */
const CAPTION = { text: 52, spacing: 34 };

/** More rows than the tallest screen shows, so that they hide all of the placeholders. */
const LONG_LIST_ROWS = 20;

function useGrid(): { columns: number; tileWidth: number; tallestRow: number } {
  const available = usePageWidth() - 2 * GUTTER + GAP;
  const textScale = Math.min(useWindowDimensions().fontScale, LARGEST_TEXT_SCALE);
  const columns = Math.max(2, Math.ceil(available / (WIDEST_TILE * textScale)));
  // An even width gives a cover a whole height, so no placeholder shows between two rows.
  const tileWidth = 2 * Math.floor((available / columns - GAP) / 2);
  const tallestRow = 1.5 * tileWidth + CAPTION.spacing + Math.ceil(CAPTION.text * textScale);
  return { columns, tileWidth, tallestRow };
}

interface Props {
  items: readonly Item[];
  /** Null for search results, which have no headings. */
  sortedBy: SortField | null;
  reasonFor?: (item: Item) => string;
  /** When this changes, the list returns to its top. */
  arrangement: string;
  /** These give way as the list scrolls down. */
  tools: ReactNode;
  header: ReactNode;
  status: ReactNode;
  empty: ReactElement;
}

const isHeading = (row: ShelfRow): row is string => typeof row === "string";

export function ShelfList({
  items,
  sortedBy,
  reasonFor,
  arrangement,
  tools,
  header,
  status,
  empty,
}: Props): ReactNode {
  const grid = useAtomValue(layoutAtom) === "grid";
  const { columns, tileWidth, tallestRow } = useGrid();
  const sliding = useSlidingHeader();
  const list = useRef<FlashListRef<ShelfRow>>(null);
  const jumpToRow = useJumpToRow(list, sliding.height);
  useScrollToTop(list);

  const arranged = useRef(`${arrangement}${grid}`);
  useEffect(() => {
    if (arranged.current === `${arrangement}${grid}`) return;
    arranged.current = `${arrangement}${grid}`;
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [arrangement, grid]);

  const perRow = grid ? columns : 1;
  const rows = useMemo(() => shelfRows(items, sortedBy, perRow), [items, sortedBy, perRow]);
  const letters = sortedBy === "title" ? rows.filter(isHeading) : [];
  // A jump to a letter lands in the right place only if the rows that it skips are of one height.
  const rowHeight = grid && letters.length > 0 ? tallestRow : undefined;
  const amountOf = (sortedBy && MONEY_SORTS[sortedBy]) ?? (grid ? null : itemPrice);
  const Entry = grid ? ShelfTile : ShelfLine;

  function renderRow(row: ShelfRow): ReactElement {
    if (isHeading(row)) {
      return (
        <Text role="heading" aria-level={2} variant="heading" className="bg-page px-4 pt-1 pb-3">
          {row}
        </Text>
      );
    }
    return (
      <View
        className={grid ? "flex-row bg-page px-4 pb-4" : "flex-row bg-page px-4 pb-3"}
        style={{ gap: GAP, height: rowHeight }}
      >
        {row.map((item, column) => (
          <Entry
            key={column}
            item={item}
            width={tileWidth}
            amount={amountOf?.(item) ?? null}
            reason={reasonFor?.(item) ?? ""}
          />
        ))}
      </View>
    );
  }

  return (
    <View className="flex-1 overflow-hidden">
      <SlidingHeader {...sliding}>{tools}</SlidingHeader>
      {rows.length > LONG_LIST_ROWS && (
        <PlaceholderGrid columns={perRow} width={grid ? tileWidth : ROW_COVER_WIDTH} />
      )}
      <ItemList
        ref={list}
        rows={rows}
        itemOf={(row) => (isHeading(row) ? [] : row)}
        getItemType={(row) => (isHeading(row) ? "heading" : perRow)}
        renderRow={renderRow}
        onScroll={sliding.onScroll}
        // Each keystroke of a search redraws the top of the list, so nothing out of sight is drawn there.
        drawDistance={sliding.atTop ? 0 : undefined}
        header={
          <View style={{ paddingTop: sliding.height }}>
            <BounceCover end="top" />
            {header}
          </View>
        }
        status={status}
        empty={empty}
        ListFooterComponent={<BounceCover end="bottom" />}
        overlay={
          letters.length > 1 && (
            <LetterRail letters={letters} onPick={(letter) => jumpToRow(rows.indexOf(letter))} />
          )
        }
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
