import { preferenceAtom } from "@/lib/preference";
import { type ShelfOrder, SORT_FIELDS } from "@shelf/rules/browse";
import { isBoolean, objectOf, oneOf } from "@shelf/rules/guards";

export const layoutAtom = preferenceAtom("collection.layout.v1", oneOf(["grid", "list"]), "grid");

export const orderAtom = preferenceAtom(
  "collection.order.v1",
  objectOf<ShelfOrder>({ by: oneOf(SORT_FIELDS), descending: isBoolean }),
  { by: "added", descending: true },
);
