import { useMemo } from "react";

import { useCollectionReady, useItems } from "@/lib/collection/hooks";
import { counted, money } from "@/lib/locale";
import type { Item } from "@shelf/rules/item";
import { itemValue } from "@shelf/rules/statistics/amounts";
import { totalsByCurrency } from "@shelf/rules/statistics/currency-totals";
import { breakdownOf } from "@shelf/rules/statistics/figures";
import { ownedTwice } from "@shelf/rules/statistics/owned-twice";
import { isFilm } from "@shelf/rules/statistics/owned-works";

/** What Stats already shows for free, as the Paywall quotes it. */
export interface OwnFigures {
  /** The report's total, in each currency. Empty if nothing is valued. */
  totalValue: string;
  byFormat: { name: string; value: string }[];
  /** What the insights would be about, such as "9 films owned twice". */
  subjects: string[];
}

function figuresOf(items: readonly Item[]): OwnFigures {
  const totals = totalsByCurrency(items).filter(({ valuedCount }) => valuedCount > 0);
  const { currency = "", spent = 0 } = totals[0] ?? {};
  const twice = ownedTwice({ items }).filter(isFilm).length;
  const lent = items.filter(({ lentTo }) => lentTo !== null).length;
  const unvalued = items.filter((item) => itemValue(item) === null).length;
  const byFormat = currency ? breakdownOf({ items }, { measure: "value", currency }, "format") : [];
  return {
    totalValue: totals.map((each) => money(each.value, each.currency)).join(" + "),
    byFormat: byFormat.map(({ name, figure, ...part }) => ({
      name,
      value: figure === null ? "—" : money(figure, part.currency),
    })),
    subjects: [
      twice > 0 && `${counted(twice, "film")} owned twice`,
      lent > 0 && `${counted(lent, "item")} lent out`,
      spent > 0 && `${money(spent, currency)} spent`,
      unvalued > 0 && `${counted(unvalued, "item")} with no value`,
    ].filter((subject) => subject !== false),
  };
}

/** Empty until the first pull is complete, so that no figure is short. */
export function useOwnFigures(): OwnFigures {
  const [items, ready] = [useItems(), useCollectionReady()];
  return useMemo(() => figuresOf(ready ? items : []), [items, ready]);
}
