import { sql } from "drizzle-orm";

import type { Work } from "@shelf/rules/contents";
import type { WorkId } from "@shelf/rules/facts";
import type { Item } from "@shelf/rules/item";

import type { Db } from "../database";

const ITEMS_PER_READ = 500;

/** The fields that insights read, which are a quarter of an item's JSON. */
const COLUMNS = {
  id: "id",
  title: "title",
  year: "year",
  tmdbId: "tmdb_id",
  // The other fields say all that is needed of a single film.
  contents: "CASE WHEN tmdb_id IS NULL THEN contents END",
  format: "format",
  condition: "condition",
  purchasePrice: "purchase_price::text",
  estimatedValue: "estimated_value::text",
  currency: "currency",
  purchaseDate: "purchase_date",
  barcode: "barcode",
  listingId: "listing_id",
  store: "store",
  watched: "watched",
  lentTo: "lent_to",
} satisfies Partial<Record<keyof Item, string>>;

const AS_ARRAYS = Object.entries(COLUMNS).map(([name, value]) => `'${name}', json_agg(${value})`);

type Page = {
  json: string;
  filmIds: number[] | null;
  otherContents: Work[][] | null;
  lastVersion: string;
};

/**
 * Each page is a short query, so others' run in between. Its items stay JSON text, an array for
 * each field, for a worker to parse. They come with the ids of their works. An item that is edited
 * meanwhile comes again on a later page.
 */
export async function* shelfPages(
  db: Db,
  ownerId: string,
): AsyncGenerator<{ json: string; works: WorkId[] }> {
  let after = "0";
  for (;;) {
    const { rows } = await db.execute<Page>(sql`
      SELECT json_build_object(${sql.raw(AS_ARRAYS.join())})::text AS json,
        json_agg(tmdb_id) FILTER (WHERE tmdb_id IS NOT NULL) AS "filmIds",
        json_agg(contents) FILTER (WHERE tmdb_id IS NULL) AS "otherContents",
        max(version) AS "lastVersion"
      FROM (
        SELECT * FROM items
        WHERE owner_id = ${ownerId} AND version > ${after}
        ORDER BY version LIMIT (SELECT ${ITEMS_PER_READ}::int)
      ) page HAVING count(*) > 0`);
    const [page] = rows;
    if (!page) return;
    const films = (page.filmIds ?? []).map((tmdbId): WorkId => ({ kind: "film", tmdbId }));
    const others = (page.otherContents ?? [])
      .flat()
      .flatMap(({ kind, tmdbId }) => (tmdbId === null ? [] : [{ kind, tmdbId }]));
    yield { json: page.json, works: [...films, ...others] };
    after = page.lastVersion;
  }
}
