import { type Field, ITEM_FIELDS } from "@shelf/rules/fields";
import { type Item, ITEM_DEFAULTS, type ItemChanges } from "@shelf/rules/item";

import { type InputValues, type Read, readInput, showInput } from "./input-types";

/** Every field that an owner may change, but for those that a search or an import sets. */
export type FieldName = Exclude<
  keyof ItemChanges,
  "contents" | "posterPath" | "genreIds" | "importId"
>;

/** The Item form as it is typed. */
export type FormValues = { [Name in FieldName]: InputValues[(typeof ITEM_FIELDS)[Name]["type"]] };

/** In the order of the form. */
export const FIELD_LABELS: Record<FieldName, string> = {
  title: "Title",
  year: "Year",
  format: "Format",
  condition: "Condition",
  purchasePrice: "Price paid",
  currency: "Currency",
  estimatedValue: "Estimated value",
  purchaseDate: "Purchase date",
  store: "Store",
  edition: "Edition",
  extraFormats: "Discs in the case",
  barcode: "Barcode",
  region: "Region",
  location: "Location",
  lentTo: "Lent to",
  tags: "Tags",
  watched: "Watched",
  notes: "Notes",
};

export const FIELD_NAMES = Object.keys(FIELD_LABELS) as FieldName[];

export function formValuesOf(
  given: Partial<Omit<Item, "format">> & Pick<FormValues, "format">,
): FormValues {
  const defaults: Partial<Item> = ITEM_DEFAULTS;
  const entries = FIELD_NAMES.map((name) => [
    name,
    showInput(ITEM_FIELDS[name].type, given[name] ?? defaults[name] ?? null),
  ]);
  return Object.fromEntries(entries);
}

export function changedFields(values: FormValues, start: FormValues): FieldName[] {
  return FIELD_NAMES.filter((name) => JSON.stringify(values[name]) !== JSON.stringify(start[name]));
}

/** The values, with the named fields taken from another form's. */
export function withFields(
  values: FormValues,
  from: FormValues,
  names: readonly FieldName[],
): FormValues {
  return { ...values, ...Object.fromEntries(names.map((name) => [name, from[name]])) };
}

function readField(values: FormValues, name: FieldName): Read<unknown> {
  const { maxLength = Infinity }: Field = ITEM_FIELDS[name];
  return readInput(ITEM_FIELDS[name].type, values[name], { currency: values.currency, maxLength });
}

export type Problems = Partial<Record<FieldName, string>>;

/** In the order of the form. A value that was already stored is never refused. */
export function problemsOf(values: FormValues, stored?: FormValues): Problems {
  const names = stored ? changedFields(values, stored) : FIELD_NAMES;
  const problems = names.map((name) => [name, readField(values, name).problem]);
  return Object.fromEntries(problems.filter(([, problem]) => problem));
}

/** The named fields as an item has them, from values that have no problems. */
export function readFields(
  values: FormValues,
  names: readonly FieldName[] = FIELD_NAMES,
): ItemChanges {
  return Object.fromEntries(names.map((name) => [name, readField(values, name).value]));
}
