import { type ReactNode, useState } from "react";

import type { Reading } from "@shelf/rules/reading";

import { Field, type FieldProps } from "./field";

export type TypedFieldProps = FieldProps & { value: string; onChangeText: (text: string) => void };

interface Props extends TypedFieldProps {
  reading: Reading;
  show: (value: string) => string;
}

/** A field that says how its text was read. Half-typed text is not yet a mistake, so that waits. */
export function ReadingField({
  reading,
  show,
  error,
  hint,
  onBlur,
  onChangeText,
  ...field
}: Props): ReactNode {
  const [typing, setTyping] = useState(false);
  return (
    <Field
      autoComplete="off"
      autoCorrect={false}
      error={error ?? (typing ? undefined : reading.problem)}
      hint={reading.value === null ? hint : `Read as ${show(reading.value)}`}
      onChangeText={(text) => {
        setTyping(true);
        onChangeText(text);
      }}
      onBlur={(event) => {
        setTyping(false);
        onBlur?.(event);
      }}
      {...field}
    />
  );
}
