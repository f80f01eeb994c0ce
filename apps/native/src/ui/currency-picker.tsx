import type { ReactNode } from "react";

import { regionCurrency } from "@/lib/locale";
import { CURRENCY_NAMES } from "@shelf/rules/currencies";

import { PickerField } from "./picker";

interface Props {
  value: string;
  onChange: (currency: string) => void;
  label?: string;
  className?: string;
}

export function CurrencyPicker({ label = "Currency", ...picking }: Props): ReactNode {
  const likeliestFirst = new Set([
    picking.value,
    regionCurrency,
    "USD",
    "EUR",
    "GBP",
    ...Object.keys(CURRENCY_NAMES),
  ]);
  const options = [...likeliestFirst].map((code) => ({
    value: code,
    label: code,
    detail: CURRENCY_NAMES[code],
  }));
  return <PickerField label={label} options={options} {...picking} />;
}
