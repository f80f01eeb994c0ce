import { randomUUID } from "node:crypto";
import { mkdir, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import { syncPaths } from "@shelf/db/disk";
import { failureCode } from "@shelf/db/failures";
import { ACCOUNT_PHOTOS } from "@shelf/rules/limits";

import type { Infrastructure } from "../infrastructure";
import { Refusal } from "../refusal";
import { discardPhotos, photosOnDisk, photoUrl } from "./files";
import { type Frame, reencode } from "./reencode";

interface NewPhoto {
  ownerId: string;
  photo: Blob;
  frame: Frame;
  /** Goes into the file's name. */
  tag?: string;
}

async function refuseOverLimit(deps: Infrastructure, ownerId: string): Promise<void> {
  const photos = await photosOnDisk(deps, ownerId);
  const bytes = photos.reduce((sum, { size }) => sum + size, 0);
  if (bytes > ACCOUNT_PHOTOS.bytes || photos.length > ACCOUNT_PHOTOS.count)
    throw new Refusal("PHOTO_LIMIT_REACHED");
}

/**
 * Puts a photo on disk, durably and under a name that is never used again, before `record` stores its
 * URL. `record` gives the URLs that are no longer wanted. If it fails, the new photo is not kept.
 */
export async function savePhoto(
  deps: Infrastructure,
  { ownerId, photo, frame, tag }: NewPhoto,
  record: (url: string) => Promise<(string | null)[]>,
): Promise<void> {
  const bytes = await reencode(ownerId, photo, frame);
  const { mediaPath } = deps.settings;
  const name = `${tag ? `${tag}_` : ""}${randomUUID()}.webp`;
  const file = join(mediaPath, ownerId, name);
  const url = photoUrl(ownerId, name);
  let unwanted: (string | null)[] = [url];
  try {
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, bytes);
    // With the new file in place, so that uploads made at once count each other.
    await refuseOverLimit(deps, ownerId);
    await syncPaths([file, dirname(file), mediaPath, dirname(mediaPath)]);
    unwanted = await record(url);
  } catch (error) {
    // The folder goes only with its account.
    throw failureCode(error) === "ENOENT" ? new Refusal("SIGNED_OUT") : error;
  } finally {
    await discardPhotos(deps, unwanted);
  }
}
