import { z } from "zod";

import { MAX_LENGTH } from "@shelf/rules/limits";

import {
  condition,
  currency,
  day,
  filmCard,
  format,
  id,
  instant,
  money,
  text,
  tmdbId,
  year,
} from "./common";
import { typedBarcode } from "./releases";

const MOST_GENRES = 20;

const deviceTime = z.iso.datetime({ offset: true });

/** A film as a device saw it. With a title, saving never waits for the movie database. */
const namedFilm = z.object({
  tmdbId: tmdbId.nullish(),
  title: text(MAX_LENGTH.title).trim().min(1, "Give a title").optional(),
  year: year.nullish(),
  posterPath: text(100)
    .regex(/^\/[\w-]+\.\w+$/, "Use a TMDB image path, such as /abc.jpg")
    .nullish(),
  genreIds: z.array(tmdbId).max(MOST_GENRES).optional(),
});
export type NamedFilm = z.infer<typeof namedFilm>;

const addStamp = z.object({
  id: id.optional().describe("Chosen by the caller, so that a repeated request adds nothing"),
  createdAt: deviceTime.optional().describe("When it was saved offline; capped at the present"),
});

const editStamp = z.object({
  id,
  editedAt: deviceTime
    .optional()
    .describe("Each field keeps the value of its latest edit; capped at the present"),
  editId: id.optional().describe("Chosen by the caller, so that a repeated edit changes nothing"),
});
export type EditStamp = z.infer<typeof editStamp>;

const copyFields = z.object({
  condition: condition.optional(),
  edition: text(MAX_LENGTH.edition).trim().nullish(),
  purchasePrice: money.nullish(),
  estimatedValue: money.nullish(),
  currency: currency.optional(),
  purchaseDate: day.nullish(),
  notes: text(MAX_LENGTH.notes).nullish(),
  barcode: typedBarcode.nullish(),
});

export const newItem = z
  .object({
    ...addStamp.shape,
    ...namedFilm.shape,
    ...copyFields.shape,
    format,
    wishId: id.optional().describe("The wish that this item fulfils, removed as it is saved"),
  })
  .refine((film) => film.tmdbId || film.title !== undefined, {
    path: ["title"],
    message: "Give a tmdbId, or a title for a disc added by hand",
  });
export type NewItem = z.infer<typeof newItem>;

export const itemEdit = z.object({
  ...editStamp.shape,
  ...namedFilm.shape,
  ...copyFields.shape,
  format: format.optional(),
});
export type ItemEdit = z.infer<typeof itemEdit>;

export const item = filmCard.extend({
  id: z.string(),
  format,
  edition: z.string().nullable(),
  condition,
  purchasePrice: z.string().nullable(),
  estimatedValue: z.string().nullable(),
  currency: z.string(),
  purchaseDate: z.string().nullable(),
  notes: z.string(),
  barcode: z.string().nullable(),
  releaseId: z.string().nullable(),
  listingId: z.string().nullable(),
  createdAt: instant,
  updatedAt: instant,
});

const wishFields = z.object({
  preferredFormat: format.nullish(),
  note: text(MAX_LENGTH.wishNote).nullish(),
});

export const newWish = z.object({
  ...addStamp.shape,
  ...namedFilm.shape,
  ...wishFields.shape,
  tmdbId,
});
export type NewWish = z.infer<typeof newWish>;

export const wishEdit = z.object({ ...editStamp.shape, ...wishFields.shape });
export type WishEdit = z.infer<typeof wishEdit>;

export const wish = filmCard.extend({
  id: z.string(),
  tmdbId: z.int(),
  preferredFormat: format.nullable(),
  note: z.string(),
  createdAt: instant,
  updatedAt: instant,
});
