import type { Draft, ImportAnswers, ImportRow } from "@shelf/api/schemas/imports";
import type { WorkKind } from "@shelf/rules/contents";
import type { Format } from "@shelf/rules/media";

import type { Status, TableRow } from "../table";

export interface ReadingOptions {
  importId: string;
  locale: string;
  today: string;
  answers: ImportAnswers;
}

export type Question = keyof ImportAnswers;

/** What a file says of one work, for the catalogue to match. */
export interface WorkQuery {
  title: string;
  originalTitle?: string;
  year?: number;
  director?: string;
  kind?: WorkKind;
  imdbId?: string;
  tmdbId?: number;
}

/** A row with its values read, before its owner's answers fill in the rest. */
export interface Entry {
  row: TableRow;
  /** Its place in its table. */
  index: number;
  status?: Status | "otherMedia" | "noTitle";
  draft: Draft;
  /** Those that the row itself names, best first. */
  formats: Format[];
  works: WorkQuery[];
  /** The name of the box set that holds it. */
  setTitle?: string;
  quantity: number;
  unread: ImportRow["unread"];
  open: Question[];
}
