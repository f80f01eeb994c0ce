import { useAtom } from "jotai";
import { useMemo } from "react";

import { useItems } from "@/lib/collection/hooks";
import { typedAmount } from "@/lib/locale";
import { preferenceAtom } from "@/lib/preference";
import { isString, recordOf } from "@shelf/rules/guards";
import { toHundredths } from "@shelf/rules/money";
import { type CurrencyTotals, totalsByCurrency } from "@shelf/rules/statistics/currency-totals";

const TIMES_AVERAGE = 3;

/** By currency, as typed. */
const typedAtom = preferenceAtom("export.schedule.v1", recordOf(isString), {});

interface Schedules {
  /** One for each currency that has values. */
  fields: { currency: string; value: string; onChangeText: (text: string) => void }[];
  /** In hundredths. A currency whose field is empty gets no schedule. */
  above: Record<string, number>;
  valid: boolean;
}

function suggestedAmount({ value, valuedCount }: CurrencyTotals): string {
  return String(Number(Math.ceil((TIMES_AVERAGE * value) / valuedCount / 100).toPrecision(1)));
}

/** The amounts above which the report lists items apart. */
export function useSchedules(): Schedules {
  const items = useItems();
  const totals = useMemo(() => totalsByCurrency(items), [items]);
  const [typed, setTyped] = useAtom(typedAtom);
  const fields = totals
    .filter(({ valuedCount }) => valuedCount > 0)
    .map((each) => ({
      currency: each.currency,
      value: typed[each.currency] ?? suggestedAmount(each),
      onChangeText: (text: string) => setTyped({ ...typed, [each.currency]: text }),
    }));
  const readings = fields.map(({ currency, value }) => ({
    currency,
    ...typedAmount(value, currency),
  }));
  const amounts = readings.flatMap(({ currency, value }) =>
    value === null ? [] : [[currency, toHundredths(value)] as const],
  );
  return {
    fields,
    above: Object.fromEntries(amounts),
    valid: readings.every(({ problem }) => !problem),
  };
}
