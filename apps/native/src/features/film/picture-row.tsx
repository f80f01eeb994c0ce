import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Icon } from "@/ui/icon";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";

const ROW = "flex-row items-center gap-3 px-4 py-2.5";

interface Props {
  /** 40 points wide. */
  picture: ReactNode;
  title: string;
  /** Blanks are left out. */
  details: (string | number | null | false)[];
  onPress?: () => void;
}

/** A row of a RowGroup for a work, a franchise or a person. */
export function PictureRow({ picture, title, details, onPress }: Props): ReactNode {
  const shown = details.filter(Boolean);
  const content = (
    <>
      {picture}
      <View className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={2} className="text-base/5">
          {title}
        </Text>
        <Text variant="caption" numberOfLines={2}>
          {shown.join(" · ")}
        </Text>
      </View>
    </>
  );
  if (!onPress) return <View className={ROW}>{content}</View>;
  return (
    <Tappable aria-label={[title, ...shown].join(", ")} className={ROW} onPress={onPress}>
      {content}
      <Icon glyph={IconChevronRight} size={16} tone="quiet" />
    </Tappable>
  );
}
