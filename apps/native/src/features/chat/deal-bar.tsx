import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { api, unwrap } from "@/lib/api/client";
import { failureMessage } from "@/lib/api/failure-messages";
import { dispatchFrame } from "@/lib/socket";
import { showToast } from "@/lib/toast";
import { Badge } from "@/ui/badge";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { Cover } from "@/ui/cover";
import { FormatBadges } from "@/ui/item-badges";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Conversation } from "@shelf/api/schemas/chat";
import { contentsLabel } from "@shelf/rules/contents";

const QUESTION = {
  title: "Mark deal as done?",
  message: "The seller is asked, in this chat, to close the listing.",
  confirmLabel: "Mark as done",
};

/** The listing that a conversation is about, and the next step towards closing it. */
export function DealBar({ conversation }: { conversation: Conversation }): ReactNode {
  const { id, role, listing, dealDone, other, blocked } = conversation;
  const open = listing.live && other !== null && !blocked;
  const inside = contentsLabel(listing.contents);
  const showListing = (): void => router.push(`/listing/${listing.id}`);
  const marking = useMutation({
    mutationFn: () =>
      unwrap(api.POST("/conversations/{id}/deal-done", { params: { path: { id } } })),
    onSuccess: (message) => dispatchFrame({ type: "message:new", message }),
    onError: (error) => showToast(failureMessage(error), { tone: "error" }),
  });

  return (
    <View className="mb-1 flex-row items-center gap-2 border-b border-line px-4 pb-2">
      <Tappable
        aria-label={[`Listing: ${listing.title}`, inside].filter(Boolean).join(", ")}
        disabled={listing.id === null || blocked}
        className="flex-1 flex-row items-center gap-3"
        onPress={showListing}
      >
        <Cover of={listing} width={36} />
        <View className="flex-1 gap-1">
          <Text variant="label" numberOfLines={1}>
            {listing.title}
          </Text>
          <View className="flex-row flex-wrap items-center gap-1.5">
            <FormatBadges item={listing} />
            {inside !== "" && <Text variant="caption">{inside}</Text>}
            {dealDone && <Badge tone="good" label="Deal done" />}
            {!listing.live && <Badge tone="ink" label="Listing ended" />}
          </View>
        </View>
      </Tappable>
      {open && role === "buyer" && !dealDone && (
        <Button
          small
          variant="secondary"
          label="Mark deal as done"
          busy={marking.isPending}
          onPress={async () => (await askToConfirm(QUESTION)) && marking.mutate()}
        />
      )}
      {open && role === "seller" && dealDone && (
        <Button small variant="secondary" label="Close listing" onPress={showListing} />
      )}
    </View>
  );
}
