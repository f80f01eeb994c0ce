import { Fragment, type ReactNode, useState } from "react";
import { View } from "react-native";

import { numeral } from "@/lib/locale";
import { Button } from "@/ui/button";
import { Tappable } from "@/ui/tappable";
import { Text } from "@/ui/text";

import { largestSize, type Mark } from "./mark";

/** A shelf can have thousands of directors, so more are shown in steps. */
const STEP = 40;

interface Props {
  label: string;
  marks: Mark[];
  /** How many show at first, besides the unknown one. */
  first: number;
  /** Draws a bar together with whatever belongs to it. */
  renderRow?: (bar: ReactNode, mark: Mark) => ReactNode;
}

function Bar({ mark, largest }: { mark: Mark; largest: number }): ReactNode {
  const tone = mark.unknown ? "quiet" : "ink";
  return (
    <Tappable
      aria-label={mark.spoken}
      className="min-h-11 justify-center gap-1.5 py-2"
      onPress={mark.open}
    >
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" tone={tone} className="shrink">
          {mark.name}
        </Text>
        <Text tone={tone}>{mark.exactFigure}</Text>
      </View>
      {!mark.unknown && largest > 0 && (
        <View className="h-1.5 rounded-full bg-edge">
          {mark.size > 0 && (
            <View
              className="h-1.5 min-w-1.5 rounded-full"
              style={{ width: `${(100 * mark.size) / largest}%`, backgroundColor: mark.colour }}
            />
          )}
        </View>
      )}
    </Tappable>
  );
}

/** Named bars, one under another. The unknown group has only its figure, since it could dwarf the rest. */
export function BarList({ label, marks, first, renderRow = (bar) => bar }: Props): ReactNode {
  const [limit, setLimit] = useState(first);
  const known = marks.filter(({ unknown }) => !unknown);
  // One bar compares nothing, so only its words are shown.
  const largest = known.length > 1 ? largestSize(known) : 0;
  const hidden = known.length - limit;
  return (
    <View role="group" aria-label={label}>
      {marks
        .filter(({ unknown }, rank) => rank < limit || unknown)
        .map((mark) => (
          <Fragment key={mark.key}>
            {renderRow(<Bar mark={mark} largest={largest} />, mark)}
          </Fragment>
        ))}
      {hidden > 0 && (
        <Button
          small
          variant="plain"
          label={
            hidden > STEP
              ? `Show ${STEP} more of ${numeral(known.length)}`
              : `Show all ${numeral(known.length)}`
          }
          onPress={() => setLimit(limit + STEP)}
        />
      )}
    </View>
  );
}
