// Programs whose CSV needs more than the usual reading of its headings.
import type { SourceProgram, Meaning } from "@shelf/rules/imports";
import { titleKey } from "@shelf/rules/title-key";

import type { Line } from "../table";

export interface Program {
  source: SourceProgram;
  /** Headings that together no other file has, as `titleKey` gives them. */
  signature: string[];
  meanings?: Record<string, Meaning>;
  /** For a program that has no format column. */
  format?(cell: (heading: string) => string): string;
}

/** A 4K disc counts as a Blu-ray disc there, and only the title tells them apart. */
function blurayComFormat(cell: (heading: string) => string): string {
  const [blurays, dvds] = [Number(cell("bluraydiscs")), Number(cell("dvddiscs"))];
  const isBluray = blurays > 0 || (!dvds && /blu-ray/i.test(cell("casing")));
  const best = /\b4K\b(?! (?:restor|remaster))/i.test(cell("title")) ? "4K" : isBluray && "Blu-ray";
  return [best, dvds > 0 && "DVD"].filter(Boolean).join(" + ");
}

const PROGRAMS: Program[] = [
  { source: "shelf", signature: ["title", "posterpath", "itemid"] },
  {
    source: "blurayCom",
    signature: ["title", "casing", "bluraydiscs"],
    meanings: { releasedate: "unused", bluraydiscs: "unused", dvddiscs: "unused" },
    format: blurayComFormat,
  },
  {
    source: "imdb",
    signature: ["const", "titletype"],
    meanings: { description: "notes", titletype: "kind" },
  },
  {
    source: "letterboxd",
    signature: ["position", "name", "year", "url"],
    meanings: { description: "notes" },
  },
  { source: "letterboxd", signature: ["name", "letterboxduri"], meanings: { date: "unused" } },
  {
    source: "libib",
    signature: ["itemtype", "eanisbn13"],
    meanings: { itemtype: "kind", creators: "director", status: "watched" },
  },
  { source: "clz", signature: ["title", "releaseyear", "imdburl"] },
  { source: "clz", signature: ["title", "collectionstatus"] },
];

export function programOf(headings: string[]): Program | undefined {
  const keys = new Set(headings.map((heading) => titleKey(heading.slice(0, 40))));
  return PROGRAMS.find(({ signature }) => signature.every((key) => keys.has(key)));
}

/** My Movies writes no headings. */
export const MY_MOVIES = {
  wrote: (lines: Line[]): boolean =>
    lines
      .slice(0, 30)
      .some(({ cells }) => cells[1]?.trim() === "Disc Title" && /tt\d/.test(cells[6] ?? "")),
  headings: [
    "Number",
    "Entry",
    "Title",
    "Barcode",
    "Format",
    "Year",
    "IMDb id",
    "Minutes",
    "Director",
    "People",
  ],
};
