import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Avatar } from "@/ui/avatar";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { CollectorCard } from "@shelf/api/schemas/common";

interface Props {
  person: CollectorCard;
  detail?: string;
  /** A button at the end of the row. */
  children: ReactNode;
}

export function CollectorRow({ person, detail, children }: Props): ReactNode {
  return (
    // A list reuses its rows, and the key keeps one person's busy button from passing to the next.
    <View key={person.id} className="flex-row items-center gap-3 border-b border-edge px-4">
      <Tappable
        aria-label={[person.displayName, detail].filter(Boolean).join(", ")}
        className="flex-1 flex-row items-center gap-3 py-3"
        onPress={() => router.push(`/collector/${person.id}`)}
      >
        <Avatar person={person} size={44} />
        <View className="flex-1 gap-0.5">
          <Text variant="row">{person.displayName}</Text>
          {detail !== undefined && <Text variant="caption">{detail}</Text>}
        </View>
      </Tappable>
      {children}
    </View>
  );
}
