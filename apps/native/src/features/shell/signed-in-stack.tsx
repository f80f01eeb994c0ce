import { Stack } from "expo-router";
import { useAtomValue } from "jotai";
import { type ReactNode, useEffect } from "react";

import { useLiveSocket } from "@/features/live/use-live-socket";
import { usePlanWatch } from "@/features/plan/use-plan-watch";
import { useSyncLoop } from "@/features/sync/use-sync-loop";
import { useCollectionLoaded } from "@/lib/collection/hooks";
import { onResume } from "@/lib/connection";
import { useFactsSync } from "@/lib/facts/use-facts";
import { refetchStaleQueries } from "@/lib/query-cache";
import { refreshAccount } from "@/lib/session";
import { accountIdAtom } from "@/lib/session-state";

/** The cached account is kept when the server cannot be reached. */
function tryRefreshAccount(): void {
  refreshAccount().catch(() => undefined);
}

/** Everything that runs for as long as one account is signed in. */
function AccountStack(): ReactNode {
  useEffect(() => onResume(refetchStaleQueries), []);
  useEffect(() => {
    tryRefreshAccount();
    return onResume(tryRefreshAccount);
  }, []);
  useSyncLoop();
  useFactsSync();
  usePlanWatch();
  useLiveSocket();
  // No screen draws before the stored shelf is read, so none can show it empty by mistake.
  if (!useCollectionLoaded()) return null;

  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="(tabs)" />
    </Stack>
  );
}

export function SignedInStack(): ReactNode {
  const accountId = useAtomValue(accountIdAtom);
  return accountId && <AccountStack key={accountId} />;
}
