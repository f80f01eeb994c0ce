// How the form shows each type of field, and reads what was typed into it.
import { deviceLocale, typedAmount, typedDay } from "@/lib/locale";
import { readBarcode } from "@shelf/rules/barcode";
import type { FieldValues } from "@shelf/rules/fields";
import { FILM_YEARS, MAX_LENGTH, MAX_TAGS } from "@shelf/rules/limits";
import type { Format } from "@shelf/rules/media";
import { editableAmount } from "@shelf/rules/money";
import { readable } from "@shelf/rules/readable";
import { plainText } from "@shelf/rules/reading";

type TextType = "title" | "year" | "money" | "day" | "barcode" | "line" | "text";

/** Tags are never joined into one text, since a tag may itself hold a comma. */
export interface TypedTags {
  chosen: string[];
  typed: string;
}

/** What the form holds for each type of field while it is filled in. */
export interface InputValues
  extends
    Record<TextType, string>,
    Pick<FieldValues, "formats" | "condition" | "currency" | "flag"> {
  format: Format | null;
  tags: TypedTags;
}
export type InputType = keyof InputValues;

export interface Read<Value> {
  value: Value | null;
  problem?: string;
}

interface Context {
  currency: string;
  maxLength: number;
}

interface Input<Value, Typed> {
  show: (value: Value) => Typed;
  read: (typed: Typed, context: Context) => Read<Value>;
}

function readTitle(typed: string): Read<string> {
  const value = readable(typed, MAX_LENGTH.title);
  return { value, problem: value === "" ? "Enter a title" : undefined };
}

function readYear(typed: string): Read<number> {
  const text = plainText(typed);
  if (text === "") return { value: null };
  const value = Number(text);
  const real = /^\d{4}$/.test(text) && value >= FILM_YEARS.first && value <= FILM_YEARS.last;
  return real ? { value } : { value: null, problem: "Enter a year like 1984" };
}

/** Trimmed, and each once whatever its letter case. */
export function distinctTags(typed: readonly string[]): string[] {
  const tags = typed.map((tag) => readable(tag, Infinity));
  const keys = tags.map((tag) => tag.toLowerCase());
  return tags.filter((tag, at) => tag !== "" && keys.indexOf(tag.toLowerCase()) === at);
}

function readTags({ chosen, typed }: TypedTags, { maxLength }: Context): Read<string[]> {
  const value = distinctTags([...chosen, typed]);
  if (value.length > MAX_TAGS) return { value, problem: `Use at most ${MAX_TAGS} tags` };
  const tooLong = value.some((tag) => tag.length > maxLength);
  return { value, problem: tooLong ? `Use at most ${maxLength} characters a tag` : undefined };
}

const orBlank = (value: string | number | null): string => `${value ?? ""}`;

const AS_CHOSEN = {
  show: <Value>(value: Value): Value => value,
  read: <Value>(value: Value): Read<Value> => ({ value }),
};

const INPUTS: { [Type in InputType]: Input<FieldValues[Type], InputValues[Type]> } = {
  title: { show: orBlank, read: readTitle },
  year: { show: orBlank, read: readYear },
  format: {
    ...AS_CHOSEN,
    read: (value) => ({ value, problem: value ? undefined : "Choose a format" }),
  },
  formats: AS_CHOSEN,
  condition: AS_CHOSEN,
  currency: AS_CHOSEN,
  flag: AS_CHOSEN,
  money: {
    show: (amount) => editableAmount(amount, deviceLocale),
    read: (typed, { currency }) => typedAmount(typed, currency),
  },
  day: { show: orBlank, read: typedDay },
  barcode: { show: orBlank, read: readBarcode },
  line: {
    show: orBlank,
    read: (typed, { maxLength }) => ({ value: readable(typed, maxLength) || null }),
  },
  text: { show: orBlank, read: (typed, { maxLength }) => ({ value: readable(typed, maxLength) }) },
  tags: { show: (chosen) => ({ chosen, typed: "" }), read: readTags },
};

export function showInput<Type extends InputType>(
  type: Type,
  value: FieldValues[Type],
): InputValues[Type] {
  return INPUTS[type].show(value);
}

export function readInput<Type extends InputType>(
  type: Type,
  typed: InputValues[Type],
  context: Context,
): Read<FieldValues[Type]> {
  return INPUTS[type].read(typed, context);
}
