import { afterAll, beforeAll, expect, test } from "vitest";

import { ITEM_DEFAULTS } from "@shelf/rules/item";
import { pickShared } from "@shelf/rules/shared-item";
import { ok } from "@shelf/test/client";
import { MINUTE } from "@shelf/test/clock";
import { follow, offerAlien } from "@shelf/test/deals";
import { seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const at = (id) => ({ params: { path: { id } } });
const add = ({ api }, title, rest = {}) =>
  ok(api.POST("/items", { body: { title, format: "DVD", ...rest } }));
const feedOf = ({ api }, query?) => ok(api.GET("/feed", { params: { query } }));
const setPublic = ({ api }, isPublic) => ok(api.PATCH("/me", { body: { isPublic } }));
const linesOf = async (reader) =>
  (await feedOf(reader)).events.map(({ title, more }) => (more ? `${title} +${more}` : title));

async function following() {
  const reader = await shelf.signUp();
  const actor = await shelf.signUp({ isPublic: true, displayName: "Dallas" });
  await follow(reader, actor);
  return { reader, actor };
}

test("a follower sees the shared fields of an add, and nothing private", async () => {
  const { reader, actor } = await following();
  const secrets = { purchasePrice: "12.00", purchaseDate: "2020-01-01", notes: "Mine" };
  const { id } = await add(actor, "A Concert", secrets);
  await add(actor, "A Concert", { id });
  await ok(actor.api.PATCH("/items/{id}", { ...at(id), body: { format: "BLURAY" } }));
  expect((await feedOf(reader)).events).toEqual([
    {
      id: expect.any(String),
      kind: "item_added",
      actor: { id: actor.id, displayName: "Dallas", avatarUrl: null },
      tmdbId: null,
      ...pickShared({ ...ITEM_DEFAULTS, title: "A Concert", format: "BLURAY" }),
      listingId: null,
      more: 0,
      createdAt: expect.any(String),
    },
  ]);
  expect(await linesOf(await shelf.signUp())).toEqual([]);
});

test("going private hides earlier events, and what was done in private never shows", async () => {
  const { reader, actor } = await following();
  await add(actor, "Public");
  await setPublic(actor, false);
  await offerAlien(actor);
  expect(await linesOf(reader)).toEqual([]);
  await setPublic(actor, true);
  expect(await linesOf(reader)).toEqual(["Public"]);
});

test("a listing is an event until it is withdrawn, and an item's events go with it", async () => {
  const { reader, actor } = await following();
  const [withdrawn, deleted] = [await offerAlien(actor), await offerAlien(actor)];
  expect((await feedOf(reader)).events.map(({ listingId }) => listingId)).toEqual([
    deleted.listingId,
    null,
    withdrawn.listingId,
    null,
  ]);
  await ok(
    actor.api.PATCH("/listings/{id}", {
      ...at(withdrawn.listingId),
      body: { status: "withdrawn" },
    }),
  );
  await ok(actor.api.DELETE("/items/{id}", at(deleted.itemId)));
  expect((await feedOf(reader)).events).toMatchObject([{ kind: "item_added" }]);
});

test("a burst of 200 adds shows its newest five, and leaves others' events on the page", async () => {
  const { reader, actor } = await following();
  const busy = await shelf.signUp({ isPublic: true });
  await follow(reader, busy);
  await add(actor, "Quiet");
  const ids = await seedShelf(shelf, busy.id, 200, (n) => ({ title: `${n + 1}` }));
  expect(await linesOf(reader)).toEqual(["200", "199", "198", "197", "196 +195", "Quiet"]);

  await ok(busy.api.DELETE("/items/{id}", at(ids[198])));
  await ok(busy.api.DELETE("/items/{id}", at(ids[0])));
  expect(await linesOf(reader)).toEqual(["200", "198", "197", "196", "195 +193", "Quiet"]);
  await ok(busy.api.DELETE("/me", { body: { password: busy.password } }));
  expect(await linesOf(reader)).toEqual(["Quiet"]);
});

test("adds made apart are all shown, over pages that a new event does not shift", async () => {
  const { reader, actor } = await following();
  const titles = Array.from({ length: 33 }, (_, n) => `${n}`);
  for (const title of titles) {
    shelf.clock.advance(11 * MINUTE);
    await add(actor, title);
  }
  const first = await feedOf(reader);
  await add(actor, "Meanwhile");
  const second = await feedOf(reader, { cursor: first.nextCursor });
  expect([...first.events, ...second.events].map(({ title }) => title)).toEqual(
    titles.toReversed(),
  );
  expect(second.nextCursor).toBeNull();
});
