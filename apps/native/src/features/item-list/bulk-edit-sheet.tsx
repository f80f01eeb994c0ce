import { type ReactNode, useState } from "react";
import { View } from "react-native";

import {
  FIELD_LABELS,
  type FormValues,
  formValuesOf,
  problemsOf,
  readFields,
} from "@/features/item/form-values";
import { editItems } from "@/lib/collection/actions";
import { counted } from "@/lib/locale";
import { useOneAtATime } from "@/lib/one-at-a-time";
import { showToast } from "@/lib/toast";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { Row } from "@/ui/rows";
import { Sheet } from "@/ui/sheet";
import {
  BULK_FIELDS,
  bulkChanges,
  type BulkEdit,
  type BulkField,
  bulkProblem,
  undoChanges,
} from "@shelf/rules/bulk-edit";
import type { Item, ItemChanges } from "@shelf/rules/item";

import { BulkInput, type BulkValues } from "./bulk-input";

async function saveWithUndo(items: readonly Item[], edit: BulkEdit): Promise<boolean> {
  const undo = new Map<string, ItemChanges>();
  const ids = items.map(({ id }) => id);
  const { outcome } = await editItems(ids, (item) => {
    undo.set(item.id, undoChanges(item, edit));
    return bulkChanges(item, edit);
  });
  if (outcome === "storage-full") return false;
  showToast(`Changed ${counted(undo.size, "item")}`, {
    action: { label: "Undo", onPress: () => editItems(ids, ({ id }) => undo.get(id) ?? {}) },
  });
  return true;
}

/** The choices start as the first item's, and the text fields blank. */
function startingValues([first]: readonly Item[]): FormValues {
  const { format = null, condition, currency } = first ?? {};
  return formValuesOf({ format, condition, currency, watched: true });
}

interface Props {
  items: readonly Item[];
  onClose: () => void;
}

/** Asks which field to change, then for its value. */
export function BulkEditSheet({ items, onClose }: Props): ReactNode {
  const [field, setField] = useState<BulkField>();
  const [values, setValues] = useState<BulkValues>(() => startingValues(items));
  const [problem, setProblem] = useState<string>();

  const apply = useOneAtATime(async () => {
    if (!field) return;
    const edit = { ...readFields(values, [field]), removesTags: values.removesTags };
    const found = problemsOf(values)[field] ?? bulkProblem(items, edit);
    setProblem(found);
    if (!found && (await saveWithUndo(items, edit))) onClose();
  });

  function choose(chosen?: BulkField): void {
    setField(chosen);
    setValues(startingValues(items));
    setProblem(undefined);
  }

  return (
    <Sheet
      open
      title={`Edit ${counted(items.length, "item")}`}
      onClose={onClose}
      footer={
        field && (
          <>
            <Button variant="secondary" label="Back" className="flex-1" onPress={choose} />
            <Button label="Apply" className="flex-1" onPress={apply} />
          </>
        )
      }
    >
      {field ? (
        <BulkInput field={field} values={values} onChange={setValues} />
      ) : (
        <View className="-mx-4">
          {BULK_FIELDS.map((name) => (
            <Row key={name} label={FIELD_LABELS[name]} onPress={() => choose(name)} />
          ))}
        </View>
      )}
      {problem !== undefined && <Notice tone="danger" message={problem} />}
    </Sheet>
  );
}
