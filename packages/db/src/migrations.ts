import { fileURLToPath } from "node:url";

import { sql } from "drizzle-orm";
import { type MigrationMeta, readMigrationFiles } from "drizzle-orm/migrator";

import type { Db } from "./database";
import { longTransaction } from "./long-transaction";
import { OWN_NAMES } from "./schema/all";

/** Any number will do, as long as every server process uses the same. */
const MIGRATION_LOCK = 7_435_300;

export function knownMigrations(): MigrationMeta[] {
  const migrationsFolder = fileURLToPath(new URL("../migrations", import.meta.url));
  return readMigrationFiles({ migrationsFolder });
}

/**
 * Without CASCADE, so it fails where someone else's view or key depends on a table of ours. For the
 * same reason none of our functions may take or return a table's row type.
 */
export async function unmigrate(tx: Db): Promise<void> {
  for (const [kind, names] of Object.entries(OWN_NAMES)) {
    if (names.length === 0) continue;
    const quoted = names.map((name) => `"${name}"`);
    await tx.execute(sql.raw(`DROP ${kind} IF EXISTS ${quoted.join(", ")}`));
  }
  await tx.execute(sql`DELETE FROM shelf_migrations`);
}

/** How many migrations the database has had. */
export async function schemaVersion(db: Db): Promise<number> {
  const { rows } = await db.execute<{ version: number }>(
    sql`SELECT count(*)::int AS version FROM shelf_migrations`,
  );
  return rows[0]?.version ?? 0;
}

/**
 * Brings the schema up to `target`, all or nothing. Drizzle's own runner takes no lock and cannot
 * stop at a version, which restoring an older backup needs.
 */
export async function migrate(db: Db, target?: number): Promise<void> {
  const migrations = knownMigrations();
  await longTransaction(db, async (tx) => {
    await tx.execute(sql`SELECT pg_advisory_xact_lock(${MIGRATION_LOCK})`);
    await tx.execute(sql`CREATE TABLE IF NOT EXISTS shelf_migrations (hash text PRIMARY KEY)`);
    const version = await schemaVersion(tx);
    if (version > migrations.length) {
      throw new Error("The database was written by a newer Shelf. Upgrade this server.");
    }
    for (const migration of migrations.slice(version, target)) {
      for (const statement of migration.sql) await tx.execute(sql.raw(statement));
      await tx.execute(sql`INSERT INTO shelf_migrations VALUES (${migration.hash})`);
    }
  });
}
