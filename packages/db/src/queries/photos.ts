import { sql } from "drizzle-orm";

import type { Db } from "../database";

export async function photoUrlsInUse(db: Db): Promise<string[]> {
  const { rows } = await db.execute<{ url: string }>(sql`
    SELECT avatar_url AS url FROM profiles WHERE avatar_url IS NOT NULL
    UNION ALL SELECT unnest(photo_urls) FROM listings
    UNION ALL SELECT url FROM uploads`);
  return rows.map(({ url }) => url);
}
