import { randomUUID } from "node:crypto";

import { eq, sql } from "drizzle-orm";

import type { Infrastructure } from "@shelf/core/infrastructure";
import { jsonRecords } from "@shelf/db/queries/bulk";
import { items } from "@shelf/db/schema/items";
import { profiles } from "@shelf/db/schema/profiles";

import { type Sample, variedSample } from "./samples";

const ROWS_PER_INSERT = 5000;

/**
 * Puts sample items straight into the database, through its triggers, and gives their ids. The
 * plan stays as it was, so a free account seeded past the limit is like one whose Pro has lapsed.
 */
export async function seedShelf(
  { deps }: { deps: Pick<Infrastructure, "db" | "clock"> },
  ownerId: string,
  count: number,
  vary: (n: number) => Partial<Sample> = () => ({}),
): Promise<string[]> {
  const unedited = { ownerId, updatedAt: deps.clock.now(), stamps: {}, editIds: [] };
  const rows = Array.from({ length: count }, (_, n) => ({
    id: randomUUID(),
    ...variedSample(n, vary(n)),
    ...unedited,
  }));
  const owner = eq(profiles.id, ownerId);

  await deps.db.transaction(async (tx) => {
    const { plan, proUntil } = profiles;
    const [before] = await tx.select({ plan, proUntil }).from(profiles).where(owner);
    await setPro({ deps: { db: tx } }, ownerId, null);
    for (let from = 0; from < count; from += ROWS_PER_INSERT) {
      const { columns, values, source } = jsonRecords(
        items,
        rows.slice(from, from + ROWS_PER_INSERT),
      );
      await tx.execute(sql`INSERT INTO ${items} (${columns}) SELECT ${values} FROM ${source}`);
    }
    await tx
      .update(profiles)
      .set({ ...before })
      .where(owner);
  });
  return rows.map(({ id }) => id);
}

/** Makes the account Pro without billing. `null` is Pro with no end. */
export async function setPro(
  { deps }: { deps: Pick<Infrastructure, "db"> },
  ownerId: string,
  proUntil: Date | null,
): Promise<void> {
  await deps.db.update(profiles).set({ plan: "pro", proUntil }).where(eq(profiles.id, ownerId));
}
