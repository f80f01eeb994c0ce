import { editItem } from "@/lib/collection/actions";
import { showToast } from "@/lib/toast";
import { contentsKey, type Package, pickPackage } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";

/** Gives an item another package, and says so with Undo. False if it could not be saved. */
export async function changePackage(item: Item, pkg: Package, message: string): Promise<boolean> {
  if ((await editItem(item.id, pkg)).outcome !== "saved") return false;
  if (contentsKey(pkg.contents) !== contentsKey(item.contents) || pkg.title !== item.title) {
    const action = { label: "Undo", onPress: () => editItem(item.id, pickPackage(item)) };
    showToast(message, { action });
  }
  return true;
}
