import { useEffect, useState } from "react";

import { onResume } from "@/lib/connection";

/** The time when the screen opened or the app last resumed: fresh enough for counting days. */
export function useNow(): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => onResume(() => setNow(Date.now())), []);
  return now;
}
