import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { counted } from "@/lib/locale";
import { timeOrDay } from "@/lib/times";
import { Avatar } from "@/ui/avatar";
import { Cover } from "@/ui/cover";
import { FORMAT_COLOURS } from "@/ui/palette";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { FeedEvent } from "@shelf/api/schemas/feed";
import { packageDetails } from "@shelf/rules/contents";
import { formatsLabel } from "@shelf/rules/media";

export function EventRow({ event }: { event: FeedEvent }): ReactNode {
  const { actor, title, contents, format, listingId, more, createdAt } = event;
  const verb = listingId ? "listed" : "added";
  const when = timeOrDay(createdAt);
  const inside = packageDetails({ title, contents });
  const rest = more > 0 && `and ${counted(more, listingId ? "more listing" : "more item")}`;
  const sentence = `${actor.displayName} ${verb} ${title} (${formatsLabel(event)})`;

  return (
    <Tappable
      aria-label={[sentence, ...inside, rest, when].filter(Boolean).join(", ")}
      className="flex-row items-center gap-3 px-4 py-2"
      onPress={() => router.push(listingId ? `/listing/${listingId}` : `/collector/${actor.id}`)}
    >
      <Avatar person={actor} />
      <View className="flex-1 gap-0.5">
        <Text tone="quiet" numberOfLines={3}>
          <Text variant="label">{actor.displayName}</Text> {verb}{" "}
          <Text variant="label">{title}</Text>{" "}
          <Text className="web:whitespace-nowrap" style={{ color: FORMAT_COLOURS[format] }}>
            ({formatsLabel(event)})
          </Text>
          {rest && ` ${rest}`}
        </Text>
        <Text variant="caption">{[...inside, when].filter(Boolean).join(" · ")}</Text>
      </View>
      <Cover of={event} width={44} />
    </Tappable>
  );
}
