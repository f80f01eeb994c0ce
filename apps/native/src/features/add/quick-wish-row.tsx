import IconHeartPlus from "@tabler/icons-react-native/IconHeartPlus";
import type { ReactNode } from "react";

import { titleWithYear } from "@/features/film/film-words";
import { useWishIndex } from "@/features/film/ownership";
import { PackageRow, type PackageRowProps } from "@/features/search/package-row";
import { IconButton } from "@/ui/icon-button";
import { identical } from "@shelf/rules/ownership";

/** A row with a heart, until it is wished for. */
export function QuickWishRow({
  onWish,
  ...row
}: PackageRowProps & { onWish: () => void }): ReactNode {
  const isWished = identical(useWishIndex(), row.pkg).length > 0;
  return (
    <PackageRow
      {...row}
      action={
        !isWished && (
          <IconButton
            icon={IconHeartPlus}
            variant="raised"
            tone="amber"
            label={`Wish for ${titleWithYear(row.pkg)}`}
            onPress={onWish}
          />
        )
      }
    />
  );
}
