import IconLock from "@tabler/icons-react-native/IconLock";
import IconRefresh from "@tabler/icons-react-native/IconRefresh";
import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { useProGate } from "@/features/plan/use-pro-gate";
import { api } from "@/lib/api/client";
import { ApiFailure } from "@/lib/api/failure";
import { useConnection } from "@/lib/connection";
import { mainCurrencyAtom } from "@/lib/main-currency";
import { Badge } from "@/ui/badge";
import { Button } from "@/ui/button";
import { IconButton } from "@/ui/icon-button";
import { Row, RowGroup } from "@/ui/rows";
import { Section } from "@/ui/section";
import { SkeletonBlock, Skeleton } from "@/ui/skeleton";
import { Spinner } from "@/ui/spinner";
import type { InsightReport } from "@shelf/api/schemas/insights";

import { InsightRow } from "./insight-row";
import { useInsightChange, useInsights } from "./use-insights";

const TITLE = "AI insights";
const SHOWN_AT_FIRST = 3;

const CAPTIONS: Record<InsightReport["writer"], string> = {
  "built-in": "Written from your figures by built-in rules, with no language model",
  model: "Found in your figures, and worded by this server's language model",
};

function RefreshButton(): ReactNode {
  const currency = useAtomValue(mainCurrencyAtom);
  const { start, busy } = useInsightChange(
    () => api.POST("/insights/refresh", { body: { currency } }),
    "Insights are up to date",
  );
  if (!busy) return <IconButton icon={IconRefresh} label="Refresh insights" onPress={start} />;
  return (
    <View className="size-11 items-center justify-center">
      <Spinner />
    </View>
  );
}

function Report({ insights, dismissedCount, writer }: InsightReport): ReactNode {
  const [showsAll, setShowsAll] = useState(false);
  const restore = useInsightChange(() => api.DELETE("/insights/dismissed"));
  const shown = showsAll ? insights : insights.slice(0, SHOWN_AT_FIRST);
  const more = insights.length - shown.length;
  return (
    <Section title={TITLE} caption={CAPTIONS[writer]} trailing={<RefreshButton />}>
      <RowGroup>
        {shown.map((insight) => (
          <InsightRow key={insight.kind} insight={insight} />
        ))}
        {more > 0 && (
          <Button
            small
            variant="plain"
            label={`Show ${more} more`}
            onPress={() => setShowsAll(true)}
          />
        )}
        {dismissedCount > 0 && (
          <Button
            small
            variant="plain"
            label={`Bring back ${dismissedCount} dismissed`}
            busy={restore.busy}
            onPress={restore.start}
          />
        )}
      </RowGroup>
    </Section>
  );
}

function UnlockedInsights(): ReactNode {
  const { data, error } = useInsights();
  const online = useConnection() === "online";
  // Losing the connection keeps what was read; a refusal hides it.
  if (error instanceof ApiFailure && error.status > 0) return null;
  if (data) return data.insights.length + data.dismissedCount > 0 && <Report {...data} />;
  if (error || !online) return null;
  return (
    <Section title={TITLE} caption="Reading your shelf">
      <Skeleton>
        <SkeletonBlock className="h-60 rounded-xl" />
      </Skeleton>
    </Section>
  );
}

/** Pro's advice about the shelf. It is hidden when that cannot be had. */
export function InsightsCard(): ReactNode {
  const { isPro, openPaywall } = useProGate();
  if (isPro) return <UnlockedInsights />;
  return (
    <RowGroup>
      <Row
        icon={IconLock}
        label={TITLE}
        detail="What to sell, buy, watch and insure"
        value={<Badge label="Pro" />}
        onPress={() => openPaywall("insights")}
      />
    </RowGroup>
  );
}
