import type { Db } from "../database";
import { installation } from "../schema/installation";

export async function readInstallation(db: Db): Promise<typeof installation.$inferSelect> {
  const [row] = await db.select().from(installation);
  if (!row) throw new Error("The database has lost its installation row");
  return row;
}
