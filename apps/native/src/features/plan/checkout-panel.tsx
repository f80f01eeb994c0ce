import type { ReactNode } from "react";
import { View } from "react-native";

import { haptic } from "@/lib/haptics";
import { useAccount } from "@/lib/session";
import { Button } from "@/ui/button";
import { classes } from "@/ui/classes";
import { Notice } from "@/ui/notice";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { endAfterBuying, PERIODS } from "@shelf/rules/plan";

import { billing } from "./billing/current";
import { CHECKOUT_OFF, dayOf } from "./plan-words";
import type { BillingState } from "./use-billing";
import { useNow } from "./use-now";

interface Props {
  billingState: BillingState;
  label: string;
}

/** A month or a year, each with the day on which it would end. */
function PeriodChoice({ billingState }: Pick<Props, "billingState">): ReactNode {
  const account = useAccount();
  const now = useNow();
  return (
    <View role="radiogroup" aria-label="How long" className="flex-row gap-2">
      {PERIODS.map((period) => {
        const end = endAfterBuying(period, account, now);
        const selected = period === billingState.period;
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
              billingState.choose(period);
            }}
          >
            <Text variant="row" tone={selected ? "amber" : "ink"}>{`1 ${period}`}</Text>
            {end && <Text variant="caption" className="text-center">{`until ${dayOf(end)}`}</Text>}
          </Tappable>
        );
      })}
    </View>
  );
}

export function CheckoutButton({ billingState: { busyWith, buy }, label }: Props): ReactNode {
  return <Button label={label} busy={busyWith === "buy"} onPress={buy} />;
}

/** The choice of period and the terms, around the button unless that is pinned elsewhere. */
export function CheckoutPanel({
  billingState,
  children,
}: Pick<Props, "billingState"> & { children?: ReactNode }): ReactNode {
  if (!billingState.canCheckOut) return <Notice {...CHECKOUT_OFF} />;
  return (
    <View className="gap-2">
      <PeriodChoice billingState={billingState} />
      {children}
      <Text variant="caption" className="text-center">
        {billing.terms}
      </Text>
    </View>
  );
}
