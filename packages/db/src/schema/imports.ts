import { isNull } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";

import { instant } from "./columns";
import { profiles } from "./profiles";

/** It outlives its rows, so that its owner can still tell it from others, and undo it. */
export const imports = pgTable(
  "imports",
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    name: text().notNull(),
    fingerprint: text().notNull(),
    locale: text().notNull(),
    /** What was understood of the file, as the API gives it. */
    reading: json().notNull(),
    /** Names the batches that count. It is set once all are stored, which takes many short statements. */
    revision: uuid(),
    storedBytes: integer().notNull(),
    degraded: boolean().notNull().default(false),
    ended: text().$type<"failed" | "expired">(),
    createdAt: instant().notNull(),
    workedAt: instant().notNull(),
  },
  (table) => [index("imports_by_owner").on(table.ownerId, table.createdAt)],
);

const partOfImport = {
  importId: uuid()
    .notNull()
    .references(() => imports.id, { onDelete: "cascade" }),
  position: integer().notNull(),
};

/** The file's cells, compressed and in pieces, to be read again when a column's meaning changes. */
export const importCells = pgTable(
  "import_cells",
  { ...partOfImport, packed: text().notNull() },
  (table) => [primaryKey({ columns: [table.importId, table.position] })],
);

/** Rows and their matches, as compressed JSON. A batch's position is the number of rows before it. */
export const importBatches = pgTable(
  "import_batches",
  {
    ...partOfImport,
    revision: uuid().notNull(),
    rows: text().notNull(),
    /** Equal where the rows ask the catalogue the same, so a new revision can keep the matches. */
    worksHash: text().notNull(),
    matches: text(),
  },
  (table) => [
    primaryKey({ columns: [table.importId, table.revision, table.position] }),
    index("import_batches_unmatched")
      .on(table.revision, table.position)
      .where(isNull(table.matches)),
  ],
);
