import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";

import { editItem } from "@/lib/collection/actions";
import type { ItemChanges } from "@/lib/collection/drafts";
import { useItem, useUnsavedItem } from "@/lib/collection/hooks";
import { haptic } from "@/lib/haptics";
import { goBack } from "@/lib/navigation";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { FormScreen } from "@/ui/stack-screen";
import { useUnsavedGuard } from "@/ui/unsaved-guard";
import type { Item } from "@shelf/rules/item";

import { changedFields, copyOf, filmByHand, type FormValues, formValuesOf } from "./form-values";
import { FieldsToCheck, ItemFields } from "./item-fields";
import { MissingItem } from "./missing-item";
import { PackageSummary } from "./package-summary";
import { useItemForm } from "./use-item-form";

function EditForm({ item, byHand }: { item: Item; byHand: boolean }): ReactNode {
  const [start] = useState(() => formValuesOf(item));
  const form = useItemForm({ start, stored: start, byHand, save });
  const release = useUnsavedGuard(form.changed);

  /** Sends only what was changed here, so that another device's edits to other fields stand. */
  async function save(values: FormValues): Promise<void> {
    const changed: string[] = changedFields(values, start);
    const renamed = item.tmdbId !== null || changed.includes("title") || changed.includes("year");
    const changes: ItemChanges = {
      ...(byHand && renamed && filmByHand(values)),
      ...Object.fromEntries(
        Object.entries(copyOf(values)).filter(([name]) => changed.includes(name)),
      ),
    };
    const { outcome } = await editItem(item.id, changes);
    if (outcome === "gone") showToast("Not saved: this item has been deleted", { tone: "error" });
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
      {!byHand && <PackageSummary film={item} />}
      <ItemFields form={form} />
    </FormScreen>
  );
}

/** With `hand=1`, saving parts the item from the movie database and gives it a typed title. */
export function EditItemScreen(): ReactNode {
  const { id, hand } = useLocalSearchParams<{ id: string; hand?: string }>();
  const unsaved = useUnsavedItem(id);
  const shelved = useItem(id);

  // Held from the first sight of it, so that a sync never pulls the form away from under the typing.
  const [item, setItem] = useState<Item>();
  if (!item && (unsaved ?? shelved)) setItem(unsaved ?? shelved);

  if (!item) return <MissingItem id={id} />;
  return <EditForm item={item} byHand={item.tmdbId === null || hand !== undefined} />;
}
