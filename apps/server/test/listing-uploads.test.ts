import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { UNUSED_UPLOADS } from "@shelf/rules/limits";
import { ok } from "@shelf/test/client";
import { asUpload, listItem, plainPhoto } from "@shelf/test/market";
import { startShelf } from "@shelf/test/shelf";

let shelf, seller;
beforeAll(async () => void (shelf = await startShelf()));
beforeEach(async () => void (seller = await shelf.signUp()));
afterAll(() => shelf.stop());

async function upload(count, { api } = seller) {
  const urls = [];
  while (urls.length < count) {
    urls.push((await ok(api.POST("/photos", asUpload(await plainPhoto())))).url);
    shelf.clock.advance(5000);
  }
  return urls;
}
const edit = ({ id }, body) =>
  seller.api.PATCH("/listings/{id}", { params: { path: { id } }, body });
const isStored = async (url) => (await fetch(shelf.url + url)).ok;

test("an edit adds and removes only the photos that it names, and is safe to repeat", async () => {
  const [front, back, disc, spine] = await upload(4);
  const listing = await listItem(seller.api, { addPhotos: [front, back] });
  await ok(edit(listing, { addPhotos: [disc] }));
  const change = { addPhotos: [spine], removePhotos: [front] };
  await ok(edit(listing, change));
  expect((await ok(edit(listing, change))).photoUrls).toEqual([back, disc, spine]);
  expect(await isStored(front)).toBe(false);
});

test("someone else's upload, a used one or a seventh photo refuses the whole change", async () => {
  const [used, spare, ...six] = await upload(8);
  await listItem(seller.api, { addPhotos: [used] });
  const listing = await listItem(seller.api);
  const foreign = await upload(1, await shelf.signUp());
  for (const [urls, code] of [
    [foreign, "INVALID_INPUT"],
    [[used], "INVALID_INPUT"],
    [six, "TOO_MANY_PHOTOS"],
  ])
    expect((await edit(listing, { price: "1", addPhotos: [spare, ...urls] })).error.code).toBe(
      code,
    );
  expect(await ok(edit(listing, { addPhotos: [spare] }))).toEqual({
    ...listing,
    photoUrls: [spare],
  });
});

test("unused uploads are deleted past their count or their age, and a listing's are not", async () => {
  const [listed] = await upload(1);
  await listItem(seller.api, { addPhotos: [listed] });
  const [first, second] = await upload(UNUSED_UPLOADS.count + 1);
  expect([await isStored(first), await isStored(second)]).toEqual([false, true]);

  shelf.clock.advance(UNUSED_UPLOADS.keptMs);
  await upload(1, await shelf.signUp());
  expect([await isStored(second), await isStored(listed)]).toEqual([false, true]);
});
