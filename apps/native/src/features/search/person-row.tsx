import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Portrait } from "@/features/film/portrait";
import { Badge } from "@/ui/badge";
import { Icon } from "@/ui/icon";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { PersonHit } from "@shelf/api/schemas/movies";

const ROLE_NAMES = { director: "Director", actor: "Actor" };

export function PersonRow({
  person,
  onPress,
}: {
  person: PersonHit;
  onPress: () => void;
}): ReactNode {
  const { title: name, role, knownFor, posterPath } = person;
  return (
    <Tappable
      aria-label={[name, ROLE_NAMES[role], ...knownFor].join(", ")}
      className="flex-row items-center gap-3 py-3 pr-3.5"
      onPress={onPress}
    >
      <Portrait name={name} posterPath={posterPath} size={44} />
      <View className="flex-1 gap-0.5">
        <Text variant="row" numberOfLines={2} className="text-base/5">
          {name}
        </Text>
        <View className="flex-row items-center gap-1.5">
          <Badge tone="ink" label={ROLE_NAMES[role]} className="py-px" />
          <Text variant="caption" numberOfLines={1} className="shrink text-[13px]">
            {knownFor.join(", ")}
          </Text>
        </View>
      </View>
      <Icon glyph={IconChevronRight} size={16} tone="quiet" />
    </Tappable>
  );
}
