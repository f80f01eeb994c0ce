import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { useProGate } from "@/features/plan/use-pro-gate";
import { editItem } from "@/lib/collection/actions";
import { changesTo } from "@/lib/collection/engine/rows";
import { useItem, useUnsavedItem } from "@/lib/collection/hooks";
import { haptic } from "@/lib/haptics";
import { goBack } from "@/lib/navigation";
import { newId } from "@/lib/new-id";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { askToConfirm } from "@/ui/confirm";
import { FormScreen } from "@/ui/stack-screen";
import { useUnsavedGuard } from "@/ui/unsaved-guard";
import { handPackage } from "@shelf/rules/contents";
import type { Item } from "@shelf/rules/item";

import { changedFields, type FormValues, formValuesOf, readFields } from "./form-values";
import { FieldsToCheck, ItemFields, TitleFields } from "./item-fields";
import { MissingItem } from "./missing-item";
import { PackageSummary } from "./package-summary";
import { useItemForm } from "./use-item-form";

function EditForm({ item, unlink }: { item: Item; unlink: boolean }): ReactNode {
  const [start] = useState(() => formValuesOf(item));
  const [replacementId] = useState(newId);
  const gate = useProGate();
  const form = useItemForm({ start, editing: true, save });
  const release = useUnsavedGuard(form.changed);
  const pkg = unlink ? handPackage(item.title, item.year) : item;

  async function addAgain(edited: Item): Promise<void> {
    const confirmed = await askToConfirm({
      title: "Add it again?",
      message: "This item was deleted while you were editing it.",
      confirmLabel: "Add again",
    });
    if (!confirmed || !(await gate.addItems([{ ...edited, id: replacementId }]))) return;
    release();
    showToast(`Added ${edited.title}`);
    router.dismissTo("/");
  }

  /** Sends only what was changed here, so that another device's edits to other fields stand. */
  async function save(values: FormValues): Promise<void> {
    const typed = readFields(values, changedFields(values, start));
    const { outcome } = await editItem(
      item.id,
      changesTo("items", item, { ...pkg, ...typed }) ?? {},
    );
    if (outcome === "gone") return addAgain({ ...item, ...pkg, ...typed });
    if (outcome !== "saved") return;
    haptic("success");
    release();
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
      <PackageSummary pkg={pkg} />
      <TitleFields form={form} />
      <ItemFields form={form} />
    </FormScreen>
  );
}

/** With `hand=1`, saving empties the item's contents, as if it had been added by hand. */
export function EditItemScreen(): ReactNode {
  const { id, hand } = useLocalSearchParams<{ id: string; hand?: string }>();
  const unsaved = useUnsavedItem(id);
  const savedItem = useItem(id);

  // Kept as it was first loaded, so that a sync never changes or closes the form.
  const [item, setItem] = useState<Item>();
  if (!item && (unsaved ?? savedItem)) setItem(unsaved ?? savedItem);

  if (!item) return <MissingItem id={id} />;
  return <EditForm item={item} unlink={hand !== undefined} />;
}
