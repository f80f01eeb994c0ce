import IconTrash from "@tabler/icons-react-native/IconTrash";
import { router } from "expo-router";
import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useWishIndex } from "@/features/film/ownership";
import { AddingAsChip, useAddingAs } from "@/features/item/adding-as";
import { CapacityNotice } from "@/features/item/capacity-notice";
import { useProGate } from "@/features/plan/use-pro-gate";
import { StarterNote } from "@/features/search/starter-note";
import { failureMessage } from "@/lib/api/failure-messages";
import { useRemainingCapacity } from "@/lib/collection/hooks";
import { haptic } from "@/lib/haptics";
import { counted, numeral } from "@/lib/locale";
import { useOneAtATime } from "@/lib/one-at-a-time";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { IconButton } from "@/ui/icon-button";
import { Notice } from "@/ui/notice";
import { StackScreen } from "@/ui/stack-screen";
import { fulfilledWish } from "@shelf/rules/ownership";

import { draftOf } from "./entries";
import { clearList, isListed, type KeptList, pastedTextAtom } from "./kept-list";
import { ReviewRows } from "./review-rows";
import type { Matching } from "./use-matching";

function addLabel(chosen: number, remaining: number): string {
  if (chosen === 0) return "Tick the films to add";
  if (remaining === 0) return `Unlock Pro to add ${numeral(chosen)}`;
  return chosen > remaining ? `Add ${remaining} of ${chosen}` : `Add ${counted(chosen, "film")}`;
}

export function ReviewStep({ list, matching }: { list: KeptList; matching: Matching }): ReactNode {
  const { entries } = list;
  const gate = useProGate();
  const remaining = useRemainingCapacity();
  const wishes = useWishIndex();
  const [usual] = useAddingAs();
  const setText = useSetAtom(pastedTextAtom);
  const [addedCount, setAddedCount] = useState(0);
  const chosen = entries.filter((entry) => entry.chosen);
  const unchecked = entries.filter((entry) => entry.group === "unchecked" && !entry.chosen);

  /** What fits goes in at once. Only when nothing fits does the gate open the Paywall. */
  const add = useOneAtATime(async () => {
    const going = remaining === 0 ? chosen : chosen.slice(0, remaining);
    const drafts = going.map((entry) => draftOf(entry, usual));
    setText("");
    const items = await gate.addItems(
      drafts.map((draft) => ({ ...draft, wishId: fulfilledWish(wishes, draft)?.id })),
    );
    // Nothing was stored, so the list is as it was.
    if (!items && going.some(isListed)) return;

    const films = counted(going.length, "film");
    if (!items) showToast(`${films} kept until you unlock Pro`);
    if (going.length === entries.length) {
      if (items) showToast(`Added ${films}`);
      clearList();
      router.dismissTo("/");
    } else if (items) {
      setAddedCount(addedCount + items.length);
      haptic("success");
    }
  });

  async function discard(): Promise<boolean> {
    const confirmed = await askToConfirm({
      title: "Discard this list?",
      message: `${counted(entries.length, "title")} will not be added.`,
      confirmLabel: "Discard",
      destructive: true,
    });
    if (confirmed) clearList();
    return confirmed;
  }

  async function finish(): Promise<void> {
    if (await discard()) router.dismissTo("/");
  }

  return (
    <StackScreen
      title="Review the list"
      fallback="/add"
      actions={<IconButton icon={IconTrash} label="Discard the list" onPress={discard} />}
      footer={
        <>
          <CapacityNotice wanted={chosen.length} />
          {chosen.length === 0 && addedCount > 0 ? (
            <Button variant="secondary" label="Finish without these" onPress={finish} />
          ) : (
            <Button
              label={addLabel(chosen.length, remaining)}
              disabled={chosen.length === 0}
              onPress={add}
            />
          )}
        </>
      }
    >
      <ReviewRows
        key={addedCount}
        list={list}
        top={
          <View className="gap-2 px-4">
            <View className="items-start">
              <AddingAsChip />
            </View>
            {addedCount > 0 && (
              <Notice
                tone="good"
                message={`Added ${counted(addedCount, "film")}`}
                detail={`${counted(entries.length, "title is", "titles are")} kept below.`}
              />
            )}
            {unchecked.length > 0 && (
              <Notice
                tone="amber"
                message={
                  matching.failure
                    ? failureMessage(matching.failure)
                    : `${counted(unchecked.length, "title")} still to match`
                }
                action={{ label: "Retry", onPress: () => matching.match(unchecked) }}
              />
            )}
            {list.fromStarter && <StarterNote />}
          </View>
        }
      />
    </StackScreen>
  );
}
