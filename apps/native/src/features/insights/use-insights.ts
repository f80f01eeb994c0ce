import { useMutation, useQuery, type UseQueryResult } from "@tanstack/react-query";
import { useAtomValue } from "jotai";

import { api, unwrap } from "@/lib/api/client";
import { ApiFailure, failureCode } from "@/lib/api/failure";
import { failureMessage } from "@/lib/api/failure-messages";
import { useSyncProblem, useWaitingCount } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { mainCurrencyAtom } from "@/lib/main-currency";
import { refreshAfter, useQueryKey } from "@/lib/queries";
import { refreshAccount } from "@/lib/session";
import { showToast } from "@/lib/toast";
import type { InsightReport } from "@shelf/api/schemas/insights";

async function rereadPlanIfRefused(error: unknown): Promise<never> {
  if (failureCode(error) === "PRO_REQUIRED") await refreshAccount().catch(() => undefined);
  throw error;
}

/** Waits for changes that are on their way to the server, but not for any that are stuck. */
export function useInsights(): UseQueryResult<InsightReport> {
  const currency = useAtomValue(mainCurrencyAtom);
  const [waiting, problem] = [useWaitingCount(), useSyncProblem()];
  const { queryKey, enabled } = useQueryKey("insights", currency);
  return useQuery({
    queryKey,
    enabled: enabled && (waiting === 0 || problem !== null),
    queryFn: ({ signal }) =>
      unwrap(api.GET("/insights", { params: { query: { currency } }, signal })).catch(
        rereadPlanIfRefused,
      ),
  });
}

function messageOf(error: unknown): string {
  const retryAt = error instanceof ApiFailure && error.detail.retryAt;
  if (!retryAt) return failureMessage(error);
  const minutes = Math.max(1, Math.ceil((Date.parse(retryAt) - Date.now()) / 60_000));
  return `Try again in ${counted(minutes, "minute")}`;
}

/** Sends a request that changes the insights, and then reads them again. */
export function useInsightChange(
  request: () => Promise<{ data?: unknown }>,
  doneMessage?: string,
): { start: () => void; busy: boolean } {
  const { mutate, isPending } = useMutation({
    mutationFn: async () => {
      await unwrap(request()).catch(rereadPlanIfRefused);
      await refreshAfter("insight");
    },
    onSuccess: () => doneMessage && showToast(doneMessage),
    onError: (error) => showToast(messageOf(error), { tone: "error" }),
  });
  return { start: () => mutate(), busy: isPending };
}
