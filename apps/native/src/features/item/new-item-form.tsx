import { router } from "expo-router";
import { useSetAtom } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useWishIndex } from "@/features/film/ownership";
import { useProGate } from "@/features/plan/use-pro-gate";
import { discardUnsaved } from "@/lib/collection/actions";
import type { ItemDraft } from "@/lib/collection/drafts";
import { useItem, useWaitingForPro, useWish } from "@/lib/collection/hooks";
import { haptic } from "@/lib/haptics";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { Notice } from "@/ui/notice";
import { FormScreen } from "@/ui/stack-screen";
import { soleFilmId } from "@shelf/rules/contents";
import type { Wish } from "@shelf/rules/item";
import { fulfilledWish } from "@shelf/rules/ownership";

import { countAdded } from "./add-visit";
import { lastCopyAtom } from "./adding-as";
import { CapacityNotice } from "./capacity-notice";
import { DraftNotice } from "./draft-notice";
import { type FormValues, readFields } from "./form-values";
import { FieldsToCheck, ItemFields, PackageFields } from "./item-fields";
import { OwnershipNotices } from "./ownership-notices";
import { PackageSummary } from "./package-summary";
import { ScannedRelease } from "./scanned-release";
import { useDraftSaving } from "./use-draft-saving";
import { type AfterSave, useItemForm } from "./use-item-form";
import type { OpenedDraft } from "./use-opened-draft";
import { useWaitingAdd } from "./use-waiting-add";

export const NEW_ITEM_TITLE = "Add to shelf";

export function NewItemForm({ opened }: { opened: OpenedDraft }): ReactNode {
  const { draft } = opened;
  const { id, request } = draft;
  const gate = useProGate();
  const setLastCopy = useSetAtom(lastCopyAtom);
  const wishes = useWishIndex();
  const requestedWish = useWish(request.wish);
  const form = useItemForm(draft, save);
  const { values, pkg } = form;
  const isOneFilm = !request.hand && soleFilmId(draft.pkg.contents) !== null;

  const [submitted, setSubmitted] = useState<FormValues>();
  const isSaved = useItem(id) !== undefined;
  const parked = useWaitingForPro().some((row) => row.id === id);
  const inOutbox = (isSaved || parked) && submitted === values;
  const finish = useDraftSaving(opened, form, inOutbox);

  /** "Got it" fulfils its wish in any format. */
  function wishFor({ title, format, extraFormats }: FormValues): Wish | undefined {
    if (requestedWish || !format) return requestedWish;
    return fulfilledWish(wishes, { ...pkg, title, format, extraFormats });
  }

  function draftOf(typed: FormValues): ItemDraft[] {
    const { format } = typed;
    // A wish that another device has fulfilled meanwhile is still named, so that it gives one item.
    const wishId = request.wish ?? wishFor(typed)?.id;
    return format ? [{ ...pkg, ...readFields(typed), id, format, wishId }] : [];
  }

  useWaitingAdd(parked && !inOutbox ? values : undefined, draftOf, setSubmitted);

  async function discard(): Promise<void> {
    const question = {
      title: `Discard ${values.title}?`,
      confirmLabel: "Discard",
      destructive: true,
    };
    if (!(await askToConfirm(question))) return;
    discardUnsaved([id]);
    finish();
    goBack();
  }

  async function save(typed: FormValues, afterSave: AfterSave): Promise<void> {
    const { format, condition, currency } = typed;
    if (format === null) return;
    setLastCopy({ format, condition, currency });
    setSubmitted(typed);

    const [item] = (await gate.addItems(draftOf(typed))) ?? [];
    if (!item) return;

    finish();
    countAdded({ item }, { readyForNext: afterSave === "add-another" });
    if (afterSave === "open") {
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
      title={draft.pkg.contents.length > 0 ? NEW_ITEM_TITLE : "Add by hand"}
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
      {!isSaved && (
        <OwnershipNotices
          pkg={form.typedPackage}
          barcode={request.barcode}
          fulfilled={wishFor(values)}
        />
      )}
      <PackageSummary form={form} />
      {parked && (
        <Notice
          tone="amber"
          message="Waiting for Pro"
          detail="What you typed is kept, and is added when you unlock Pro."
          action={{ label: "Discard", onPress: discard }}
        />
      )}
      {!inOutbox && <DraftNotice {...opened} />}
      {!parked && !isSaved && <CapacityNotice />}
      {request.barcode && request.releaseId && (
        <ScannedRelease id={request.releaseId} barcode={request.barcode} />
      )}
      {!isOneFilm && <PackageFields form={form} />}
      <ItemFields form={form} />
    </FormScreen>
  );
}
