// Each collector's photos share a folder, so that deleting the account leaves none behind.
import { readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";

import { failureCode } from "@shelf/db/failures";

import type { Infrastructure } from "../infrastructure";

const PHOTO_URL = /^\/api\/media\/([\da-f-]{36}\/[\da-f_-]+\.webp)$/;

export function photoUrl(ownerId: string, name: string): string {
  return `/api/media/${ownerId}/${name}`;
}

/** Nothing for a path that no photo can have. */
export function photoFileAt(deps: Infrastructure, url: string): string | undefined {
  const place = PHOTO_URL.exec(url)?.[1];
  return place && join(deps.settings.mediaPath, place);
}

function ignoreMissing(error: unknown): undefined {
  if (failureCode(error) !== "ENOENT") throw error;
}

export async function namesIn(folder: string): Promise<string[]> {
  return (await readdir(folder).catch(ignoreMissing)) ?? [];
}

export async function photosOnDisk(
  deps: Infrastructure,
  ownerId: string,
): Promise<{ url: string; size: number; ctimeMs: number }[]> {
  const folder = join(deps.settings.mediaPath, ownerId);
  const photos = [];
  for (const name of await namesIn(folder)) {
    const file = await stat(join(folder, name)).catch(ignoreMissing);
    if (file) photos.push({ url: photoUrl(ownerId, name), size: file.size, ctimeMs: file.ctimeMs });
  }
  return photos;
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
