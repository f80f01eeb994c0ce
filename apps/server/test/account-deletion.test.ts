import { sql } from "drizzle-orm";
import { expect, test } from "vitest";

import { finishDeletions } from "@shelf/core/account";
import { filesIn } from "@shelf/core/backups/folder";
import { OWN_NAMES } from "@shelf/db/schema/all";
import { ok } from "@shelf/test/client";
import { askAbout, follow, offerAlien, say } from "@shelf/test/deals";
import { asUpload, plainPhoto } from "@shelf/test/market";
import { seedShelf } from "@shelf/test/seed";
import { startShelf } from "@shelf/test/shelf";

import { failing, signIn, tryPassword, tryToken } from "./support/sign-ins";

const at = (id) => ({ params: { path: { id } } });
const whom = ({ id }) => ({ params: { path: { userId: id } } });

/** Searches every column of every table, so a new table is covered without being named. */
async function tablesMentioning(db, traces: string[]): Promise<string[]> {
  const found = [];
  for (const table of OWN_NAMES.TABLE) {
    const { rows } = await db.execute(
      sql`SELECT 1 FROM ${sql.identifier(table)} t WHERE t::text ~ ${traces.join("|")}`,
    );
    if (rows.length > 0) found.push(table);
  }
  return found;
}

test("deleting an account leaves no trace of it, and takes nothing of anyone else's", async () => {
  await using shelf = await startShelf();
  const { db, settings } = shelf.deps;
  const owner = await shelf.signUp({ displayName: "Lambert", isPublic: true });
  const [friend, foe] = [await shelf.signUp({ isPublic: true }), await shelf.signUp()];
  const { api } = owner;
  const photo = await plainPhoto();

  const [deleted] = await seedShelf(shelf, owner.id, 120);
  await ok(api.DELETE("/items/{id}", at(deleted)));
  await ok(api.POST("/wishes", { body: { tmdbId: 348 } }));
  await ok(api.POST("/billing/checkout", { body: { period: "month" } }));
  await ok(api.GET("/insights"));
  const release = await ok(
    api.POST("/releases", { body: { barcode: "5012345678900", tmdbId: 348, format: "DVD" } }),
  );
  const [own, friends] = [await offerAlien(owner), await offerAlien(friend)];
  await ok(api.POST("/listings/{id}/photos", { ...at(own.listingId), ...asUpload(photo) }));
  await ok(api.POST("/me/avatar", asUpload(photo)));
  const { avatarUrl } = await ok(friend.api.POST("/me/avatar", asUpload(photo)));
  await follow(owner, friend);
  await follow(friend, owner);
  const chats = [await askAbout(friend, own), await askAbout(owner, friends)];
  for (const chat of chats) {
    await say(friend, chat, "Hello there");
    const { id } = await say(owner, chat, "My parting words");
    await ok(friend.api.POST("/reports", { body: { kind: "message", subjectId: id } }));
  }
  await ok(api.PUT("/blocks/{userId}", whom(foe)));
  await ok(api.POST("/reports", { body: { kind: "user", subjectId: foe.id } }));

  await ok(api.POST("/auth/magic-link", { body: { email: owner.email } }));

  const traces = [owner.id, owner.email, "Lambert", "My parting words", own.itemId, own.listingId];
  const filled =
    "activity_events blocks conversations follows insights items link_tokens listings messages profiles releases reports sessions submissions tombstones users wishes";
  expect(await tablesMentioning(db, traces)).toEqual(expect.arrayContaining(filled.split(" ")));
  expect(await filesIn(settings.mediaPath)).toHaveLength(3);

  await ok(api.DELETE("/me", { body: { password: owner.password } }));

  expect(await tablesMentioning(db, traces)).toEqual([]);
  expect((await filesIn(settings.mediaPath)).map((file) => `/api/media/${file}`)).toEqual([
    avatarUrl,
  ]);
  expect((await api.GET("/me")).response.status).toBe(401);
  expect(await ok(friend.api.GET("/releases/{id}", at(release.id)))).toMatchObject({ tmdbId: 348 });
  expect((await ok(friend.api.GET("/listings"))).listings).toMatchObject([
    { id: friends.listingId },
  ]);
  for (const chat of chats) {
    expect(await ok(friend.api.GET("/conversations/{id}", at(chat)))).toMatchObject({
      other: null,
    });
    const { messages } = await ok(friend.api.GET("/conversations/{id}/messages", at(chat)));
    expect(messages).toMatchObject([{ body: "Hello there" }]);
  }
});

test("an interrupted deletion is final, is told to each device, and is finished later", async () => {
  await using shelf = await startShelf();
  const [owner, lost] = [await shelf.signUp(), await shelf.signUp()];
  const tablet = await ok(signIn(shelf, owner));
  await seedShelf(shelf, owner.id, 3);
  await shelf.deps.db.execute(sql`DELETE FROM users WHERE id = ${lost.id}`);
  {
    await using _ = await failing(shelf, "DELETE ON items");
    await ok(owner.api.DELETE("/me"));
  }

  const isDeleted = async ({ id }) =>
    (await ok(shelf.visitor().GET("/auth/deletions/{id}", at(id)))).deleted;
  expect([await tryToken(shelf, tablet), await isDeleted(owner)]).toEqual([
    "ACCOUNT_DELETED",
    true,
  ]);
  expect([await tryToken(shelf, lost), await isDeleted(lost)]).toEqual(["SIGNED_OUT", false]);
  expect(await tryPassword(shelf, owner)).toBe("WRONG_CREDENTIALS");
  const again = await shelf.signUp({ email: owner.email });

  expect(await tablesMentioning(shelf.deps.db, [owner.id])).toContain("items");
  await finishDeletions(shelf.deps);
  expect(await tablesMentioning(shelf.deps.db, [owner.id])).toEqual([]);
  expect(await tryToken(shelf, again)).toBe("ok");
});
