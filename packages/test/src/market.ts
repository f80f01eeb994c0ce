// Plain HTTP, so it serves Bun's tests and Node's Playwright alike.
import sharp from "sharp";

import type { Listing, NewListing } from "@shelf/api/schemas/listings";

import { type Api, ok } from "./client";
import { type Sample, variedSample } from "./samples";

/** Adds an item and lists it, by default for sale at 10.00. */
export async function listItem(
  api: Api,
  terms: Partial<NewListing> = {},
  item: Partial<Sample> = {},
): Promise<Listing> {
  const { id: itemId } = await ok(api.POST("/items", { body: variedSample(0, item) }));
  return ok(api.POST("/listings", { body: { itemId, type: "sale", price: "10.00", ...terms } }));
}

/** A JPEG of one colour. */
export function plainPhoto(width = 80, height = 60): Promise<Buffer> {
  return sharp({ create: { width, height, channels: 3, background: "teal" } })
    .jpeg()
    .toBuffer();
}

/** The options that make a typed call send `bytes` as the multipart field `photo`. */
export function asUpload(
  bytes: Uint8Array,
  uploadId?: string,
): { body: { photo: Blob }; bodySerializer: () => FormData } {
  const photo = new Blob([new Uint8Array(bytes)], { type: "image/jpeg" });
  const form = new FormData();
  form.set("photo", photo, "photo.jpg");
  if (uploadId) form.set("uploadId", uploadId);
  return { body: { photo }, bodySerializer: () => form };
}
