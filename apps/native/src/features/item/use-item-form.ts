import { useForm, useStore } from "@tanstack/react-form";

import { haptic } from "@/lib/haptics";

import { changedFields, type FormValues, type Problems, problemsOf } from "./form-values";

/** Which of the form's buttons was pressed. */
export type Afterwards = "open" | "add-another";

interface Options {
  start: FormValues;
  byHand: boolean;
  /** The item's present values, when it is being edited. */
  stored?: FormValues;
  save: (values: FormValues, afterwards: Afterwards) => Promise<void> | void;
}

export interface ItemForm {
  values: FormValues;
  byHand: boolean;
  changed: boolean;
  /** None until the first attempt to save; from then on they follow the typing. */
  problems: Problems;
  set: <Name extends keyof FormValues>(name: Name, value: FormValues[Name]) => void;
  submit: (afterwards: Afterwards) => void;
}

export function useItemForm({ start, byHand, stored, save }: Options): ItemForm {
  const check = (values: FormValues): Problems => problemsOf(values, byHand, stored);
  const form = useForm({
    defaultValues: start,
    onSubmitMeta: "open" as Afterwards,
    validators: { onSubmit: ({ value }) => Object.values(check(value))[0] },
    onSubmitInvalid: () => haptic("error"),
    onSubmit: ({ value, meta }) => save(value, meta),
  });
  const values = useStore(form.store, (state) => state.values);
  const tried = useStore(form.store, (state) => state.submissionAttempts > 0);

  return {
    values,
    byHand,
    changed: changedFields(values, start).length > 0,
    problems: tried ? check(values) : {},
    set: (name, value) => form.setFieldValue(name, value as never),
    submit(afterwards) {
      if (!form.state.isSubmitting) void form.handleSubmit(afterwards);
    },
  };
}
