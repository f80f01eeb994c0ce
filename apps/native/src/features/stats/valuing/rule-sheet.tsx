import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useItems } from "@/lib/collection/hooks";
import { counted, money, numeral, typedAmount } from "@/lib/locale";
import { useOneAtATime } from "@/lib/one-at-a-time";
import { Button } from "@/ui/button";
import { MoneyField } from "@/ui/money-field";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { FORMAT_NAMES } from "@shelf/rules/media";
import { toHundredths } from "@shelf/rules/money";
import { totalsByCurrency } from "@shelf/rules/statistics/currency-totals";
import type { Unvalued } from "@shelf/rules/statistics/unvalued";

import { OverlappingCovers } from "../figures/overlapping-covers";

export function ruleTitle({ format }: Unvalued): string {
  return `Every unvalued ${FORMAT_NAMES[format]}`;
}

interface Props {
  group: Unvalued;
  onApply: (amount: string) => Promise<void>;
  onClose: () => void;
}

/** Asks for one amount, and shows what it would do before anything is saved. */
export function RuleSheet({ group, onApply, onClose }: Props): ReactNode {
  const { items, currency } = group;
  const [typed, setTyped] = useState("");
  const [refused, setRefused] = useState(false);
  const before =
    totalsByCurrency(useItems()).find((totals) => totals.currency === currency)?.value ?? 0;
  const { value, problem = "Enter what each is worth" } = typedAmount(typed, currency);
  const each = toHundredths(value ?? "0");
  const submit = useOneAtATime(async () => (value === null ? setRefused(true) : onApply(value)));

  return (
    <Sheet
      open
      title={ruleTitle(group)}
      onClose={onClose}
      footer={
        <Button
          label={`Value ${counted(items.length, "item")}`}
          className="flex-1"
          onPress={submit}
        />
      }
    >
      <MoneyField
        autoFocus
        label="Each is worth"
        currency={currency}
        value={typed}
        error={refused && value === null ? problem : undefined}
        onChangeText={setTyped}
        onSubmitEditing={() => submit()}
      />
      <View className="gap-3 rounded-xl bg-page/50 p-3">
        <OverlappingCovers of={items} most={6} width={44} />
        <View aria-live="polite">
          <Text variant="heading">
            {value === null
              ? counted(items.length, "item")
              : `${numeral(items.length)} × ${money(each, currency)} = ${money(each * items.length, currency)}`}
          </Text>
          <Text tone="quiet">
            {value === null
              ? "Items with a price or an estimate stay as they are."
              : `Your total becomes ${money(before + each * items.length, currency)}.`}
          </Text>
        </View>
      </View>
    </Sheet>
  );
}
