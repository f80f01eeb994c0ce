import { preferenceAtom } from "@/lib/preference";
import type { ShelfOrder } from "@shelf/rules/browse";

export const layoutAtom = preferenceAtom<"grid" | "list">("collection.layout.v1", "grid");

export const orderAtom = preferenceAtom<ShelfOrder>("collection.order.v1", {
  by: "added",
  descending: true,
});
