import type { ReactNode } from "react";
import { View } from "react-native";

import { numeral } from "@/lib/locale";
import { CurrencyPicker } from "@/ui/currency-picker";
import { DayField } from "@/ui/day-field";
import { Field } from "@/ui/field";
import { MoneyField } from "@/ui/money-field";
import { Text } from "@/ui/text";
import { MAX_LENGTH } from "@shelf/rules/limits";

import { FormatAndCondition } from "./adding-as";
import { FIELD_LABELS, type FieldName } from "./form-values";
import type { ItemForm } from "./use-item-form";

type TextName = Exclude<FieldName, "format" | "condition" | "currency">;

interface Props {
  form: ItemForm;
  /** Notices about the film, which for a disc added by hand follow its title. */
  children?: ReactNode;
}

export function ItemFields({ form, children }: Props): ReactNode {
  const { values, problems, byHand, set } = form;
  const text = (name: TextName) => ({
    label: FIELD_LABELS[name],
    value: values[name],
    error: problems[name],
    onChangeText: (typed: string) => set(name, typed),
  });

  return (
    <>
      {byHand && (
        <View className="flex-row gap-3">
          <Field
            {...text("title")}
            className="flex-1"
            autoFocus={values.title === ""}
            autoCapitalize="words"
            placeholder="Concert, series or box set"
            maxLength={MAX_LENGTH.title}
          />
          <Field {...text("year")} className="w-24" inputMode="numeric" maxLength={4} />
        </View>
      )}
      {children}
      <FormatAndCondition
        format={values.format}
        condition={values.condition}
        formatError={problems.format}
        onFormat={(format) => set("format", format)}
        onCondition={(condition) => set("condition", condition)}
      />
      <View className="flex-row gap-3">
        <MoneyField {...text("purchasePrice")} className="flex-1" currency={values.currency} />
        <MoneyField {...text("estimatedValue")} className="flex-1" currency={values.currency} />
      </View>
      <View className="flex-row gap-3">
        <CurrencyPicker
          className="w-26"
          value={values.currency}
          onChange={(currency) => set("currency", currency)}
        />
        <DayField {...text("purchaseDate")} className="flex-1" />
      </View>
      <Field
        {...text("edition")}
        autoCapitalize="words"
        placeholder="Steelbook, Criterion, Director's Cut"
        maxLength={MAX_LENGTH.edition}
      />
      <Field {...text("barcode")} mono inputMode="numeric" placeholder="12 or 13 digits" />
      <Field
        {...text("notes")}
        multiline
        maxLength={MAX_LENGTH.notes}
        hint={
          values.notes.length < MAX_LENGTH.notes
            ? "Only you see notes, prices and dates."
            : `Notes end at ${numeral(MAX_LENGTH.notes)} characters.`
        }
      />
    </>
  );
}

/** For the footer: the field at fault may be scrolled out of sight. */
export function FieldsToCheck({ form }: { form: ItemForm }): ReactNode {
  const names = Object.keys(form.problems) as FieldName[];
  if (names.length === 0) return null;
  return (
    <Text tone="danger" className="text-center">
      Not saved yet. Check: {names.map((name) => FIELD_LABELS[name]).join(", ")}
    </Text>
  );
}
