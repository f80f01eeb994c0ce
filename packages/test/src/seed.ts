import { randomUUID } from "node:crypto";

import { eq } from "drizzle-orm";

import type { Infrastructure } from "@shelf/core/infrastructure";
import { insertRows } from "@shelf/db/queries/snapshot";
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
  const updatedAt = deps.clock.now().toISOString();
  const rows = Array.from({ length: count }, (_, n) => ({
    row: { id: randomUUID(), ...variedSample(n, vary(n)), updatedAt },
    stamps: {},
    editIds: [],
  }));
  const owner = eq(profiles.id, ownerId);

  await deps.db.transaction(async (tx) => {
    const { plan, proUntil } = profiles;
    const [before] = await tx.select({ plan, proUntil }).from(profiles).where(owner);
    await setPro({ deps: { db: tx } }, ownerId, null);
    for (let from = 0; from < count; from += ROWS_PER_INSERT)
      await insertRows(tx, "items", ownerId, rows.slice(from, from + ROWS_PER_INSERT));
    await tx
      .update(profiles)
      .set({ ...before })
      .where(owner);
  });
  return rows.map(({ row }) => row.id);
}

/** Makes the account Pro without billing. `null` is Pro with no end. */
export async function setPro(
  { deps }: { deps: Pick<Infrastructure, "db"> },
  ownerId: string,
  proUntil: Date | null,
): Promise<void> {
  await deps.db.update(profiles).set({ plan: "pro", proUntil }).where(eq(profiles.id, ownerId));
}
