import { afterAll, beforeAll, expect, test } from "vitest";

import { migrate, unmigrate } from "@shelf/db/migrations";
import { items } from "@shelf/db/schema/items";
import { submissions } from "@shelf/db/schema/releases";
// In 1.0.0 a person could claim one barcode on several formats.
import { SIGNALS } from "@shelf/rules/trust";
import { sampleBarcode } from "@shelf/test/barcodes";
import { ok } from "@shelf/test/client";
import { startShelf } from "@shelf/test/shelf";

import { ALIEN, ALIENS, at, failed, NO_FILM, releaseCalls } from "../support/releases";
import manifest from "./1.0.0/backup/backup.json";

const [CORRECTED, CONTESTED, FROM_ITEM] = [1, 2, 3].map((n) => sampleBarcode(n));

const STORED = [
  `INSERT INTO users (id, name, email, email_verified, created_at, updated_at)
   SELECT gen_random_uuid(), name, name || '@example.org', true, now(), now() FROM unnest('{ripley,dallas}'::text[]) name`,
  `INSERT INTO submissions (submitted_by, barcode, format, tmdb_id, created_at, film)
   SELECT id, barcode, format::format, tmdb_id, day::date, CASE WHEN title IS NOT NULL THEN
     jsonb_build_object('tmdbId', tmdb_id, 'title', title, 'year', 1979, 'posterPath', '/a.jpg', 'genreIds', ARRAY[27]) END
   FROM users JOIN (VALUES
     ('ripley', '${CORRECTED}', 'DVD', ${ALIENS}, 'Aliens', '2026-01-02'),
     ('ripley', '${CORRECTED}', 'BLURAY', ${ALIEN}, 'Alien', '2026-01-03'),
     ('ripley', '${CONTESTED}', 'DVD', ${ALIENS}, 'Aliens', '2026-01-02'),
     ('dallas', '${CONTESTED}', 'DVD', ${ALIEN}, 'Alien', '2026-01-03'),
     ('ripley', '${CONTESTED}', 'BLURAY', ${ALIEN}, 'Alien', '2026-01-04'),
     ('ripley', '${FROM_ITEM}', 'VHS', ${NO_FILM}, NULL, '2026-01-02')
   ) claim (name, barcode, format, tmdb_id, title, day) USING (name)`,
  `INSERT INTO releases (submitted_by, barcode, format, tmdb_id, film, status, trust_score, signals)
   SELECT DISTINCT ON (barcode, format) submitted_by, barcode, format, tmdb_id, film, 'verified', 100,
     '${JSON.stringify(Object.fromEntries(SIGNALS.map((signal) => [signal, true])))}'
   FROM submissions ORDER BY barcode, format, created_at`,
  `INSERT INTO items (owner_id, release_id, tmdb_id, title, format, barcode, created_at, updated_at)
   SELECT submitted_by, id, tmdb_id, 'A copy', format, barcode, '2026-01-01', now() FROM releases WHERE format <> 'BLURAY'`,
];

let shelf, scanner;
beforeAll(async () => {
  shelf = await startShelf({
    async prepare({ db }) {
      await unmigrate(db);
      await migrate(db, manifest.schemaVersion);
      for (const statement of STORED) await db.execute(statement);
      await migrate(db);
    },
  });
  scanner = await shelf.signUp();
});
afterAll(() => shelf.stop());

const { submit, lookUp } = releaseCalls(() => ({ shelf, barcode: CORRECTED }));

test("a scan goes by each person's latest claim", async () => {
  const alien = { title: "Alien", year: 1979, genreIds: [27], tmdbId: ALIEN, submitters: 1 };
  expect(await lookUp(scanner)).toMatchObject([{ ...alien, format: "BLURAY" }]);
  expect(await lookUp(scanner, CONTESTED)).toMatchObject([alien, alien]);
});

test("every item keeps its release, also after scans and other people's claims", async () => {
  await lookUp(scanner, CONTESTED);
  expect(failed(await ok(submit(scanner)))).not.toContain("noDuplicate");
  const stored = await shelf.deps.db.select().from(items);
  expect(stored).toHaveLength(3);
  for (const { releaseId, barcode, format } of stored)
    expect(await ok(scanner.api.GET("/releases/{id}", at(releaseId)))).toMatchObject({
      barcode,
      format,
    });
});

test("a claim knows whether an item made it, and whether its film was found", async () => {
  const claims = await shelf.deps.db.select().from(submissions);
  expect(claims.filter(({ fromItem, worksFound }) => fromItem || !worksFound)).toMatchObject([
    { barcode: FROM_ITEM, title: "Unknown film", fromItem: true, worksFound: false },
  ]);
});
