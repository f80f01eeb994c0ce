import { useForm, useStore } from "@tanstack/react-form";

import { haptic } from "@/lib/haptics";
import { useOneAtATime } from "@/lib/one-at-a-time";
import type { TypedFieldProps } from "@/ui/reading-field";

import {
  changedFields,
  FIELD_LABELS,
  type FieldName,
  type FormValues,
  type Problems,
  problemsOf,
} from "./form-values";

/** Which of the form's buttons was pressed. */
export type AfterSave = "open" | "add-another";

type TextName = { [Name in FieldName]: string extends FormValues[Name] ? Name : never }[FieldName];

interface Options {
  start: FormValues;
  /** The form starts with the values of an item that is already stored. */
  editing?: boolean;
  save: (values: FormValues, afterSave: AfterSave) => Promise<void> | void;
}

export interface ItemForm {
  values: FormValues;
  editing: boolean;
  changed: boolean;
  /** None until the first attempt to save; from then on they follow the typing. */
  problems: Problems;
  set: <Name extends keyof FormValues>(name: Name, value: FormValues[Name]) => void;
  /** What ties a text field to the form. */
  textProps: (name: TextName) => TypedFieldProps;
  submit: (afterSave: AfterSave) => void;
}

export function useItemForm({ start, editing = false, save }: Options): ItemForm {
  const check = (values: FormValues): Problems => problemsOf(values, editing ? start : undefined);
  const form = useForm({
    defaultValues: start,
    onSubmitMeta: "open" as AfterSave,
    validators: { onSubmit: ({ value }) => Object.values(check(value))[0] },
    onSubmitInvalid: () => haptic("error"),
    onSubmit: ({ value, meta }) => save(value, meta),
  });
  const values = useStore(form.store, (state) => state.values);
  const tried = useStore(form.store, (state) => state.submissionAttempts > 0);
  const problems = tried ? check(values) : {};
  const submit = useOneAtATime((afterSave: AfterSave) => form.handleSubmit(afterSave));

  return {
    values,
    editing,
    changed: changedFields(values, start).length > 0,
    problems,
    set: (name, value) => form.setFieldValue(name, value as never),
    textProps: (name) => ({
      label: FIELD_LABELS[name],
      value: values[name],
      error: problems[name],
      onChangeText: (typed) => form.setFieldValue(name, typed),
    }),
    submit,
  };
}
