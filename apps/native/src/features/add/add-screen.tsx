import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { ChangeFilm } from "./change-film";
import { ShelfSearch } from "./shelf-search";
import { WishSearch } from "./wish-search";

/** One search, for the shelf, for the wishlist (`for=wish`) or to fix a match (`for=change&item=`). */
export function AddScreen(): ReactNode {
  const { for: purpose, item = "" } = useLocalSearchParams<{ for?: string; item?: string }>();
  if (purpose === "wish") return <WishSearch />;
  return purpose === "change" ? <ChangeFilm id={item} /> : <ShelfSearch />;
}
