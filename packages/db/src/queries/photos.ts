import { type SQL, sql } from "drizzle-orm";

import type { Db } from "../database";

/** Of one owner, or of all. */
export async function photoUrlsInUse(db: Db, ownerId?: string): Promise<string[]> {
  const owned = (column: string): SQL =>
    ownerId ? sql`${sql.identifier(column)} = ${ownerId}` : sql`true`;
  const { rows } = await db.execute<{ url: string }>(sql`
    SELECT avatar_url AS url FROM profiles WHERE ${owned("id")} AND avatar_url IS NOT NULL
    UNION ALL SELECT unnest(photo_urls) FROM listings WHERE ${owned("seller_id")}
    UNION ALL SELECT url FROM uploads WHERE ${owned("owner_id")}`);
  return rows.map(({ url }) => url);
}

/** Takes the photos off the seller's listings whose item is gone, and gives their URLs. */
export async function detachPhotosOfDeletedItems(db: Db, sellerId: string): Promise<string[]> {
  const { rows } = await db.execute<{ urls: string[] }>(sql`
    UPDATE listings SET photo_urls = '{}' FROM listings earlier
    WHERE earlier.id = listings.id AND earlier.seller_id = ${sellerId}
      AND earlier.item_id IS NULL AND earlier.photo_urls <> '{}'
    RETURNING earlier.photo_urls AS urls`);
  return rows.flatMap(({ urls }) => urls);
}
