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
import { itemsInScope, type Scope, scopeColour, worksMeasure } from "../figures/scope";
import { Tile, Tiles } from "../figures/tiles";

/** How much there is to watch, and how much of it has been. */
export function ViewingCard({ scope }: { scope: Scope }): ReactNode {
  const { shelf } = scope;
  const total = (measure: MeasureName) => totalOf(shelf, { ...scope, measure });
  const [films, seasons, runtime] = [total("films"), total("seasons"), total("runtime")];
  const byHand = itemsInScope(scope).filter(({ contents }) => contents.length === 0).length;
  return (
    <View className="gap-3">
      <HeadlineCard
        scope={scope}
        measure="films"
        title="On your shelf"
        figure={exactFigure(films, "films")}
        basis={`Each counted once, with those in sets${byHand > 0 ? ` and ${numeral(byHand)} typed by hand` : ""}`}
      >
        <Watched scope={scope} />
      </HeadlineCard>
      <Tiles>
        <Tile
          icon={IconClock}
          tone="info"
          label="Runtime"
          figure={exactFigure(runtime, "runtime")}
          basis={coverage(runtime, "runtime", worksMeasure(shelf))}
          onPress={() => openFigure({ ...scope, measure: "runtime" })}
        />
        {seasons.outOf > 0 && (
          <Tile
            icon={IconDeviceTv}
            tone="good"
            label="TV"
            figure={exactFigure(seasons, "seasons")}
            basis={
              seasons.known < seasons.outOf
                ? coverage(seasons, "seasons")
                : `Of ${numeral(seasons.outOf)} series`
            }
            onPress={() => openFigure({ ...scope, measure: "seasons" })}
          />
        )}
      </Tiles>
    </View>
  );
}

function Watched({ scope }: { scope: Scope }): ReactNode {
  const figure = { ...scope, measure: worksMeasure(scope.shelf) };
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
