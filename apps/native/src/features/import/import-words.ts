import { counted } from "@/lib/locale";
import type { ImportCard } from "@shelf/api/schemas/imports";
import { SOURCE_NAMES } from "@shelf/rules/imports";

/** "59 items", "3 wishes" or "59 items and 3 wishes". */
export function itemsAndWishes(items: number, wishes: number): string {
  const [itemCount, wishCount] = [counted(items, "item"), counted(wishes, "wish", "wishes")];
  if (wishes === 0) return itemCount;
  return items === 0 ? wishCount : `${itemCount} and ${wishCount}`;
}

export function importName({ name, source }: ImportCard): string {
  return name || SOURCE_NAMES[source];
}
