import type { ReactNode } from "react";

import { InputFrame, type InputFrameProps } from "./input-frame";
import { Labelled, type Labels } from "./labelled";

const TALL = { minHeight: 104 };

export type FieldProps = Labels & InputFrameProps;

export function Field({ label, error, hint, className, ...input }: FieldProps): ReactNode {
  return (
    <Labelled label={label} error={error} hint={hint} className={className}>
      <InputFrame
        aria-label={label}
        accessibilityHint={error ?? hint}
        invalid={Boolean(error)}
        style={input.multiline && TALL}
        {...input}
      />
    </Labelled>
  );
}

interface FormField {
  state: { value: string; meta: { errors: readonly unknown[] } };
  handleChange: (value: string) => void;
}

/**
 * The props that tie a Field to a TanStack Form field whose validators return sentences. The form
 * is not told of a blur: it would clear the error, and submitting from the keyboard blurs.
 */
export function boundTo(field: FormField): Pick<FieldProps, "value" | "onChangeText" | "error"> {
  return {
    value: field.state.value,
    onChangeText: (text) => field.handleChange(text),
    error: field.state.meta.errors.find((error) => typeof error === "string"),
  };
}
