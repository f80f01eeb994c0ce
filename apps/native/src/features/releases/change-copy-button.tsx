import { router } from "expo-router";
import type { ReactNode } from "react";

import { titleWithYear } from "@/features/film/film-words";
import { editItem } from "@/lib/collection/actions";
import { useOneAtATime } from "@/lib/one-at-a-time";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Text } from "@/ui/text";
import { type Package, pickPackage } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";
import { type Format, formatsLabel } from "@shelf/rules/media";
import { sameContents } from "@shelf/rules/trust";

interface Props {
  item: Item;
  claim: Package;
  format: Format;
}

/** Offers to give an item what its owner has just said of its barcode. */
export function ChangeCopyButton({ item, claim, format }: Props): ReactNode {
  const change = useOneAtATime(async () => {
    const pkg = pickPackage(sameContents(item, claim) ? item : claim);
    const changes = {
      ...pkg,
      format,
      extraFormats: item.extraFormats.filter((extra) => extra !== format),
    };
    if ((await editItem(item.id, changes)).outcome !== "saved") return;
    showToast(`Changed to ${titleWithYear(pkg)} on ${formatsLabel(changes)}`);
    router.dismissTo(`/item/${item.id}`);
  });
  return (
    <>
      <Text tone="quiet">
        Your copy still says {titleWithYear(item)} on {formatsLabel(item)}. Changing it keeps its
        price and notes.
      </Text>
      <Button label="Change my copy too" onPress={change} />
    </>
  );
}
