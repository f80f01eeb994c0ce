import { keepPreviousData, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useRef, useState } from "react";

import { failureMessage } from "@/lib/api/failure-messages";
import { haptic } from "@/lib/haptics";
import { useAccount } from "@/lib/session";
import type { Subscription } from "@shelf/api/schemas/billing";
import type { Period } from "@shelf/rules/plan";

import type { CheckoutEnd, RestoreEnd } from "./billing/billing";
import { billing } from "./billing/current";

interface Report {
  tone: "good" | "quiet" | "amber" | "danger";
  message: string;
  detail?: string;
}

type Task = "buy" | "restore" | "end";

export interface BillingState {
  subscription: UseQueryResult<Subscription>;
  /** False once the server has said that checkout is off. */
  canCheckOut: boolean;
  busyWith: Task | undefined;
  /** How the latest task ended. */
  report: Report | undefined;
  period: Period;
  choose(period: Period): void;
  buy(): void;
  restore(): void;
  endPro(): void;
}

const UNCHANGED = "Your plan is unchanged.";

const RESTORE_REPORTS: Record<RestoreEnd, Report> = {
  restored: { tone: "good", message: "Pro restored" },
  nothing: { tone: "quiet", message: "Nothing to restore", detail: "This account has no Pro now." },
  unreachable: { tone: "amber", message: "Couldn't reach the server", detail: UNCHANGED },
};

function checkoutReport(end: CheckoutEnd): Report {
  switch (end.outcome) {
    case "done":
      return { tone: "good", message: `Added a ${end.period} of Pro` };
    case "cancelled":
      return { tone: "quiet", message: "Checkout cancelled", detail: UNCHANGED };
    case "failed":
      return {
        tone: "danger",
        message: `Checkout failed. ${UNCHANGED}`,
        detail: failureMessage(end.error),
      };
    case "unconfirmed":
      return {
        tone: "amber",
        message: "Couldn't confirm the checkout",
        detail: "If it went through, it shows once the server answers. Trying again buys it once.",
      };
  }
}

function checkOut(period: Period): Promise<Report> {
  return billing
    .startCheckout(period)
    .catch((error): CheckoutEnd => ({ outcome: "failed", error }))
    .then(checkoutReport);
}

function endPro(): Promise<Report> {
  return billing.endPro().then(
    () => ({ tone: "quiet", message: "Pro has ended", detail: "Every item is still here." }),
    (error) => ({ tone: "danger", message: "Couldn't end Pro", detail: failureMessage(error) }),
  );
}

/** Billing for a screen: the plan, read afresh when the screen opens, and one task at a time. */
export function useBilling(): BillingState {
  const { plan } = useAccount();
  const subscription = useQuery({
    // A plan that changes elsewhere has a new history too.
    queryKey: ["subscription", plan],
    placeholderData: keepPreviousData,
    queryFn: () => billing.getPlan(),
    gcTime: 0,
  });
  const [state, setState] = useState<{ busyWith?: Task; report?: Report }>({});
  const [period, choose] = useState<Period>("month");
  const working = useRef(false);

  async function run(task: Task, work: () => Promise<Report>): Promise<void> {
    if (working.current) return;
    working.current = true;
    setState({ busyWith: task });
    const report = await work();
    working.current = false;
    if (report.tone === "danger") haptic("error");
    setState({ report });
    void subscription.refetch();
  }

  return {
    subscription,
    canCheckOut: subscription.data?.canCheckOut !== false,
    busyWith: state.busyWith,
    report: state.report,
    period,
    choose,
    buy: () => void run("buy", () => checkOut(period)),
    restore: () => void run("restore", async () => RESTORE_REPORTS[await billing.restore()]),
    endPro: () => void run("end", endPro),
  };
}
