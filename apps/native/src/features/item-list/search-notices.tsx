// What the Collection and the Wishlist say when a search does not find just what was typed.
import IconSearch from "@tabler/icons-react-native/IconSearch";
import IconSearchOff from "@tabler/icons-react-native/IconSearchOff";
import type { ReactNode } from "react";

import { EmptyView } from "@/ui/empty-view";
import { Notice } from "@/ui/notice";

interface Props {
  list: "shelf" | "wishlist";
  hint?: string;
  /** Whether the whole list is on the device and has been searched. */
  searchedAll: boolean;
  /** Looks for the same text in the movie database. */
  onSearch: () => void;
}

export function ClosestNotice({ onSearch }: Pick<Props, "onSearch">): ReactNode {
  return (
    <Notice
      icon={IconSearchOff}
      message="No exact match"
      detail="Showing the closest"
      action={{ label: "Search movies", onPress: onSearch }}
    />
  );
}

export function NotFound({ list, hint, searchedAll, onSearch }: Props): ReactNode {
  return searchedAll ? (
    <EmptyView
      icon={IconSearchOff}
      title={`Not on your ${list}`}
      hint={hint}
      secondAction={{ label: "Search the movie database", onPress: onSearch }}
    />
  ) : (
    <EmptyView icon={IconSearch} title="No match yet" hint={`Your ${list} is still loading.`} />
  );
}
