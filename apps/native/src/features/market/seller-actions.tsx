import IconArchive from "@tabler/icons-react-native/IconArchive";
import IconBookmark from "@tabler/icons-react-native/IconBookmark";
import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import { useMutation } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";

import { api, unwrap } from "@/lib/api/client";
import { removeItem } from "@/lib/collection/actions";
import { refreshAfter } from "@/lib/queries";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { FailureNotice } from "@/ui/query-view";
import type { Listing } from "@shelf/api/schemas/listings";
import type { ListingStatus } from "@shelf/rules/listing";

import { cacheListing } from "./listing-cache";
import { DEAL_NAMES } from "./listing-labels";

async function offerToRemove({ itemId, title }: Listing): Promise<void> {
  if (itemId === null) return;
  const agreed = await askToConfirm({
    title: "Remove it from your shelf?",
    message: `${title} leaves your collection and its total, with its notes and price.`,
    confirmLabel: "Remove",
    cancelLabel: "Keep it",
    destructive: true,
  });
  if (agreed && (await removeItem(itemId)).outcome === "saved") showToast(`Removed ${title}`);
}

/** What the seller can do with a live listing. */
export function SellerActions({ listing }: { listing: Listing }): ReactNode {
  const change = useMutation({
    mutationFn: (status: ListingStatus) =>
      unwrap(
        api.PATCH("/listings/{id}", { params: { path: { id: listing.id } }, body: { status } }),
      ),
    onSuccess(changed) {
      cacheListing(changed);
      if (changed.status === "closed") void offerToRemove(changed);
    },
    onError: () => void refreshAfter("listing"),
  });
  const deal = `Mark as ${DEAL_NAMES[listing.type].toLowerCase()}`;
  const reserved = listing.status === "reserved";

  async function end(status: ListingStatus, title: string, confirmLabel: string): Promise<void> {
    const message = "The listing ends and can't be reopened. Its chats stay.";
    if (await askToConfirm({ title, message, confirmLabel })) change.mutate(status);
  }

  return (
    <>
      <FailureNotice error={change.error} />
      <View className="flex-row gap-2">
        <Button
          variant="secondary"
          className="flex-1"
          icon={IconBookmark}
          label={reserved ? "Unreserve" : "Reserve"}
          disabled={change.isPending}
          onPress={() => change.mutate(reserved ? "active" : "reserved")}
        />
        <Button
          variant="secondary"
          className="flex-1"
          icon={IconArchive}
          label="Withdraw"
          disabled={change.isPending}
          onPress={() => end("withdrawn", "Withdraw this listing?", "Withdraw")}
        />
      </View>
      <Button
        icon={IconCircleCheck}
        label={deal}
        disabled={change.isPending}
        onPress={() => end("closed", `${deal}?`, "Close listing")}
      />
    </>
  );
}
