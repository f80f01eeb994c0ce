import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { FlatList, type TextInput, View } from "react-native";

import { useCollectionReady, useItems } from "@/lib/collection/hooks";
import { numeral, typedAmount } from "@/lib/locale";
import { goBack } from "@/lib/navigation";
import { Button } from "@/ui/button";
import { EmptyView } from "@/ui/empty-view";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { useUnsavedGuard } from "@/ui/unsaved-guard";
import type { Item } from "@shelf/rules/item";
import { titleSortKey } from "@shelf/rules/title-key";

import { EstimateRow } from "./estimate-row";
import { StillLoading } from "./still-loading";

/** Items with no value at all, then those that go by their price, each in shelf order. */
function idsToEstimate(items: readonly Item[]): string[] {
  return items
    .filter((item) => item.estimatedValue === null)
    .map(({ id, title, purchasePrice }) => ({
      id,
      order: `${Number(purchasePrice !== null)} ${titleSortKey(title)}`,
    }))
    .sort((a, b) => (a.order < b.order ? -1 : Number(a.order > b.order)))
    .map(({ id }) => id);
}

export function MissingValuesScreen(): ReactNode {
  const { currency, format } = useLocalSearchParams<{ currency?: string; format?: string }>();
  const ready = useCollectionReady();
  const items = useItems().filter(
    (item) =>
      item.currency === (currency ?? item.currency) && item.format === (format ?? item.format),
  );
  const valued = items.filter((item) => (item.estimatedValue ?? item.purchasePrice) !== null);
  return (
    <StackScreen
      title="Add values"
      fallback="/stats"
      footer={
        ready && (
          <View className="flex-row items-center gap-3">
            <Text variant="label" className="flex-1">
              {numeral(valued.length)} of {numeral(items.length)} valued
            </Text>
            <Button label="Done" className="min-w-28" onPress={() => goBack("/stats")} />
          </View>
        )
      }
    >
      {ready ? <Estimates items={items} /> : <StillLoading />}
    </StackScreen>
  );
}

function Estimates({ items }: { items: readonly Item[] }): ReactNode {
  // Fixed on arrival, so that a row stays under the finger once it has its value.
  const [ids] = useState(() => idsToEstimate(items));
  const [typed, setTyped] = useState<Record<string, string>>({});
  const inputs = useRef(new Map<string, TextInput | null>());
  const list = useRef<FlatList<Item>>(null);

  const byId = new Map(items.map((item) => [item.id, item]));
  const rows = ids.flatMap((id) => byId.get(id) ?? []);
  useUnsavedGuard(
    rows.some(({ id, currency }) => typedAmount(typed[id] ?? "", currency).problem !== undefined),
  );
  const firstPriced = rows.findIndex((item) => item.purchasePrice !== null);
  if (rows.length === 0) {
    return (
      <EmptyView
        icon={IconCircleCheck}
        title="Every item has an estimate"
        hint="To change one, open the item and edit it."
      />
    );
  }

  function moveOn({ id }: Item, index: number): void {
    const next = inputs.current.get(rows[index + 1]?.id ?? "");
    if (!next) return inputs.current.get(id)?.blur();
    next.focus();
    list.current?.scrollToIndex({ index });
  }

  // Not FlashList: recycling a row would hand the focused field to another item.
  return (
    <FlatList
      ref={list}
      data={rows}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      removeClippedSubviews={false}
      // A row that is not measured yet is still scrolled to by its field taking the focus.
      onScrollToIndexFailed={() => undefined}
      renderItem={({ item, index }) => (
        <>
          {(index === 0 || index === firstPriced) && (
            <Text role="heading" aria-level={2} variant="overline" className="px-4 pt-4 pb-2">
              {index === firstPriced ? "Counted at the price paid" : "No value yet"}
            </Text>
          )}
          <EstimateRow
            ref={(input) => void inputs.current.set(item.id, input)}
            item={item}
            typed={typed[item.id]}
            autoFocus={index === 0 && Object.keys(typed).length === 0}
            onType={(text) => setTyped({ ...typed, [item.id]: text })}
            onNext={() => moveOn(item, index)}
          />
        </>
      )}
    />
  );
}
