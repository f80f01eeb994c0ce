import type { ReactNode } from "react";

import { howToMakeRoom } from "@/features/plan/plan-words";
import { useItemCount, useRemainingCapacity } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { Notice } from "@/ui/notice";
import { fullnessOf } from "@shelf/rules/plan";

/** Says beforehand that the free shelf is nearly full, or has no room for all that is `wanted`. */
export function CapacityNotice({ wanted = 1 }: { wanted?: number }): ReactNode {
  const remaining = useRemainingCapacity();
  const count = useItemCount();
  const belowWarning = fullnessOf(count, "free") === "normal";
  const left = `${counted(remaining, "place")} left on your free shelf`;

  if (wanted <= remaining) {
    return belowWarning || remaining === Infinity || wanted !== 1 ? null : (
      <Notice message={left} />
    );
  }
  if (remaining === 0) {
    return (
      <Notice
        tone="amber"
        message="Your free shelf is full"
        detail={
          wanted === 1
            ? howToMakeRoom(count)
            : `${wanted} titles will wait here until you unlock Pro or make room.`
        }
      />
    );
  }
  return (
    <Notice
      tone="amber"
      message={left}
      detail={`${remaining} can go in now. The other ${wanted - remaining} will wait here for Pro.`}
    />
  );
}
