import type { ReactNode } from "react";

import { howToMakeRoom } from "@/features/plan/plan-words";
import { useItemCount, useRemainingCapacity } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { Notice } from "@/ui/notice";
import { fullnessOf } from "@shelf/rules/plan";

/** Says beforehand that the free shelf is full, or nearly. */
export function CapacityNotice(): ReactNode {
  const remaining = useRemainingCapacity();
  const count = useItemCount();
  if (remaining === Infinity || fullnessOf(count, "free") === "normal") return null;
  if (remaining > 0)
    return <Notice message={`${counted(remaining, "place")} left on your free shelf`} />;
  return <Notice tone="amber" message="Your free shelf is full" detail={howToMakeRoom(count)} />;
}
