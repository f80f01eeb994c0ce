import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";

import { useWaitingForPro } from "@/lib/collection/hooks";
import { Button } from "@/ui/button";
import { LegalLinks } from "@/ui/legal-links";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { FailureNotice } from "@/ui/query-view";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import { useTextScale } from "@/ui/text-scale";

import { CheckoutButton, CheckoutPanel } from "../checkout-panel";
import { WHEN_PRO_ENDS } from "../plan-words";
import { useBilling } from "../use-billing";
import { usePaywallEnding, FALLBACK_ROUTES } from "../use-paywall-ending";
import { PAYWALL_REASONS, useProGate } from "../use-pro-gate";
import { Benefits } from "./benefits";
import { useOwnFigures } from "./own-figures";
import { PaywallHero } from "./paywall-hero";

const COLUMN = "w-full max-w-md self-center";
/** On a shorter screen, or with larger text, only the button is pinned. */
const HEIGHT_FOR_WHOLE_CHECKOUT = 640;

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

  const figures = useOwnFigures();
  const isShort = useWindowDimensions().height / useTextScale() < HEIGHT_FOR_WHOLE_CHECKOUT;
  const pinsCheckout = !isShort || !billingState.canCheckOut;
  const button = <CheckoutButton billingState={billingState} label="Unlock Pro" />;

  return (
    <StackScreen
      title="Shelf Pro"
      leave="close"
      fallback={FALLBACK_ROUTES[reason]}
      footer={
        <View className={`${COLUMN} gap-2`}>
          {report ? (
            <Notice {...report} />
          ) : (
            <FailureNotice error={subscription.error} onRetry={() => void subscription.refetch()} />
          )}
          {pinsCheckout ? (
            <CheckoutPanel billingState={billingState}>{button}</CheckoutPanel>
          ) : (
            button
          )}
        </View>
      }
    >
      <ScrollBody contentContainerClassName="gap-4 px-0 pt-0 pb-2">
        <PaywallHero reason={reason} waiting={waiting} figures={figures} />
        <View className="px-4">
          <View className={`${COLUMN} gap-4`}>
            {!pinsCheckout && <CheckoutPanel billingState={billingState} />}
            <Benefits reason={reason} figures={figures} />
            <View className="gap-1 px-2">
              <Text role="heading" aria-level={2} variant="label" className="text-center">
                When Pro ends
              </Text>
              <Text variant="caption" className="text-center">
                {WHEN_PRO_ENDS}
              </Text>
              <Button
                small
                variant="plain"
                label="Restore"
                busy={billingState.busyWith === "restore"}
                onPress={billingState.restore}
              />
              <LegalLinks />
            </View>
          </View>
        </View>
      </ScrollBody>
    </StackScreen>
  );
}
