import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconReplace from "@tabler/icons-react-native/IconReplace";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { ContentsList } from "@/features/film/contents-list";
import { PackageHero } from "@/features/film/package-hero";
import { ListingAction } from "@/features/market/listing-action";
import { ReleaseStatus } from "@/features/releases/release-status";
import { removeItem } from "@/lib/collection/actions";
import { useItem } from "@/lib/collection/hooks";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { Badge } from "@/ui/badge";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { FormatBadges } from "@/ui/item-badges";
import { ScrollBody } from "@/ui/page";
import { Row, RowGroup } from "@/ui/rows";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { contentsLabel } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";
import { formatsLabel } from "@shelf/rules/media";

import { MissingItem } from "./missing-item";
import { OtherCopies } from "./other-copies";
import { OwnerFields } from "./owner-fields";

/** By then the cover has reached the back button. */
const BAR_AFTER_SCROLL = 90;

/** Slips under the floating back button, so that nothing scrolls through it or the status bar. */
function TitleBar({ title }: { title: string }): ReactNode {
  const { top } = useSafeAreaInsets();
  return (
    <View
      aria-hidden
      className="absolute inset-x-0 top-0 justify-center border-b border-line bg-page pr-28 pl-16"
      style={{ height: top + 60, paddingTop: top }}
    >
      <Text variant="heading" numberOfLines={1}>
        {title}
      </Text>
    </View>
  );
}

export function ItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const savedItem = useItem(id);
  // Still drawn while the screen slides away.
  const [deleted, setDeleted] = useState<Item>();
  const item = savedItem ?? deleted;
  const [scrolled, setScrolled] = useState(false);

  async function remove(deleting: Item): Promise<void> {
    const listed = deleting.listingId ? " Its listing is withdrawn." : "";
    const confirmed = await askToConfirm({
      title: `Delete ${deleting.title}?`,
      message: `This ${formatsLabel(deleting)} copy leaves your shelf, with its price and notes.${listed}`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!confirmed) return;
    setDeleted(deleting);
    if ((await removeItem(id)).outcome !== "saved") return setDeleted(undefined);
    showToast(`Deleted ${deleting.title}`);
    goBack();
  }

  if (!item) return <MissingItem id={id} />;
  return (
    <StackScreen
      overlay
      actions={
        <Button
          small
          label="Edit"
          icon={IconPencil}
          className="mr-1 rounded-full"
          onPress={() => router.push(`/item/${id}/edit`)}
        />
      }
    >
      <ScrollBody
        contentContainerClassName="px-0 pt-0"
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) => setScrolled(nativeEvent.contentOffset.y > BAR_AFTER_SCROLL)}
      >
        <PackageHero pkg={item}>
          <FormatBadges item={item} />
          {item.contents.length === 0 && <Badge tone="ink" label="Added by hand" />}
          {item.listingId !== null && <Badge label="Listed" />}
          {item.lentTo !== null && <Badge tone="ink" label="Lent out" />}
        </PackageHero>
        <View className="gap-6 px-4">
          <ContentsList contents={item.contents} />
          <OwnerFields item={item} />
          <ReleaseStatus item={item} />
          <OtherCopies item={item} />
          <ListingAction item={item} />
          <RowGroup>
            {/* Picking one film would throw away the rest of a set, or a series' seasons. */}
            {contentsLabel(item.contents) === "" && (
              <Row
                icon={IconReplace}
                label="Change film"
                onPress={() =>
                  router.push({ pathname: "/add", params: { for: "change", item: id } })
                }
              />
            )}
            <Row icon={IconTrash} tone="danger" label="Delete" onPress={() => void remove(item)} />
          </RowGroup>
        </View>
      </ScrollBody>
      {scrolled && <TitleBar title={item.title} />}
    </StackScreen>
  );
}
