// Each collector's photos share a folder, so that deleting the account leaves none behind.
import { randomUUID } from "node:crypto";
import { mkdir, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";

import { syncPath } from "@shelf/db/disk";
import { failureCode } from "@shelf/db/failures";

import type { Infrastructure } from "../infrastructure";
import { Refusal } from "../refusal";

const URL_ROOT = "/api/media/";
const PHOTO_URL = /^\/api\/media\/([\da-f-]{36}\/[\da-f_-]+\.webp)$/;

/** Nothing for a path that no photo can have. */
export function photoFileAt(deps: Infrastructure, url: string): string | undefined {
  const place = PHOTO_URL.exec(url)?.[1];
  return place && join(deps.settings.mediaPath, place);
}

export async function discardPhotos(deps: Infrastructure, urls: (string | null)[]): Promise<void> {
  for (const url of urls) {
    const file = url && photoFileAt(deps, url);
    if (file) await rm(file, { force: true });
  }
}

export async function discardAllPhotos(deps: Infrastructure, ownerId: string): Promise<void> {
  const folder = join(deps.settings.mediaPath, ownerId);
  await rm(folder, { recursive: true, force: true }).catch((error: unknown) => {
    // An upload has just put a file there. It will find the account gone, and take the file back.
    if (failureCode(error) !== "ENOTEMPTY") throw error;
  });
}

/**
 * Puts a photo on disk, durably and under a name that is never used again, before `record` stores its
 * URL. `record` gives the URLs that are no longer wanted. If it fails, the new photo is not kept.
 */
export async function savePhoto(
  deps: Infrastructure,
  { ownerId, bytes, tag }: { ownerId: string; bytes: Buffer; tag?: string },
  record: (url: string) => Promise<(string | null)[]>,
): Promise<void> {
  const { mediaPath } = deps.settings;
  const place = `${ownerId}/${tag ? `${tag}_` : ""}${randomUUID()}.webp`;
  const file = join(mediaPath, place);
  let unwanted: (string | null)[] = [URL_ROOT + place];
  try {
    await mkdir(dirname(file), { recursive: true });
    await writeFile(file, bytes);
    [file, dirname(file), mediaPath, dirname(mediaPath)].forEach(syncPath);
    unwanted = await record(URL_ROOT + place);
  } catch (error) {
    // The folder goes only with its account.
    throw failureCode(error) === "ENOENT" ? new Refusal("SIGNED_OUT") : error;
  } finally {
    await discardPhotos(deps, unwanted);
  }
}
