// The one table of query keys for what other people and devices can change. A query is read again
// after a change that names its subject, and whenever its screen comes back into view.
import { useIsFocused } from "expo-router";

import { queryCache } from "./query-cache";

const SUBJECTS = [
  "listings",
  "inbox",
  "conversation",
  "messages",
  "feed",
  "people",
  "public-shelf",
  "release",
  "imports",
  "insights",
] as const;
type Subject = (typeof SUBJECTS)[number];
type QueryKey = [Subject, ...unknown[]];

const OUTDATED_BY = {
  shelf: ["listings", "release", "people", "public-shelf", "insights"],
  insight: ["insights"],
  claim: ["release"],
  listing: ["listings", "inbox", "conversation"],
  message: ["inbox"],
  deal: ["inbox", "conversation"],
  profile: ["people", "listings"],
  follow: ["people", "feed"],
  activity: ["feed", "people", "public-shelf"],
  block: ["listings", "inbox", "conversation", "feed", "people", "public-shelf"],
  import: ["imports"],
  anything: SUBJECTS,
} satisfies Record<string, readonly Subject[]>;
export type Change = keyof typeof OUTDATED_BY;

/** Options for `useQuery` or `useInfiniteQuery`. A covered screen fetches nothing. */
export function useQueryKey(...queryKey: QueryKey): { queryKey: QueryKey; enabled: boolean } {
  return { queryKey, enabled: useIsFocused() };
}

/** Lets a screen draw the server's answer to a mutation at once. */
export function cacheAnswer(queryKey: QueryKey, answer: object): void {
  queryCache.setQueryData(queryKey, answer);
}

/** Resolves once the screen in view is up to date. */
export async function refreshAfter(change: Change): Promise<void> {
  await Promise.all(
    OUTDATED_BY[change].map(async (subject) => {
      // A request under way may have been answered before the change, so it starts again.
      await queryCache.cancelQueries({ queryKey: [subject] });
      await queryCache.invalidateQueries({ queryKey: [subject] });
    }),
  );
}
