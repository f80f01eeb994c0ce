import type { Item, ItemChanges } from "./item";
import { MAX_TAGS } from "./limits";
import { isBetterFormat } from "./media";

export const BULK_FIELDS = [
  "format",
  "condition",
  "currency",
  "estimatedValue",
  "store",
  "location",
  "tags",
  "watched",
] as const;
export type BulkField = (typeof BULK_FIELDS)[number];

/** One change to many items. Its tags are added to each item's own, or removed from them. */
export interface BulkEdit extends Pick<ItemChanges, BulkField> {
  removesTags?: boolean;
}

function withoutTags(tags: readonly string[], unwanted: readonly string[]): string[] {
  return tags.filter((tag) => !unwanted.some((each) => each.toLowerCase() === tag.toLowerCase()));
}

export function bulkChanges(item: Item, { removesTags, ...changes }: BulkEdit): ItemChanges {
  const { format, tags } = changes;
  return {
    ...changes,
    // A combo pack's format is its best disc.
    ...(format && {
      extraFormats: item.extraFormats.filter((extra) => isBetterFormat(format, extra)),
    }),
    ...(tags && {
      tags: removesTags
        ? withoutTags(item.tags, tags)
        : [...item.tags, ...withoutTags(tags, item.tags)],
    }),
  };
}

/** The changes that undo the edit, given the item as it was before. */
export function undoChanges(item: Item, edit: BulkEdit): ItemChanges {
  const names = Object.keys(bulkChanges(item, edit)) as (keyof ItemChanges)[];
  return Object.fromEntries(names.map((name) => [name, item[name]]));
}

/** Why the edit cannot be made to all of these items, if so. */
export function bulkProblem(items: readonly Item[], edit: BulkEdit): string | undefined {
  const currencies = [...new Set(items.map(({ currency }) => currency))];
  if (edit.estimatedValue && currencies.length > 1) {
    return `These items are in ${currencies.join(" and ")}. Select items of one currency`;
  }
  const full = items.find((item) => (bulkChanges(item, edit).tags?.length ?? 0) > MAX_TAGS);
  return full && `${full.title} would have more than ${MAX_TAGS} tags`;
}
