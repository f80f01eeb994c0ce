import type { ReactNode } from "react";

import { useItemCount, usePlacesLeft } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { Notice } from "@/ui/notice";
import { fullnessOf } from "@shelf/rules/plan";

/** Says beforehand that the free shelf is nearly full, or has no room for all that is `wanted`. */
export function PlacesNotice({ wanted = 1 }: { wanted?: number }): ReactNode {
  const places = usePlacesLeft();
  const roomy = fullnessOf(useItemCount(), "free") === "roomy";
  const left = `${counted(places, "place")} left on your free shelf`;

  if (wanted <= places) {
    return roomy || places === Infinity || wanted !== 1 ? null : <Notice message={left} />;
  }
  if (places === 0) {
    return (
      <Notice
        tone="amber"
        message="Your free shelf is full"
        detail={
          wanted === 1
            ? "Adding more needs Pro, or a place freed by deleting."
            : `${wanted} titles will wait here until you unlock Pro or make room.`
        }
      />
    );
  }
  return (
    <Notice
      tone="amber"
      message={left}
      detail={`${places} can go in now. The other ${wanted - places} will wait here for Pro.`}
    />
  );
}
