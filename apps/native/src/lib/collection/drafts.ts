import { DEFAULT_CURRENCY } from "@shelf/rules/currencies";
import type { FilmCard, Item, Wish } from "@shelf/rules/item";

export type ItemChanges = Partial<Omit<Item, "id" | "listingId" | "createdAt" | "updatedAt">>;
export type WishChanges = Partial<Pick<Wish, "preferredFormat" | "note">>;

export type ItemDraft = FilmCard &
  ItemChanges &
  Pick<Item, "format"> & {
    /** Made when the form opens: the same id is never saved twice. */
    id?: string;
    /** The wish that this copy fulfils. */
    wishId?: string;
  };

export type WishDraft = FilmCard & WishChanges & Pick<Wish, "tmdbId">;

export function cardOf({ tmdbId, title, year, posterPath, genreIds }: FilmCard): FilmCard {
  return { tmdbId, title, year, posterPath, genreIds };
}

export function itemFrom(draft: ItemDraft, id: string, savedAt: string): Item {
  return {
    ...cardOf(draft),
    id,
    format: draft.format,
    edition: draft.edition ?? null,
    condition: draft.condition ?? "good",
    purchasePrice: draft.purchasePrice ?? null,
    estimatedValue: draft.estimatedValue ?? null,
    currency: draft.currency ?? DEFAULT_CURRENCY,
    purchaseDate: draft.purchaseDate ?? null,
    notes: draft.notes ?? "",
    barcode: draft.barcode ?? null,
    releaseId: draft.releaseId ?? null,
    listingId: null,
    createdAt: savedAt,
    updatedAt: savedAt,
  };
}

export function wishFrom(draft: WishDraft, id: string, savedAt: string): Wish {
  return {
    ...cardOf(draft),
    id,
    tmdbId: draft.tmdbId,
    preferredFormat: draft.preferredFormat ?? null,
    note: draft.note ?? "",
    createdAt: savedAt,
    updatedAt: savedAt,
  };
}

const FILM_FIELDS = ["tmdbId", "title", "year"] as const;
const OWN_FIELDS = [
  "format",
  "edition",
  "condition",
  "purchasePrice",
  "estimatedValue",
  "currency",
  "purchaseDate",
  "notes",
  "barcode",
  "preferredFormat",
  "note",
] as const;

/**
 * What the owner changed. Sending only that leaves another device's edits to other fields standing.
 * A film travels whole, so that two devices can never mix one film's title with another's poster.
 */
export function changesTo<Row extends Item | Wish>(row: Row, wanted: Partial<Row>): Partial<Row> {
  const before: ItemChanges & WishChanges = row;
  const after: ItemChanges & WishChanges = wanted;
  const differs = (field: keyof typeof after): boolean =>
    after[field] !== undefined && after[field] !== before[field];

  const own = Object.fromEntries(OWN_FIELDS.filter(differs).map((field) => [field, after[field]]));
  const film = FILM_FIELDS.some(differs) ? cardOf({ ...row, ...wanted }) : {};
  return { ...film, ...own } as Partial<Row>;
}
