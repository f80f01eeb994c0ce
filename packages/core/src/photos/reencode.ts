import type { ResizeOptions } from "sharp";

import { FairQueue } from "@shelf/rules/fair-queue";
import { MAX_PHOTO_BYTES, MAX_PHOTO_PIXELS } from "@shelf/rules/limits";

import { Refusal } from "../refusal";

const FRAMES = {
  listing: { width: 1600, height: 1600, fit: "inside", withoutEnlargement: true },
  avatar: { width: 320, height: 320, fit: "cover" },
} satisfies Record<string, ResizeOptions>;
export type Frame = keyof typeof FRAMES;

const DECODERS = ["Jpeg", "Png", "Webp"].map((kind) => `VipsForeignLoad${kind}Buffer`);
const MAX_WAITING_PER_ACCOUNT = 24;

/** One photo at a time, since the largest can take some hundreds of megabytes to decode. */
const queue = new FairQueue(1);

/** sharp costs memory and start-up time, so it is loaded for the first upload. */
async function loadSharp(): Promise<typeof import("sharp").default> {
  const { default: sharp } = await import("sharp");
  sharp.cache(false);
  sharp.block({ operation: ["VipsForeignLoad"] });
  sharp.unblock({ operation: DECODERS });
  return sharp;
}

function refuseUnreadable(): never {
  throw new Refusal("NOT_A_PHOTO");
}

/** Gives an upright WebP with no metadata, and so no location. */
export async function reencode(ownerId: string, upload: Blob, frame: Frame): Promise<Buffer> {
  if (upload.size > MAX_PHOTO_BYTES) throw new Refusal("PHOTO_TOO_LARGE");
  if (upload.size === 0) refuseUnreadable();
  if (queue.sizeOf(ownerId) >= MAX_WAITING_PER_ACCOUNT) throw new Refusal("RATE_LIMITED");

  return queue.add(ownerId, async () => {
    const sharp = await loadSharp();
    // Cameras write small faults that every viewer overlooks. Only errors refuse a photo.
    const photo = sharp(await upload.bytes(), { limitInputPixels: false, failOn: "error" });
    const { width, height } = await photo.metadata().catch(refuseUnreadable);
    if (width * height > MAX_PHOTO_PIXELS) throw new Refusal("PHOTO_TOO_MANY_PIXELS");
    return photo
      .autoOrient()
      .resize(FRAMES[frame])
      .webp({ effort: 2 })
      .toBuffer()
      .catch(refuseUnreadable);
  });
}
