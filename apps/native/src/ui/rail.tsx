import type { ReactNode } from "react";
import { FlatList, type FlatListProps } from "react-native";

/** A list that scrolls sideways, from edge to edge of a screen that has a gutter. */
export function Rail<Entry>(props: FlatListProps<Entry>): ReactNode {
  return (
    <FlatList
      horizontal
      initialNumToRender={6}
      showsHorizontalScrollIndicator={false}
      className="-mx-4 grow-0"
      contentContainerClassName="gap-3 px-4"
      {...props}
    />
  );
}
