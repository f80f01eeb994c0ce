import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useWaitingForPro } from "@/lib/collection/hooks";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { FailureNotice } from "@/ui/query-view";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";

import { CheckoutPanel } from "../checkout-panel";
import { WHEN_PRO_ENDS } from "../plan-words";
import { useBilling } from "../use-billing";
import { usePaywallEnding, FALLBACK_ROUTES } from "../use-paywall-ending";
import { PAYWALL_REASONS, useProGate } from "../use-pro-gate";
import { Benefits } from "./benefits";
import { PaywallHero } from "./paywall-hero";

const COLUMN = "w-full max-w-md self-center";

export function PaywallScreen(): ReactNode {
  const params = useLocalSearchParams<{ reason?: string }>();
  const reason = PAYWALL_REASONS.find((known) => known === params.reason) ?? "settings";
  const billingState = useBilling();
  const { subscription, report } = billingState;
  const { isPro } = useProGate();
  const [openedAsFree] = useState(!isPro);
  // A Pro from the cache may have ended on the server, so that one waits for a fresh reading.
  const confirmed = subscription.isSuccess && subscription.isFetchedAfterMount;
  // As at opening, so that the covers stay in view while the unlocked Paywall slides away.
  const [waiting] = useState(useWaitingForPro());
  usePaywallEnding(reason, isPro && (openedAsFree || confirmed), waiting);

  return (
    <StackScreen
      overlay
      leave="close"
      fallback={FALLBACK_ROUTES[reason]}
      actions={
        <Button
          small
          variant="secondary"
          label="Restore"
          className="rounded-full border-0 bg-scrim"
          busy={billingState.busyWith === "restore"}
          onPress={billingState.restore}
        />
      }
      footer={
        <View className={`${COLUMN} gap-2`}>
          {report ? (
            <Notice {...report} />
          ) : (
            <FailureNotice error={subscription.error} onRetry={() => void subscription.refetch()} />
          )}
          <CheckoutPanel billingState={billingState} label="Unlock Pro" />
        </View>
      }
    >
      <ScrollBody contentContainerClassName="gap-5 px-0 pt-0 pb-5">
        <PaywallHero reason={reason} waiting={waiting} />
        <View className="px-4">
          <View className={`${COLUMN} gap-4`}>
            <Benefits reason={reason} />
            <View className="gap-1 px-2">
              <Text role="heading" aria-level={2} variant="label" className="text-center">
                When Pro ends
              </Text>
              <Text variant="caption" className="text-center">
                {WHEN_PRO_ENDS}
              </Text>
            </View>
          </View>
        </View>
      </ScrollBody>
    </StackScreen>
  );
}
