import type { ReactNode } from "react";

import { useQuickWish } from "@/features/add/use-quick-wish";
import { useWishIndex } from "@/features/film/ownership";
import { Button } from "@/ui/button";
import type { Package } from "@shelf/rules/contents";
import { identical } from "@shelf/rules/ownership";

export function WishButton({ pkg }: { pkg: Package }): ReactNode {
  const isWished = identical(useWishIndex(), pkg).length > 0;
  const quickWish = useQuickWish();
  return (
    <Button
      variant="secondary"
      label={isWished ? "On your wishlist" : "Add to wishlist"}
      disabled={isWished}
      className="flex-1 px-2"
      onPress={() => quickWish(pkg)}
    />
  );
}
