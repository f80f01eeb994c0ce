import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, readdirSync, statSync, truncateSync, writeFileSync } from "node:fs";
import { dirname, join } from "node:path";

import { afterAll, beforeAll, expect, test } from "vitest";

import { photoFileAt } from "@shelf/core/photos/files";
import { sweepPhotos } from "@shelf/core/photos/sweep";
import { ok } from "@shelf/test/client";
import { MINUTE } from "@shelf/test/clock";
import { asUpload, listItem, plainPhoto } from "@shelf/test/market";
import { startShelf } from "@shelf/test/shelf";

let shelf;
let photo;
beforeAll(async () => {
  shelf = await startShelf();
  photo = asUpload(await plainPhoto());
});
afterAll(() => shelf.stop());

const at = (id) => ({ params: { path: { id } } });
const fileAt = (url) => photoFileAt(shelf.deps, url);
const upload = async ({ api }) => (await ok(api.POST("/photos", photo))).url;
const listWithPhoto = async (seller) => listItem(seller.api, { addPhotos: [await upload(seller)] });

function putFile(ownerId, size = 1) {
  const file = join(shelf.deps.settings.mediaPath, ownerId, `${randomUUID()}.webp`);
  mkdirSync(dirname(file), { recursive: true });
  writeFileSync(file, "");
  truncateSync(file, size);
  return file;
}

test("an account keeps 500 MB of photos, by whichever route", async () => {
  const seller = await shelf.signUp();
  const listing = await listWithPhoto(seller);
  const first = fileAt(listing.photoUrls[0]);
  putFile(seller.id, 500 * 2 ** 20 - 2 * statSync(first).size);
  await upload(seller);

  for (const route of ["/photos", "/listings/{id}/photos", "/me/avatar"]) {
    expect((await seller.api.POST(route, { ...at(listing.id), ...photo })).error).toMatchObject({
      code: "PHOTO_LIMIT_REACHED",
      message: expect.stringContaining("500 MB"),
    });
  }
  expect(readdirSync(dirname(first))).toHaveLength(3);
  await upload(await shelf.signUp());

  const body = { removePhotos: listing.photoUrls };
  await ok(seller.api.PATCH("/listings/{id}", { ...at(listing.id), body }));
  await upload(seller);
});

test("deleting a listed item deletes its photos, and no others", async () => {
  const seller = await shelf.signUp();
  const [gone, kept] = [await listWithPhoto(seller), await listWithPhoto(seller)];
  await ok(seller.api.DELETE("/items/{id}", at(gone.itemId)));
  expect([gone, kept].map(({ photoUrls }) => existsSync(fileAt(photoUrls[0])))).toEqual([
    false,
    true,
  ]);
  expect((await ok(seller.api.GET("/listings/{id}", at(gone.id)))).photoUrls).toEqual([]);
});

test("the sweep deletes only old files that nothing refers to, of accounts that it knows", async () => {
  const seller = await shelf.signUp();
  const used = [
    ...(await listWithPhoto(seller)).photoUrls,
    await upload(seller),
    (await ok(seller.api.POST("/me/avatar", photo))).avatarUrl,
  ].map(fileAt);
  const [unused, ofUnknownAccount] = [putFile(seller.id), putFile(randomUUID())];

  await sweepPhotos(shelf.deps);
  expect(existsSync(unused)).toBe(true);
  shelf.clock.advance(180 * MINUTE);
  await sweepPhotos(shelf.deps);
  expect([...used, unused, ofUnknownAccount].filter((file) => !existsSync(file))).toEqual([unused]);
});
