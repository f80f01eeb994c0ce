import IconLock from "@tabler/icons-react-native/IconLock";
import type { ReactNode } from "react";

import { failureCode } from "@/lib/api/failure";
import { failureMessage } from "@/lib/api/failure-messages";
import { EmptyView } from "@/ui/empty-view";

/** Whether the server said that this may not be seen, so that even a cached copy must go. */
export function isUnavailable(error: unknown): boolean {
  const code = failureCode(error);
  return code === "NOT_FOUND" || code === "BLOCKED" || code === "PROFILE_PRIVATE";
}

export function Unavailable({ error }: { error: unknown }): ReactNode {
  return <EmptyView icon={IconLock} title="Not available" hint={failureMessage(error)} />;
}
