import type { ReactNode } from "react";

import { counted } from "@/lib/locale";
import { ChipChoice, Segmented } from "@/ui/choice";
import { CurrencyPicker } from "@/ui/currency-picker";
import { Labelled } from "@/ui/labelled";
import { CONDITION_OPTIONS, FORMAT_OPTIONS } from "@/ui/option";
import { Section } from "@/ui/section";
import type { ImportSummary } from "@shelf/api/schemas/imports";
import { ITEM_DEFAULTS } from "@shelf/rules/item";

import type { Answering } from "./use-answers";

const LISTS = [
  { value: "items", label: "I own these" },
  { value: "wishes", label: "I want these" },
] as const;

const DATE_ORDERS = [
  { value: "dayFirst", label: "3 May 2024" },
  { value: "monthFirst", label: "March 5, 2024" },
] as const;

interface Props extends Answering {
  file: ImportSummary;
}

/** Asks once for what the file leaves open. No answer overrules what a row says. */
export function Questions({ file: { open, progress }, answers, change }: Props): ReactNode {
  if (!Object.values(open).some((count) => count > 0)) return null;
  const asking = (label: string, count: number): string =>
    count < progress.total ? `${label}, for ${counted(count, "row")}` : label;

  return (
    <Section title="What the list leaves open" className="gap-4">
      {open.list > 0 && (
        <Labelled label={asking("Owned or wanted", open.list)}>
          <Segmented
            label="Owned or wanted"
            options={LISTS}
            value={answers.list}
            onChange={(list) => change({ list })}
          />
        </Labelled>
      )}
      {open.format > 0 && (
        <Labelled label={asking("Format", open.format)}>
          <Segmented
            label="Format"
            options={FORMAT_OPTIONS}
            value={answers.format}
            onChange={(format) => change({ format })}
          />
        </Labelled>
      )}
      {open.dateOrder > 0 && (
        <Labelled label="A date like 3/5/2024 means">
          <Segmented
            label="A date like 3/5/2024 means"
            options={DATE_ORDERS}
            value={answers.dateOrder}
            onChange={(dateOrder) => change({ dateOrder })}
          />
        </Labelled>
      )}
      {open.currency > 0 && (
        <CurrencyPicker
          label={asking("Currency", open.currency)}
          value={answers.currency}
          onChange={(currency) => change({ currency })}
        />
      )}
      {open.condition > 0 && (
        <Labelled label={asking("Condition", open.condition)} className="-mb-1.5 gap-0">
          <ChipChoice
            label="Condition"
            options={CONDITION_OPTIONS}
            value={answers.condition ?? ITEM_DEFAULTS.condition}
            onChange={(condition) => change({ condition })}
          />
        </Labelled>
      )}
    </Section>
  );
}
