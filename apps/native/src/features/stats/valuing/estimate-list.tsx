import { type ReactElement, type ReactNode, useRef, useState } from "react";
import { FlatList, type TextInput, View } from "react-native";

import { Selectable, SelectButton } from "@/features/item-list/selectable";
import { typedAmount } from "@/lib/locale";
import { Text } from "@/ui/text";
import { useUnsavedGuard } from "@/ui/unsaved-guard";
import type { Item } from "@shelf/rules/item";
import { byTitle } from "@shelf/rules/statistics/order";

import { EstimateRow } from "./estimate-row";

/** Items with no value at all, then those that go by their price, each in shelf order. */
function idsToEstimate(items: readonly Item[]): string[] {
  return items
    .filter((item) => item.estimatedValue === null)
    .sort(
      (a, b) =>
        Number(a.purchasePrice !== null) - Number(b.purchasePrice !== null) || byTitle(a, b),
    )
    .map(({ id }) => id);
}

interface Props {
  items: readonly Item[];
  header: ReactElement;
  empty: ReactElement;
}

export function EstimateList({ items, header, empty }: Props): ReactNode {
  // Fixed on arrival, so that a row stays under the finger once it has its value.
  const [ids] = useState(() => idsToEstimate(items));
  const [typed, setTyped] = useState<Record<string, string | undefined>>({});
  const inputs = useRef(new Map<string, TextInput | null>());
  const list = useRef<FlatList<Item>>(null);

  const byId = new Map(items.map((item) => [item.id, item]));
  const rows = ids.flatMap((id) => byId.get(id) ?? []);
  useUnsavedGuard(
    rows.some(({ id, currency }) => typed[id] && typedAmount(typed[id], currency).problem),
  );
  const firstPriced = rows.findIndex((item) => item.purchasePrice !== null);

  function moveOn({ id }: Item, index: number): void {
    const next = inputs.current.get(rows[index + 1]?.id ?? "");
    if (!next) return inputs.current.get(id)?.blur();
    next.focus();
    list.current?.scrollToIndex({ index });
  }

  // Not FlashList: recycling a row would hand the focused field to another item.
  return (
    <Selectable shownIds={() => new Set(rows.map(({ id }) => id))}>
      <FlatList
        ref={list}
        data={rows}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        removeClippedSubviews={false}
        ListHeaderComponent={header}
        ListEmptyComponent={empty}
        // A row that is not measured yet is still scrolled to by its field taking the focus.
        onScrollToIndexFailed={() => undefined}
        renderItem={({ item, index }) => (
          <>
            {(index === 0 || index === firstPriced) && (
              <View className="mt-1 min-h-11 flex-row items-center justify-between pr-0.5 pl-4">
                <Text role="heading" aria-level={2} variant="overline">
                  {index === firstPriced ? "Counted at the price paid" : "One by one"}
                </Text>
                {index === 0 && <SelectButton />}
              </View>
            )}
            <EstimateRow
              ref={(input) => void inputs.current.set(item.id, input)}
              item={item}
              typed={typed[item.id]}
              onType={(text) => setTyped((before) => ({ ...before, [item.id]: text }))}
              onNext={() => moveOn(item, index)}
            />
          </>
        )}
      />
    </Selectable>
  );
}
