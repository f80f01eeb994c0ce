import IconBarcode from "@tabler/icons-react-native/IconBarcode";
import IconFilter from "@tabler/icons-react-native/IconFilter";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { ClosestNotice, NotFound } from "@/features/item-list/search-notices";
import { useWishes } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import type { SearchState } from "@/lib/shelf-search";
import type { Action } from "@/ui/button";
import { EmptyView } from "@/ui/empty-view";
import { Notice } from "@/ui/notice";
import { barcodeFragment } from "@shelf/rules/barcode";
import type { Wish } from "@shelf/rules/item";
import { searchShelf } from "@shelf/rules/shelf-search/search";

export interface Answer {
  text: string;
  /** Whether the whole shelf has just what was typed, and not only something close. */
  exact: boolean;
  /** How many matches the filters hide. */
  hiddenCount: number;
  search: SearchState;
  wishSearch: SearchState;
  onClearFilters: () => void;
}

/** A letter or two match some wish nearly always. */
const SHORTEST_WISH_TEXT = 3;

const OPEN_WISHLIST: Action = {
  label: "Open wishlist",
  onPress: () => router.navigate("/wishlist"),
};

function findMovie(query: string): void {
  router.push({ pathname: "/add", params: { query } });
}

function hiddenMessage({ exact, hiddenCount }: Answer): string {
  const match = exact ? "match" : "close match";
  return `Your filters hide ${counted(hiddenCount, match, `${match}es`)}`;
}

function useWished({ wishSearch, text }: Answer): { wish?: Wish; exact: boolean } {
  const { rows, exact } = searchShelf(wishSearch, useWishes(), text);
  return { wish: rows[0], exact };
}

/** Above the cards: what they leave out, or that they are not quite what was asked for. */
export function SearchNotices(answer: Answer): ReactNode {
  const { text, exact, hiddenCount, search, onClearFilters } = answer;
  const wished = useWished(answer);
  return (
    <View className="gap-2 px-4">
      {!exact && <ClosestNotice list="shelf" search={search} onSearch={() => findMovie(text)} />}
      {wished.exact && text.length >= SHORTEST_WISH_TEXT && (
        <Notice
          icon={IconHeart}
          message="On your wishlist"
          detail={wished.wish?.title}
          action={OPEN_WISHLIST}
        />
      )}
      {hiddenCount > 0 && (
        <Notice
          icon={IconFilter}
          message={hiddenMessage(answer)}
          action={{ label: "Show all", onPress: onClearFilters }}
        />
      )}
    </View>
  );
}

/** In place of the cards. */
export function NoMatches(answer: Answer): ReactNode {
  const { text, hiddenCount, search, onClearFilters } = answer;
  const { wish, exact } = useWished(answer);

  if (hiddenCount > 0) {
    return (
      <EmptyView
        icon={IconFilter}
        title={text === "" ? "Nothing fits these filters" : hiddenMessage(answer)}
        secondAction={{ label: "Show all", onPress: onClearFilters }}
      />
    );
  }
  if (search.complete && barcodeFragment(text)) {
    return (
      <EmptyView
        icon={IconBarcode}
        title="No item has this barcode"
        hint="You may have added it without one, so try its title."
        secondAction={{
          label: "Look it up",
          onPress: () => router.push({ pathname: "/scan", params: { barcode: text } }),
        }}
      />
    );
  }
  return (
    <NotFound
      list="shelf"
      search={search}
      hint={wish && `${wish.title} is on your wishlist.`}
      action={exact ? OPEN_WISHLIST : undefined}
      onSearch={() => findMovie(text)}
    />
  );
}
