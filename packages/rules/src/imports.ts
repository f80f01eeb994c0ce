// The words that the server's reading of a file and the screens that show it have in common.

export const SOURCE_NAMES = {
  dvdProfiler: "DVD Profiler",
  clz: "CLZ Movies",
  myMovies: "My Movies",
  tellico: "Tellico",
  libib: "Libib",
  blurayCom: "Blu-ray.com",
  letterboxd: "Letterboxd",
  imdb: "IMDb",
  shelf: "Shelf",
  spreadsheet: "Spreadsheet",
  list: "List of titles",
  unmatched: "Items left as typed",
} as const;
export type SourceProgram = keyof typeof SOURCE_NAMES;

/** What a column can hold, in the order in which its owner is offered them. */
export const MEANING_NAMES = {
  title: "Title",
  originalTitle: "Original title",
  year: "Year",
  director: "Director",
  kind: "Film or TV",
  season: "Season",
  imdbId: "IMDb id",
  tmdbId: "TMDB id",
  boxSet: "Box set",
  contents: "Contents",
  format: "Format",
  edition: "Edition",
  packaging: "Packaging",
  condition: "Condition",
  purchasePrice: "Price paid",
  estimatedValue: "Estimated value",
  currency: "Currency",
  purchaseDate: "Purchase date",
  barcode: "Barcode",
  store: "Store",
  location: "Location",
  region: "Region",
  tags: "Tags",
  watched: "Watched",
  lentTo: "Lent to",
  quantity: "Quantity",
  status: "Owned or wanted",
  notes: "Notes",
  unused: "Not imported",
} as const;
export type Meaning = keyof typeof MEANING_NAMES;

export const LEFT_OUT_NAMES = {
  otherMedia: "Books, music and games",
  notOwned: "Sold or not owned",
  noTitle: "Headings, totals and rows with no title",
  otherSheet: "Rows of other sheets",
} as const;
export type LeftOutReason = keyof typeof LEFT_OUT_NAMES;

const SHARED_ID_LENGTH = 24;

/** A row's id opens as its import's does, so any device can tell which wishes an import brought. */
export function importRowId(importId: string, number: number): string {
  return importId.slice(0, SHARED_ID_LENGTH) + number.toString(16).padStart(12, "0");
}

export function isRowOf(importId: string, rowId: string): boolean {
  return rowId.startsWith(importId.slice(0, SHARED_ID_LENGTH));
}
