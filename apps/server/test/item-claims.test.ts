import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";
import { sampleBarcode } from "@shelf/test/barcodes";
import { ok } from "@shelf/test/client";
import { seedShelf } from "@shelf/test/seed";
import { startShelf } from "@shelf/test/shelf";

import { ALIEN, ALIENS, at, films, releaseCalls } from "./support/releases";

let shelf, user, barcode;
let used = 0;
beforeAll(async () => void (shelf = await startShelf()));
beforeEach(async () => {
  barcode = sampleBarcode((used += 1));
  user = await shelf.signUp();
});
afterAll(() => shelf.stop());

const { submit, addItem, lookUp } = releaseCalls(() => ({ shelf, barcode }));
const edit = ({ id }, body) => ok(user.api.PATCH("/items/{id}", { ...at(id), body }));
const remove = ({ id }) => ok(user.api.DELETE("/items/{id}", at(id)));
const links = async () => (await ok(user.api.GET("/items"))).items.map((item) => item.releaseId);

test("an item's barcode claims its contents, and the claim follows its edits", async () => {
  const item = await ok(addItem(user, { ...films(ALIEN, ALIENS), title: "Double Feature" }));
  expect(await lookUp(user)).toMatchObject([
    { id: item.releaseId, title: "Double Feature", contents: item.contents, status: "verified" },
  ]);
  await edit(item, { tmdbId: ALIENS });
  await edit(item, { region: "B" });
  expect(await lookUp(user)).toMatchObject([{ title: "Aliens", region: "B" }]);

  const moved = await edit(item, { barcode: sampleBarcode(1, "400") });
  expect(await lookUp(user, moved.barcode)).toMatchObject([{ id: moved.releaseId }]);
  expect(await lookUp(user)).toEqual([]);
});

test.each([
  ["deleting the item", remove],
  ["making it a disc by hand", (item) => edit(item, { tmdbId: null, title: "Home Movies" })],
  ["clearing its barcode", (item) => edit(item, { barcode: null })],
])("%s withdraws a claim that only the item made, and nobody else's", async (_, undo) => {
  await undo(await ok(addItem(user)));
  expect(await lookUp(user)).toEqual([]);

  const item = await ok(addItem(user));
  await ok(submit(await shelf.signUp(), { tmdbId: ALIENS }));
  await undo(item);
  expect(await lookUp(user)).toMatchObject([
    { title: "Aliens", trustScore: 75, mayReverify: false },
  ]);
});

test.each([
  ["before", [submit, addItem]],
  ["after", [addItem, submit]],
])("a claim submitted %s its item was saved outlives the item", async (_, steps) => {
  for (const step of steps) await ok(step(user));
  await remove((await ok(user.api.GET("/items"))).items[0]);
  expect(await lookUp(user)).toHaveLength(1);
});

test("an item replaces a submitted claim only by naming other contents or another format", async () => {
  const release = await ok(submit(user, { format: "UHD4K", editionYear: 2019 }));
  const item = await ok(addItem(user, { format: "UHD4K" }));
  expect(item.releaseId).toBe(release.id);
  expect(await lookUp(user)).toMatchObject([{ editionYear: 2019, status: "verified" }]);

  await ok(submit(user, { format: "UHD4K", tmdbId: ALIENS }));
  await edit(item, { edition: "Steelbook" });
  expect(await lookUp(user)).toMatchObject([{ title: "Aliens" }]);
  await edit(item, { format: "DVD" });
  expect(await lookUp(user)).toMatchObject([{ title: "Alien", format: "DVD" }]);
});

test("of two items with one barcode the later makes the claim, which passes to the one that is left", async () => {
  const first = await ok(addItem(user, { format: "DVD" }));
  const second = await ok(addItem(user));
  await edit(first, { edition: "Steelbook" });
  expect(await lookUp(user)).toMatchObject([{ format: "BLURAY" }]);
  await remove(second);
  expect(await lookUp(user)).toMatchObject([{ format: "DVD", id: (await links())[0] }]);
});

test("an imported item makes no claim until its owner submits that barcode", async () => {
  const item = await ok(addItem(user, { format: "DVD", importId: crypto.randomUUID() }));
  await edit(item, { format: "BLURAY" });
  expect([item.barcode, await links(), await lookUp(user)]).toEqual([barcode, [null], []]);

  const release = await ok(submit(user));
  expect(await links()).toEqual([release.id]);
  const moved = await edit(item, { barcode: sampleBarcode(2, "400") });
  expect([moved.releaseId, await lookUp(user, moved.barcode)]).toEqual([null, []]);
});

test("simultaneous batches over the same barcodes, in opposite orders, count every claim", async () => {
  const users = [user, await shelf.signUp()];
  const barcodes = Array.from({ length: 30 }, (_, n) => sampleBarcode(n, "300"));
  const operation = (action, rowId, fields?) => ({
    id: crypto.randomUUID(),
    list: "items",
    action,
    rowId,
    fields,
  });
  const adds = [barcodes, barcodes.toReversed()].map((codes) =>
    codes.map((barcode) =>
      operation("add", crypto.randomUUID(), { barcode, tmdbId: ALIEN, format: "DVD" }),
    ),
  );
  const syncBoth = (batches) =>
    Promise.all(
      users.map(({ api }, n) => ok(api.POST("/sync", { body: { operations: batches[n] } }))),
    );
  const releases = async () =>
    (await Promise.all(barcodes.map((code) => lookUp(user, code)))).flat();

  await syncBoth(adds);
  expect(await releases()).toMatchObject(barcodes.map(() => ({ format: "DVD", submitters: 2 })));

  await syncBoth([
    adds[0].map(({ rowId }) => operation("edit", rowId, { format: "VHS" })),
    adds[1].map(({ rowId }) => operation("remove", rowId)),
  ]);
  const left = await releases();
  expect(left).toMatchObject(barcodes.map(() => ({ format: "VHS", submitters: 1 })));
  expect(new Set(await links())).toEqual(new Set(left.map(({ id }) => id)));
});

test("an item and its claim are stored together or not at all, so a retry does both", async () => {
  const item = await ok(addItem(user));
  const run = (statement) => shelf.deps.db.execute(statement);
  await run(`ALTER TABLE submissions ADD CONSTRAINT fails CHECK (title <> 'Aliens') NOT VALID`);
  const failed = await user.api.PATCH("/items/{id}", { ...at(item.id), body: { tmdbId: ALIENS } });
  await run("ALTER TABLE submissions DROP CONSTRAINT fails");
  expect(failed.response.ok).toBe(false);
  expect(await ok(user.api.GET("/items/{id}", at(item.id)))).toEqual(item);

  await edit(item, { tmdbId: ALIENS });
  expect(await lookUp(user)).toMatchObject([{ id: item.releaseId, title: "Aliens" }]);
});

test("an add past the free limit claims nothing", async () => {
  await seedShelf(shelf, user.id, FREE_ITEM_LIMIT);
  expect((await addItem(user)).response.status).toBe(402);
  expect(await lookUp(user)).toEqual([]);
});
