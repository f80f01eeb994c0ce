import IconMessage from "@tabler/icons-react-native/IconMessage";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useStartConversation } from "@/features/chat/use-start-conversation";
import { SafetyMenu } from "@/features/safety/safety-menu";
import { goBack } from "@/lib/navigation";
import { useAccount } from "@/lib/session";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { availableData, QueryView } from "@/ui/query-view";
import { StackScreen } from "@/ui/stack-screen";
import type { Listing } from "@shelf/api/schemas/listings";
import { isLive } from "@shelf/rules/listing";

import { useListing } from "./listing-cache";
import { ListingDetails } from "./listing-details";
import { SellerActions } from "./seller-actions";

function MessageSeller({ listingId }: { listingId: string }): ReactNode {
  const start = useStartConversation();
  return (
    <Button
      icon={IconMessage}
      label="Message seller"
      busy={start.isPending}
      onPress={() => start.mutate(listingId)}
    />
  );
}

function controlsFor(
  listing: Listing,
  viewerId: string,
): { actions?: ReactNode; footer?: ReactNode } {
  const { id, seller, status } = listing;
  if (seller.id !== viewerId) {
    return {
      actions: (
        <SafetyMenu person={seller} listingId={id} onBlocked={() => goBack("/marketplace")} />
      ),
      footer: isLive(status) && <MessageSeller listingId={id} />,
    };
  }
  if (!isLive(status)) return {};
  return {
    actions: (
      <IconButton
        icon={IconPencil}
        label="Edit listing"
        variant="raised"
        onPress={() => router.push(`/listing/${id}/edit`)}
      />
    ),
    footer: <SellerActions listing={listing} />,
  };
}

export function ListingScreen(): ReactNode {
  const query = useListing(useLocalSearchParams<{ id: string }>().id);
  const viewer = useAccount();
  const shown = availableData(query);
  const controls = shown && controlsFor(shown, viewer.id);

  return (
    <StackScreen title="Listing" fallback="/marketplace" {...controls}>
      <QueryView query={query}>{(listing) => <ListingDetails listing={listing} />}</QueryView>
    </StackScreen>
  );
}
