import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { api, unwrap } from "@/lib/api/client";
import { requestSync } from "@/lib/collection/actions";
import { queryCache } from "@/lib/query-cache";
import type { Listing } from "@shelf/api/schemas/listings";

export const LISTING_PAGES = ["listings", "pages"];

const keyOf = (id: string): string[] => ["listings", "one", id];

export function useListing(id: string): UseQueryResult<Listing> {
  return useQuery({
    queryKey: keyOf(id),
    queryFn: ({ signal }) =>
      unwrap(api.GET("/listings/{id}", { params: { path: { id } }, signal })),
  });
}

/** Shows the seller's change everywhere. A sync marks the item as listed. */
export function cacheListing(listing: Listing): void {
  queryCache.setQueryData(keyOf(listing.id), listing);
  for (const queryKey of [LISTING_PAGES, ["chat"]]) void queryCache.invalidateQueries({ queryKey });
  void requestSync();
}

/** For a list that comes back into view: listings also end when their item is deleted. */
export function refreshListings(): void {
  void queryCache.invalidateQueries({ queryKey: LISTING_PAGES }, { cancelRefetch: false });
}
