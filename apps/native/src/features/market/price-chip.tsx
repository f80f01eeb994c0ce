import { type ReactNode, useState } from "react";

import { deviceLocale, price, regionCurrency, typedAmount } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Chip } from "@/ui/chip";
import { CurrencyPicker } from "@/ui/currency-picker";
import { MoneyField } from "@/ui/money-field";
import { Sheet } from "@/ui/sheet";
import { editableAmount } from "@shelf/rules/money";

export interface PriceCap {
  maxPrice: string;
  currency: string;
}

interface Props {
  value: PriceCap | null;
  onChange: (cap: PriceCap | null) => void;
}

function PriceSheet({ value, onChange, onClose }: Props & { onClose: () => void }): ReactNode {
  const [typed, setTyped] = useState(editableAmount(value?.maxPrice ?? null, deviceLocale));
  const [currency, setCurrency] = useState(value?.currency ?? regionCurrency);
  const [refused, setRefused] = useState(false);
  const { value: maxPrice, problem } = typedAmount(typed, currency);

  function choose(cap: PriceCap | null): void {
    onClose();
    onChange(cap);
  }

  function apply(): void {
    if (problem) setRefused(true);
    else choose(maxPrice === null ? null : { maxPrice, currency });
  }

  return (
    <Sheet
      open
      title="Maximum price"
      onClose={onClose}
      footer={
        <>
          <Button
            label="Any price"
            variant="secondary"
            className="flex-1"
            onPress={() => choose(null)}
          />
          <Button label="Apply" className="flex-1" onPress={apply} />
        </>
      }
    >
      <MoneyField
        label="Up to"
        hint="Only listings priced in this currency are shown."
        currency={currency}
        value={typed}
        error={refused ? problem : undefined}
        onChangeText={setTyped}
        onSubmitEditing={apply}
      />
      <CurrencyPicker value={currency} onChange={setCurrency} />
    </Sheet>
  );
}

export function PriceChip({ value, onChange }: Props): ReactNode {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Chip
        kind="picker"
        label={value ? `Up to ${price(value.maxPrice, value.currency)}` : "Max price"}
        selected={value !== null}
        onPress={() => setOpen(true)}
      />
      {open && <PriceSheet value={value} onChange={onChange} onClose={() => setOpen(false)} />}
    </>
  );
}
