import { type ReactNode, useState } from "react";
import { View } from "react-native";

import { counted, numeral } from "@/lib/locale";
import { Notice } from "@/ui/notice";
import { FORMAT_COLOURS, palette } from "@/ui/palette";
import { Section } from "@/ui/section";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { type Format, FORMAT_NAMES } from "@shelf/rules/media";
import { growthOf } from "@shelf/rules/statistics/growth";

import { ChartOrSentence } from "../charts/chart-or-sentence";
import type { Mark } from "../charts/mark";
import { Timeline } from "../charts/timeline";
import { StackedAreas } from "../charts/timeline-drawings";
import { openFigure } from "../figures/figure-link";
import { monthName } from "../figures/figure-words";
import { itemsInScope, type Scope } from "../figures/scope";

/** The items owned at the end of a year or a month. */
function markAt(
  scope: Scope,
  period: string,
  count: number,
  format: Format | undefined = scope.where.format,
): Mark {
  const shortName = period.includes("-") ? monthName(period) : period;
  const name = `Up to ${shortName}`;
  return {
    key: period,
    size: count,
    unknown: false,
    name,
    shortName,
    shortFigure: numeral(count),
    exactFigure: counted(count, "item"),
    spoken: `${name}: ${counted(count, "item")}`,
    colour: format ? FORMAT_COLOURS[format] : palette.amber,
    open: () =>
      openFigure({ ...scope, measure: "count", where: { format, addedBy: period } }, name),
  };
}

export function GrowthSection({ scope }: { scope: Scope }): ReactNode {
  const { periods, formats, undated } = growthOf(itemsInScope(scope));
  const [chosen, setChosen] = useState(Infinity);
  const selected = Math.min(chosen, periods.length - 1);
  const marks = periods.map((period, index) =>
    markAt(
      scope,
      period,
      formats.reduce((sum, { counts }) => sum + (counts[index] ?? 0), 0),
    ),
  );
  const bands = formats.map(({ format, counts }) => ({
    name: FORMAT_NAMES[format],
    colour: FORMAT_COLOURS[format],
    sizes: counts,
  }));

  if (periods.length === 0) {
    return (
      <Section title="Growth">
        <Notice message="Your imported items have no purchase dates. What you add from now on is charted here." />
      </Section>
    );
  }
  return (
    <Section
      title="Growth"
      caption={
        undated > 0
          ? `Leaves out ${counted(undated, "imported item")} with no purchase date`
          : "By purchase date, or else the day added"
      }
    >
      <ChartOrSentence
        marks={marks}
        sentence={({ exactFigure, shortName }) => `You added ${exactFigure} in ${shortName}.`}
      >
        <Timeline
          label="Growth"
          marks={marks}
          selected={selected}
          onSelect={setChosen}
          drawing={<StackedAreas bands={bands} selected={selected} />}
        >
          <View className="-mb-1 flex-row flex-wrap gap-x-3">
            {formats.map(({ format, counts }) => (
              <FormatCount
                key={format}
                format={format}
                mark={markAt(scope, periods[selected] ?? "", counts[selected] ?? 0, format)}
              />
            ))}
          </View>
        </Timeline>
      </ChartOrSentence>
    </Section>
  );
}

function FormatCount({ format, mark }: { format: Format; mark: Mark }): ReactNode {
  return (
    <Tappable
      aria-label={`${FORMAT_NAMES[format]}, ${mark.spoken}`}
      className="min-h-11 min-w-11 grow flex-row items-center gap-2"
      onPress={mark.open}
    >
      <View className="h-7 w-1 rounded-full" style={{ backgroundColor: mark.colour }} />
      <View>
        <Text variant="caption">{FORMAT_NAMES[format]}</Text>
        <Text variant="label">{mark.shortFigure}</Text>
      </View>
    </Tappable>
  );
}
