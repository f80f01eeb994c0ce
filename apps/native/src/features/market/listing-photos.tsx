import type { ReactNode } from "react";
import { Platform, ScrollView, View } from "react-native";

import { GUTTER, usePageWidth } from "@/ui/page";
import { Picture } from "@/ui/picture";

const GAP = 8;
/** How much of the next photo shows, as a hint to swipe. */
const NEXT_PHOTO_WIDTH = 28;

/** Whole and uncropped, since a buyer looks at the corners. */
export function ListingPhotos({ urls }: { urls: string[] }): ReactNode {
  const width = usePageWidth() - 2 * GUTTER - (urls.length > 1 ? NEXT_PHOTO_WIDTH : 0);
  if (urls.length === 0) return null;
  return (
    <ScrollView
      horizontal
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      snapToInterval={width + GAP}
      decelerationRate="fast"
      showsHorizontalScrollIndicator={false}
      className="-mx-4 shrink-0 grow-0"
      contentContainerStyle={{ gap: GAP, paddingHorizontal: GUTTER }}
    >
      {urls.map((url, index) => (
        <View
          key={url}
          className="overflow-hidden rounded-xl border border-edge bg-card"
          style={{ width, height: Math.min(width * 0.85, 420) }}
        >
          <Picture path={url} contentFit="contain" alt={`Photo ${index + 1} of ${urls.length}`} />
        </View>
      ))}
    </ScrollView>
  );
}
