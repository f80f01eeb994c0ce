import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { haptic } from "@/lib/haptics";
import { useAccount } from "@/lib/session";
import { Button } from "@/ui/button";
import { classes } from "@/ui/classes";
import { Notice } from "@/ui/notice";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { endAfterBuying, type Period, PERIODS } from "@shelf/rules/plan";

import { billing } from "./billing/current";
import { CHECKOUT_OFF, dayOf } from "./plan-words";
import type { BillingState } from "./use-billing";
import { useNow } from "./use-now";

/** A month or a year, each with the day on which it would end, and the button that buys it. */
export function CheckoutPanel({
  billingState,
  label,
}: {
  billingState: BillingState;
  label: string;
}): ReactNode {
  const account = useAccount();
  const now = useNow();
  const [chosen, setChosen] = useState<Period>("month");
  if (billingState.subscription.data?.canCheckOut === false) return <Notice {...CHECKOUT_OFF} />;

  return (
    <View className="gap-2">
      <View role="radiogroup" aria-label="How long" className="flex-row gap-2">
        {PERIODS.map((period) => {
          const end = endAfterBuying(period, account, now);
          const selected = period === chosen;
          return (
            <Tappable
              key={period}
              role="radio"
              aria-checked={selected}
              className={classes(
                "min-h-13 flex-1 items-center justify-center rounded-xl border px-2 py-1.5",
                selected ? "border-amber bg-amber/10" : "border-line bg-card",
              )}
              onPress={() => {
                haptic("tap");
                setChosen(period);
              }}
            >
              <Text variant="row" tone={selected ? "amber" : "ink"}>{`1 ${period}`}</Text>
              {end && <Text variant="caption">{`until ${dayOf(end)}`}</Text>}
            </Tappable>
          );
        })}
      </View>
      <Button
        label={label}
        busy={billingState.busyWith === chosen}
        onPress={() => billingState.buy(chosen)}
      />
      <Text variant="caption" className="text-center">
        {billing.terms}
      </Text>
    </View>
  );
}
