import { and, eq, inArray, or, type SQL, sql } from "drizzle-orm";
import type { AnyPgColumn } from "drizzle-orm/pg-core";

import type { WorkId } from "@shelf/rules/facts";

/** Matches the rows that are about any of these works. */
export function isAmong(table: Record<keyof WorkId, AnyPgColumn>, ids: WorkId[]): SQL {
  const ofEachKind = [...Map.groupBy(ids, (id) => id.kind)].map(([kind, works]) => {
    const tmdbIds = works.map((work) => work.tmdbId);
    return and(eq(table.kind, kind), inArray(table.tmdbId, tmdbIds));
  });
  return or(...ofEachKind) ?? sql`false`;
}
