import { Redirect, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useAccount } from "@/lib/session";
import { QueryView } from "@/ui/query-view";
import { StackScreen } from "@/ui/stack-screen";

import { useListing } from "./listing-cache";
import { ListingForm } from "./listing-form";

export function EditListingScreen(): ReactNode {
  const query = useListing(useLocalSearchParams<{ id: string }>().id);
  const viewer = useAccount();
  const listing = query.data;

  if (listing?.sellerId === viewer.id) return <ListingForm item={listing} listing={listing} />;
  return (
    <StackScreen title="Edit listing" leave="close" fallback="/marketplace">
      <QueryView query={query}>{({ id }) => <Redirect href={`/listing/${id}`} />}</QueryView>
    </StackScreen>
  );
}
