import IconChevronRight from "@tabler/icons-react-native/IconChevronRight";
import IconLock from "@tabler/icons-react-native/IconLock";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useProGate } from "@/features/plan/use-pro-gate";
import { api, unwrap } from "@/lib/api/client";
import { ApiFailure } from "@/lib/api/failure";
import { failureMessage } from "@/lib/api/failure-messages";
import { useConnection } from "@/lib/connection";
import { counted } from "@/lib/locale";
import { showToast } from "@/lib/toast";
import { Badge } from "@/ui/badge";
import { Icon } from "@/ui/icon";
import { IconButton } from "@/ui/icon-button";
import { Row, RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { SkeletonBlock, Skeleton } from "@/ui/skeleton";
import { Spinner } from "@/ui/spinner";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import type { Insight, InsightReport } from "@shelf/api/schemas/insights";

import { INSIGHT_LABELS } from "./insight-labels";
import { useInsights } from "./use-insights";

const TITLE = "AI insights";

const CAPTIONS: Record<InsightReport["writer"], string> = {
  "built-in": "Written from your figures by built-in rules, with no language model",
  model: "Found in your figures, and worded by this server's language model",
};

function refreshFailureMessage(error: unknown): string {
  const retryAt = error instanceof ApiFailure && error.detail.retryAt;
  if (!retryAt) return failureMessage(error);
  const minutes = Math.max(1, Math.ceil((Date.parse(retryAt) - Date.now()) / 60_000));
  return `Refresh again in ${counted(minutes, "minute")}`;
}

function InsightLine({ insight: { kind, text, itemIds } }: { insight: Insight }): ReactNode {
  const { name, icon } = INSIGHT_LABELS[kind];
  const link = itemIds.length === 1 ? `/item/${itemIds[0]}` : `/stats/insight?kind=${kind}`;
  return (
    <Tappable className="flex-row items-center gap-3 px-4 py-3" onPress={() => router.push(link)}>
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-1.5">
          <Icon glyph={icon} size={15} tone="amber" />
          <Text variant="overline" tone="amber" className="shrink">
            {name}
          </Text>
        </View>
        <Text>{text}</Text>
      </View>
      <Icon glyph={IconChevronRight} size={16} tone="quiet" />
    </Tappable>
  );
}

function UnlockedInsights(): ReactNode {
  const { data, error, refetch } = useInsights();
  const online = useConnection() === "online";
  const refresh = useMutation({
    mutationFn: async () => {
      await unwrap(api.POST("/insights/refresh"));
      await refetch();
    },
    onSuccess: () => showToast("Insights are up to date"),
    onError: (error) => showToast(refreshFailureMessage(error), { tone: "error" }),
  });

  // Losing the connection keeps what was read; a refusal hides it.
  const refused = error instanceof ApiFailure && error.status > 0;
  if (refused || data?.insights.length === 0) return null;
  if (!data) {
    if (error || !online) return null;
    return (
      <Section title={TITLE} caption="Reading your shelf">
        <Skeleton>
          <SkeletonBlock className="h-60 rounded-xl" />
        </Skeleton>
      </Section>
    );
  }
  return (
    <Section
      title={TITLE}
      caption={CAPTIONS[data.writer]}
      trailing={
        refresh.isPending ? (
          <View className="size-11 items-center justify-center">
            <Spinner />
          </View>
        ) : (
          <IconButton
            icon={IconRefresh}
            label="Refresh insights"
            onPress={() => refresh.mutate()}
          />
        )
      }
    >
      <RowGroup>
        {data.insights.map((insight) => (
          <InsightLine key={insight.kind} insight={insight} />
        ))}
      </RowGroup>
    </Section>
  );
}

/** Pro's findings about the shelf. It is hidden when they cannot be had. */
export function InsightsCard(): ReactNode {
  const { isPro, openPaywall } = useProGate();
  if (isPro) return <UnlockedInsights />;
  return (
    <RowGroup>
      <Row
        icon={IconLock}
        label={TITLE}
        detail="Best buys, doubles and likely typos"
        value={<Badge label="Pro" />}
        onPress={() => openPaywall("insights")}
      />
    </RowGroup>
  );
}
