import IconCheck from "@tabler/icons-react-native/IconCheck";
import IconFileExport from "@tabler/icons-react-native/IconFileExport";
import IconInfinity from "@tabler/icons-react-native/IconInfinity";
import IconMinus from "@tabler/icons-react-native/IconMinus";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import IconStack2 from "@tabler/icons-react-native/IconStack2";
import type { ReactNode } from "react";
import { View } from "react-native";

import { Card } from "@/ui/card";
import { Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import type { PaywallReason } from "../use-pro-gate";

const BENEFITS = [
  { reason: "limit", icon: IconStack2, name: "Unlimited items", detail: "Every disc and tape" },
  { reason: "export", icon: IconFileExport, name: "PDF and CSV export", detail: "For insurance" },
  { reason: "insights", icon: IconSparkles, name: "AI insights", detail: "From your own figures" },
];

const COLUMN = "w-13 items-center justify-center";

/** The three benefits, Free beside Pro. The one that the collector reached for comes first. */
export function Benefits({ reason }: { reason: PaywallReason }): ReactNode {
  const ordered = [...BENEFITS].sort(
    (a, b) => Number(b.reason === reason) - Number(a.reason === reason),
  );
  return (
    <Card className="gap-0 p-0">
      <View className="absolute top-1.5 right-1.5 bottom-1.5 w-13 rounded-lg bg-amber/10" />
      <View aria-hidden className="flex-row justify-end pt-3 pr-1.5">
        <View className={COLUMN}>
          <Text variant="overline">Free</Text>
        </View>
        <View className={COLUMN}>
          <Text variant="overline" tone="amber">
            Pro
          </Text>
        </View>
      </View>
      <View role="list" className="pb-2">
        {ordered.map((benefit) => {
          const isCount = benefit.reason === "limit";
          const free = isCount ? `${FREE_ITEM_LIMIT} items` : "not included";
          return (
            <View
              key={benefit.reason}
              accessible
              role="listitem"
              aria-label={`${benefit.name} with Pro. Free: ${free}.`}
              className="flex-row items-center py-2 pr-1.5 pl-3.5"
            >
              <Icon glyph={benefit.icon} size={20} tone="amber" />
              <View className="flex-1 pl-2.5">
                <Text variant="label">{benefit.name}</Text>
                <Text variant="caption">{benefit.detail}</Text>
              </View>
              <View className={COLUMN}>
                {isCount ? (
                  <Text tone="quiet">{FREE_ITEM_LIMIT}</Text>
                ) : (
                  <Icon glyph={IconMinus} size={16} tone="quiet" />
                )}
              </View>
              <View className={COLUMN}>
                <Icon glyph={isCount ? IconInfinity : IconCheck} size={22} tone="amber" />
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}
