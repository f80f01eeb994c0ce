import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import type { ReactNode } from "react";

import { useShelfIndex, useWishIndex } from "@/features/film/ownership";
import { Notice } from "@/ui/notice";
import type { Package } from "@shelf/rules/contents";
import type { Wish } from "@shelf/rules/item";
import { identical, includesAll, ownedLabel } from "@shelf/rules/ownership";

/** What saving a new item would duplicate, and what it does to the wishlist. */
export function OwnershipNotices({
  pkg,
  fulfilled,
}: {
  pkg: Package;
  fulfilled?: Wish;
}): ReactNode {
  const owned = ownedLabel(useShelfIndex(), pkg);
  const wished = identical(useWishIndex(), pkg).length > 0;
  const taken = fulfilled && (includesAll(fulfilled, pkg) ? "it" : fulfilled.title);
  return (
    <>
      {owned !== "" && (
        <Notice tone="amber" icon={IconCopy} message={owned} detail="Saving adds another copy." />
      )}
      {(fulfilled || wished) && (
        <Notice
          icon={IconHeart}
          message={
            taken ? `Saving takes ${taken} off your wishlist` : "Your wish for another format stays"
          }
        />
      )}
    </>
  );
}
