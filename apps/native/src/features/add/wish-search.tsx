import IconHeart from "@tabler/icons-react-native/IconHeart";
import IconHeartPlus from "@tabler/icons-react-native/IconHeartPlus";
import { type ReactNode, useState } from "react";

import { titleWithYear } from "@/features/film/film-words";
import { useWishIndex } from "@/features/film/ownership";
import { useFilmSearch } from "@/features/search/use-film-search";
import { WishSheet } from "@/features/wishlist/wish-sheet";
import { addWish, removeWish } from "@/lib/collection/actions";
import type { WishDraft } from "@/lib/collection/drafts";
import { goBack } from "@/lib/navigation";
import { useOneAtATime } from "@/lib/one-at-a-time";
import { showToast } from "@/lib/toast";
import { EmptyView } from "@/ui/empty-view";
import { IconButton } from "@/ui/icon-button";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";
import type { Package } from "@shelf/rules/contents";
import { identical } from "@shelf/rules/ownership";

import { saveRecentSearch, RecentSearches } from "./recent-searches";
import { SearchFrame } from "./search-frame";

export function WishSearch(): ReactNode {
  const [typed, setTyped] = useState("");
  const [opened, setOpened] = useState<WishDraft>();
  const search = useFilmSearch(typed);
  const wishes = useWishIndex();

  function wishFor(pkg: Package): WishDraft {
    const { format, edition } = copyNamed(readCaseText(typed), pkg.title);
    return { ...pkg, preferredFormat: format, note: edition ?? "" };
  }

  const wishAtOnce = useOneAtATime(async (pkg: Package) => {
    const saving = await addWish(wishFor(pkg));
    if (saving.outcome !== "saved") return;
    saveRecentSearch(search.query);
    const action = { label: "Undo", onPress: () => removeWish(saving.wish.id) };
    showToast(`Wished for ${pkg.title}`, { action });
  });

  return (
    <>
      <SearchFrame
        title="Add to wishlist"
        typed={typed}
        onType={setTyped}
        search={search}
        onPick={(pkg) => setOpened(identical(wishes, pkg)[0] ?? wishFor(pkg))}
        renderAction={(pkg) =>
          identical(wishes, pkg).length === 0 && (
            <IconButton
              icon={IconHeartPlus}
              variant="raised"
              tone="amber"
              label={`Wish for ${titleWithYear(pkg)}`}
              onPress={() => wishAtOnce(pkg)}
            />
          )
        }
      >
        <RecentSearches onPick={setTyped} />
        <EmptyView
          icon={IconHeart}
          title="What are you hunting for?"
          hint="Find a film, then tap it to give it a preferred format and a note."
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
