import { router } from "expo-router";
import { type ReactNode, useState } from "react";

import { titleWithYear } from "@/features/film/film-words";
import { MissingItem } from "@/features/item/missing-item";
import { useFilmSearch } from "@/features/search/use-film-search";
import { editItem } from "@/lib/collection/actions";
import { useItem } from "@/lib/collection/hooks";
import { goBack } from "@/lib/navigation";
import { useOneAtATime } from "@/lib/one-at-a-time";
import { showToast } from "@/lib/toast";
import { Text } from "@/ui/text";
import { contentsKey, type Package, pickPackage } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";

import { RecentSearches } from "./recent-searches";
import { SearchFrame } from "./search-frame";

function ReplacementSearch({ item }: { item: Item }): ReactNode {
  const [typed, setTyped] = useState(item.title);
  const search = useFilmSearch(typed);

  const change = useOneAtATime(async (pkg: Package) => {
    if ((await editItem(item.id, pkg)).outcome !== "saved") return;
    if (contentsKey(pkg.contents) !== contentsKey(item.contents)) {
      const action = { label: "Undo", onPress: () => editItem(item.id, pickPackage(item)) };
      showToast(`Changed to ${titleWithYear(pkg)}`, { action });
    }
    goBack(`/item/${item.id}`);
  });

  return (
    <SearchFrame
      title="Change film"
      typed={typed}
      onType={setTyped}
      search={search}
      bar={
        <Text tone="quiet" className="py-2">
          Now {titleWithYear(item)}. Its format, price and notes stay.
        </Text>
      }
      onPick={change}
      onByHand={() => router.replace(`/item/${item.id}/edit?hand=1`)}
    >
      <RecentSearches onPick={setTyped} />
    </SearchFrame>
  );
}

export function ChangeFilm({ id }: { id: string }): ReactNode {
  const item = useItem(id);
  return item ? <ReplacementSearch item={item} /> : <MissingItem id={id} />;
}
