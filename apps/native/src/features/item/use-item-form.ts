import { useForm, useStore } from "@tanstack/react-form";
import { useState } from "react";

import { haptic } from "@/lib/haptics";
import { useOneAtATime } from "@/lib/one-at-a-time";
import type { TypedFieldProps } from "@/ui/reading-field";
import { contentsKey, type Package, withContents, type Work } from "@shelf/rules/contents";

import type { FormDraft } from "./form-drafts";
import {
  changedFields,
  FIELD_LABELS,
  type FieldName,
  type FormValues,
  formValuesOf,
  type Problems,
  problemsOf,
} from "./form-values";

/** Which of the form's buttons was pressed. */
export type AfterSave = "open" | "add-another";

type TextName = { [Name in FieldName]: string extends FormValues[Name] ? Name : never }[FieldName];

export interface ItemForm {
  values: FormValues;
  /** It keeps the title and year that the form opened with. */
  pkg: Package;
  /** For display, with the title and year as they are being typed. */
  typedPackage: Package;
  editing: boolean;
  changed: boolean;
  /** None until the first attempt to save; from then on they follow the typing. */
  problems: Problems;
  set: <Name extends keyof FormValues>(name: Name, value: FormValues[Name]) => void;
  setContents: (contents: Work[]) => void;
  /** What ties a text field to the form. */
  textProps: (name: TextName) => TypedFieldProps;
  submit: (afterSave: AfterSave) => void;
}

export function useItemForm(
  draft: FormDraft,
  save: (values: FormValues, afterSave: AfterSave) => Promise<void>,
): ItemForm {
  const stored = draft.original && formValuesOf(draft.original);
  const check = (values: FormValues): Problems => problemsOf(values, stored);
  const [pkg, setPkg] = useState(draft.pkg);
  const form = useForm({
    defaultValues: draft.values,
    onSubmitMeta: "open" as AfterSave,
    validators: { onSubmit: ({ value }) => Object.values(check(value))[0] },
    onSubmitInvalid: () => haptic("error"),
    onSubmit: ({ value, meta }) => save(value, meta),
  });
  const values = useStore(form.store, (state) => state.values);
  const tried = useStore(form.store, (state) => state.submissionAttempts > 0);
  const problems = tried ? check(values) : {};
  const typedPackage = { ...pkg, title: values.title, year: Number(values.year) || null };
  const submit = useOneAtATime((afterSave: AfterSave) => form.handleSubmit(afterSave));

  return {
    values,
    pkg,
    typedPackage,
    editing: stored !== undefined,
    changed:
      changedFields(values, draft.values).length > 0 ||
      contentsKey(pkg.contents) !== contentsKey(draft.pkg.contents),
    problems,
    set: (name, value) => form.setFieldValue(name, value as never),
    setContents(contents) {
      const { title, year, ...inside } = withContents(typedPackage, contents);
      setPkg({ ...pkg, ...inside });
      form.setFieldValue("title", title);
      form.setFieldValue("year", `${year ?? ""}`);
    },
    textProps: (name) => ({
      label: FIELD_LABELS[name],
      value: values[name],
      error: problems[name],
      onChangeText: (typed) => form.setFieldValue(name, typed),
    }),
    submit,
  };
}
