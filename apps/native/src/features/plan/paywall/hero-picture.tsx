import IconCrown from "@tabler/icons-react-native/IconCrown";
import IconPlus from "@tabler/icons-react-native/IconPlus";
import IconSparkles from "@tabler/icons-react-native/IconSparkles";
import { type ReactNode } from "react";
import { View } from "react-native";

import { useItemCount } from "@/lib/collection/hooks";
import { numeral } from "@/lib/locale";
import { Cover } from "@/ui/cover";
import { type IconComponent, Icon } from "@/ui/icon";
import { Text } from "@/ui/text";
import type { Package } from "@shelf/rules/contents";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import type { PaywallReason } from "../use-pro-gate";
import type { OwnFigures } from "./own-figures";
import { ReportPage } from "./report-page";

export interface HeroProps {
  reason: PaywallReason;
  /** The adds that met the limit. */
  waiting: readonly Package[];
  figures: OwnFigures;
}

interface Props extends HeroProps {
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
          {film ? `${numeral(waiting.length)} waiting` : `No. ${numeral(place)}`}
        </Text>
      </View>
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

/** A picture of what the collector asked for. */
export function HeroPicture(props: Props): ReactNode {
  const { reason, height } = props;
  if (reason === "limit") return <NextOnShelf {...props} />;
  if (reason === "export")
    return (
      <View className="-rotate-3">
        <ReportPage {...props} />
      </View>
    );
  return <RoundIcon glyph={reason === "insights" ? IconSparkles : IconCrown} height={height} />;
}
