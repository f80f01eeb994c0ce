import { Fragment, type ReactNode, useState } from "react";

import { numeral } from "@/lib/locale";
import { DayField } from "@/ui/day-field";
import { Disclosure } from "@/ui/disclosure";
import { Field } from "@/ui/field";
import { MoneyField } from "@/ui/money-field";
import { RowGroup, SwitchRow } from "@/ui/rows";
import { MAX_LENGTH } from "@shelf/rules/limits";

import { DiscsField } from "./discs-field";
import { changedFields, FIELD_LABELS, type FieldName, formValuesOf } from "./form-values";
import { SuggestingField } from "./suggesting-field";
import { TagsField } from "./tags-field";
import type { ItemForm } from "./use-item-form";

type DetailName = Exclude<
  FieldName,
  "title" | "year" | "format" | "condition" | "purchasePrice" | "currency"
>;

const BLANK = formValuesOf({ format: null });

function detailInputs(form: ItemForm): Record<DetailName, ReactNode> {
  const { values, problems, set, textProps } = form;
  const line = (name: "store" | "edition" | "region" | "location" | "lentTo") =>
    ({ ...textProps(name), autoCapitalize: "words", maxLength: MAX_LENGTH[name] }) as const;

  return {
    estimatedValue: <MoneyField {...textProps("estimatedValue")} currency={values.currency} />,
    purchaseDate: <DayField {...textProps("purchaseDate")} />,
    store: <SuggestingField {...line("store")} name="store" placeholder="Where you bought it" />,
    edition: <Field {...line("edition")} placeholder="Steelbook, Criterion, Director's Cut" />,
    extraFormats: <DiscsField form={form} />,
    barcode: (
      <Field {...textProps("barcode")} mono inputMode="numeric" placeholder="12 or 13 digits" />
    ),
    region: <Field {...line("region")} placeholder="2, B or Free" />,
    location: (
      <SuggestingField {...line("location")} name="location" placeholder="Where you keep it" />
    ),
    lentTo: <Field {...line("lentTo")} placeholder="Who has it now" />,
    tags: (
      <TagsField
        label={FIELD_LABELS.tags}
        error={problems.tags}
        value={values.tags}
        onChange={(tags) => set("tags", tags)}
      />
    ),
    watched: (
      <RowGroup>
        <SwitchRow
          label={FIELD_LABELS.watched}
          value={values.watched}
          onChange={(watched) => set("watched", watched)}
        />
      </RowGroup>
    ),
    notes: (
      <Field
        {...textProps("notes")}
        multiline
        maxLength={MAX_LENGTH.notes}
        hint={
          values.notes.length < MAX_LENGTH.notes
            ? "Of these details, others see only the edition, discs and region."
            : `Notes end at ${numeral(MAX_LENGTH.notes)} characters.`
        }
      />
    ),
  };
}

/** The optional fields. They start open in an edit or when one is filled in, and an error opens them. */
export function MoreDetails({ form }: { form: ItemForm }): ReactNode {
  const inputs = detailInputs(form);
  const isDetail = (name: string): boolean => name in inputs;
  const filled = changedFields(form.values, BLANK).filter(isDetail);
  const [open, setOpen] = useState(form.editing || filled.length > 0);
  if (!open && Object.keys(form.problems).some(isDetail)) setOpen(true);

  return (
    <Disclosure
      label="More details"
      summary={
        filled.map((name) => FIELD_LABELS[name]).join(", ") ||
        "Value, edition, location, tags, notes"
      }
      open={open}
      onChange={setOpen}
    >
      {Object.entries(inputs).map(([name, input]) => (
        <Fragment key={name}>{input}</Fragment>
      ))}
    </Disclosure>
  );
}
