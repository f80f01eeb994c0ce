import { randomInt, randomUUID } from "node:crypto";

import sharp from "sharp";

import { sampleBarcode } from "@shelf/test/barcodes";
import { ok } from "@shelf/test/client";
import { finishedImport, uploadImport } from "@shelf/test/imports";
import { setPro } from "@shelf/test/seed";

import { PRIVATE_ITEM_TEXTS, PRIVATE_VALUES } from "./private-fields";

export const ALIEN = 348;

const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: "teal" } })
  .png()
  .toBuffer();
export const photo = () => new File([picture], "case.png", { type: "image/png" });

/** Sends `{ path, query, body, form, raw }` to a route written as "METHOD /path/{parameter}". */
export async function send(shelf, token, route, { path = {}, query = {}, body, form, raw } = {}) {
  const [method, template] = route.split(" ");
  const address = template.replace(/\{(\w+)\}/g, (_, name) =>
    encodeURIComponent(String(path[name]).toWellFormed()),
  );
  const fields = new FormData();
  for (const [name, value] of Object.entries(form ?? {})) fields.set(name, value);

  const response = await fetch(`${shelf.url}/api${address}?${new URLSearchParams(query)}`, {
    method,
    headers: {
      "x-forwarded-for": `127.1.${randomInt(256)}.${randomInt(256)}`,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(!form && method !== "GET" && { "content-type": "application/json" }),
    },
    body: raw ?? (form ? fields : JSON.stringify(body)),
  });
  return { status: response.status, text: await response.text() };
}

let fixtures = 0;

/** A public Pro owner with one of everything, a private buyer in a chat with them, and a stranger. */
export async function buildFixture(shelf) {
  const owner = await shelf.signUp({ isPublic: true, displayName: "Olive Owner" });
  const buyer = await shelf.signUp({ displayName: "Bo Buyer" });
  const stranger = await shelf.signUp({ displayName: "Stan Stranger" });
  await setPro(shelf, owner.id, null);
  for (const { api } of [stranger, buyer])
    await ok(api.PUT("/follows/{userId}", { params: { path: { userId: owner.id } } }));

  const barcode = sampleBarcode((fixtures += 1));
  const owned = { tmdbId: ALIEN, format: "DVD", ...PRIVATE_VALUES };
  const item = await ok(owner.api.POST("/items", { body: owned }));
  const spare = await ok(owner.api.POST("/items", { body: { ...owned, barcode, importId: null } }));
  const wish = await ok(
    owner.api.POST("/wishes", { body: { tmdbId: ALIEN, note: "A private wish" } }),
  );
  const listing = await ok(
    owner.api.POST("/listings", { body: { itemId: item.id, type: "sale", price: "5.00" } }),
  );
  const upload = await send(shelf, owner.token, "POST /listings/{id}/photos", {
    path: listing,
    form: { photo: photo() },
  });
  const hidden = await ok(
    buyer.api.POST("/items", { body: { title: "A private shelf", format: "VHS" } }),
  );
  const chat = await ok(buyer.api.POST("/conversations", { body: { listingId: listing.id } }));
  const message = await ok(
    buyer.api.POST("/conversations/{id}/messages", {
      params: { path: { id: chat.id } },
      body: { body: "A private chat" },
    }),
  );
  const imported = await finishedImport(owner.api, await uploadImport(owner.api, wish.note));

  return {
    owner,
    buyer,
    stranger,
    barcode,
    release: { id: spare.releaseId },
    item,
    spare,
    wish,
    listing,
    chat,
    imported,
    message,
    photoName: JSON.parse(upload.text).photoUrls[0].split("/").at(-1),
    newEmail: `${randomUUID()}@example.org`,
    secrets: [
      ...PRIVATE_ITEM_TEXTS,
      wish.note,
      hidden.title,
      message.body,
      owner.email,
      buyer.email,
    ],
  };
}
