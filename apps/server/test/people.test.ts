import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, expect, test } from "vitest";

import { ok } from "@shelf/test/client";
import { asUpload, listItem, plainPhoto } from "@shelf/test/market";
import { seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const join = (displayName, isPublic = true) => shelf.signUp({ displayName, isPublic });
const at = ({ id }, query = {}) => ({ params: { path: { id }, query } });
const whom = ({ id }) => ({ params: { path: { userId: id } } });
const follow = ({ api }, other) => api.PUT("/follows/{userId}", whom(other));
const profile = ({ api }, other) => api.GET("/profiles/{id}", at(other));
const codeOf = async (request) => (await request).error?.code;
const find = async ({ api }, query) =>
  (await ok(api.GET("/profiles", { params: { query: { query } } }))).profiles.map(
    ({ displayName }) => displayName,
  );

test("public collectors are found by any part of their name, the closest first", async () => {
  const searcher = await join("Ines Seeker");
  for (const name of ["Martines", "Inês Carvalho", "INES", "Дмитрий", "📼📼📼", "100% tape"])
    await join(name);
  const hidden = await join("Ines Hidden", false);

  expect(await find(searcher, " ines ")).toEqual(["INES", "Inês Carvalho", "Martines"]);
  expect(await find(searcher, "дмит")).toEqual(["Дмитрий"]);
  expect(await find(searcher, "📼")).toEqual(["📼📼📼"]);
  expect(await find(searcher, "%")).toEqual(["100% tape"]);
  expect(await find(searcher, hidden.email)).toEqual([]);

  await ok(hidden.api.PATCH("/me", { body: { displayName: "Zoë" } }));
  await ok(hidden.api.PATCH("/me", { body: { isPublic: true } }));
  expect(await find(searcher, "zoe")).toEqual(["Zoë"]);
});

test("following is counted once, and only a public profile can be followed", async () => {
  const [fan, star, recluse] = [
    await join("Fan"),
    await join("Star"),
    await join("Recluse", false),
  ];
  await ok(follow(fan, star));
  await ok(follow(fan, star));
  expect(await ok(profile(fan, star))).toMatchObject({
    isFollowed: true,
    followerCount: 1,
    followingCount: 0,
  });
  expect(await ok(profile(star, fan))).toMatchObject({
    isFollowed: false,
    followerCount: 0,
    followingCount: 1,
  });
  const { profiles } = await ok(fan.api.GET("/profiles"));
  expect(profiles.filter(({ isFollowed }) => isFollowed).map(({ id }) => id)).toEqual([star.id]);

  expect(await codeOf(follow(fan, recluse))).toBe("PROFILE_PRIVATE");
  expect(await codeOf(follow(fan, fan))).toBe("INVALID_INPUT");
  expect(await codeOf(follow(fan, { id: randomUUID() }))).toBe("NOT_FOUND");
  await ok(fan.api.DELETE("/follows/{userId}", whom(star)));
  expect(await ok(profile(fan, star))).toMatchObject({ isFollowed: false, followerCount: 0 });
});

test("a public shelf is paged and shows only the shared fields; going private hides it", async () => {
  const [owner, visitor] = [await join("Owner"), await join("Visitor")];
  const ids = await seedShelf(shelf, owner.id, 70);
  const page = ({ api }, cursor?) => api.GET("/profiles/{id}/items", at(owner, { cursor }));

  const first = await ok(page(visitor));
  const second = await ok(page(visitor, first.nextCursor));
  expect([...first.items, ...second.items].map(({ id }) => id).toSorted()).toEqual(ids.toSorted());
  expect(Object.keys(first.items[0]).toSorted().join(" ")).toBe(
    "condition contents edition extraFormats format genreIds id posterPath region title tmdbId year",
  );

  await ok(owner.api.PATCH("/me", { body: { isPublic: false } }));
  expect(await codeOf(page(visitor))).toBe("PROFILE_PRIVATE");
  expect(await codeOf(profile(visitor, owner))).toBe("PROFILE_PRIVATE");
  expect(await ok(profile(owner, owner))).toMatchObject({ itemCount: 70, isPublic: false });
  expect((await ok(page(owner))).items).toEqual(first.items);
});

test("a block ends follows and hides each from the other, until the blocker lifts it", async () => {
  const [ash, kane] = [await join("Blocking Ash"), await join("Blocking Kane")];
  const sides = [
    { me: ash, other: kane, theirs: await listItem(kane.api) },
    { me: kane, other: ash, theirs: await listItem(ash.api) },
  ];
  const browsed = async ({ api }) => (await ok(api.GET("/listings"))).listings.map(({ id }) => id);
  for (const { me, other } of sides) await ok(follow(me, other));

  await ok(ash.api.PUT("/blocks/{userId}", whom(kane)));
  await ok(kane.api.DELETE("/blocks/{userId}", whom(ash)));
  for (const { me, other, theirs } of sides) {
    expect(await browsed(me)).not.toContain(theirs.id);
    expect(await find(me, "blocking")).toEqual([]);
    expect(await codeOf(me.api.GET("/listings/{id}", at(theirs)))).toBe("BLOCKED");
    expect(await codeOf(me.api.GET("/profiles/{id}/items", at(other)))).toBe("BLOCKED");
    expect(await codeOf(follow(me, other))).toBe("BLOCKED");
  }
  expect((await ok(ash.api.GET("/blocks"))).blocked).toEqual([
    { id: kane.id, displayName: "Blocking Kane", avatarUrl: null },
  ]);
  expect((await ok(kane.api.GET("/blocks"))).blocked).toEqual([]);
  expect(await browsed(await join("Bystander"))).toHaveLength(2);

  await ok(ash.api.DELETE("/blocks/{userId}", whom(kane)));
  expect(await browsed(kane)).toHaveLength(2);
  expect(await ok(profile(kane, ash))).toMatchObject({ followerCount: 0, followingCount: 0 });
  expect(await codeOf(ash.api.PUT("/blocks/{userId}", whom(ash)))).toBe("INVALID_INPUT");
});

test("one's own lists name followers and followed, page by page, but no private follower", async () => {
  const [own, shy] = [await join("Ripley"), await join("Lambert")];
  const list = (query) => ok(own.api.GET("/follows", { params: { query } }));
  await ok(follow(own, shy));
  await ok(follow(shy, own));
  await ok(shy.api.POST("/me/avatar", asUpload(await plainPhoto())));
  await ok(shy.api.PATCH("/me", { body: { isPublic: false } }));
  expect((await list({ list: "followers" })).profiles).toEqual([]);
  expect((await list({ list: "following" })).profiles).toEqual([
    { id: shy.id, displayName: "Lambert", avatarUrl: null, isPublic: false, isFollowed: true },
  ]);
  await ok(own.api.DELETE("/follows/{userId}", whom(shy)));
  expect((await list({ list: "following" })).profiles).toEqual([]);

  await shelf.deps.db.execute(`
    INSERT INTO users (id, name, email, email_verified, created_at, updated_at)
    SELECT gen_random_uuid(), 'fan', n || '@example.org', true, now(), now() FROM generate_series(1, 31) n`);
  await shelf.deps.db.execute(
    `INSERT INTO follows SELECT id, '${own.id}', now() FROM users WHERE name = 'fan'`,
  );
  await shelf.deps.db.execute(
    "UPDATE profiles SET is_public = true WHERE id IN (SELECT id FROM users WHERE name = 'fan')",
  );
  const first = await list({ list: "followers" });
  const second = await list({ list: "followers", cursor: first.nextCursor });
  expect(second).toMatchObject({ profiles: [{ isFollowed: false }], nextCursor: null });
  expect(first.profiles).not.toContainEqual(second.profiles[0]);
});
