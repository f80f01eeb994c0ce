import IconCrown from "@tabler/icons-react-native/IconCrown";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import { type ReactNode } from "react";
import { View } from "react-native";

import { useItemCount, useItems } from "@/lib/collection/hooks";
import { money, numeral, regionCurrency } from "@/lib/locale";
import { Cover } from "@/ui/cover";
import { type IconComponent, Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import type { Package } from "@shelf/rules/contents";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";
import { totalsByCurrency } from "@shelf/rules/statistics/currency-totals";
import { contributionsTo } from "@shelf/rules/statistics/figures";

import type { PaywallReason } from "../use-pro-gate";

interface Props {
  reason: PaywallReason;
  waiting: readonly Package[];
  /** The height that it may take. */
  height: number;
}

/** The film that is waiting, with any others fanned behind it; or the empty place that it would take. */
function NextOnShelf({ waiting, height }: Props): ReactNode {
  const [film, ...others] = waiting;
  const place = Math.max(useItemCount(), FREE_ITEM_LIMIT) + 1;
  const width = height / 1.5;
  return (
    <View className="items-center">
      {others.slice(0, 2).map((other, at) => {
        const side = at === 0 ? -1 : 1;
        const transform = [{ translateX: side * width * 0.55 }, { rotate: `${side * 9}deg` }];
        return (
          <View key={side} className="absolute top-4" style={{ transform }}>
            <Cover of={other} width={width * 0.84} />
          </View>
        );
      })}
      {film ? (
        <View className="rounded-xl border-2 border-amber bg-page p-0.5">
          <Cover of={film} width={width} />
        </View>
      ) : (
        <View
          className="items-center justify-center rounded-xl border-2 border-dashed border-amber bg-card"
          style={{ width, height }}
        >
          <Icon glyph={IconPlus} size={36} tone="amber" />
        </View>
      )}
      <View className="-mt-2 rounded-full bg-amber px-2.5 py-0.5">
        <Text allowFontScaling={false} variant="caption" tone="onAmber" className="font-medium">
          No. {numeral(place)}
        </Text>
      </View>
    </View>
  );
}

const REPORT_HEIGHT = 176;
const REPORT_LINES = [0, 1, 2, 3, 4];
const SMALL_PRINT = { allowFontScaling: false, numberOfLines: 1, tone: "onAmber" } as const;

/** A miniature of the insurance report, with the collector's own figures. */
function ReportPage({ height }: Props): ReactNode {
  const items = useItems();
  const [main = { currency: regionCurrency, value: 0 }] = totalsByCurrency(items);
  const mostValuable = contributionsTo(
    { items },
    { measure: "value", currency: main.currency },
    REPORT_LINES.length,
  );
  // Laid out at one size and scaled, as a picture would be.
  const scale = height / REPORT_HEIGHT;
  return (
    <View
      className="w-36 justify-between overflow-hidden rounded-md bg-ink p-3"
      style={{
        height: REPORT_HEIGHT,
        marginBottom: (height - REPORT_HEIGHT) / 2 + 6,
        transform: [{ rotate: "-3deg" }, { scale }],
      }}
    >
      <View>
        <Text {...SMALL_PRINT} className="font-medium text-[8px]/3 tracking-wider uppercase">
          My collection
        </Text>
        <Text {...SMALL_PRINT} variant="heading">
          {money(main.value, main.currency)}
        </Text>
      </View>
      {REPORT_LINES.map((line) => {
        const entry = mostValuable[line];
        return (
          <View key={line} className="h-4 flex-row items-end gap-2 border-t border-on-amber/15">
            <Text {...SMALL_PRINT} className="flex-1 text-[8px]/3">
              {entry?.item.title}
            </Text>
            <Text {...SMALL_PRINT} className="font-medium text-[8px]/3">
              {entry && money(entry.figure, main.currency)}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

function RoundIcon({ glyph, height }: { glyph: IconComponent; height: number }): ReactNode {
  return (
    <View
      className="rounded-full border border-amber/30 bg-page/60 p-2.5"
      style={{ width: height * 0.86, height: height * 0.86 }}
    >
      <View className="flex-1 items-center justify-center rounded-full border-2 border-amber bg-card">
        <Icon glyph={glyph} size={height * 0.32} tone="amber" />
      </View>
    </View>
  );
}

/** A picture of what the collector was reaching for. */
export function HeroCovers(props: Props): ReactNode {
  const { reason, height } = props;
  if (reason === "limit") return <NextOnShelf {...props} />;
  if (reason === "export") return <ReportPage {...props} />;
  return <RoundIcon glyph={reason === "insights" ? IconSparkles : IconCrown} height={height} />;
}
