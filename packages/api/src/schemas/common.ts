import { z } from "zod";

import { FILM_YEARS } from "@shelf/rules/limits";
import { CONDITIONS, FORMATS } from "@shelf/rules/media";

const LARGEST_INTEGER_COLUMN = 2 ** 31 - 1;

export const id = z.uuid().toLowerCase();
export const byId = z.object({ id });
export const tmdbId = z.int().min(1).max(LARGEST_INTEGER_COLUMN);
export const year = z.int().min(FILM_YEARS.first).max(FILM_YEARS.last);
export const format = z.enum(FORMATS);
export const condition = z.enum(CONDITIONS);
export const instant = z.iso.datetime();

export const day = z.iso
  .date("Use a real date, written YYYY-MM-DD")
  .refine((date) => date >= "1900", "Use a date from 1900 on");

export const money = z
  .string('Send an amount as text, such as "12.00"')
  .trim()
  // A comma before one or two digits can only be a decimal mark. "1,787" could be either, and is refused.
  .overwrite((amount) => amount.replace(/,(?=\d{1,2}$)/, "."))
  .regex(
    /^\d{1,8}(\.\d{1,2})?$/,
    'Use an amount from "0" to "99999999.99", with no thousands separator',
  );

export const currency = z
  .string()
  .regex(/^[A-Za-z]{3}$/, "Use a three-letter currency code, such as USD")
  .toUpperCase();

/** Typed text. PostgreSQL cannot store NUL or half of a surrogate pair, so both are refused. */
export function text(maxLength: number): z.ZodString {
  return z
    .string()
    .max(maxLength, `Use at most ${maxLength} characters`)
    .refine((value) => !/[\0\p{Surrogate}]/u.test(value), "Remove the unreadable character");
}

/** The answer of a route that has nothing to say beyond its success. */
export const done = z.object({ ok: z.literal(true) });
export const DONE = { ok: true } as const;

export const cursor = text(200).optional();
export const nextCursor = z.string().nullable();

export const filmCard = z.object({
  tmdbId: z.int().nullable(),
  title: z.string(),
  year: z.int().nullable(),
  posterPath: z.string().nullable(),
  genreIds: z.array(z.int()),
});

/** All that a private collector shows of themselves. */
export const collectorCard = z.object({
  id,
  displayName: z.string(),
  /** A path on this server. */
  avatarUrl: z.string().nullable(),
});
export type CollectorCard = z.infer<typeof collectorCard>;
