import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useItemCount } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { Entrance } from "@/ui/entrance";
import { Text } from "@/ui/text";
import { useTextScale } from "@/ui/text-scale";
import type { Package } from "@shelf/rules/contents";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import { howToMakeRoom, nameFilms } from "../plan-words";
import type { PaywallReason } from "../use-pro-gate";
import { CoverWall } from "./cover-wall";
import { HeroPicture, type HeroProps } from "./hero-picture";

/** The picture takes the height that the words, the benefits and the checkout leave. */
const REST_OF_SCREEN = 660;
const PICTURE = { least: 110, most: 330 };

/** In letters at the usual text size. A longer one is set smaller. */
const LONG_HEADLINE = 26;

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
    line: "Pro says what to sell, buy, watch and insure.",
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
      line: `All ${counted(count, "item")} are kept. ${howToMakeRoom(count)}`,
    };
  }
  return {
    headline: left === 0 ? "Your shelf is full" : `${counted(left, "place")} left`,
    line: `${holds}. Pro has no limit.`,
  };
}

function pitchOf({ reason, waiting, figures: { subjects } }: HeroProps, count: number): Pitch {
  if (reason === "limit") return limitPitch(waiting, count);
  const { headline, line } = PITCHES[reason];
  const quotes = reason === "insights" && subjects.length > 0;
  return { headline, line: quotes ? `${subjects.slice(0, 3).join(", ")}. ${line}` : line };
}

export function PaywallHero(props: HeroProps): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const scale = useTextScale();
  const spare = useWindowDimensions().height - top - bottom - REST_OF_SCREEN * scale;
  // Whole points: a fraction would leave a hairline of the wall unshaded.
  const height = Math.round(Math.min(Math.max(spare, PICTURE.least), PICTURE.most));
  const { headline, line } = pitchOf(props, useItemCount());

  return (
    <View>
      <CoverWall height={height + 72} />
      <View aria-hidden className="items-center py-3">
        <Entrance>
          <HeroPicture {...props} height={height} />
        </Entrance>
      </View>
      <View className="w-full max-w-md items-center gap-1.5 self-center px-4 pt-1">
        <Text
          role="heading"
          variant={headline.length * scale > LONG_HEADLINE ? "heading" : "display"}
          className="text-center"
        >
          {headline}
        </Text>
        <Text tone="quiet" className="text-center">
          {line}
        </Text>
      </View>
    </View>
  );
}
