import type { ReactNode } from "react";

import { usePlacesLeft } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { Notice } from "@/ui/notice";

/** Says beforehand when a list is longer than the free shelf has room for. */
export function RoomNotice({ wanted }: { wanted: number }): ReactNode {
  const places = usePlacesLeft();
  if (wanted <= places) return null;
  if (places === 0) {
    return (
      <Notice
        tone="amber"
        message="Your free shelf is full"
        detail={`${counted(wanted, "title")} will wait here until you unlock Pro or make room.`}
      />
    );
  }
  return (
    <Notice
      tone="amber"
      message={`${counted(places, "place")} left on your free shelf`}
      detail={`${places} can go in now. The other ${wanted - places} will wait here for Pro.`}
    />
  );
}
