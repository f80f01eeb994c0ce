import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useRemainingCapacity } from "@/lib/collection/hooks";
import { counted, numeral } from "@/lib/locale";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";

import { choose } from "../choices";
import { itemsAndWishes } from "../import-words";
import { isMatched } from "./drafts";
import { addRows, saveMatches } from "./save";
import type { Review } from "./use-review";

/** "1,750 matched · 40 as typed · 10 left out". */
function tally({ items, wishes, choices: { picks } }: Review, total: number): string {
  const ticked = [...items, ...wishes];
  const matched = ticked.filter((row) => isMatched(row, picks[row.id])).length;
  return Object.entries({
    matched,
    "as typed": ticked.length - matched,
    "left out": total - ticked.length,
  })
    .flatMap(([words, count]) => (count > 0 ? `${numeral(count)} ${words}` : []))
    .join(" · ");
}

function AddButton({ review }: { review: Review }): ReactNode {
  const { items, wishes, importId } = review;
  const adding = useMutation({ mutationFn: () => addRows(review) });
  const fits = items.length <= useRemainingCapacity();
  const isEmpty = items.length + wishes.length === 0;
  return (
    <Button
      label={isEmpty ? "Nothing to add" : `Add ${itemsAndWishes(items.length, wishes.length)}`}
      className="grow"
      disabled={isEmpty}
      busy={adding.isPending}
      onPress={fits ? adding.mutate : () => router.push(`/import/${importId}/limit`)}
    />
  );
}

function SaveMatchesButton({ review }: { review: Review }): ReactNode {
  const count = review.items.length + review.wishes.length;
  const matches = counted(count, "match", "matches");
  const { mutate, isPending } = useMutation({ mutationFn: saveMatches });

  function onSuccess(isSaved: boolean): void {
    if (!isSaved) return;
    if (count > 0) showToast(`Saved ${matches}`);
    goBack("/import");
  }
  return (
    <Button
      label={count > 0 ? `Save ${matches}` : "Done"}
      className="grow"
      busy={isPending}
      onPress={() => mutate(review, { onSuccess })}
    />
  );
}

interface Props {
  review: Review;
  total: number;
  /** Given while the rows that are not sure are in view. */
  onRestKept?: () => void;
}

export function ReviewFooter({ review, total, onRestKept }: Props): ReactNode {
  const { importId, isRematch, groups, choices } = review;
  const undecided = choices.restAsTyped
    ? 0
    : groups.unsure.filter(({ id }) => !(id in choices.ticks)).length;
  return (
    <>
      {!isRematch && (
        <Text role="status" variant="caption" className="text-center">
          {tally(review, total)}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        {onRestKept && undecided > 0 && (
          <Button
            variant="secondary"
            label={`Keep ${numeral(undecided)} as typed`}
            className="grow"
            onPress={() => {
              choose(importId, { restAsTyped: true });
              onRestKept();
            }}
          />
        )}
        {isRematch ? <SaveMatchesButton review={review} /> : <AddButton review={review} />}
      </View>
    </>
  );
}
