import type { ReactNode } from "react";

import { FIELD_LABELS, type FormValues } from "@/features/item/form-values";
import { SuggestingField } from "@/features/item/suggesting-field";
import { TagsField } from "@/features/item/tags-field";
import { ChipChoice, Segmented } from "@/ui/choice";
import { CurrencyPicker } from "@/ui/currency-picker";
import { Labelled } from "@/ui/labelled";
import { MoneyField } from "@/ui/money-field";
import { CONDITION_OPTIONS, FORMAT_OPTIONS, type Option } from "@/ui/option";
import { Text } from "@/ui/text";
import type { BulkEdit, BulkField } from "@shelf/rules/bulk-edit";

export type BulkValues = FormValues & Pick<BulkEdit, "removesTags">;
type Value = BulkValues[BulkField];

const CHOICES: Record<"format" | "condition" | "watched", Option<Value>[]> = {
  format: FORMAT_OPTIONS,
  condition: CONDITION_OPTIONS,
  watched: [
    { value: true, label: "Watched" },
    { value: false, label: "Not watched" },
  ],
};

const TAG_ACTIONS = [
  { value: false, label: "Add tags" },
  { value: true, label: "Remove tags" },
];

interface Props {
  field: BulkField;
  values: BulkValues;
  onChange: (values: BulkValues) => void;
}

/** The control for one field of a bulk edit. */
export function BulkInput({ field, values, onChange }: Props): ReactNode {
  const label = FIELD_LABELS[field];
  const set = (value: Value): void => onChange({ ...values, [field]: value });
  const typed = { label, hint: "Leave it blank to clear it.", onChangeText: set };

  switch (field) {
    case "format":
    case "condition":
    case "watched":
      return (
        <Labelled label={label}>
          <ChipChoice label={label} options={CHOICES[field]} value={values[field]} onChange={set} />
        </Labelled>
      );
    case "currency":
      return (
        <>
          <CurrencyPicker value={values.currency} onChange={set} />
          <Text tone="quiet">Prices and estimates keep their numbers. Nothing is converted.</Text>
        </>
      );
    case "estimatedValue":
      return <MoneyField {...typed} currency={values.currency} value={values[field]} />;
    case "store":
    case "location":
      return <SuggestingField {...typed} name={field} value={values[field]} />;
    case "tags":
      return (
        <>
          <Segmented
            label="Add or remove"
            options={TAG_ACTIONS}
            value={values.removesTags ?? false}
            onChange={(removesTags) => onChange({ ...values, removesTags })}
          />
          <TagsField
            label={label}
            onChange={set}
            hint="Each item keeps its other tags."
            value={values.tags}
          />
        </>
      );
  }
}
