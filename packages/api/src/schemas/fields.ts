// Turns a field table into Zod schemas. The table itself holds none, which keeps Zod out of the app.
import { z } from "zod";

import type { Field, FieldTable, FieldType, FieldValues, NamesWith } from "@shelf/rules/fields";
import { MAX_TAGS } from "@shelf/rules/limits";

import { condition, currency, day, format, id, instant, money, text, tmdbId, year } from "./common";
import { genreIds, imagePath, namedContents, title, work } from "./contents";
import { typedBarcode } from "./releases";

/** Without blanks or repeats, whatever their letter case. The first spelling stays. */
function distinct<Text extends string>(texts: Text[]): Text[] {
  const folded = texts.map((each) => each.toLowerCase());
  return texts.filter((each, n) => each && folded.indexOf(each.toLowerCase()) === n);
}

function trimmedOrNull(line: z.ZodString): z.ZodNullable<z.ZodString> {
  return line
    .trim()
    .nullable()
    .overwrite((typed) => typed || null);
}

/** What a caller may send for each type, put as it is stored. Null, where allowed, empties the field. */
const INPUTS = {
  id: () => id,
  optionalId: () => id.nullable(),
  instant: () => instant,
  title: () => title,
  year: () => year.nullable(),
  tmdbId: () => tmdbId.nullable(),
  imagePath: () => imagePath.nullable(),
  genreIds: () => genreIds,
  contents: () => namedContents,
  format: () => format,
  optionalFormat: () => format.nullable(),
  formats: () => z.array(format).transform(distinct),
  condition: () => condition,
  money: () => money.overwrite((amount) => Number(amount).toFixed(2)).nullable(),
  currency: () => currency,
  day: () => day.nullable(),
  barcode: () => trimmedOrNull(typedBarcode),
  line: (maxLength) => trimmedOrNull(text(maxLength)),
  text: (maxLength) =>
    text(maxLength)
      .nullable()
      .transform((typed) => typed ?? ""),
  tags: (maxLength) =>
    z
      .array(text(maxLength).trim())
      .max(MAX_TAGS, `Use at most ${MAX_TAGS} tags`)
      .transform(distinct),
  flag: () => z.boolean(),
} satisfies Record<FieldType, (maxLength: number) => z.ZodType>;

const optionalText = z.string().nullable();

const OUTPUTS = {
  id: z.string(),
  optionalId: optionalText,
  instant,
  title: z.string(),
  year: z.int().nullable(),
  tmdbId: z.int().nullable(),
  imagePath: optionalText,
  genreIds: z.array(z.int()),
  contents: z.array(work),
  format,
  optionalFormat: format.nullable(),
  formats: z.array(format),
  condition,
  money: optionalText,
  currency: z.string(),
  day: optionalText,
  barcode: optionalText,
  line: optionalText,
  text: z.string(),
  tags: z.array(z.string()),
  flag: z.boolean(),
} satisfies { [Type in FieldType]: z.ZodType<FieldValues[Type]> };

type InputShape<Table extends FieldTable> = {
  [Name in Exclude<keyof Table, NamesWith<Table, { readOnly: true }>>]: z.ZodOptional<
    ReturnType<(typeof INPUTS)[Table[Name]["type"]]>
  >;
};

type OutputShape<Table extends FieldTable> = {
  -readonly [Name in keyof Table]: (typeof OUTPUTS)[Table[Name]["type"]];
};

function inputOf({ type, maxLength = 0 }: Field): z.ZodType {
  return INPUTS[type](maxLength).optional();
}

/** Every field that an owner may set, each optional. */
export function inputShape<Table extends FieldTable>(table: Table): InputShape<Table> {
  const settable = Object.entries(table).filter(([, field]) => !field.readOnly);
  return Object.fromEntries(
    settable.map(([name, field]) => [name, inputOf(field)]),
  ) as InputShape<Table>;
}

export function outputShape<Table extends FieldTable>(table: Table): OutputShape<Table> {
  const schemas = Object.entries(table).map(([name, { type }]) => [name, OUTPUTS[type]]);
  return Object.fromEntries(schemas) as OutputShape<Table>;
}
