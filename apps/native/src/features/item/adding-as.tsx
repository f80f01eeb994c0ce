import { useAtom } from "jotai";
import { type ReactNode, useState } from "react";

import { regionCurrency } from "@/lib/locale";
import { preferenceAtom } from "@/lib/preference";
import { store } from "@/lib/store";
import { Button } from "@/ui/button";
import { Chip } from "@/ui/chip";
import { ChipChoice, Segmented } from "@/ui/choice";
import { CurrencyPicker } from "@/ui/currency-picker";
import { Labelled } from "@/ui/labelled";
import { CONDITION_OPTIONS, FORMAT_OPTIONS } from "@/ui/option";
import { FORMAT_COLOURS } from "@/ui/palette";
import { Sheet } from "@/ui/sheet";
import { Text } from "@/ui/text";
import { nullable, objectOf } from "@shelf/rules/guards";
import type { Item } from "@shelf/rules/item";
import { CONDITION_NAMES, type Format, FORMAT_NAMES } from "@shelf/rules/media";
import { ITEM_GUARDS } from "@shelf/rules/row-guards";

type Grade = Pick<Item, "format" | "condition">;
type AddingAs = Grade & Pick<Item, "currency">;

/** What the next Item form starts with, since a stack of cases is usually all of one kind. */
export const lastCopyAtom = preferenceAtom(
  "item.last-copy.v1",
  objectOf<Omit<AddingAs, "format"> & { format: Format | null }>({
    format: nullable(ITEM_GUARDS.format),
    condition: ITEM_GUARDS.condition,
    currency: ITEM_GUARDS.currency,
  }),
  { format: null, condition: "good", currency: regionCurrency },
);

/** Kept apart, so that one odd disc saved from the form does not change a choice made for a stack. */
const chosenAtom = preferenceAtom(
  "item.adding-as.v1",
  nullable(objectOf<Grade>({ format: ITEM_GUARDS.format, condition: ITEM_GUARDS.condition })),
  null,
);

/** Adding with the format on offer counts as choosing it. */
export function saveAddingAs({ format, condition }: Grade): void {
  if (!store.get(chosenAtom)) store.set(chosenAtom, { format, condition });
}

/** What an item is added as when no form asks: by quick add, or a season at a time. */
export function useAddingAs(): [AddingAs, (change: Partial<AddingAs>) => void] {
  const [last, setLast] = useAtom(lastCopyAtom);
  const [chosen, setChosen] = useAtom(chosenAtom);
  const grade = chosen ?? { format: last.format ?? "BLURAY", condition: last.condition };
  return [
    { ...grade, currency: last.currency },
    ({ currency = last.currency, ...change }) => {
      setChosen({ ...grade, ...change });
      setLast({ ...grade, ...change, currency });
    },
  ];
}

interface ChoiceProps extends Omit<Grade, "format"> {
  format: Format | null;
  formatError?: string;
  onFormat: (format: Format) => void;
  onCondition: (condition: Grade["condition"]) => void;
}

export function FormatAndCondition(props: ChoiceProps): ReactNode {
  return (
    <>
      <Labelled label="Format" error={props.formatError}>
        <Segmented
          label="Format"
          options={FORMAT_OPTIONS}
          value={props.format}
          onChange={props.onFormat}
        />
      </Labelled>
      <Labelled label="Condition" className="-mb-1.5 gap-0">
        <ChipChoice
          label="Condition"
          options={CONDITION_OPTIONS}
          value={props.condition}
          onChange={props.onCondition}
        />
      </Labelled>
    </>
  );
}

interface ChipProps {
  /** One named in the search, which wins for that title. */
  typedFormat?: Format | null;
  /** Leaves "Adding as" unwritten, where there is no room for it. */
  brief?: boolean;
}

export function AddingAsChip({ typedFormat, brief = false }: ChipProps): ReactNode {
  const [{ format, condition, currency }, choose] = useAddingAs();
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const shown = typedFormat ?? format;
  const grade = `${FORMAT_NAMES[shown]}, ${CONDITION_NAMES[condition]}, ${currency}`;
  return (
    <>
      <Chip
        selected
        kind="picker"
        colour={FORMAT_COLOURS[shown]}
        label={brief ? grade : `Adding as ${grade}`}
        aria-label={`Adding as ${grade}`}
        onPress={() => setOpen(true)}
      />
      <Sheet
        title="Adding as"
        open={open}
        onClose={close}
        footer={<Button label="Done" className="flex-1" onPress={close} />}
      >
        <FormatAndCondition
          format={format}
          condition={condition}
          onFormat={(format) => choose({ format })}
          onCondition={(condition) => choose({ condition })}
        />
        <CurrencyPicker value={currency} onChange={(currency) => choose({ currency })} />
        <Text variant="caption">
          A format written with a title, as in “Alien 4K”, wins for that title.
        </Text>
      </Sheet>
    </>
  );
}
