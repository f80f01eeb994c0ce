import { FlashList } from "@shopify/flash-list";
import IconCrown from "@tabler/icons-react-native/IconCrown";
import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { useProGate } from "@/features/plan/use-pro-gate";
import { useRemainingCapacity } from "@/lib/collection/hooks";
import { numeral } from "@/lib/locale";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Segmented } from "@/ui/choice";
import { ProgressBar } from "@/ui/progress-bar";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import type { ImportRow } from "@shelf/api/schemas/imports";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import { MatchingProgress } from "../matching-progress";
import { OpenedImport, type StepProps } from "../opened-import";
import { RowLine } from "./row-line";
import { addRows } from "./save";
import { type Fitting, useFitting } from "./use-fitting";
import { type Review, useReview } from "./use-review";

function LimitHeader({ rows, room, ways, way, setWay }: Fitting): ReactNode {
  return (
    <View className="gap-3 px-4 pt-2 pb-3">
      <Text role="heading" aria-level={2} variant="display">
        {room === 0
          ? "Your free shelf is full"
          : `Room for ${numeral(room)} of ${numeral(rows.length)}`}
      </Text>
      <ProgressBar label="Items that fit" value={room} max={rows.length} className="h-1.5" />
      <Text tone="quiet">
        The free shelf holds {FREE_ITEM_LIMIT}. What does not fit waits on this device, and is added
        when you unlock Pro.
      </Text>
      {room > 0 && (
        <Segmented label="Which to add now" options={ways} value={way} onChange={setWay} />
      )}
    </View>
  );
}

function fittingLabel(now: number, room: number, all: number): string {
  if (room === 0) return `Keep all ${numeral(all)} waiting`;
  return now === 0 ? `Tick up to ${room}` : `Add ${now} now, keep ${numeral(all - now)} waiting`;
}

function LimitFooter({ review, now, room }: Fitting & { review: Review }): ReactNode {
  const { isPro, openPaywall } = useProGate();
  const { mutate, isPending } = useMutation({
    mutationFn: (rows?: ImportRow[]) => addRows(review, rows),
  });
  const [wantsAll, setWantsAll] = useState(false);
  const isUnlocked = useIsFocused() && wantsAll && isPro;
  useEffect(() => {
    if (isUnlocked) mutate(undefined);
  }, [isUnlocked, mutate]);

  const all = numeral(review.items.length);
  if (isPro)
    return <Button label={`Add all ${all}`} busy={isPending} onPress={() => mutate(undefined)} />;
  return (
    <>
      <Button
        icon={IconCrown}
        label={`Unlock Pro and add all ${all}`}
        disabled={isPending}
        onPress={() => {
          setWantsAll(true);
          openPaywall("import");
        }}
      />
      <Button
        variant="secondary"
        label={fittingLabel(now.size, room, review.items.length)}
        disabled={now.size === 0 && room > 0}
        busy={isPending}
        onPress={() => mutate([...now])}
      />
    </>
  );
}

function LimitStep({ file, error }: StepProps): ReactNode {
  const review = useReview(file);
  const fitting = useFitting(review, Math.min(useRemainingCapacity(), review.items.length));
  const { rows, room, now, toggle } = fitting;

  function onToggle(row: ImportRow): void {
    if (now.has(row) || now.size < room) toggle(row);
    else showToast("No place is left for it", { tone: "error" });
  }

  return (
    <StackScreen
      title="What to add"
      fallback={`/import/${file.id}/review`}
      footer={
        file.nextCursor === null ? (
          <LimitFooter review={review} {...fitting} />
        ) : (
          <MatchingProgress file={file} error={error} />
        )
      }
    >
      <FlashList
        data={rows}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={<LimitHeader {...fitting} />}
        renderItem={({ item: row }) => (
          <RowLine
            row={row}
            picked={review.choices.picks[row.id]}
            ticked={now.has(row)}
            onToggle={() => onToggle(row)}
          />
        )}
      />
    </StackScreen>
  );
}

/** A free account's choice, when its import does not fit. */
export function LimitScreen(): ReactNode {
  return <OpenedImport open={LimitStep} />;
}
