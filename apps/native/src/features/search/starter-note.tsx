import type { ReactNode } from "react";

import { Text } from "@/ui/text";

export function StarterNote({ className }: { className?: string }): ReactNode {
  return (
    <Text variant="caption" className={className}>
      From the starter catalogue: TMDB is not set up.
    </Text>
  );
}
