import IconHeart from "@tabler/icons-react-native/IconHeart";
import IconHeartPlus from "@tabler/icons-react-native/IconHeartPlus";
import { type ReactNode, useState } from "react";

import { titleWithYear } from "@/features/film/film-words";
import { cardOf, useWishedFilms } from "@/features/film/ownership";
import { useFilmSearch } from "@/features/search/use-film-search";
import { WishSheet } from "@/features/wishlist/wish-sheet";
import { addWish, removeWish } from "@/lib/collection/actions";
import type { WishDraft } from "@/lib/collection/drafts";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { EmptyView } from "@/ui/empty-view";
import { IconButton } from "@/ui/icon-button";
import type { FilmHit } from "@shelf/api/schemas/movies";
import { copyNamed, readCaseText } from "@shelf/rules/case-text";

import { saveRecentSearch, RecentSearches } from "./recent-searches";
import { SearchFrame } from "./search-frame";

export function WishSearch(): ReactNode {
  const [typed, setTyped] = useState("");
  const [opened, setOpened] = useState<WishDraft>();
  const search = useFilmSearch(typed);
  const wishes = useWishedFilms();

  function wishFor(film: FilmHit): WishDraft {
    const { format, edition } = copyNamed(readCaseText(typed), film.title);
    return { ...cardOf(film), preferredFormat: format, note: edition ?? "" };
  }

  async function wishAtOnce(film: FilmHit): Promise<void> {
    const saving = await addWish(wishFor(film));
    if (saving.outcome !== "saved") return;
    saveRecentSearch(search.query);
    const action = { label: "Undo", onPress: () => removeWish(saving.wish.id) };
    showToast(`Wished for ${film.title}`, { action });
  }

  return (
    <>
      <SearchFrame
        title="Add to wishlist"
        typed={typed}
        onType={setTyped}
        search={search}
        onPick={(film) => setOpened(wishes.get(film.tmdbId) ?? wishFor(film))}
        renderAction={(film) =>
          !wishes.has(film.tmdbId) && (
            <IconButton
              icon={IconHeartPlus}
              variant="raised"
              tone="amber"
              label={`Wish for ${titleWithYear(film)}`}
              onPress={() => wishAtOnce(film)}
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
