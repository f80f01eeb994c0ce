import { and, desc, eq, inArray, lt, notInArray, or, type SQL } from "drizzle-orm";

import type { Db } from "../database";
import { uploads } from "../schema/listings";

export async function insertUpload(db: Db, upload: typeof uploads.$inferInsert): Promise<void> {
  await db.insert(uploads).values(upload);
}

async function deleteWhere(db: Db, which: SQL | undefined): Promise<string[]> {
  const deleted = await db.delete(uploads).where(which).returning({ url: uploads.url });
  return deleted.map(({ url }) => url);
}

/** Gives the URLs of those that were there, and the owner's. */
export function deleteUploads(db: Db, ownerId: string, urls: string[]): Promise<string[]> {
  return deleteWhere(db, and(eq(uploads.ownerId, ownerId), inArray(uploads.url, urls)));
}

/** Deletes anyone's from before `since`, and all but the owner's newest `count`. Gives their URLs. */
export function trimUploads(
  db: Db,
  ownerId: string,
  keep: { since: Date; count: number },
): Promise<string[]> {
  const { url, createdAt } = uploads;
  const own = eq(uploads.ownerId, ownerId);
  const newest = db
    .select({ url })
    .from(uploads)
    .where(own)
    .orderBy(desc(createdAt))
    .limit(keep.count);
  return deleteWhere(db, or(lt(createdAt, keep.since), and(own, notInArray(url, newest))));
}
