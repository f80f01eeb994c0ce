import type { Wish } from "@shelf/rules/item";
import type { Format } from "@shelf/rules/media";

/** The wish that a new copy takes off the wishlist. Shelving a DVD leaves a wish for the 4K standing. */
export function fulfilledWish(wish: Wish | undefined, format: Format | null): Wish | undefined {
  return wish && (wish.preferredFormat ?? format) === format ? wish : undefined;
}
