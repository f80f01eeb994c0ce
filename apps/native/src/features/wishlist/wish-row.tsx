import IconCircleCheck from "@tabler/icons-react-native/IconCircleCheck";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useShelfIndex } from "@/features/film/ownership";
import { addWish, removeWish } from "@/lib/collection/actions";
import { showToast } from "@/lib/toast";
import { FormatBadge } from "@/ui/badge";
import { Button } from "@/ui/button";
import { Cover } from "@/ui/cover";
import { IconButton } from "@/ui/icon-button";
import { Mark } from "@/ui/mark";
import { SwipeRow } from "@/ui/swipe-row";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { packageDetails } from "@shelf/rules/contents";
import type { Wish } from "@shelf/rules/item";
import { FORMAT_NAMES } from "@shelf/rules/media";
import { ownedLabel } from "@shelf/rules/ownership";

async function remove(wish: Wish): Promise<void> {
  if ((await removeWish(wish.id)).outcome !== "saved") return;
  showToast(`Removed ${wish.title}`, { action: { label: "Undo", onPress: () => addWish(wish) } });
}

/** The wish stays until the form is saved. */
function openItemForm({ id }: Wish): void {
  router.push({ pathname: "/item/new", params: { wish: id } });
}

interface Props {
  wish: Wish;
  /** Why a search found it. */
  reason: string;
  onEdit: (wish: Wish) => void;
}

export function WishRow({ wish, reason, onEdit }: Props): ReactNode {
  const { title, preferredFormat, note } = wish;
  const details = packageDetails(wish);
  const owned = ownedLabel(useShelfIndex(), wish);
  const wanted = preferredFormat ? FORMAT_NAMES[preferredFormat] : "Any format";
  return (
    // The key stops a recycled row from inheriting a removed one's open swipe.
    <SwipeRow key={wish.id} label="Remove" onSwipe={() => remove(wish)}>
      <View className="flex-row items-center border-b border-edge pr-2 pl-4">
        <Tappable
          aria-label={[title, ...details, wanted, note, reason, owned].filter(Boolean).join(", ")}
          accessibilityHint="Edits the format and note"
          className="flex-1 flex-row items-center gap-3 py-3 pr-2"
          onPress={() => onEdit(wish)}
        >
          <Cover of={wish} width={48} />
          <View className="flex-1 gap-1">
            <Text variant="row" numberOfLines={2}>
              {title}
            </Text>
            <View className="flex-row flex-wrap items-center gap-x-1.5">
              {preferredFormat && <FormatBadge format={preferredFormat} />}
              <Text variant="caption">
                {(preferredFormat ? details : [wanted, ...details]).join(" · ")}
              </Text>
            </View>
            {note !== "" && (
              <Text variant="caption" numberOfLines={2}>
                {note}
              </Text>
            )}
            {reason !== "" && (
              <Text variant="caption" tone="amber" numberOfLines={2}>
                {reason}
              </Text>
            )}
            {owned !== "" && <Mark icon={IconCircleCheck} tone="good" text={owned} />}
          </View>
        </Tappable>
        <Button
          small
          variant="secondary"
          label="Got it"
          aria-label={`Got it: ${title}`}
          onPress={() => openItemForm(wish)}
        />
        <IconButton
          icon={IconTrash}
          tone="quiet"
          label={`Remove ${title}`}
          onPress={() => remove(wish)}
        />
      </View>
    </SwipeRow>
  );
}
