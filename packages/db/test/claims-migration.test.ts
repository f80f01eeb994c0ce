import { expect, test } from "vitest";

import { openInMemory } from "../src/engines/embedded";
import { migrate, unmigrate } from "../src/migrations";
import { releases, submissions } from "../src/schema/releases";

const FIRST_RELEASE_SCHEMA = 5;
const [CORRECTED, FROM_ITEM] = ["0024543482505", "5012345678900"];
const ALIEN = { tmdbId: 348, title: "Alien", year: 1979, posterPath: "/a.jpg", genreIds: [27] };

const STORED = [
  `INSERT INTO users (id, name, email, email_verified, created_at, updated_at)
   VALUES (gen_random_uuid(), '', 'ripley@example.org', true, now(), now())`,
  `INSERT INTO items (owner_id, tmdb_id, title, format, barcode, created_at, updated_at)
   SELECT id, 7, 'Dropped by TMDB', 'VHS', '${FROM_ITEM}', '2026-01-01', now() FROM users`,
  `INSERT INTO submissions (submitted_by, barcode, format, tmdb_id, film, created_at)
   SELECT id, claim.* FROM users, (VALUES
     ('${CORRECTED}', 'DVD'::format, 679, NULL::jsonb, timestamptz '2026-01-02'),
     ('${CORRECTED}', 'BLURAY', 348, '${JSON.stringify(ALIEN)}', '2026-01-03'),
     ('${FROM_ITEM}', 'VHS', 7, NULL, '2026-01-02')) claim`,
  `INSERT INTO releases (submitted_by, barcode, format, tmdb_id, film, status, trust_score, signals)
   SELECT submitted_by, barcode, format, tmdb_id, film, 'pending', 50, '{}' FROM submissions`,
];

test("the claims of 1.0.0 become one a person and barcode, and know whether an item made them", async () => {
  const { db, close } = await openInMemory();
  await unmigrate(db);
  await migrate(db, FIRST_RELEASE_SCHEMA);
  for (const statement of STORED) await db.execute(statement);
  await migrate(db);

  expect(await db.select().from(submissions).orderBy(submissions.barcode)).toMatchObject([
    { format: "BLURAY", contents: [{ kind: "film", ...ALIEN }], worksFound: true, fromItem: false },
    { format: "VHS", contents: [{ kind: "film", tmdbId: 7 }], worksFound: false, fromItem: true },
  ]);
  expect(await db.select().from(releases).orderBy(releases.barcode)).toMatchObject([
    { format: "BLURAY", title: "Alien", year: 1979, genreIds: [27], submitters: 1 },
    { format: "VHS", title: "Unknown film", year: null, genreIds: [], submitters: 1 },
  ]);
  await close();
});
