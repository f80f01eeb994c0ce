import { useAtomValue } from "jotai";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useItemCount, useUnsaved } from "@/lib/collection/hooks";
import { counted } from "@/lib/locale";
import { Entrance } from "@/ui/entrance";
import { Text } from "@/ui/text";
import type { FilmCard } from "@shelf/rules/item";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import { nameFilms } from "../plan-words";
import type { PaywallReason } from "../use-pro-gate";
import { waitingAddAtom } from "../waiting-add";
import { Centrepiece } from "./centrepiece";
import { CoverWall } from "./cover-wall";

interface Pitch {
  headline: string;
  line: string;
}

const PITCHES = {
  export: {
    headline: "Put your shelf on paper",
    line: "Pro exports a PDF for your insurer and a CSV for your spreadsheet.",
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

function limitPitch(waiting: readonly FilmCard[], count: number): Pitch {
  const left = FREE_ITEM_LIMIT - count;
  const holds = `The free shelf holds ${FREE_ITEM_LIMIT}`;
  if (waiting.length > 0) {
    return {
      headline: `Make room for ${nameFilms(waiting)}`,
      line: `${holds}. Unlock Pro and ${waiting.length > 1 ? "they are" : "it is"} added at once, just as you entered ${waiting.length > 1 ? "them" : "it"}.`,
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

/** What met the limit: an add made here, or else queued adds that the server turned away. */
function useWaitingFilms(): readonly FilmCard[] {
  const held = useAtomValue(waitingAddAtom);
  const refused = useUnsaved().filter(({ reason }) => reason.code === "FREE_LIMIT_REACHED");
  // Kept, so that the film stays in view while the unlocked Paywall slides away.
  const [heldAtOpening] = useState(held);
  return heldAtOpening.length > 0 ? heldAtOpening : refused.map(({ row }) => row);
}

export function PaywallHero({ reason }: { reason: PaywallReason }): ReactNode {
  const { top } = useSafeAreaInsets();
  const pieceHeight = useWindowDimensions().height < 700 ? 120 : 156;
  const waiting = useWaitingFilms();
  const count = useItemCount();
  const { headline, line } = reason === "limit" ? limitPitch(waiting, count) : PITCHES[reason];
  const stage = top + pieceHeight + 64;

  return (
    <View>
      <CoverWall height={stage + 36} />
      <View aria-hidden className="items-center justify-end pb-3" style={{ height: stage }}>
        <Entrance>
          <Centrepiece reason={reason} waiting={waiting} height={pieceHeight} />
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
