import { sql } from "drizzle-orm";

import type { Work } from "@shelf/rules/contents";
import type { WorkId } from "@shelf/rules/facts";

import type { Db } from "../database";

const ITEMS_PER_READ = 500;

type Page = {
  json: string;
  filmIds: number[] | null;
  otherContents: Work[][] | null;
  lastCreatedAt: string;
  lastId: string;
};

/**
 * Each page is a short query, so others' run in between. Its items stay JSON text, for a worker to
 * parse, and come with the ids of their works.
 */
export async function* shelfPages(
  db: Db,
  ownerId: string,
): AsyncGenerator<{ json: string; works: WorkId[] }> {
  let newer = sql`true`;
  for (;;) {
    const { rows } = await db.execute<Page>(sql`
      SELECT '[' || string_agg(api_json::text, ',') || ']' AS json,
        array_agg(tmdb_id) FILTER (WHERE tmdb_id IS NOT NULL) AS "filmIds",
        json_agg(contents) FILTER (WHERE tmdb_id IS NULL) AS "otherContents",
        max(created_at)::text AS "lastCreatedAt",
        (array_agg(id ORDER BY created_at DESC, id DESC))[1] AS "lastId"
      FROM (
        SELECT id, created_at, tmdb_id, contents, api_json FROM items
        WHERE owner_id = ${ownerId} AND ${newer}
        ORDER BY created_at, id LIMIT (SELECT ${ITEMS_PER_READ}::int)
      ) page HAVING count(*) > 0`);
    const [page] = rows;
    if (!page) return;
    const films = (page.filmIds ?? []).map((tmdbId): WorkId => ({ kind: "film", tmdbId }));
    const others = (page.otherContents ?? [])
      .flat()
      .flatMap(({ kind, tmdbId }) => (tmdbId === null ? [] : [{ kind, tmdbId }]));
    yield { json: page.json, works: [...films, ...others] };
    newer = sql`(created_at, id) > (${page.lastCreatedAt}, ${page.lastId})`;
  }
}
