import IconDisc from "@tabler/icons-react-native/IconDisc";
import IconReceipt from "@tabler/icons-react-native/IconReceipt";
import IconScale from "@tabler/icons-react-native/IconScale";
import IconTrendingDown from "@tabler/icons-react-native/IconTrendingDown";
import IconTrendingUp from "@tabler/icons-react-native/IconTrendingUp";
import type { ReactNode } from "react";

import { numeral } from "@/lib/locale";
import type { ValueSummary } from "@shelf/rules/statistics/value-summary";

import { openFigure } from "../figures/figure-link";
import { coverage, exactFigure } from "../figures/figure-words";
import type { Scope } from "../figures/scope";
import { Tile, Tiles } from "../figures/tiles";

export function MoneyTiles({ scope, summary }: { scope: Scope; summary: ValueSummary }): ReactNode {
  const gain = summary.gain.figure ?? 0;
  const shown = (measure: "spent" | "averageValue" | "gain") => ({
    figure: exactFigure(summary[measure], measure),
    basis: coverage(summary[measure], measure),
    onPress: () => openFigure({ ...scope, measure }),
  });
  return (
    <Tiles>
      <Tile
        icon={IconDisc}
        tone="amber"
        label="Items"
        figure={numeral(summary.spent.outOf)}
        basis="A box set counts as one"
        onPress={() => openFigure({ ...scope, measure: "count" })}
      />
      <Tile icon={IconScale} tone="amber" label="Average" {...shown("averageValue")} />
      {summary.spent.known > 0 && (
        <Tile icon={IconReceipt} tone="info" label="Spent" {...shown("spent")} />
      )}
      {summary.gain.known > 0 && (
        <Tile
          icon={gain < 0 ? IconTrendingDown : IconTrendingUp}
          tone={gain < 0 ? "danger" : "good"}
          label={gain < 0 ? "Loss" : "Gain"}
          {...shown("gain")}
        />
      )}
    </Tiles>
  );
}
