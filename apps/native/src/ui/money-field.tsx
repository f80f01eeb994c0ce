import type { ReactNode } from "react";

import { price, typedAmount } from "@/lib/locale";

import { ReadingField, type TypedFieldProps } from "./reading-field";
import { Text } from "./text";

/** Holds the text as typed: pass it to `typedAmount` when saving. */
export function MoneyField({
  currency,
  ...field
}: TypedFieldProps & { currency: string }): ReactNode {
  return (
    <ReadingField
      inputMode="decimal"
      reading={typedAmount(field.value, currency)}
      show={(amount) => price(amount, currency)}
      after={
        <Text variant="caption" className="pr-3.5">
          {currency}
        </Text>
      }
      {...field}
    />
  );
}
