import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { MissingItem } from "@/features/item/missing-item";
import { useItem } from "@/lib/collection/hooks";

import { ReplacementSearch } from "./replacement-search";
import { ShelfSearch } from "./shelf-search";
import { WishSearch } from "./wish-search";

type Params = Partial<Record<"for" | "item" | "query", string>>;

/** One search, for the shelf, for the wishlist (`for=wish`) or to fix a match (`for=change&item=`). */
export function AddScreen(): ReactNode {
  const { for: purpose, item: id = "", query = "" } = useLocalSearchParams<Params>();
  const item = useItem(id);
  if (purpose === "wish") return <WishSearch query={query} />;
  if (purpose !== "change") return <ShelfSearch query={query} />;
  return item ? <ReplacementSearch item={item} /> : <MissingItem id={id} />;
}
