import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconReplace from "@tabler/icons-react-native/IconReplace";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useCopiesByFilm } from "@/features/film/ownership";
import { PackageHero } from "@/features/film/package-hero";
import { ListingAction } from "@/features/market/listing-action";
import { dropEntry } from "@/features/pasted-list/kept-list";
import { ReleaseStatus } from "@/features/releases/release-status";
import { removeItem } from "@/lib/collection/actions";
import { useItem } from "@/lib/collection/hooks";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { Badge, FormatBadge } from "@/ui/badge";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { ScrollBody } from "@/ui/page";
import { Row, RowGroup } from "@/ui/rows";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import type { Item } from "@shelf/rules/item";
import { CONDITION_NAMES, FORMAT_NAMES } from "@shelf/rules/media";

import { deleteDraft } from "./form-drafts";
import { MissingItem } from "./missing-item";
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

function OtherCopies({ item }: { item: Item }): ReactNode {
  const copies = useCopiesByFilm().get(item.tmdbId ?? 0) ?? [];
  const others = copies.filter(({ id }) => id !== item.id);
  if (others.length === 0) return null;
  return (
    <RowGroup title="Also on your shelf">
      {others.map((copy) => (
        <Row
          key={copy.id}
          label={CONDITION_NAMES[copy.condition]}
          detail={copy.edition ?? undefined}
          value={<FormatBadge format={copy.format} />}
          onPress={() => router.replace(`/item/${copy.id}`)}
        />
      ))}
    </RowGroup>
  );
}

export function ItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const shelved = useItem(id);
  // Still drawn while the screen slides away.
  const [deleted, setDeleted] = useState<Item>();
  const item = shelved ?? deleted;
  const [scrolled, setScrolled] = useState(false);

  // The Paywall may have saved this item after a restart, with no form or list open to let it go.
  // Left there, it would come back as unsaved work once the item was deleted.
  useEffect(() => {
    if (!shelved) return;
    deleteDraft(shelved.id);
    dropEntry(shelved.id);
  }, [shelved]);

  async function remove(deleting: Item): Promise<void> {
    const listed = deleting.listingId ? " Its listing is withdrawn." : "";
    const confirmed = await askToConfirm({
      title: `Delete ${deleting.title}?`,
      message: `This ${FORMAT_NAMES[deleting.format]} copy leaves your shelf, with its price and notes.${listed}`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (!confirmed || (await removeItem(id)).outcome !== "saved") return;
    setDeleted(deleting);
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
        <PackageHero film={item}>
          <FormatBadge format={item.format} />
          {item.tmdbId === null && <Badge tone="ink" label="Added by hand" />}
          {item.listingId !== null && <Badge label="Listed" />}
        </PackageHero>
        <View className="gap-6 px-4">
          <OwnerFields item={item} />
          <ReleaseStatus item={item} />
          <OtherCopies item={item} />
          <ListingAction item={item} />
          <RowGroup>
            <Row
              icon={IconReplace}
              label="Change film"
              onPress={() => router.push({ pathname: "/add", params: { for: "change", item: id } })}
            />
            <Row icon={IconTrash} tone="danger" label="Delete" onPress={() => void remove(item)} />
          </RowGroup>
        </View>
      </ScrollBody>
      {scrolled && <TitleBar title={item.title} />}
    </StackScreen>
  );
}
