import IconClock from "@tabler/icons-react-native/IconClock";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { useItemCount } from "@/lib/collection/hooks";
import { counted, numeral } from "@/lib/locale";
import { useAccount } from "@/lib/session";
import { Badge } from "@/ui/badge";
import { Button } from "@/ui/button";
import { Notice } from "@/ui/notice";
import { palette } from "@/ui/palette";
import { ProgressBar } from "@/ui/progress-bar";
import { Text } from "@/ui/text";
import { FREE_ITEM_LIMIT, fullnessOf, isInLastWeek } from "@shelf/rules/plan";

import { dayOf } from "./plan-words";
import { useNow } from "./use-now";
import { useProGate } from "./use-pro-gate";

function ProCount({ count }: { count: number }): ReactNode {
  const account = useAccount();
  const ending = isInLastWeek(account, useNow()) && account.proUntil;
  return (
    <>
      <View className="min-h-6 flex-row items-center gap-2">
        <Text variant="label">{counted(count, "item")}</Text>
        <Badge label="Pro" />
      </View>
      {ending && (
        <Notice
          icon={IconClock}
          message={`Pro ends on ${dayOf(ending)}`}
          detail="Everything on your shelf is kept."
          action={{ label: "Extend", onPress: () => router.push("/settings/subscription") }}
        />
      )}
    </>
  );
}

function FreeCount({ count }: { count: number }): ReactNode {
  const { openPaywall } = useProGate();
  const fullness = fullnessOf(count, "free");
  const warns = fullness === "nearly-full" || fullness === "full";
  let sentence: string | undefined;
  if (fullness === "nearly-full") sentence = `${counted(FREE_ITEM_LIMIT - count, "place")} left`;
  if (fullness === "full") sentence = "Your free shelf is full";
  if (fullness === "over") sentence = "Everything is kept, and new adds need Pro.";
  const seePro = (): void => openPaywall("limit");

  return (
    <View className="flex-row items-center gap-1">
      <View className="flex-1 gap-0.5">
        <View className="min-h-6 flex-row items-center gap-3">
          <Text variant="label" tone={warns ? "amber" : "ink"}>
            {`${numeral(count)}/${FREE_ITEM_LIMIT}`}
          </Text>
          <ProgressBar
            label={`${counted(count, "item")} on a free shelf of ${FREE_ITEM_LIMIT}`}
            value={count}
            max={FREE_ITEM_LIMIT}
            colour={warns ? palette.amber : palette.quiet}
            className="flex-1"
          />
        </View>
        {sentence !== undefined && <Text variant="caption">{sentence}</Text>}
      </View>
      {sentence !== undefined && (
        <Button small variant="plain" label="See Pro" className="pr-0" onPress={seePro} />
      )}
    </View>
  );
}

/** How full the shelf is, so that the limit never comes as a surprise. */
export function ShelfMeter(): ReactNode {
  const { isPro } = useProGate();
  const count = useItemCount();
  return (
    <View className="gap-2">
      {isPro ? <ProCount count={count} /> : <FreeCount count={count} />}
    </View>
  );
}
