import { FlashList } from "@shopify/flash-list";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { howToMakeRoom } from "@/features/plan/plan-words";
import { WishSheet } from "@/features/wishlist/wish-sheet";
import { discardUnsaved, retryUnsaved } from "@/lib/collection/actions";
import { waitsForPro } from "@/lib/collection/engine/operation";
import type { Unsaved } from "@/lib/collection/engine/view";
import {
  useItemCount,
  useRemainingCapacity,
  useUnsaved,
  useWaitingCount,
} from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { EmptyView } from "@/ui/empty-view";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import type { Wish } from "@shelf/rules/item";

import { UnsavedCard } from "./unsaved-card";

const idsOf = (entries: readonly Unsaved[]): string[] => entries.map(({ row }) => row.id);

function openPaywall(): void {
  router.push("/paywall?reason=limit");
}

async function retry(entries: readonly Unsaved[]): Promise<void> {
  const { outcome } = await retryUnsaved(idsOf(entries));
  if (outcome === "at-limit") openPaywall();
}

async function discard(entries: readonly Unsaved[], what: string): Promise<void> {
  const sure = await askToConfirm({
    title: `Discard ${what}?`,
    message: "The server doesn't have what you typed, so it will be gone for good.",
    confirmLabel: "Discard",
    destructive: true,
  });
  if (sure) discardUnsaved(idsOf(entries));
}

function AllAtOnce({
  unsaved,
  needsPro,
}: {
  unsaved: readonly Unsaved[];
  needsPro: boolean;
}): ReactNode {
  const retrying = useMutation({ mutationFn: retry, networkMode: "always" });
  return (
    <>
      {needsPro ? (
        <Button label="Unlock Pro to save" onPress={openPaywall} />
      ) : (
        <Button
          label="Retry all"
          busy={retrying.isPending}
          onPress={() => retrying.mutate(unsaved)}
        />
      )}
      {unsaved.length > 1 && (
        <Button
          small
          variant="plain"
          label="Discard all"
          onPress={() => discard(unsaved, counted(unsaved.length, "change"))}
        />
      )}
    </>
  );
}

export function NotSavedScreen(): ReactNode {
  const unsaved = useUnsaved();
  const waiting = useWaitingCount();
  const needsPro = useRemainingCapacity() === 0 && unsaved.length > 0 && unsaved.every(waitsForPro);
  const count = useItemCount();
  const [wish, setWish] = useState<Wish>();

  function edit(entry: Unsaved): void {
    if (entry.list === "wishes") setWish(entry.row);
    else router.push(`/item/${entry.row.id}/edit`);
  }

  return (
    <StackScreen
      title="Not saved"
      footer={(needsPro || unsaved.length > 1) && <AllAtOnce {...{ unsaved, needsPro }} />}
    >
      {unsaved.length === 0 ? (
        <EmptyView
          icon={IconCircleCheck}
          title={waiting > 0 ? "Nothing needs you" : "Everything is saved"}
          hint={waiting > 0 ? `${counted(waiting, "change")} waiting to sync.` : undefined}
          action={{ label: "Back to the shelf", onPress: () => router.dismissTo("/") }}
        />
      ) : (
        <FlashList
          data={unsaved}
          keyExtractor={({ row }) => row.id}
          ListHeaderComponent={
            <Text tone="quiet" className="px-4 pt-1 pb-4">
              {`${counted(unsaved.length, "change")} that the server doesn't have, kept on this device until you decide.`}
              {needsPro && ` ${howToMakeRoom(count)}`}
            </Text>
          }
          renderItem={({ item: entry }) => (
            <UnsavedCard
              entry={entry}
              onRetry={() => retry([entry])}
              onEdit={() => edit(entry)}
              onDiscard={() => discard([entry], entry.row.title)}
            />
          )}
        />
      )}
      {wish && <WishSheet wish={wish} onClose={() => setWish(undefined)} />}
    </StackScreen>
  );
}
