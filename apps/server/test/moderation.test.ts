import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, expect, test } from "vitest";

import { ok } from "@shelf/test/client";
import { askAbout, say } from "@shelf/test/deals";
import { asUpload, listItem, plainPhoto } from "@shelf/test/market";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { operate } from "./support/operator";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const at = ({ id }) => ({ params: { path: { id } } });
const report = ({ api }, kind, { id }, reason?) =>
  api.POST("/reports", { body: { kind, subjectId: id, reason } });

test("the operator reads every report, with what was said at the time", async () => {
  expect(await operate(shelf, "reports")).toBe("Nothing has been reported.");
  const [seller, buyer] = [await shelf.signUp({ displayName: "Burke" }), await shelf.signUp()];
  const listing = await listItem(
    seller.api,
    { description: "Bootleg" },
    { title: "Aliens", edition: null },
  );
  const message = await say(
    seller,
    await askAbout(buyer, { listingId: listing.id }),
    "Pay by gift card",
  );
  await ok(buyer.api.PUT("/blocks/{userId}", { params: { path: { userId: seller.id } } }));

  const reword = (description) =>
    ok(seller.api.PATCH("/listings/{id}", { ...at(listing), body: { description } }));
  await ok(report(buyer, "user", seller));
  await ok(report(buyer, "listing", listing, "First thoughts"));
  await reword("Genuine");
  shelf.clock.advance(1000);
  await ok(report(buyer, "listing", listing, "A fake"));
  shelf.clock.advance(1000);
  await ok(report(buyer, "message", message, "A scam\n\n\u001B[2Jreally"));
  await reword("Sealed");

  const entries = (await operate(shelf, "reports")).split("\n\n");
  expect(entries).toHaveLength(4);
  expect(entries[0].split("\n")).toEqual([
    expect.stringContaining(`message ${message.id}`),
    `  of:     ${seller.email}`,
    "  says:   Pay by gift card",
    `  from:   ${buyer.email}`,
    "  reason: A scam [2Jreally",
  ]);
  expect(entries[1]).toMatch(/Aliens \/ Genuine.*A fake/s);
  expect(entries[2] + entries[3]).toMatch(/Aliens \/ Bootleg.*First thoughts/s);
  expect(await operate(shelf, "reports", "--count", "1")).toBe(entries[0]);

  const outsider = await shelf.signUp();
  expect((await report(outsider, "message", message)).error?.code).toBe("NOT_FOUND");
  expect((await report(outsider, "listing", seller)).error?.code).toBe("NOT_FOUND");
  expect((await report(seller, "listing", listing)).error?.code).toBe("INVALID_INPUT");
});

test("the operator withdraws a listing, with its photos and words", async () => {
  const { api } = await shelf.signUp();
  const listing = await listItem(api, { description: "Rude" }, { title: "Heat" });
  const { photoUrls } = await ok(
    api.POST("/listings/{id}/photos", { ...at(listing), ...asUpload(await plainPhoto()) }),
  );

  expect(await operate(shelf, "withdraw", listing.id)).toBe("Withdrew the listing of Heat.");
  expect(await ok(api.GET("/listings/{id}", at(listing)))).toMatchObject({
    status: "withdrawn",
    description: "",
    photoUrls: [],
  });
  expect((await fetch(shelf.url + photoUrls[0])).status).toBe(404);
  for (const id of [randomUUID(), "heat"])
    await expect(operate(shelf, "withdraw", id)).rejects.toThrow(`No listing has the id ${id}.`);
});
