import IconChevronLeft from "@tabler/icons-react-native/IconChevronLeft";
import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconX from "@tabler/icons-react-native/IconX";
import { type ReactNode, useState } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "@/ui/icon-button";
import { Overlay } from "@/ui/overlay";
import { Picture } from "@/ui/picture";
import { Text } from "@/ui/text";

interface Props {
  urls: string[];
  first: number;
  onClose: () => void;
}

/** One photo at a time, filling the screen. */
export function PhotoViewer({ urls, first, onClose }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(first);
  const step = (by: number): void => setIndex((index + by + urls.length) % urls.length);
  const url = urls[index];
  const name = `Photo ${index + 1} of ${urls.length}`;

  return (
    <Overlay aria-label="Photos" onRequestClose={onClose}>
      <View
        onAccessibilityEscape={onClose}
        className="flex-1 bg-page"
        style={{ paddingTop: top, paddingBottom: bottom }}
      >
        <View className="flex-row items-center px-3 py-2">
          <IconButton icon={IconX} label="Close" variant="raised" onPress={onClose} />
          <Text role="status" variant="label" className="flex-1 px-2">
            {name}
          </Text>
          {urls.length > 1 && (
            <>
              <IconButton
                icon={IconChevronLeft}
                label="Previous photo"
                variant="raised"
                onPress={() => step(-1)}
              />
              <IconButton
                icon={IconChevronRight}
                label="Next photo"
                variant="raised"
                onPress={() => step(1)}
              />
            </>
          )}
        </View>
        <ScrollView
          key={url}
          maximumZoomScale={4}
          className="flex-1"
          contentContainerClassName="grow"
        >
          {url !== undefined && (
            <Picture path={url} contentFit="contain" allowDownscaling={false} alt={name} />
          )}
        </ScrollView>
      </View>
    </Overlay>
  );
}
