import type { Draft } from "@shelf/api/schemas/imports";
import { MAX_LENGTH, MAX_TAGS } from "@shelf/rules/limits";
import type { Format } from "@shelf/rules/media";
import { readable } from "@shelf/rules/readable";

import { meaningsOfHeading } from "../sheets/headings";
import type { Table } from "../table";
import { barcodeIn, imdbIdIn, quantityIn, tmdbIdIn, yearIn } from "../values/codes";
import { bareFormats, bestFirst, copyIn } from "../values/formats";
import { splitTitle, withoutMarkdown } from "../values/title";
import { conditionIn, flagIn, kindIn, statusIn, watchedIn } from "../values/words";
import { type Cell, cellsOfRows, type RowCells } from "./cells";
import type { Entry, ReadingOptions, WorkQuery } from "./entry";
import { type PurchaseReader, purchaseReader } from "./purchases";

/** A tick under "Blu-ray" or "Steelbook" stands for its heading. */
function withTicksNamed(cells: Cell[]): Cell[] {
  return cells
    .filter(({ text }) => flagIn(text) !== false)
    .map(({ heading, text }) => ({
      heading,
      text: flagIn(text) ? heading.replace("?", "") : text,
    }));
}

function listIn(text: string): string[] {
  const entries = text.split(/[;|\n]/.test(text) ? /[;|\n]/ : /,| \/ /);
  return entries.map((entry) => entry.trim()).filter(Boolean);
}

function readCopy(cells: RowCells): { formats: Format[]; edition?: string } {
  const formatCells = withTicksNamed(cells.all("format"));
  // One column may mix "Book" with "DVD".
  const formats = bestFirst(
    [...formatCells, ...cells.all("kind")].flatMap(({ text }) => copyIn(text).formats),
  );
  if (formats.length === 0 && formatCells[0]) {
    cells.reject(formatCells[0], "Not DVD, Blu-ray, 4K or VHS");
  }
  const stated = withTicksNamed(cells.all("edition")).map(({ text }) => text);
  const implied = [...formatCells, ...cells.all("packaging")]
    .map(({ text }) => copyIn(text).edition)
    .filter((edition) => !stated.join().toLowerCase().includes(edition.toLowerCase()));
  const editions = [...new Set([...stated, ...implied])].join(", ");
  return { formats, edition: cells.fit("edition", MAX_LENGTH.edition, editions) };
}

function readTags(cells: RowCells): string[] | undefined {
  const tags = [...new Set(cells.all("tags").flatMap(({ text }) => listIn(text)))];
  if (tags.length > MAX_TAGS) {
    const text = tags.splice(MAX_TAGS).join(", ");
    cells.reject({ heading: "Tags", text }, `Over ${MAX_TAGS} tags`);
  }
  return tags.length > 0
    ? tags.flatMap((tag) => cells.fit("tags", MAX_LENGTH.tag, tag) ?? [])
    : undefined;
}

function readBorrower(cells: RowCells): string | undefined {
  const isLent = flagIn(cells.text("lentTo"));
  if (isLent === undefined) return cells.fit("lentTo", MAX_LENGTH.lentTo);
  return isLent ? "Someone" : undefined;
}

/** A column that its owner sent to the notes keeps its heading there. */
function readNotes(cells: RowCells): string {
  const isNotes = (heading: string): boolean =>
    meaningsOfHeading(heading).includes("notes") || /^description$/i.test(heading);
  return cells
    .all("notes")
    .map(({ heading, text }) => (isNotes(heading) ? text : `${heading}: ${text}`))
    .join("\n");
}

/** "Lost" with 2 in a column of seasons is "Lost: Season 2". */
function withSeason(title: string, season: string): string {
  if (
    !title ||
    /^0?$/.test(season) ||
    /\b(?:seasons?|series|saison|staffel|temporada) \d/i.test(title)
  )
    return title;
  return `${title}: ${/^\d/.test(season) ? "Season " : ""}${season}`;
}

function readWorks(cells: RowCells, title: string, year?: number): WorkQuery[] {
  const listed = cells.all("contents").flatMap(({ text }) => listIn(text));
  const short = (text: string): string => readable(text, MAX_LENGTH.title);
  if (listed.length > 1 && !listed.some(bareFormats))
    return listed.map((text) => ({ title: short(text) }));
  const kind = cells.text("tmdbId").includes("/tv/") ? "series" : kindIn(cells.text("kind"));
  return [
    {
      title,
      year,
      originalTitle: short(cells.text("originalTitle")) || undefined,
      director: short(cells.text("director")) || undefined,
      kind: kind === "film" || kind === "series" ? kind : undefined,
      imdbId: cells
        .all("imdbId")
        .map(({ text }) => imdbIdIn(text))
        .find(Boolean),
      tmdbId: tmdbIdIn(cells.text("tmdbId")),
    },
  ];
}

function readStatus(cells: RowCells, isDisc: boolean): Entry["status"] {
  // "Music" on a DVD is a concert.
  const kinds = isDisc ? [] : [kindIn(cells.text("kind")), kindIn(cells.text("format"))];
  if (kinds.includes("otherMedia")) return "otherMedia";
  return cells.read("status", statusIn, "Neither owned nor wanted");
}

function readEntry(cells: RowCells, index: number, readPurchase: PurchaseReader): Entry {
  const { row } = cells;
  const written =
    cells.fit("title", MAX_LENGTH.title, withSeason(cells.text("title"), cells.text("season"))) ??
    "";
  const inTitle = splitTitle(withoutMarkdown(written));
  const year = cells.read("year", yearIn, "Not a year") ?? inTitle.year;
  const { formats, edition } = readCopy(cells);
  const { purchase, open } = readPurchase(cells);
  const draft: Draft = {
    title: inTitle.title,
    year,
    edition,
    condition: cells.read("condition", conditionIn, "Not a condition that Shelf knows"),
    ...purchase,
    barcode: cells.read("barcode", barcodeIn, "Not a whole, valid barcode"),
    store: cells.fit("store", MAX_LENGTH.store),
    location: cells.fit("location", MAX_LENGTH.location),
    region: cells.fit(
      "region",
      MAX_LENGTH.region,
      cells.text("region").replace(/[,;] Region /g, ", "),
    ),
    tags: readTags(cells),
    watched: cells.read("watched", watchedIn, "Neither yes nor no"),
    lentTo: readBorrower(cells),
    notes: readNotes(cells),
    ...row.exact,
  };
  return {
    row,
    index,
    status: draft.title
      ? (readStatus(cells, formats.length > 0) ?? row.section?.status)
      : "noTitle",
    draft,
    formats: formats.length > 0 ? formats : bestFirst(inTitle.formats),
    works: row.exact ? [] : readWorks(cells, inTitle.title, year),
    setTitle:
      flagIn(cells.text("boxSet")) === undefined
        ? cells.fit("boxSet", MAX_LENGTH.title)
        : undefined,
    quantity: cells.read("quantity", quantityIn, "Not a number from 1 to 99") ?? 1,
    unread: cells.unread,
    open,
  };
}

/** The one step that turns cells into values, whatever format they came in. */
export function readEntries(table: Table, options: ReadingOptions): IteratorObject<Entry> {
  const rows = cellsOfRows(table);
  const readPurchase = purchaseReader(rows, options);
  return rows.values().map((cells, index) => readEntry(cells, index, readPurchase));
}
