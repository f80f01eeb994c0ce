import IconPencil from "@tabler/icons-react-native/IconPencil";
import IconReplace from "@tabler/icons-react-native/IconReplace";
import IconTrash from "@tabler/icons-react-native/IconTrash";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { ContentsList } from "@/features/film/contents-list";
import { changeLabel } from "@/features/film/film-words";
import { PackageScreen } from "@/features/film/package-screen";
import { Related } from "@/features/film/related";
import { SimilarFilms } from "@/features/film/similar-films";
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
import { Notice } from "@/ui/notice";
import { Row, RowGroup } from "@/ui/rows";
import { soleFilmId, withContents } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";
import { formatsLabel } from "@shelf/rules/media";

import { changePackage } from "./change-package";
import { EditContentsRow } from "./edit-contents-row";
import { deleteDraft, useDraftFor } from "./form-drafts";
import { MissingItem } from "./missing-item";
import { OtherCopies } from "./other-copies";
import { OwnerFields } from "./owner-fields";

export function ItemScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const savedItem = useItem(id);
  // Still drawn while the screen slides away.
  const [deleted, setDeleted] = useState<Item>();
  const item = savedItem ?? deleted;
  const draft = useDraftFor({ item: id });
  const edit = (): void => router.push(`/item/${id}/edit`);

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
    if (draft) deleteDraft(draft.id);
    showToast(`Deleted ${deleting.title}`);
    goBack();
  }

  if (!item) return <MissingItem id={id} />;
  const filmId = soleFilmId(item.contents);
  return (
    <PackageScreen
      pkg={item}
      badges={
        <>
          <FormatBadges item={item} />
          {item.contents.length === 0 && <Badge tone="ink" label="Added by hand" />}
          {item.listingId !== null && <Badge label="Listed" />}
          {item.lentTo !== null && <Badge tone="ink" label="Lent out" />}
        </>
      }
      actions={
        <Button small label="Edit" icon={IconPencil} className="mr-1 rounded-full" onPress={edit} />
      }
    >
      {draft && (
        <Notice
          tone="amber"
          icon={IconPencil}
          message="Changes not saved yet"
          action={{ label: "Continue", onPress: edit }}
        />
      )}
      <ContentsList contents={item.contents} />
      <OwnerFields item={item} />
      <ReleaseStatus item={item} />
      <OtherCopies item={item} />
      <ListingAction item={item} />
      <Related pkg={item} />
      <RowGroup>
        <EditContentsRow
          pkg={item}
          confirmLabel="Save"
          onChange={(works) => changePackage(item, withContents(item, works), "Contents changed")}
        />
        <Row
          icon={IconReplace}
          label={changeLabel(item)}
          onPress={() => router.push({ pathname: "/add", params: { for: "change", item: id } })}
        />
        <Row icon={IconTrash} tone="danger" label="Delete" onPress={() => void remove(item)} />
      </RowGroup>
      {filmId !== null && <SimilarFilms tmdbId={filmId} />}
    </PackageScreen>
  );
}
