import type { ReactNode } from "react";
import { View } from "react-native";

import { CurrencyPicker } from "@/ui/currency-picker";
import { Field } from "@/ui/field";
import { MoneyField } from "@/ui/money-field";
import { RowGroup } from "@/ui/rows";
import { Text } from "@/ui/text";
import { MAX_LENGTH } from "@shelf/rules/limits";
import { type Format, isBetterFormat } from "@shelf/rules/media";

import { FormatAndCondition } from "./adding-as";
import { EditContentsRow } from "./edit-contents-row";
import { FIELD_LABELS, type FieldName } from "./form-values";
import { MoreDetails } from "./more-details";
import type { ItemForm } from "./use-item-form";

/** What the case says, and what is in it. */
export function PackageFields({ form }: { form: ItemForm }): ReactNode {
  const { values, textProps } = form;
  return (
    <>
      <View className="flex-row gap-3">
        <Field
          {...textProps("title")}
          className="flex-1"
          autoFocus={values.title === ""}
          autoCapitalize="words"
          placeholder="As it is on the case"
          maxLength={MAX_LENGTH.title}
        />
        <Field {...textProps("year")} className="w-26" inputMode="numeric" maxLength={4} />
      </View>
      <RowGroup>
        <EditContentsRow pkg={form.typedPackage} confirmLabel="Done" onChange={form.setContents} />
      </RowGroup>
    </>
  );
}

export function ItemFields({ form }: { form: ItemForm }): ReactNode {
  const { values, problems, set, textProps } = form;

  function chooseFormat(format: Format): void {
    set("format", format);
    set(
      "extraFormats",
      values.extraFormats.filter((extra) => isBetterFormat(format, extra)),
    );
  }

  return (
    <>
      <FormatAndCondition
        format={values.format}
        condition={values.condition}
        formatError={problems.format}
        onFormat={chooseFormat}
        onCondition={(condition) => set("condition", condition)}
      />
      <View className="flex-row gap-3">
        <MoneyField {...textProps("purchasePrice")} className="flex-1" currency={values.currency} />
        <CurrencyPicker
          className="w-26"
          value={values.currency}
          onChange={(currency) => set("currency", currency)}
        />
      </View>
      <MoreDetails form={form} />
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
