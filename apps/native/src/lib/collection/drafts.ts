import type { Package } from "@shelf/rules/contents";
import type { Item, ItemChanges, WishChanges } from "@shelf/rules/item";

import type { Draft } from "./engine/rows";

export type ItemDraft = Draft & ItemChanges & Pick<Item, "format">;
export type WishDraft = Package & WishChanges;
