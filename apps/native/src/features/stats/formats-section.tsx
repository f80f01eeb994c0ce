import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { deviceLocale, numeral } from "@/lib/locale";
import { Card } from "@/ui/card";
import { Segmented } from "@/ui/choice";
import type { Option } from "@/ui/option";
import { Section } from "@/ui/section";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { shortAmount } from "@shelf/rules/money";
import type { Statistics } from "@shelf/rules/statistics";

import { RingChart } from "./charts/ring-chart";
import { marksOf, type Scope } from "./marks-of";

const MEASURE_OPTIONS: Option<"count" | "value">[] = [
  { value: "count", label: "By count" },
  { value: "value", label: "By value" },
];

export function FormatsSection({ stats, scope }: { stats: Statistics; scope: Scope }): ReactNode {
  const [measure, setMeasure] = useState<"count" | "value">("count");
  const slices = stats.formats[measure];
  const marks = marksOf(slices, { ...scope, measure }, "format");
  const hole =
    measure === "count"
      ? { figure: numeral(stats.itemCount), unit: stats.itemCount === 1 ? "item" : "items" }
      : { figure: shortAmount(stats.main.value, deviceLocale), unit: scope.currency };

  return (
    <Section title="Formats">
      <Card className="gap-4 pb-1">
        <Segmented
          label="Measure formats"
          options={MEASURE_OPTIONS}
          value={measure}
          onChange={setMeasure}
        />
        <View className="flex-row flex-wrap items-center justify-center gap-x-8 gap-y-3 sm:pb-3">
          {slices.some(({ figure }) => figure > 0) && (
            <RingChart marks={marks}>
              <Text variant="display" allowFontScaling={false} className="text-[28px]/[32px]">
                {hole.figure}
              </Text>
              <Text variant="caption">{hole.unit}</Text>
            </RingChart>
          )}
          <View role="group" aria-label="Formats" className="shrink grow basis-56">
            {marks.map((mark, index) => {
              const { percent = 0 } = slices[index] ?? {};
              const share = percent === 0 && mark.figure > 0 ? "<1%" : `${percent}%`;
              return (
                <Tappable
                  key={mark.key}
                  aria-label={`${mark.spoken}, ${share}`}
                  className="min-h-11 flex-row items-center gap-2.5 border-t border-edge py-1"
                  onPress={mark.open}
                >
                  <View className="size-3 rounded-sm" style={{ backgroundColor: mark.colour }} />
                  <View className="flex-1 flex-row flex-wrap justify-between gap-x-2">
                    <Text variant="label">{mark.label}</Text>
                    <Text>{mark.exactFigure}</Text>
                  </View>
                  <Text tone="quiet" className="min-w-9 text-right">
                    {share}
                  </Text>
                </Tappable>
              );
            })}
          </View>
        </View>
      </Card>
    </Section>
  );
}
