import { type ReactNode, useState } from "react";
import { Platform, ScrollView } from "react-native";

import { GUTTER, usePageWidth } from "@/ui/page";
import { Picture } from "@/ui/picture";
import { Tappable } from "@/ui/tappable";

import { PhotoViewer } from "./photo-viewer";

const GAP = 8;
/** How much of the next photo shows, as a hint to swipe. */
const NEXT_PHOTO_WIDTH = 28;

/** Whole and uncropped, since a buyer looks at the corners. */
export function ListingPhotos({ urls }: { urls: string[] }): ReactNode {
  const width = usePageWidth() - 2 * GUTTER - (urls.length > 1 ? NEXT_PHOTO_WIDTH : 0);
  const [opened, setOpened] = useState<number | null>(null);
  if (urls.length === 0) return null;
  return (
    <>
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
          <Tappable
            key={url}
            accessibilityHint="Fills the screen"
            onPress={() => setOpened(index)}
            className="overflow-hidden rounded-xl border border-edge bg-card"
            style={{ width, height: Math.min(width * 0.85, 420) }}
          >
            <Picture path={url} contentFit="contain" alt={`Photo ${index + 1} of ${urls.length}`} />
          </Tappable>
        ))}
      </ScrollView>
      {opened !== null && (
        <PhotoViewer urls={urls} first={opened} onClose={() => setOpened(null)} />
      )}
    </>
  );
}
