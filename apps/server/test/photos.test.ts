import { randomUUID } from "node:crypto";
import { join } from "node:path";

import sharp from "sharp";
import { afterAll, beforeAll, beforeEach, expect, test } from "vitest";

import { filesIn } from "@shelf/core/backups/folder";
import { MAX_PHOTO_BYTES } from "@shelf/rules/limits";
import { ok } from "@shelf/test/client";
import { asUpload, listItem, plainPhoto } from "@shelf/test/market";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

let shelf: TestShelf;
let seller;
let listing;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());
beforeEach(async () => {
  seller = await shelf.signUp();
  listing = await listItem(seller.api);
});

const at = (path = {}) => ({ params: { path: { id: listing.id, ...path } } });
const upload = (bytes, uploadId?, { api } = seller) =>
  api.POST("/listings/{id}/photos", { ...at(), ...asUpload(bytes, uploadId) });
const setAvatar = (bytes) => seller.api.POST("/me/avatar", asUpload(bytes));
const onDisk = () => filesIn(join(shelf.deps.settings.mediaPath, seller.id));
const download = async (url) => Buffer.from(await (await fetch(shelf.url + url)).arrayBuffer());
const blank = (width, height, background = "red") =>
  sharp({ create: { width, height, channels: 3, background } });

test("a photo comes back upright and smaller, without its EXIF", async () => {
  // Stored on its side, with the blue half on the left: upright, blue is on top.
  const sideways = await blank(4000, 2000)
    .composite([{ input: await blank(2000, 2000, "blue").png().toBuffer(), gravity: "west" }])
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: "Dallas at home" }, IFD3: { GPSLatitude: "51/1 30/1 0/1" } })
    .jpeg()
    .toBuffer();
  expect(sideways.includes("Dallas at home")).toBe(true);

  const served = await download((await ok(upload(sideways))).photoUrls[0]);
  const { width, height, exif, xmp, orientation } = await sharp(served).metadata();
  expect({ width, height, exif, xmp, orientation }).toEqual({ width: 800, height: 1600 });
  const [red, , blue] = await sharp(served)
    .extract({ left: 790, top: 5, width: 1, height: 1 })
    .raw()
    .toBuffer();
  expect(blue).toBeGreaterThan(red + 200);
});

test.each(["png", "webp"] as const)("a %s is taken too", async (kind) => {
  const { photoUrls } = await ok(upload(await blank(30, 20).toFormat(kind).toBuffer()));
  const { headers } = await fetch(shelf.url + photoUrls[0]);
  expect(headers.get("content-type")).toBe("image/webp");
  expect(headers.get("x-content-type-options")).toBe("nosniff");
});

test.each([
  ["text", "NOT_A_PHOTO", async () => Buffer.from("Dear buyer")],
  ["an empty file", "NOT_A_PHOTO", async () => Buffer.alloc(0)],
  [
    "an SVG",
    "NOT_A_PHOTO",
    async () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ["a GIF", "NOT_A_PHOTO", () => blank(9, 9).gif().toBuffer()],
  ["half a JPEG", "NOT_A_PHOTO", async () => (await plainPhoto(1200, 1200)).subarray(0, 3000)],
  ["one byte too many", "PHOTO_TOO_LARGE", async () => Buffer.alloc(MAX_PHOTO_BYTES + 1)],
  [
    "65 megapixels",
    "PHOTO_TOO_MANY_PIXELS",
    () => blank(13_000, 5000).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
])("%s is refused as %s, and nothing is kept", async (_what, code, make) => {
  const bytes = await make();
  expect((await upload(bytes)).error?.code).toBe(code);
  expect((await setAvatar(bytes)).error?.code).toBe(code);
  expect(await onDisk()).toEqual([]);
});

test("six photos fit, however many arrive at once, and a repeat adds none", async () => {
  const [photo, uploadId] = [await plainPhoto(), randomUUID()];
  await Promise.all([ok(upload(photo, uploadId)), ok(upload(photo, uploadId))]);
  expect(await onDisk()).toHaveLength(1);

  const answers = await Promise.all(Array.from({ length: 8 }, () => upload(photo)));
  expect(answers.filter(({ error }) => error?.code === "TOO_MANY_PHOTOS")).toHaveLength(3);
  expect((await ok(upload(photo, uploadId))).photoUrls).toHaveLength(6);
  expect(await onDisk()).toHaveLength(6);
});

test("only the seller adds or removes a photo, and a removed one leaves the disk", async () => {
  const [photo, stranger] = [await plainPhoto(), await shelf.signUp()];
  await ok(upload(photo));
  const [first, second] = (await ok(upload(photo))).photoUrls;
  const remove = ({ api }) =>
    api.DELETE("/listings/{id}/photos/{name}", at({ name: first.split("/").at(-1) }));

  expect((await upload(photo, undefined, stranger)).error?.code).toBe("FORBIDDEN");
  expect((await remove(stranger)).error?.code).toBe("FORBIDDEN");
  expect((await ok(remove(seller))).photoUrls).toEqual([second]);
  expect((await fetch(shelf.url + first)).status).toBe(404);
  expect(await onDisk()).toHaveLength(1);

  await ok(seller.api.PATCH("/listings/{id}", { ...at(), body: { status: "closed" } }));
  expect((await upload(photo)).error?.code).toBe("LISTING_ENDED");
});

test("an avatar is square, and replacing or removing it erases the old one", async () => {
  const photo = await plainPhoto(900, 500);
  const first = await ok(setAvatar(photo));
  const { avatarUrl } = await ok(setAvatar(photo));
  expect(avatarUrl).not.toBe(first.avatarUrl);
  expect(await sharp(await download(avatarUrl)).metadata()).toMatchObject({
    width: 320,
    height: 320,
  });
  expect(await onDisk()).toHaveLength(1);

  expect((await ok(seller.api.DELETE("/me/avatar"))).avatarUrl).toBeNull();
  expect(await onDisk()).toEqual([]);
});

test("nothing but photos is served from the media folder", async () => {
  await Bun.write(join(shelf.deps.settings.mediaPath, "../outside.webp"), "private");
  await ok(upload(await plainPhoto()));
  for (const path of [
    "..%2Foutside.webp",
    `${seller.id}/..%2F..%2Foutside.webp`,
    `${seller.id}/`,
  ]) {
    expect((await fetch(`${shelf.url}/api/media/${path}`)).status).toBe(404);
  }
});
