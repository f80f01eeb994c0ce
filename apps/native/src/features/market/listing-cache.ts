import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, unwrap } from "@/lib/api/client";
import { requestSync } from "@/lib/collection/actions";
import { cacheAnswer, refreshAfter, useQueryKey } from "@/lib/queries";
import type { Listing } from "@shelf/api/schemas/listings";

export function useListing(id: string): UseQueryResult<Listing> {
  return useQuery({
    ...useQueryKey("listings", "one", id),
    queryFn: ({ signal }) =>
      unwrap(api.GET("/listings/{id}", { params: { path: { id } }, signal })),
  });
}

/** Shows the seller's change everywhere. A sync marks the item as listed. */
export function cacheListing(listing: Listing): void {
  cacheAnswer(["listings", "one", listing.id], listing);
  void refreshAfter("listing");
  void requestSync();
}
