import type { ItemChanges } from "@/lib/collection/drafts";
import { deviceLocale, typedAmount, typedDay } from "@/lib/locale";
import { readBarcode } from "@shelf/rules/barcode";
import type { FilmCard, Item } from "@shelf/rules/item";
import { FILM_YEARS, MAX_LENGTH } from "@shelf/rules/limits";
import type { Condition, Format } from "@shelf/rules/media";
import { editableAmount } from "@shelf/rules/money";
import { readable } from "@shelf/rules/readable";
import { plainText } from "@shelf/rules/reading";

/** The Item form as it is typed. The title and year count only for a disc added by hand. */
export interface FormValues {
  title: string;
  year: string;
  format: Format | null;
  condition: Condition;
  purchasePrice: string;
  estimatedValue: string;
  currency: string;
  purchaseDate: string;
  edition: string;
  barcode: string;
  notes: string;
}

export type FieldName = keyof FormValues;

export const FIELD_LABELS: Record<FieldName, string> = {
  title: "Title",
  year: "Year",
  format: "Format",
  condition: "Condition",
  purchasePrice: "Price paid",
  estimatedValue: "Estimated value",
  currency: "Currency",
  purchaseDate: "Purchase date",
  edition: "Edition",
  barcode: "Barcode",
  notes: "Notes",
};

const FIELD_NAMES = Object.keys(FIELD_LABELS) as FieldName[];

export function formValuesOf(
  item: Partial<Omit<Item, "format">> & Pick<FormValues, "format" | "condition" | "currency">,
): FormValues {
  return {
    title: item.title ?? "",
    year: `${item.year ?? ""}`,
    format: item.format,
    condition: item.condition,
    purchasePrice: editableAmount(item.purchasePrice ?? null, deviceLocale),
    estimatedValue: editableAmount(item.estimatedValue ?? null, deviceLocale),
    currency: item.currency,
    purchaseDate: item.purchaseDate ?? "",
    edition: item.edition ?? "",
    barcode: item.barcode ?? "",
    notes: item.notes ?? "",
  };
}

export function changedFields(values: FormValues, start: FormValues): FieldName[] {
  return FIELD_NAMES.filter((name) => values[name] !== start[name]);
}

function yearProblem(typed: string): string | undefined {
  const text = plainText(typed);
  const real =
    /^\d{4}$/.test(text) && Number(text) >= FILM_YEARS.first && Number(text) <= FILM_YEARS.last;
  return text === "" || real ? undefined : "Enter a year like 1984";
}

export type Problems = Partial<Record<FieldName, string>>;

/** In the order of the fields. A value that was already stored is never refused. */
export function problemsOf(values: FormValues, byHand: boolean, stored?: FormValues): Problems {
  const problems: Problems = {
    title: byHand && titleOf(values) === "" ? "Enter a title" : undefined,
    year: byHand ? yearProblem(values.year) : undefined,
    format: values.format ? undefined : "Choose a format",
    purchasePrice: typedAmount(values.purchasePrice, values.currency).problem,
    estimatedValue: typedAmount(values.estimatedValue, values.currency).problem,
    purchaseDate: typedDay(values.purchaseDate).problem,
    barcode: readBarcode(values.barcode).problem,
  };
  return Object.fromEntries(
    FIELD_NAMES.filter((name) => problems[name] && values[name] !== stored?.[name]).map((name) => [
      name,
      problems[name],
    ]),
  );
}

function titleOf({ title }: FormValues): string {
  return readable(title, MAX_LENGTH.title);
}

export function filmByHand(values: FormValues): FilmCard {
  const year = Number(plainText(values.year)) || null;
  return { tmdbId: null, title: titleOf(values), year, posterPath: null, genreIds: [] };
}

/** The owner's own fields, read from values that have no problems. */
export function copyOf(values: FormValues): ItemChanges {
  return {
    format: values.format ?? undefined,
    condition: values.condition,
    purchasePrice: typedAmount(values.purchasePrice, values.currency).value,
    estimatedValue: typedAmount(values.estimatedValue, values.currency).value,
    currency: values.currency,
    purchaseDate: typedDay(values.purchaseDate).value,
    edition: readable(values.edition, MAX_LENGTH.edition) || null,
    barcode: readBarcode(values.barcode).value,
    notes: readable(values.notes, MAX_LENGTH.notes),
  };
}
