import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { deviceLocale, numeral } from "@/lib/locale";
import { Card } from "@/ui/card";
import { ChipChoice } from "@/ui/choice";
import type { Option } from "@/ui/option";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { shortAmount } from "@shelf/rules/money";
import { breakdownOf } from "@shelf/rules/statistics/figures";
import { percentsOf } from "@shelf/rules/statistics/percents";

import type { Mark } from "../charts/mark";
import { RingChart } from "../charts/ring-chart";
import { marksOf } from "../figures/marks-of";
import type { Scope } from "../figures/scope";

const MEASURE_OPTIONS: Option<"count" | "value">[] = [
  { value: "count", label: "By count" },
  { value: "value", label: "By value" },
];

function LegendRow({ mark, percent }: { mark: Mark; percent: number }): ReactNode {
  const share = mark.size === 0 ? "" : percent === 0 ? "<1%" : `${percent}%`;
  return (
    <Tappable
      aria-label={share ? `${mark.spoken}, ${share}` : mark.spoken}
      className="min-h-11 flex-row items-center gap-2.5"
      onPress={mark.open}
    >
      <View className="h-7 w-1 rounded-full" style={{ backgroundColor: mark.colour }} />
      <View className="flex-1">
        <Text variant="label">{mark.name}</Text>
        <Text variant="caption">{mark.exactFigure}</Text>
      </View>
      <Text variant="heading" className="text-base">
        {share}
      </Text>
    </Tappable>
  );
}

interface Props {
  scope: Scope;

  hasValues: boolean;
}

export function FormatsSection({ scope, hasValues }: Props): ReactNode {
  const [chosen, setChosen] = useState<"count" | "value">("count");
  const measure = hasValues ? chosen : "count";
  const figure = { ...scope, measure };
  const marks = marksOf(breakdownOf(scope.shelf, figure, "format"), figure, "format");
  const percents = percentsOf(marks.map(({ size }) => size));
  const whole = marks.reduce((sum, { size }) => sum + size, 0);

  return (
    <Card className="gap-1 pt-2">
      <View className="min-h-11 flex-row flex-wrap items-center justify-between gap-x-3">
        <Text role="heading" aria-level={2} variant="heading">
          Formats
        </Text>
        {hasValues && (
          <ChipChoice
            label="Measure formats"
            options={MEASURE_OPTIONS}
            value={measure}
            onChange={setChosen}
          />
        )}
      </View>
      <View className="flex-row flex-wrap items-center justify-center gap-x-5 gap-y-2">
        {whole > 0 && (
          <RingChart marks={marks}>
            <Text variant="display" allowFontScaling={false} className="text-[24px]/[26px]">
              {measure === "count" ? numeral(whole) : shortAmount(whole, deviceLocale)}
            </Text>
            <Text variant="caption" allowFontScaling={false} className="text-[12px]/[14px]">
              {measure === "value" ? scope.currency : whole === 1 ? "item" : "items"}
            </Text>
          </RingChart>
        )}
        <View role="group" aria-label="Formats" className="shrink grow basis-28">
          {marks.map((mark, index) => (
            <LegendRow key={mark.key} mark={mark} percent={percents[index] ?? 0} />
          ))}
        </View>
      </View>
    </Card>
  );
}
