import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import type { ReactNode } from "react";

import { useShelfIndex, useWishIndex } from "@/features/film/ownership";
import { useItems } from "@/lib/collection/hooks";
import { Notice } from "@/ui/notice";
import type { Package } from "@shelf/rules/contents";
import type { Wish } from "@shelf/rules/item";
import { formatsLabel } from "@shelf/rules/media";
import { identical, includesAll, ownedLabel } from "@shelf/rules/ownership";

interface Props {
  pkg: Package;
  /** Of the scan that opened the form. */
  barcode?: string;
  fulfilled?: Wish;
}

/** What saving a new item would duplicate, and what it does to the wishlist. */
export function OwnershipNotices({ pkg, barcode, fulfilled }: Props): ReactNode {
  // An item that was never matched shares no work with the package, but may share its barcode.
  const copy = useItems().find((item) => item.barcode === barcode);
  const owned = ownedLabel(useShelfIndex(), pkg) || (copy ? "You own this" : "");
  const sameBarcode = copy ? `Same barcode as your ${copy.title} (${formatsLabel(copy)}). ` : "";
  const wished = identical(useWishIndex(), pkg).length > 0;
  const taken = fulfilled && (includesAll(fulfilled, pkg) ? "it" : fulfilled.title);
  return (
    <>
      {owned !== "" && (
        <Notice
          tone="amber"
          icon={IconCopy}
          message={owned}
          detail={`${sameBarcode}Saving adds another copy.`}
        />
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
