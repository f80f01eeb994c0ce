import { randomUUID } from "node:crypto";

import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";

import { accountRates, takeAllowance } from "@shelf/core/rates";
import { sampleBarcode } from "@shelf/test/barcodes";
import { ok } from "@shelf/test/client";
import { DAY, MINUTE } from "@shelf/test/clock";
import { askAbout, offerAlien, say } from "@shelf/test/deals";
import { startShelf } from "@shelf/test/shelf";

import { addItem, addWish, edit, pull, remove, send } from "./support/batches";

let shelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const TOO_OFTEN = { code: "RATE_LIMITED", status: 429, data: { retryAt: expect.any(String) } };

let barcodes = 0;
const newClaim = () => ({ tmdbId: 348, format: "DVD", barcode: sampleBarcode((barcodes += 1)) });
const submit = ({ api }, body = newClaim()) => api.POST("/releases", { body });
const spend = ({ id }, action, count) => takeAllowance(shelf.deps, accountRates(action, id), count);
const claimed = async (owner) => (await pull(owner)).items.filter((item) => item.releaseId).length;

test("a wishlist holds 10,000 wishes, and a full one can still be edited", async () => {
  const owner = await shelf.signUp();
  const first = addWish();
  await send(owner, first);
  await shelf.deps.db.execute(sql`
    INSERT INTO wishes SELECT copy.* FROM wishes, generate_series(2, 9999) n, jsonb_populate_record(
      wishes, jsonb_build_object('id', md5(n::text), 'title', n::text, 'contents', '[]'::jsonb)) copy`);

  const [last, extra] = [addWish({ tmdbId: 679 }), addWish({ tmdbId: 603 })];
  expect(await send(owner, last, extra, last)).toEqual(["ok", "WISH_LIMIT_REACHED", "ok"]);
  expect((await owner.api.POST("/wishes", { body: extra.fields })).error).toMatchObject({
    status: 409,
    message: expect.stringContaining("10000"),
  });
  expect(await send(await shelf.signUp(), addWish())).toEqual(["ok"]);
  const changes = [edit(last, { note: "Soon" }), remove(first), extra];
  expect(await send(owner, ...changes)).toEqual(["ok", "ok", "ok"]);
});

test("past 60 barcode claims a minute an item saves without one, and a submission waits", async () => {
  const owner = await shelf.signUp();
  const submitted = newClaim();
  await ok(submit(owner, submitted));
  const adds = Array.from({ length: 65 }, () => addItem(newClaim()));
  expect(await send(owner, ...adds)).toEqual(Array(65).fill("ok"));
  expect(await claimed(owner)).toBe(59);

  const { barcode } = adds.at(-1).fields;
  const lookUp = (code) => ok(owner.api.GET("/releases", { params: { query: { barcode: code } } }));
  expect((await lookUp(barcode)).releases).toEqual([]);
  expect((await submit(owner)).error).toMatchObject(TOO_OFTEN);
  await ok(submit(owner, submitted));
  await ok(submit(await shelf.signUp()));

  await send(owner, addItem({ ...submitted, tmdbId: 679 }));
  expect((await lookUp(submitted.barcode)).releases).toMatchObject([{ tmdbId: 348 }]);

  shelf.clock.advance(MINUTE);
  await ok(submit(owner, { ...submitted, barcode }));
  expect((await lookUp(barcode)).releases).toHaveLength(1);
});

test("an account makes 1,000 barcode claims a day", async () => {
  const owner = await shelf.signUp();
  for (let left = 999; left > 0; left -= 60) {
    await spend(owner, "claims", Math.min(left, 100));
    shelf.clock.advance(MINUTE);
  }
  await send(owner, addItem(newClaim()), addItem(newClaim()));
  expect(await claimed(owner)).toBe(1);
  shelf.clock.advance(60 * MINUTE);
  expect((await submit(owner)).error).toMatchObject(TOO_OFTEN);
  shelf.clock.advance(DAY);
  await ok(submit(owner));
});

test("an account sends 600 messages in ten minutes, and a repeat is not counted", async () => {
  const [seller, buyer] = [await shelf.signUp(), await shelf.signUp()];
  const id = await askAbout(buyer, await offerAlien(seller));
  const post = (messageId) =>
    buyer.api.POST("/conversations/{id}/messages", {
      params: { path: { id } },
      body: { body: "Hello", messageId },
    });
  await shelf.deps.db.execute(sql`
    INSERT INTO messages (conversation_id, sender_id, position, kind, body, created_at)
    SELECT ${id}, ${buyer.id}, -n, 'text', 'Hello', ${shelf.clock.now()} FROM generate_series(1, 599) n`);
  const last = await ok(post(randomUUID()));
  expect((await post(randomUUID())).error).toMatchObject(TOO_OFTEN);
  expect(await ok(post(last.id))).toEqual(last);
  await say(seller, id, "Slow down");
  shelf.clock.advance(10 * MINUTE);
  await ok(post(randomUUID()));
});

test("an account files 30 reports an hour, also when they come at once", async () => {
  const [reporter, other] = [await shelf.signUp(), await shelf.signUp()];
  const report = () =>
    reporter.api.POST("/reports", { body: { kind: "user", subjectId: other.id } });
  const answers = await Promise.all(Array.from({ length: 32 }, report));
  expect(answers.flatMap(({ error }) => error ?? [])).toMatchObject([TOO_OFTEN, TOO_OFTEN]);
  shelf.clock.advance(60 * MINUTE);
  await ok(report());
});
