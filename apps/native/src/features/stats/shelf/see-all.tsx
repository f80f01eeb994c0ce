import { type Href, router } from "expo-router";
import type { ReactNode } from "react";

import { numeral } from "@/lib/locale";
import { Button } from "@/ui/button";

/** Opens the whole of a section that shows only its first few. */
export function SeeAll({
  title,
  count,
  href,
}: {
  title: string;
  count: number;
  href: Href;
}): ReactNode {
  const label = `See all ${numeral(count)}`;
  return (
    <Button
      variant="secondary"
      label={label}
      aria-label={`${title}: ${label}`}
      onPress={() => router.push(href)}
    />
  );
}
