import IconCopy from "@tabler/icons-react-native/IconCopy";
import IconHeart from "@tabler/icons-react-native/IconHeart";
import IconPencil from "@tabler/icons-react-native/IconPencil";
import { router } from "expo-router";
import { useSetAtom } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { ownedOn } from "@/features/film/film-words";
import { cardOf, useWishedFilms } from "@/features/film/ownership";
import { useProGate } from "@/features/plan/use-pro-gate";
import { remainingCapacity } from "@/lib/collection/actions";
import { useItems } from "@/lib/collection/hooks";
import { haptic } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { FormScreen } from "@/ui/stack-screen";
import { useUnsavedGuard } from "@/ui/unsaved-guard";
import type { Item, Wish } from "@shelf/rules/item";
import { titleKey } from "@shelf/rules/title-key";

import { countAdded } from "./add-visit";
import { lastCopyAtom } from "./adding-as";
import { CapacityNotice } from "./capacity-notice";
import { deleteDraft, type FormDraft, saveDraft } from "./form-drafts";
import { copyOf, filmByHand, type FormValues } from "./form-values";
import { fulfilledWish } from "./fulfilled-wish";
import { FieldsToCheck, ItemFields } from "./item-fields";
import { PackageSummary } from "./package-summary";
import { ScannedRelease } from "./scanned-release";
import { type Afterwards, useItemForm } from "./use-item-form";

export const NEW_ITEM_TITLE = "Add to shelf";

interface Props {
  draft: FormDraft;
  /** The draft is one that was left earlier. */
  restored: boolean;
  onStartOver: () => void;
}

function useOtherCopies({ id, film }: FormDraft, typedTitle: string): Item[] {
  const key = titleKey(typedTitle);
  return useItems().filter((item) => {
    if (item.id === id) return false;
    if (film) return item.tmdbId === film.tmdbId;
    return item.tmdbId === null && key !== "" && titleKey(item.title) === key;
  });
}

export function NewItemForm({ draft, restored, onStartOver }: Props): ReactNode {
  const { id, film, request } = draft;
  const gate = useProGate();
  const setLastCopy = useSetAtom(lastCopyAtom);
  const wished = useWishedFilms().get(film?.tmdbId ?? 0);
  const [metLimit, setMetLimit] = useState(draft.metLimit);
  const [saved, setSaved] = useState(false);
  const form = useItemForm({ start: draft.values, byHand: film === null, save });
  const { values, changed } = form;
  const copies = useOtherCopies(draft, values.title);

  function wishTakenBy(format: FormValues["format"]): Wish | undefined {
    return wished?.id === request.wish ? wished : fulfilledWish(wished, format);
  }

  // A draft outlives its form only when the app is closed on it, or when the shelf was full.
  const lasting = metLimit || restored;
  const release = useUnsavedGuard(changed && !lasting);
  useEffect(() => {
    if (!saved && (changed || lasting)) saveDraft({ ...draft, values, metLimit });
    else deleteDraft(id);
    return () => {
      if (!lasting) deleteDraft(id);
    };
  }, [draft, id, values, changed, lasting, metLimit, saved]);

  async function save(typed: FormValues, afterwards: Afterwards): Promise<void> {
    const { format, condition, currency } = typed;
    if (format === null) return;
    setLastCopy({ format, condition, currency });
    if (remainingCapacity() === 0) setMetLimit(true);

    const items = await gate.addItems([
      {
        ...cardOf(film ?? filmByHand(typed)),
        ...copyOf(typed),
        id,
        format,
        wishId: wishTakenBy(format)?.id,
      },
    ]);
    const item = items?.[0];
    if (!item) return;

    setSaved(true);
    deleteDraft(id);
    release();
    countAdded({ item }, { readyForNext: afterwards === "add-another" });
    if (afterwards === "open") {
      haptic("success");
      router.replace(`/item/${id}`);
    } else if (request.barcode) {
      showToast(`Added ${item.title}`);
      router.dismissTo("/scan");
    } else {
      haptic("success");
      router.dismissTo("/add");
    }
  }

  return (
    <FormScreen
      title={film ? NEW_ITEM_TITLE : "Add by hand"}
      footer={
        <>
          <FieldsToCheck form={form} />
          <View className="flex-row gap-3">
            <Button
              variant="secondary"
              label="Save and add another"
              className="shrink"
              onPress={() => form.submit("add-another")}
            />
            <Button label="Save" className="min-w-24 flex-1" onPress={() => form.submit("open")} />
          </View>
        </>
      }
    >
      {film && <PackageSummary film={film} />}
      {lasting && !saved && (
        <Notice
          icon={IconPencil}
          message={metLimit ? "Kept as a draft" : "Your draft, as you left it"}
          detail={metLimit ? "It waits under Add until there is room." : undefined}
          action={{ label: "Start over", onPress: onStartOver }}
        />
      )}
      {!lasting && !saved && <CapacityNotice />}
      {request.barcode && request.releaseId && (
        <ScannedRelease id={request.releaseId} barcode={request.barcode} />
      )}
      <ItemFields form={form}>
        {copies.length > 0 && (
          <Notice
            tone="amber"
            icon={IconCopy}
            message={ownedOn(copies)}
            detail="Saving adds another copy."
          />
        )}
        {wished && (
          <Notice
            icon={IconHeart}
            message={
              wishTakenBy(values.format)
                ? "Saving takes it off your wishlist"
                : "Your wish for another format stays"
            }
          />
        )}
      </ItemFields>
    </FormScreen>
  );
}
