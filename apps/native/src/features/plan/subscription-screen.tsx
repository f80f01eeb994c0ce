import IconCrown from "@tabler/icons-react-native/IconCrown";
import IconRestore from "@tabler/icons-react-native/IconRestore";
import IconX from "@tabler/icons-react-native/IconX";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useItemCount } from "@/lib/collection/hooks";
import { counted, numeral } from "@/lib/locale";
import { useAccount } from "@/lib/session";
import { Button } from "@/ui/button";
import { Card } from "@/ui/card";
import { askToConfirm } from "@/ui/confirm";
import { Icon } from "@/ui/icon";
import { Notice } from "@/ui/notice";
import { ScrollBody } from "@/ui/page";
import { ProgressBar } from "@/ui/progress-bar";
import { QueryView } from "@/ui/query-view";
import { Row, RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { Spinner } from "@/ui/spinner";
import { StackScreen } from "@/ui/stack-screen";
import { Text } from "@/ui/text";
import type { PlanEvent } from "@shelf/api/schemas/billing";
import {
  FREE_ITEM_LIMIT,
  isInLastWeek,
  type PlanEventKind,
  type PlanState,
} from "@shelf/rules/plan";

import { CheckoutButton, CheckoutPanel } from "./checkout-panel";
import { dayOf, WHEN_PRO_ENDS } from "./plan-words";
import { useBilling } from "./use-billing";
import { useNow } from "./use-now";
import { useProGate } from "./use-pro-gate";

const EVENT_NAMES: Record<PlanEventKind, string> = {
  month: "A month of Pro",
  year: "A year of Pro",
  cancelled: "You ended Pro",
  granted: "Pro granted",
  revoked: "Pro ended by the operator",
};

function termOf({ plan, proUntil }: PlanState): string {
  if (plan === "pro") return proUntil ? `Ends on ${dayOf(proUntil)}` : "No end date";
  return proUntil ? `Pro ended on ${dayOf(proUntil)}` : `Up to ${FREE_ITEM_LIMIT} items`;
}

function PlanCard(): ReactNode {
  const account = useAccount();
  const { isPro, openPaywall } = useProGate();
  const count = useItemCount();
  const ending = isInLastWeek(account, useNow());
  return (
    <Card className={isPro ? "border-amber/25" : undefined}>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          <Text variant="title">{isPro ? "Shelf Pro" : "Free plan"}</Text>
          <Text tone={ending ? "amber" : "quiet"}>{termOf(account)}</Text>
        </View>
        {isPro && <Icon glyph={IconCrown} size={32} tone="amber" />}
      </View>
      {isPro ? (
        <Text>{`${counted(count, "item")}, with no limit`}</Text>
      ) : (
        <>
          <Text>{`${numeral(count)} of ${FREE_ITEM_LIMIT} places used`}</Text>
          <ProgressBar label="Places used" value={count} max={FREE_ITEM_LIMIT} />
          <Button label="See Pro" className="mt-1" onPress={() => openPaywall("settings")} />
        </>
      )}
      {ending && <Text variant="caption">{`This is Pro's last week. ${WHEN_PRO_ENDS}`}</Text>}
    </Card>
  );
}

function History({ events }: { events: PlanEvent[] }): ReactNode {
  if (events.length === 0) return <Text tone="quiet">Changes to your plan will appear here.</Text>;
  return (
    <RowGroup>
      {events.map(({ id, kind, proUntil, createdAt }) => {
        const ended = kind === "cancelled" || kind === "revoked";
        const term = proUntil ? `Until ${dayOf(proUntil)}` : "No end date";
        return (
          <Row
            key={id}
            label={EVENT_NAMES[kind]}
            detail={ended ? undefined : term}
            value={dayOf(createdAt)}
          />
        );
      })}
    </RowGroup>
  );
}

export function SubscriptionScreen(): ReactNode {
  const { plan, proUntil } = useAccount();
  const billingState = useBilling();

  async function confirmEnding(): Promise<void> {
    const agreed = await askToConfirm({
      title: "End Pro now?",
      message: `The time left is lost. ${WHEN_PRO_ENDS}`,
      confirmLabel: "End Pro",
      cancelLabel: "Keep Pro",
      destructive: true,
    });
    if (agreed) billingState.endPro();
  }

  return (
    <StackScreen
      title="Subscription"
      fallback="/settings"
      footer={billingState.report && <Notice {...billingState.report} />}
    >
      <ScrollBody>
        <PlanCard />
        {plan === "pro" && proUntil !== null && (
          <Section title="Extend" caption="It adds to the time you have left">
            <CheckoutPanel billingState={billingState}>
              <CheckoutButton billingState={billingState} label="Extend Pro" />
            </CheckoutPanel>
          </Section>
        )}
        <RowGroup>
          <Row
            icon={IconRestore}
            label="Restore"
            value={billingState.busyWith === "restore" && <Spinner />}
            onPress={billingState.restore}
          />
          {plan === "pro" && (
            <Row
              icon={IconX}
              tone="danger"
              label="End Pro now"
              value={billingState.busyWith === "end" && <Spinner />}
              onPress={confirmEnding}
            />
          )}
        </RowGroup>
        <Section title="History">
          <QueryView inline query={billingState.subscription}>
            {({ history }) => <History events={history} />}
          </QueryView>
        </Section>
      </ScrollBody>
    </StackScreen>
  );
}
