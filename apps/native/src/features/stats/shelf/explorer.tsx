import IconChevronDown from "@tabler/icons-react-native/IconChevronDown";
import IconChevronUp from "@tabler/icons-react-native/IconChevronUp";
import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { Card } from "@/ui/card";
import { Chip, ChipStrip } from "@/ui/chip";
import { IconButton } from "@/ui/icon-button";
import { PickerChip } from "@/ui/picker";
import { Section } from "@/ui/section";
import { Text } from "@/ui/text";
import { type GroupingName, GROUPINGS } from "@shelf/rules/statistics/groupings";
import type { MeasureName } from "@shelf/rules/statistics/measures";

import { BarList } from "../charts/bar-list";
import type { Mark } from "../charts/mark";
import type { Scope } from "../figures/scope";
import { explore, GROUPING_OPTIONS, MEASURE_OPTIONS } from "./explorer-choices";

const TOP_BARS = 6;

/** A ranking shows its top. Years and the like have an order of their own, and show whole. */
const barsAtFirst = (by: GroupingName): number => (GROUPINGS[by].axis ? Infinity : TOP_BARS);

/** Any measure by any grouping. A bar opens its items, and the button beside it splits it. */
export function Explorer({ scope }: { scope: Scope }): ReactNode {
  const [measure, setMeasure] = useState<MeasureName>("count");
  const [by, setBy] = useState<GroupingName>("genre");
  return (
    <Section
      title="Explore"
      className="gap-0"
      trailing={
        <PickerChip
          label="Measure"
          options={MEASURE_OPTIONS}
          value={measure}
          onChange={setMeasure}
        />
      }
    >
      <View role="radiogroup" aria-label="Group by" className="-mx-4 mb-1.5">
        <ChipStrip>
          {GROUPING_OPTIONS.map(({ value, label }) => (
            <Chip
              key={value}
              kind="choice"
              label={label}
              selected={value === by}
              onPress={() => setBy(value)}
            />
          ))}
        </ChipStrip>
      </View>
      <Bars key={by} scope={scope} measure={measure} by={by} />
    </Section>
  );
}

interface BarsProps {
  scope: Scope;
  measure: MeasureName;
  by: GroupingName;
}

function Bars({ scope, measure, by }: BarsProps): ReactNode {
  const [splitKey, setSplitKey] = useState<string>();
  const { marks, note } = explore(scope, measure, by);
  return (
    <Card className="gap-0 py-2">
      <BarList
        label="Explore"
        marks={marks}
        first={barsAtFirst(by)}
        renderRow={(bar, mark) => {
          const open = mark.key === splitKey;
          return (
            <>
              <View className="-mr-3 flex-row items-center">
                <View className="flex-1">{bar}</View>
                <IconButton
                  icon={open ? IconChevronUp : IconChevronDown}
                  label={open ? `Close the split of ${mark.name}` : `Split ${mark.name}`}
                  tone={open ? "amber" : "quiet"}
                  onPress={() => setSplitKey(open ? undefined : mark.key)}
                />
              </View>
              {open && <Split scope={scope} measure={measure} by={by} mark={mark} />}
            </>
          );
        }}
      />
      <Note text={note} />
    </Card>
  );
}

function Split({ scope, measure, by: first, mark }: BarsProps & { mark: Mark }): ReactNode {
  const [by, setBy] = useState<GroupingName>(first === "format" ? "genre" : "format");
  const { marks, note } = explore(scope, measure, by, {
    where: { [first]: mark.key },
    name: mark.name,
  });
  return (
    <View className="mb-2 rounded-lg bg-page/50 px-3 pb-1">
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text tone="quiet" className="shrink">
          {mark.name} by
        </Text>
        <PickerChip
          label="Split by"
          options={GROUPING_OPTIONS.filter(({ value }) => value !== first)}
          value={by}
          onChange={setBy}
        />
      </View>
      <BarList key={by} label={`${mark.name}, split`} marks={marks} first={barsAtFirst(by)} />
      <Note text={note} />
    </View>
  );
}

function Note({ text }: { text: string }): ReactNode {
  return (
    text !== "" && (
      <Text variant="caption" className="py-2">
        {text}
      </Text>
    )
  );
}
