// Migrations are partly written by hand, while queries, backups and restores go by the declared schema.
import { generateDrizzleJson, generateMigration } from "drizzle-kit/api";
import { afterAll, beforeAll, expect, test } from "vitest";

import { CASING } from "../src/database";
import { openInMemory } from "../src/engines/in-memory";
import { OWN_NAMES, SCHEMA } from "../src/schema/all";

const RELATIONS = `
  WITH own AS (
    SELECT oid, relname, relkind FROM pg_class
    WHERE relnamespace = 'public'::regnamespace AND relname NOT LIKE 'shelf_migrations%'
  )
  SELECT concat_ws(' ', 'relation', relname, relkind) AS line FROM own WHERE relkind <> 'i'
  UNION ALL
  SELECT pg_get_indexdef(oid) FROM own WHERE relkind = 'i'
  UNION ALL
  SELECT concat_ws(' ', 'column', relname, attname, format_type(atttypid, atttypmod),
    CASE WHEN attnotnull THEN 'NOT NULL' END, attidentity, attgenerated, pg_get_expr(adbin, adrelid))
  FROM own JOIN pg_attribute ON attrelid = own.oid
  LEFT JOIN pg_attrdef ON (adrelid, adnum) = (attrelid, attnum)
  WHERE relkind = 'r' AND attnum > 0 AND NOT attisdropped
  UNION ALL
  SELECT concat_ws(' ', 'constraint', relname, conname, pg_get_constraintdef(pg_constraint.oid))
  FROM own JOIN pg_constraint ON conrelid = own.oid WHERE contype <> 'n'`;

const snapshotOf = (schema) => generateDrizzleJson(schema, undefined, undefined, CASING.casing);

let database;
const lines = async (query) => (await database.db.execute(query)).rows.map(({ line }) => line);

function expectSame(migrated, declared) {
  expect({
    onlyMigrated: migrated.filter((line) => !declared.includes(line)),
    onlyDeclared: declared.filter((line) => !migrated.includes(line)),
  }).toEqual({ onlyMigrated: [], onlyDeclared: [] });
  expect(migrated).toHaveLength(declared.length);
}

beforeAll(async () => {
  database = await openInMemory();
});
afterAll(() => database.close());

test("the migrations make the declared functions, each name once", async () => {
  const migrated = await lines(
    "SELECT proname AS line FROM pg_proc WHERE pronamespace = 'public'::regnamespace",
  );
  expectSame(migrated, OWN_NAMES.FUNCTION);
});

test("the migrations make the declared types", async () => {
  const migrated = await lines(`
    SELECT typname || ' ' || string_agg(enumlabel, ',' ORDER BY enumsortorder) AS line
    FROM pg_enum JOIN pg_type ON pg_type.oid = enumtypid GROUP BY typname`);
  const declared = Object.values(snapshotOf(SCHEMA).enums);
  expectSame(
    migrated,
    declared.map(({ name, values }) => `${name} ${values.join()}`),
  );
});

test("the migrations make the declared tables, sequences, columns, constraints and indexes", async () => {
  const migrated = await lines(RELATIONS);

  // Types and functions stay, since a declared index or check may use them.
  const drops = await lines(`
    SELECT format('DROP TABLE %I CASCADE', tablename) AS line FROM pg_tables WHERE schemaname = 'public'
    UNION ALL SELECT format('DROP SEQUENCE IF EXISTS %I', sequencename) FROM pg_sequences`);
  const creations = await generateMigration(snapshotOf({}), snapshotOf(SCHEMA));
  for (const statement of [...drops, ...creations]) {
    if (!statement.startsWith("CREATE TYPE")) await database.db.execute(statement);
  }

  expectSame(migrated, await lines(RELATIONS));
});
