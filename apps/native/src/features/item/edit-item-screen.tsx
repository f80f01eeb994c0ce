import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { useProGate } from "@/features/plan/use-pro-gate";
import { editItem } from "@/lib/collection/actions";
import { changesTo } from "@/lib/collection/engine/rows";
import { useItem, useUnsavedItem } from "@/lib/collection/hooks";
import { haptic } from "@/lib/haptics";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { FormScreen } from "@/ui/stack-screen";
import { contentsKey, handPackage, pickPackage } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";

import { DraftNotice } from "./draft-notice";
import { type FormDraft, useDraftFor } from "./form-drafts";
import {
  changedFields,
  type FormValues,
  formValuesOf,
  readFields,
  withFields,
} from "./form-values";
import { FieldsToCheck, ItemFields, PackageFields } from "./item-fields";
import { MissingItem } from "./missing-item";
import { PackageSummary } from "./package-summary";
import { useDraftSaving } from "./use-draft-saving";
import { useItemForm } from "./use-item-form";
import { type OpenedDraft, useOpenedDraft } from "./use-opened-draft";

function EditForm({ opened, item }: { opened: OpenedDraft; item: Item }): ReactNode {
  const { draft } = opened;
  const gate = useProGate();
  const form = useItemForm(draft, save);
  const [isSaved, setSaved] = useState(false);
  const finish = useDraftSaving(opened, form, isSaved);

  async function addAgain(edited: Item): Promise<void> {
    const confirmed = await askToConfirm({
      title: "Add it again?",
      message: "This item was deleted while you were editing it.",
      confirmLabel: "Add again",
    });
    if (!confirmed || !(await gate.addItems([{ ...edited, id: draft.id }]))) return;
    setSaved(true);
    finish();
    showToast(`Added ${edited.title}`);
    router.dismissTo("/");
  }

  /** Sends only what was changed here, so that another device's edits to other fields stand. */
  async function save(values: FormValues): Promise<void> {
    const typed = { ...form.pkg, ...readFields(values, changedFields(values, formValuesOf(item))) };
    const { outcome } = await editItem(item.id, changesTo("items", item, typed) ?? {});
    if (outcome === "gone") return addAgain({ ...item, ...typed });
    if (outcome !== "saved") return;
    haptic("success");
    setSaved(true);
    finish();
    goBack(`/item/${item.id}`);
  }

  return (
    <FormScreen
      title="Edit item"
      fallback={`/item/${item.id}`}
      footer={
        <>
          <FieldsToCheck form={form} />
          <Button label="Save" onPress={() => form.submit("open")} />
        </>
      }
    >
      <PackageSummary form={form} />
      <DraftNotice {...opened} />
      <PackageFields form={form} />
      <ItemFields form={form} />
    </FormScreen>
  );
}

/** Only what a draft had changed, laid over the item as it is now. */
function continuedOn(item: Item, kept: FormDraft): FormDraft {
  const { original = item, pkg, values } = kept;
  const sameContents = contentsKey(pkg.contents) === contentsKey(original.contents);
  return {
    ...kept,
    original: item,
    pkg: sameContents ? pickPackage(item) : { ...pkg, title: item.title, year: item.year },
    values: withFields(formValuesOf(item), values, changedFields(values, formValuesOf(original))),
  };
}

interface OpenedProps {
  item: Item;
  kept: FormDraft | undefined;
  unlink: boolean;
}

function OpenedEdit({ item, kept, unlink }: OpenedProps): ReactNode {
  const unlinked = unlink && { pkg: handPackage(item.title, item.year) };
  const blank = { request: { item: item.id }, pkg: pickPackage(item), values: formValuesOf(item) };
  const opened = useOpenedDraft(
    { ...blank, original: item, ...unlinked },
    kept && { ...continuedOn(item, kept), ...unlinked },
  );
  return <EditForm key={opened.draft.id} opened={opened} item={opened.draft.original ?? item} />;
}

/** With `hand=1`, saving empties the item's contents, as if it had been added by hand. */
export function EditItemScreen(): ReactNode {
  const { id, hand } = useLocalSearchParams<{ id: string; hand?: string }>();
  const [unsaved, saved] = [useUnsavedItem(id), useItem(id)];
  const kept = useDraftFor({ item: id });

  // The first that was seen is held on to, so that a sync never closes the form.
  const latest = unsaved ?? saved ?? kept?.original;
  const [first, setFirst] = useState(latest);
  if (!first && latest) setFirst(latest);

  if (!first) return <MissingItem id={id} />;
  return <OpenedEdit item={latest ?? first} kept={kept} unlink={hand !== undefined} />;
}
