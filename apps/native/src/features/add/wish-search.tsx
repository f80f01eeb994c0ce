import IconHeart from "@tabler/icons-react-native/IconHeart";
import { type ReactNode, useState } from "react";

import { openPerson } from "@/features/film/links";
import { useWishIndex } from "@/features/film/ownership";
import { WishSheet } from "@/features/wishlist/wish-sheet";
import type { WishDraft } from "@/lib/collection/drafts";
import { goBack } from "@/lib/navigation";
import { EmptyView } from "@/ui/empty-view";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import { handPackage, type Package, pickPackage } from "@shelf/rules/contents";
import { MAX_LENGTH } from "@shelf/rules/limits";
import { identical } from "@shelf/rules/ownership";
import { readable } from "@shelf/rules/readable";

import { QuickWishRow } from "./quick-wish-row";
import { RecentSearches, saveRecentSearch } from "./recent-searches";
import { SearchFrame } from "./search-frame";
import { useQuickWish } from "./use-quick-wish";

export function WishSearch({ query }: { query: string }): ReactNode {
  const [typed, setTyped] = useState(query);
  const [opened, setOpened] = useState<WishDraft>();
  const wishes = useWishIndex();
  const quickWish = useQuickWish();
  const text = readable(typed, MAX_LENGTH.title);

  function wishFor(pkg: Package): WishDraft {
    const { format, edition } = copyNamed(readCaseText(typed), pkg.title);
    return { ...pickPackage(pkg), preferredFormat: format, note: edition ?? "" };
  }

  const open = (pkg: Package): void => setOpened(identical(wishes, pkg)[0] ?? wishFor(pkg));

  return (
    <>
      <SearchFrame
        title="Add a wish"
        typed={typed}
        onType={setTyped}
        renderPackage={(row) => (
          <QuickWishRow
            {...row}
            onWish={() => {
              saveRecentSearch(text);
              quickWish(wishFor(row.pkg));
            }}
          />
        )}
        onPick={open}
        onPickPerson={(person, view) => openPerson(person, { ...view, for: "wish" })}
        onByHand={text === "" ? undefined : () => open(handPackage(text, null))}
      >
        <RecentSearches onPick={setTyped} />
        <EmptyView
          icon={IconHeart}
          title="What are you hunting for?"
          hint="Find a film, a season or a set, then tap it to give it a preferred format and a note."
        />
      </SearchFrame>
      {opened && (
        <WishSheet
          wish={opened}
          onClose={() => setOpened(undefined)}
          onSaved={() => goBack("/wishlist")}
        />
      )}
    </>
  );
}
