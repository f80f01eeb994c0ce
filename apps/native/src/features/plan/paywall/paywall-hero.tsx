import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useItemCount } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { Entrance } from "@/ui/entrance";
import { Text } from "@/ui/text";
import type { Package } from "@shelf/rules/contents";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import { nameFilms } from "../plan-words";
import type { PaywallReason } from "../use-pro-gate";
import { CoverWall } from "./cover-wall";
import { HeroCovers } from "./hero-covers";

/** The picture takes the height that the words, the benefits and the checkout leave. */
const REST_OF_SCREEN = 650;
const PIECE = { least: 120, most: 330 };

interface Pitch {
  headline: string;
  line: string;
}

const PITCHES = {
  import: {
    headline: "Bring it all in",
    line: `The free shelf holds ${FREE_ITEM_LIMIT}. Unlock Pro and your whole list goes straight on.`,
  },
  export: {
    headline: "Put your shelf on paper",
    line: "A PDF for your insurer, a CSV for you.",
  },
  insights: {
    headline: "See what your shelf says",
    line: "Pro finds your best buys, your doubles and where the value sits.",
  },
  settings: {
    headline: "Room for every film",
    line: "Pro is for a collection that keeps growing.",
  },
} satisfies Partial<Record<PaywallReason, Pitch>>;

function limitPitch(waiting: readonly Package[], count: number): Pitch {
  const left = FREE_ITEM_LIMIT - count;
  const holds = `The free shelf holds ${FREE_ITEM_LIMIT}`;
  if (waiting.length > 0) {
    const subject = waiting.length > 1 ? "they go" : "it goes";
    return {
      headline: `Make room for ${nameFilms(waiting)}`,
      line: `${holds}. Unlock Pro and ${subject} straight on, with all that you entered.`,
    };
  }
  if (left < 0) {
    return {
      headline: "Keep collecting",
      line: `All ${counted(count, "item")} are kept. New adds need Pro.`,
    };
  }
  return {
    headline: left === 0 ? "Your shelf is full" : `${counted(left, "place")} left`,
    line: `${holds}. Pro has no limit.`,
  };
}

interface Props {
  reason: PaywallReason;
  /** The adds that met the limit. */
  waiting: readonly Package[];
}

export function PaywallHero({ reason, waiting }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const spare = useWindowDimensions().height - top - bottom - REST_OF_SCREEN;
  const pieceHeight = Math.min(Math.max(spare, PIECE.least), PIECE.most);
  const count = useItemCount();
  const { headline, line } = reason === "limit" ? limitPitch(waiting, count) : PITCHES[reason];
  // Whole points: a fraction would leave a hairline of the wall unshaded.
  const stage = Math.round(top + pieceHeight + Math.max(68, pieceHeight * 0.36));

  return (
    <View>
      <CoverWall height={stage + 36} />
      <View aria-hidden className="items-center justify-end pb-3" style={{ height: stage }}>
        <Entrance>
          <HeroCovers reason={reason} waiting={waiting} height={pieceHeight} />
        </Entrance>
      </View>
      <View className="w-full max-w-md items-center gap-1.5 self-center px-6 pt-1">
        <Text variant="overline" tone="amber">
          Shelf Pro
        </Text>
        <Text role="heading" variant="display" numberOfLines={3} className="text-center">
          {headline}
        </Text>
        <Text tone="quiet" className="text-center">
          {line}
        </Text>
      </View>
    </View>
  );
}
