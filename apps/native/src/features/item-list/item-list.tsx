import { FlashList, type FlashListProps, type FlashListRef } from "@shopify/flash-list";
import type { ReactElement, ReactNode, Ref } from "react";
import { View } from "react-native";

import { counted } from "@/lib/locale";
import { Text } from "@/ui/text";
import type { Item } from "@shelf/rules/item";

import { Selectable, SelectButton } from "./selectable";

type ListProps<Row> = Pick<
  FlashListProps<Row>,
  "drawDistance" | "getItemType" | "onScroll" | "ListFooterComponent"
>;

interface Props<Row> extends ListProps<Row> {
  rows: readonly Row[];
  /** The item that a row shows, or all of them: none for a heading, several in a grid. */
  itemOf: (row: Row) => Item | readonly Item[];
  /** Draws each item inside an `ItemTappable`, as `ItemLine` does. */
  renderRow: (row: Row) => ReactElement;
  header?: ReactNode;
  /** What stands beside Select, under the header. Unless given, the number of items. */
  status?: ReactNode;
  empty?: ReactElement;
  /** Drawn over the list, and clear of the selection's bar. */
  overlay?: ReactNode;
  ref?: Ref<FlashListRef<Row>>;
}

/** A list of the collector's own items, in which many can be selected and changed at once. */
export function ItemList<Row>({
  rows,
  itemOf,
  renderRow,
  header,
  status,
  empty,
  overlay,
  ...list
}: Props<Row>): ReactNode {
  const shownIds = (): Set<string> => new Set(rows.flatMap(itemOf).map(({ id }) => id));

  return (
    <Selectable shownIds={shownIds}>
      <FlashList
        {...list}
        data={rows}
        renderItem={({ item: row }) => renderRow(row)}
        ListHeaderComponent={
          <View className="bg-page">
            {header}
            <View className="min-h-11 flex-row items-center py-1 pr-0.5 pl-4">
              <View className="flex-1">
                {status ?? <Text tone="quiet">{counted(shownIds().size, "item")}</Text>}
              </View>
              {rows.length > 0 && <SelectButton />}
            </View>
          </View>
        }
        ListEmptyComponent={empty}
        // The phones' default. A browser's is twice that.
        drawDistance={list.drawDistance ?? 250}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode={process.env.EXPO_OS === "web" ? "none" : "on-drag"}
        keyboardShouldPersistTaps="handled"
      />
      {overlay}
    </Selectable>
  );
}
