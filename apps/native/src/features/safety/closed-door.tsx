import IconLock from "@tabler/icons-react-native/IconLock";
import type { ReactNode } from "react";

import { failureCode } from "@/lib/api/failure";
import { wordFailure } from "@/lib/api/wording";
import { BlankSlate } from "@/ui/blank-slate";

/** Whether the server said that this may not be seen, so that even a cached copy must go. */
export function isClosedDoor(error: unknown): boolean {
  const code = failureCode(error);
  return code === "NOT_FOUND" || code === "BLOCKED" || code === "PROFILE_PRIVATE";
}

export function ClosedDoor({ error }: { error: unknown }): ReactNode {
  return <BlankSlate icon={IconLock} title="Not available" hint={wordFailure(error)} />;
}
