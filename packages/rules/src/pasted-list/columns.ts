import { readBarcode } from "../barcode";
import { copyNamed, readCaseText } from "../case-text";
import { CURRENCY_NAMES } from "../currencies";
import { readDay } from "../day";
import type { Item } from "../item";
import { MAX_LENGTH } from "../limits";
import { CONDITION_NAMES, CONDITIONS, type Condition, type Format } from "../media";
import { currencyWrittenIn, readAmount } from "../money";
import { readable } from "../readable";
import { titleKey } from "../title-key";

const HEADINGS = {
  title: /^(?:(?:movie|film)s?)?(?:titles?|name)?$/,
  year: /^(?:release|film|movie)?year$|^released$/,
  link: /^(?:imdb(?:id|url|link|number)?|const)$/,
  tmdbId: /^tmdb(?:id)?$/,
  format: /^(?:formats?|media(?:type)?|medium)$/,
  edition: /^(?:edition|version)$/,
  condition: /^condition$/,
  purchasePrice: /^(?:(?:purchase)?price(?:paid)?|paid|cost)$/,
  estimatedValue: /^(?:(?:estimated|current)?value|worth)$/,
  currency: /^currency$/,
  purchaseDate: /^(?:purchase(?:date|d)|datepurchased|bought(?:on)?)$/,
  barcode: /^(?:barcode|upc|ean)$/,
  notes: /^(?:notes?|comments?)$/,
};

type Column = keyof typeof HEADINGS;
export type Cells = Partial<Record<Column, string>>;

/** What a line says of the copy. What it leaves out comes from the choice for the whole list. */
export type ListedCopy = Partial<Pick<Item, Exclude<Column, "title" | "year" | "link" | "tmdbId">>>;

export interface Reader {
  locale: string;
  today: string;
}

export function columnNamed(heading: string): Column | undefined {
  const key = titleKey(heading.replace(/\(.*\)/, ""));
  return (Object.keys(HEADINGS) as Column[]).find((column) => key && HEADINGS[column].test(key));
}

const FORMAT_WORDS = /^(?:4k|uhd|ultrahd|blue?rays?|bd|dvds?|vhs|discs?|tapes?|and|3d)+$/;

/** The format, when the text names one and nothing else. */
export function bareFormat(text: string): Format | undefined {
  if (!FORMAT_WORDS.test(titleKey(text))) return undefined;
  return formatIn(text);
}

/** A title goes in front, since alone the last format name would be taken as the title. */
function formatIn(text: string): Format | undefined {
  return copyNamed(readCaseText(`Film ${text.replace(/uhd4k/i, "4K")}`)).format ?? undefined;
}

const OTHER_GRADES: Record<string, Condition> = {
  new: "mint",
  sealed: "mint",
  likenew: "near_mint",
  nm: "near_mint",
  verygood: "good",
  vg: "good",
  acceptable: "fair",
};

function conditionIn(text: string): Condition | undefined {
  const key = titleKey(text);
  const named = CONDITIONS.find((condition) => titleKey(CONDITION_NAMES[condition]) === key);
  return named ?? (Object.hasOwn(OTHER_GRADES, key) ? OTHER_GRADES[key] : undefined);
}

export function yearIn(text: string): string | undefined {
  return /^\(?((?:18|19|20)\d\d)(?:\)|[.,]0+|-\d\d-\d\d)?$/.exec(text)?.[1];
}

/** The column that a cell with no heading belongs to, where its content leaves no doubt. */
export function columnOfCell(text: string): Column | undefined {
  if (yearIn(text)) return "year";
  if (bareFormat(text)) return "format";
  if (conditionIn(text)) return "condition";
  return undefined;
}

/** Reads a row's cells. One that cannot be read is kept in the notes, and named in `unread`. */
export function readCopy(
  cells: Cells,
  { locale, today }: Reader,
): { copy: ListedCopy; unread: string[] } {
  const unread: string[] = [];
  function read<Value>(
    column: Column,
    label: string,
    reader: (text: string) => Value | null | undefined,
  ): Value | undefined {
    const text = cells[column];
    const value = text ? (reader(text) ?? undefined) : undefined;
    if (text && value === undefined) unread.push(`${label}: ${text}`);
    return value;
  }
  const currency =
    read("currency", "Currency", (text) =>
      Object.keys(CURRENCY_NAMES).find((code) => code === text.toUpperCase()),
    ) ??
    currencyWrittenIn(cells.purchasePrice ?? "", locale) ??
    currencyWrittenIn(cells.estimatedValue ?? "", locale);
  const amount = (text: string): string | null => readAmount(text, locale, currency).value;

  const copy: ListedCopy = {
    format: read("format", "Format", formatIn),
    edition: readable(cells.edition ?? "", MAX_LENGTH.edition) || undefined,
    condition: read("condition", "Condition", conditionIn),
    purchasePrice: read("purchasePrice", "Price paid", amount),
    estimatedValue: read("estimatedValue", "Value", amount),
    currency,
    purchaseDate: read("purchaseDate", "Bought", (text) => readDay(text, locale, today).value),
    barcode: read("barcode", "Barcode", (text) => readBarcode(text.replace(/^'/, "")).value),
  };
  copy.notes = readable([...unread, cells.notes ?? ""].join("\n"), MAX_LENGTH.notes) || undefined;
  return { copy, unread };
}
