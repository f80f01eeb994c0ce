import IconX from "@tabler/icons-react-native/IconX";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { api } from "@/lib/api/client";
import { Button } from "@/ui/button";
import { Icon } from "@/ui/icon";
import { IconButton } from "@/ui/icon-button";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Insight } from "@shelf/api/schemas/insights";
import { DISMISSED_FOR_DAYS } from "@shelf/rules/insights/kinds";

import { KINDS } from "./insight-kinds";
import { useInsightChange } from "./use-insights";

/** The sentence opens what it is about, and the button does what it says. */
export function InsightRow({ insight }: { insight: Insight }): ReactNode {
  const { kind, text } = insight;
  const { name, icon, action, href } = KINDS[kind];
  const ownScreen = `/stats/insight?kind=${kind}`;
  const dismiss = useInsightChange(
    () => api.PUT("/insights/dismissed/{kind}", { params: { path: { kind } } }),
    `Dismissed for ${DISMISSED_FOR_DAYS} days`,
  );

  return (
    <View role="group" aria-label={name} className="pb-4">
      <View className="flex-row items-center gap-1.5 pl-4">
        <Icon glyph={icon} size={15} tone="amber" />
        <Text variant="overline" tone="amber" className="flex-1">
          {name}
        </Text>
        <IconButton
          icon={IconX}
          tone="quiet"
          label={`Dismiss ${name}`}
          disabled={dismiss.busy}
          onPress={dismiss.start}
        />
      </View>
      <Tappable className="min-h-11 px-4" onPress={() => router.push(ownScreen)}>
        <Text className="text-base">{text}</Text>
      </Tappable>
      {action !== undefined && (
        <Button
          small
          variant="secondary"
          label={action}
          className="mx-4 mt-3 self-start"
          onPress={() => router.navigate(href?.(insight) ?? ownScreen)}
        />
      )}
    </View>
  );
}
