// The one list of an item's fields, and of a wish's. The row types, the API's schemas, the merging of
// edits, what others see and the CSV all follow from it, and the type checker demands a column for each.
import type { Work } from "./contents";
import { DEFAULT_CURRENCY } from "./currencies";
import { MAX_LENGTH } from "./limits";
import type { Condition, Format } from "./media";

/** What a field of each type holds. Null is unknown. */
export interface FieldValues {
  id: string;
  optionalId: string | null;
  instant: string;
  title: string;
  year: number | null;
  tmdbId: number | null;
  imagePath: string | null;
  genreIds: number[];
  contents: Work[];
  format: Format;
  optionalFormat: Format | null;
  formats: Format[];
  condition: Condition;
  /** A decimal string such as "12.00". Zero is free. */
  money: string | null;
  currency: string;
  /** YYYY-MM-DD, with no time zone. */
  day: string | null;
  /** Thirteen digits. */
  barcode: string | null;
  /** Trimmed, and never empty. */
  line: string | null;
  text: string;
  tags: string[];
  flag: boolean;
}
export type FieldType = keyof FieldValues;

export interface Field {
  type: FieldType;
  /** Its column in the CSV. */
  heading: string;
  maxLength?: number;
  /** Other collectors may see it. */
  shared?: true;
  /** A group has one edit time and a device sends it whole, so two devices' edits never mix within one. */
  group?: "package" | "money";
  /** Only the server sets it. */
  readOnly?: true;
}
export type FieldTable = Record<string, Field>;

/** In the order of the CSV's columns, so a new field goes last. */
export const ITEM_FIELDS = {
  title: { type: "title", heading: "Title", shared: true, group: "package" },
  year: { type: "year", heading: "Year", shared: true, group: "package" },
  /** Of a combo pack, its best disc. */
  format: { type: "format", heading: "Format", shared: true },
  edition: { type: "line", heading: "Edition", maxLength: MAX_LENGTH.edition, shared: true },
  condition: { type: "condition", heading: "Condition", shared: true },
  purchasePrice: { type: "money", heading: "Purchase price", group: "money" },
  estimatedValue: { type: "money", heading: "Estimated value", group: "money" },
  currency: { type: "currency", heading: "Currency", group: "money" },
  purchaseDate: { type: "day", heading: "Purchase date" },
  barcode: { type: "barcode", heading: "Barcode" },
  notes: { type: "text", heading: "Notes", maxLength: MAX_LENGTH.notes },
  genreIds: { type: "genreIds", heading: "Genres", shared: true, group: "package" },
  /** Follows from the contents, for callers of the API. Code reads the contents. */
  tmdbId: { type: "tmdbId", heading: "TMDB id", shared: true, readOnly: true },
  posterPath: { type: "imagePath", heading: "Poster path", shared: true, group: "package" },
  createdAt: { type: "instant", heading: "Added", readOnly: true },
  updatedAt: { type: "instant", heading: "Updated", readOnly: true },
  id: { type: "id", heading: "Item id", shared: true, readOnly: true },
  releaseId: { type: "optionalId", heading: "Release id", readOnly: true },
  /** Its active or reserved listing. */
  listingId: { type: "optionalId", heading: "Listing id", readOnly: true },
  contents: { type: "contents", heading: "Contents", shared: true, group: "package" },
  extraFormats: { type: "formats", heading: "Extra formats", shared: true },
  store: { type: "line", heading: "Store", maxLength: MAX_LENGTH.store },
  location: { type: "line", heading: "Location", maxLength: MAX_LENGTH.location },
  region: { type: "line", heading: "Region", maxLength: MAX_LENGTH.region, shared: true },
  tags: { type: "tags", heading: "Tags", maxLength: MAX_LENGTH.tag },
  watched: { type: "flag", heading: "Watched" },
  lentTo: { type: "line", heading: "Lent to", maxLength: MAX_LENGTH.lentTo },
  /** The import that brought it. Such an item's barcode makes no public claim. */
  importId: { type: "optionalId", heading: "Import id" },
} as const satisfies FieldTable;

const { id, title, year, tmdbId, posterPath, genreIds, contents, createdAt, updatedAt } =
  ITEM_FIELDS;

export const WISH_FIELDS = {
  id,
  title,
  year,
  tmdbId,
  posterPath,
  genreIds,
  contents,
  preferredFormat: { type: "optionalFormat", heading: "Preferred format" },
  note: { type: "text", heading: "Note", maxLength: MAX_LENGTH.wishNote },
  createdAt,
  updatedAt,
} as const satisfies FieldTable;

export const LIST_NAMES = ["items", "wishes"] as const;
export type ListName = (typeof LIST_NAMES)[number];
export const LIST_FIELDS = { items: ITEM_FIELDS, wishes: WISH_FIELDS };

export type RowOf<Table extends FieldTable> = {
  -readonly [Name in keyof Table]: FieldValues[Table[Name]["type"]];
};

/** The names of a table's fields that have a trait, such as `{ shared: true }`. */
export type NamesWith<Table extends FieldTable, Trait> = {
  [Name in keyof Table]: Table[Name] extends Trait ? Name : never;
}[keyof Table];

export function namesWith<Table extends FieldTable, const Trait extends Partial<Field>>(
  table: Table,
  trait: Trait,
): NamesWith<Table, Trait>[] {
  const has = (field: Field): boolean =>
    Object.entries(trait).every(([key, value]) => field[key as keyof Field] === value);
  const names = Object.entries(table).flatMap(([name, field]) => (has(field) ? [name] : []));
  return names as NamesWith<Table, Trait>[];
}

/** What a field holds when it is left out. A type that is missing here must be given. */
export const DEFAULT_VALUES = {
  optionalId: null,
  year: null,
  tmdbId: null,
  imagePath: null,
  genreIds: [],
  contents: [],
  optionalFormat: null,
  formats: [],
  condition: "good",
  money: null,
  currency: DEFAULT_CURRENCY,
  day: null,
  barcode: null,
  line: null,
  text: "",
  tags: [],
  flag: false,
} satisfies Partial<FieldValues>;

type Defaults<Table extends FieldTable> = Pick<
  RowOf<Table>,
  NamesWith<Table, { type: keyof typeof DEFAULT_VALUES }>
>;

export function defaultsOf<Table extends FieldTable>(table: Table): Defaults<Table> {
  const values: Partial<FieldValues> = DEFAULT_VALUES;
  const optional = Object.entries(table).filter(([, { type }]) => type in values);
  return Object.fromEntries(
    optional.map(([name, { type }]) => [name, values[type]]),
  ) as Defaults<Table>;
}
