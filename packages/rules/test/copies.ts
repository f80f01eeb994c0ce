import type { Item } from "../src/item";

/** Plain items that differ only as told, each of its own film. */
export function copies(...differences: Partial<Item>[]): Item[] {
  return differences.map((difference, n) => ({
    id: `item-${n}`,
    tmdbId: n + 1,
    title: `Film ${n}`,
    year: 1999,
    posterPath: null,
    genreIds: [],
    format: "DVD",
    edition: null,
    condition: "good",
    purchasePrice: null,
    estimatedValue: null,
    currency: "USD",
    purchaseDate: null,
    notes: "",
    barcode: null,
    releaseId: null,
    listingId: null,
    createdAt: "2026-06-15T12:00:00.000Z",
    updatedAt: "2026-06-15T12:00:00.000Z",
    ...difference,
  }));
}
