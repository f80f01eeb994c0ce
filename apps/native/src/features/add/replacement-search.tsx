import { router } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { changeLabel, titleWithYear } from "@/features/film/film-words";
import { changePackage } from "@/features/item/change-package";
import { PackageRow } from "@/features/search/package-row";
import { goBack } from "@/lib/navigation";
import { useOneAtATime } from "@/lib/one-at-a-time";
import { Text } from "@/ui/text";
import type { Package } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";

import { RecentSearches } from "./recent-searches";
import { SearchFrame } from "./search-frame";

/** Puts right an item that was matched to the wrong film, series or set. */
export function ReplacementSearch({ item }: { item: Item }): ReactNode {
  const [typed, setTyped] = useState(item.title);
  // A title that came in a file is the owner's own record.
  const keepsTitle = item.importId !== null;

  const change = useOneAtATime(async (pkg: Package) => {
    const titled = keepsTitle ? { ...pkg, title: item.title } : pkg;
    const saved = await changePackage(item, titled, `Changed to ${titleWithYear(pkg)}`);
    if (saved) goBack(`/item/${item.id}`);
  });

  return (
    <SearchFrame
      title={changeLabel(item)}
      typed={typed}
      onType={setTyped}
      renderBar={() => (
        <View>
          <Text variant="label" numberOfLines={1}>
            Now {titleWithYear(item)}
          </Text>
          <Text variant="caption">Its {keepsTitle && "title, "}format, price and notes stay.</Text>
        </View>
      )}
      renderPackage={(row) => <PackageRow {...row} />}
      onPick={change}
      onByHand={() => router.replace(`/item/${item.id}/edit?hand=1`)}
    >
      <RecentSearches onPick={setTyped} />
    </SearchFrame>
  );
}
