import IconClock from "@tabler/icons-react-native/IconClock";
import IconDeviceTv from "@tabler/icons-react-native/IconDeviceTv";
import type { ReactNode } from "react";
import { View } from "react-native";

import { numeral } from "@/lib/locale";
import { ProgressBar } from "@/ui/progress-bar";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";
import { breakdownOf, totalOf } from "@shelf/rules/statistics/figures";
import type { MeasureName } from "@shelf/rules/statistics/measures";

import { openFigure } from "../figures/figure-link";
import { coverage, exactFigure } from "../figures/figure-words";
import { HeadlineCard } from "../figures/headline-card";
import { marksOf } from "../figures/marks-of";
import { type Scope, scopeColour, worksMeasure } from "../figures/scope";
import { Tile, Tiles } from "../figures/tiles";

/** How much there is to watch, and how much of it has been. */
export function ViewingCard({ scope }: { scope: Scope }): ReactNode {
  const { shelf } = scope;
  const total = (measure: MeasureName) => totalOf(shelf, { ...scope, measure });
  const [films, seasons, runtime] = [total("films"), total("seasons"), total("runtime")];
  const unmatched = totalOf(shelf, {
    ...scope,
    measure: "films",
    where: { ...scope.where, lacks: "match" },
  }).outOf;
  const filmsBasis = `Each counted once, sets included${unmatched > 0 ? ` · ${numeral(unmatched)} not matched` : ""}`;
  const seasonsBasis =
    seasons.known < seasons.outOf
      ? coverage(seasons, "seasons")
      : `Of ${numeral(seasons.outOf)} series`;
  const lead = films.outOf > 0 ? "films" : "seasons";
  return (
    <View className="gap-3">
      <HeadlineCard
        scope={scope}
        measure={lead}
        title="On your shelf"
        figure={exactFigure({ films, seasons }[lead], lead)}
        basis={lead === "films" ? filmsBasis : seasonsBasis}
      >
        <Watched scope={scope} measure={lead} />
      </HeadlineCard>
      <Tiles>
        <Tile
          icon={IconClock}
          tone="info"
          label="End to end"
          figure={exactFigure(runtime, "runtime")}
          basis={coverage(runtime, "runtime", worksMeasure(shelf))}
          onPress={() => openFigure({ ...scope, measure: "runtime" })}
        />
        {lead === "films" && seasons.outOf > 0 && (
          <Tile
            icon={IconDeviceTv}
            tone="good"
            label="TV"
            figure={exactFigure(seasons, "seasons")}
            basis={seasonsBasis}
            onPress={() => openFigure({ ...scope, measure: "seasons" })}
          />
        )}
      </Tiles>
    </View>
  );
}

function Watched({ scope, measure }: { scope: Scope; measure: MeasureName }): ReactNode {
  const figure = { ...scope, measure };
  const marks = marksOf(breakdownOf(scope.shelf, figure, "watched"), figure, "watched");
  const [watched = 0, unwatched = 0] = marks.map(({ size }) => size);
  // An owner who marks nothing has not left everything unwatched.
  if (watched === 0)
    return (
      <Text tone="quiet" className="px-4 py-3.5">
        Nothing is marked as watched yet.
      </Text>
    );
  return (
    <View className="px-4 pt-2 pb-4">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {marks.map((mark) => (
          <Tappable
            key={mark.key}
            aria-label={mark.spoken}
            className="min-h-11 justify-center"
            onPress={mark.open}
          >
            <Text variant="label">
              {numeral(mark.size)} {mark.name.toLowerCase()}
            </Text>
          </Tappable>
        ))}
      </View>
      <ProgressBar
        label="Watched"
        value={watched}
        max={watched + unwatched}
        colour={scopeColour(scope)}
      />
    </View>
  );
}
