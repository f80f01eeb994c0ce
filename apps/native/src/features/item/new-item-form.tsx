import IconPencil from "@tabler/icons-react-native/IconPencil";
import { router } from "expo-router";
import { useSetAtom } from "jotai";
import { type ReactNode, useEffect, useState } from "react";
import { View } from "react-native";

import { useWishIndex } from "@/features/film/ownership";
import { useProGate } from "@/features/plan/use-pro-gate";
import { useItem, useWaitingForPro, useWish } from "@/lib/collection/hooks";
import { haptic } from "@/lib/haptics";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { FormScreen } from "@/ui/stack-screen";
import { useUnsavedGuard } from "@/ui/unsaved-guard";
import { soleFilmId } from "@shelf/rules/contents";
import type { Wish } from "@shelf/rules/item";
import { fulfilledWish } from "@shelf/rules/ownership";

import { countAdded } from "./add-visit";
import { lastCopyAtom } from "./adding-as";
import { CapacityNotice } from "./capacity-notice";
import { deleteDraft, type FormDraft, saveDraft, useDraft } from "./form-drafts";
import { type FormValues, readFields } from "./form-values";
import { FieldsToCheck, ItemFields, TitleFields } from "./item-fields";
import { OwnershipNotices } from "./ownership-notices";
import { PackageSummary } from "./package-summary";
import { ScannedRelease } from "./scanned-release";
import { type AfterSave, useItemForm } from "./use-item-form";

export const NEW_ITEM_TITLE = "Add to shelf";

interface Props {
  draft: FormDraft;
  /** The draft is one that was left earlier. */
  restored: boolean;
  onStartOver: () => void;
}

export function NewItemForm({ draft, restored, onStartOver }: Props): ReactNode {
  const { id, pkg, request } = draft;
  const gate = useProGate();
  const setLastCopy = useSetAtom(lastCopyAtom);
  const wishes = useWishIndex();
  const requestedWish = useWish(request.wish);
  const form = useItemForm({ start: draft.values, save });
  const { values, changed } = form;

  const [submitted, setSubmitted] = useState<FormValues>();
  const isSaved = useItem(id) !== undefined;
  const parked = useWaitingForPro().some((row) => row.id === id);
  const inOutbox = (isSaved || parked) && submitted === values;

  // A draft outlives its form only when the app is closed on it.
  const release = useUnsavedGuard(changed && !restored && !inOutbox);
  const upToDate = useDraft(id)?.values === values;
  useEffect(() => {
    if (inOutbox || !(changed || restored)) deleteDraft(id);
    else if (!upToDate) saveDraft({ ...draft, values });
  }, [draft, id, values, changed, restored, inOutbox, upToDate]);
  useEffect(() => (restored ? undefined : () => deleteDraft(id)), [id, restored]);

  /** "Got it" fulfils its wish in any format. */
  function wishFor({ title, format, extraFormats }: FormValues): Wish | undefined {
    if (requestedWish || !format) return requestedWish;
    return fulfilledWish(wishes, { ...pkg, title, format, extraFormats });
  }

  async function save(typed: FormValues, afterSave: AfterSave): Promise<void> {
    const { format, condition, currency } = typed;
    if (format === null) return;
    setLastCopy({ format, condition, currency });
    setSubmitted(typed);

    // A wish that another device has fulfilled meanwhile is still named, so that it gives one item.
    const wishId = request.wish ?? wishFor(typed)?.id;
    const [item] =
      (await gate.addItems([{ ...pkg, ...readFields(typed), id, format, wishId }])) ?? [];
    if (!item) return;

    deleteDraft(id);
    release();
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
      title={pkg.contents.length > 0 ? NEW_ITEM_TITLE : "Add by hand"}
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
      <PackageSummary pkg={pkg} />
      {parked && (
        <Notice
          tone="amber"
          message="Waiting for Pro"
          detail="What you typed is kept, and is added when you unlock Pro."
        />
      )}
      {restored && !inOutbox && (
        <Notice
          icon={IconPencil}
          message="Your draft, as you left it"
          action={{ label: "Start over", onPress: onStartOver }}
        />
      )}
      {!parked && !isSaved && <CapacityNotice />}
      {request.barcode && request.releaseId && (
        <ScannedRelease id={request.releaseId} barcode={request.barcode} />
      )}
      {soleFilmId(pkg.contents) === null && <TitleFields form={form} />}
      {!isSaved && (
        <OwnershipNotices pkg={{ ...pkg, title: values.title }} fulfilled={wishFor(values)} />
      )}
      <ItemFields form={form} />
    </FormScreen>
  );
}
