import { useAtomValue } from "jotai";
import { useEffect, useLayoutEffect } from "react";

import { onResume } from "@/lib/connection";
import { currentAccount, setAccount } from "@/lib/session";
import { accountAtom } from "@/lib/session-state";
import { proTimeLeft } from "@shelf/rules/plan";

import { billing } from "./billing/current";

const SOONEST_CHECK_MS = 1000;
/** For a device whose clock runs ahead of the server's. */
const OVERDUE_CHECK_MS = 60_000;
/** A timer cannot be set a month ahead. */
const LATEST_CHECK_MS = 24 * 60 * 60 * 1000;

function lapseIfDue(): void {
  const account = currentAccount();
  if (account?.plan === "pro" && proTimeLeft(account, Date.now()) === 0)
    setAccount({ plan: "free" });
}

/** The server's word stands. Without it, the device's clock ends a cached Pro. */
function rereadPlan(): void {
  billing.getPlan().catch(lapseIfDue);
}

function rereadAtEnd(proUntil: string): () => void {
  let timer: ReturnType<typeof setTimeout>;
  (function wait(): void {
    const left = Date.parse(proUntil) - Date.now();
    const delay = left > 0 ? Math.max(left, SOONEST_CHECK_MS) : OVERDUE_CHECK_MS;
    timer = setTimeout(
      () => {
        rereadPlan();
        wait();
      },
      Math.min(delay, LATEST_CHECK_MS),
    );
  })();
  return () => clearTimeout(timer);
}

/** Keeps the cached plan true: at launch, on foreground and reconnect, and at the moment Pro ends. */
export function usePlanWatch(): void {
  const { plan, proUntil } = useAtomValue(accountAtom) ?? {};

  useLayoutEffect(lapseIfDue, []);
  useEffect(() => {
    rereadPlan();
    return onResume(rereadPlan);
  }, []);
  useEffect(
    () => (plan === "pro" && proUntil ? rereadAtEnd(proUntil) : undefined),
    [plan, proUntil],
  );
}
