import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { counted } from "@/lib/locale";
import { Card } from "@/ui/card";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Shelf } from "@shelf/rules/statistics/owned-works";
import { itemsAddedIn, yearsToReview } from "@shelf/rules/statistics/year-review";

import { OverlappingCovers } from "../figures/overlapping-covers";

/** Enough to find four different covers among. */
const COVER_CANDIDATES = 20;

/** The way into the latest year in review. */
export function YearBanner({ shelf }: { shelf: Shelf }): ReactNode {
  const [year] = yearsToReview(shelf.items);
  if (!year) return null;
  const items = itemsAddedIn(shelf.items, year);
  const added = `${counted(items.length, "item")} added`;
  return (
    <Tappable aria-label={`${year} in review: ${added}`} onPress={() => router.push("/stats/year")}>
      <Card className="flex-row flex-wrap items-center justify-between border-amber/25 bg-amber/10">
        <View>
          <Text variant="overline" tone="amber">
            Year in review
          </Text>
          <Text variant="display">{year}</Text>
          <Text variant="caption">{added}</Text>
        </View>
        <OverlappingCovers of={items.slice(0, COVER_CANDIDATES)} most={4} width={52} />
      </Card>
    </Tappable>
  );
}
