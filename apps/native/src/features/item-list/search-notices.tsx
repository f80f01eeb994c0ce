// What the Collection and the Wishlist say when a search does not find just what was typed.
import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconSearchOff from "@tabler/icons-react-native/IconSearchOff";
import type { ReactNode } from "react";

import { counted } from "@/lib/locale";
import type { SearchState } from "@/lib/shelf-search";
import type { Action } from "@/ui/button";
import { EmptyView } from "@/ui/empty-view";
import { Notice } from "@/ui/notice";

interface Props {
  list: "shelf" | "wishlist";
  search: SearchState;
  /** Looks for the same text in the movie database. */
  onSearch: () => void;
}

/** Why finding nothing proves nothing yet, if so. */
function doubtOf({ list, search: { complete, awaitingFacts } }: Props): string | undefined {
  if (!complete) return `Your ${list} is still loading.`;
  const [first, second] = awaitingFacts;
  if (!first) return undefined;
  const rows = second ? counted(awaitingFacts.length, "title") : first.title;
  return `Translations of ${rows} haven't arrived yet, so also try the title that you saved.`;
}

export function ClosestNotice(props: Props): ReactNode {
  return (
    <Notice
      icon={IconSearchOff}
      message={doubtOf(props) ? "No exact match yet" : "No exact match"}
      detail="Showing the closest"
      action={{ label: "Search movies", onPress: props.onSearch }}
    />
  );
}

/** Says "Not on your shelf" only when that is true of the whole shelf, by every title. */
export function NotFound(props: Props & { hint?: string; action?: Action }): ReactNode {
  const { list, hint, action, onSearch } = props;
  const doubt = doubtOf(props);
  return (
    <EmptyView
      icon={doubt ? IconSearch : IconSearchOff}
      title={doubt ? "No match yet" : `Not on your ${list}`}
      hint={[hint, doubt].filter(Boolean).join(" ") || undefined}
      secondAction={action ?? { label: "Search the movie database", onPress: onSearch }}
    />
  );
}
