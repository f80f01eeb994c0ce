import fs from "node:fs";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { promisify } from "node:util";

/** Returns once a file, or the list of names in a folder, would survive a power cut. */
export function syncPath(path: string): void {
  const descriptor = fs.openSync(path, "r");
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

/** Like `syncPath` for each, without holding the event loop. */
export async function syncPaths(paths: string[]): Promise<void> {
  for (const path of paths) {
    // A file removed meanwhile needs no syncing.
    if (!fs.existsSync(path)) continue;
    const descriptor = fs.openSync(path, "r");
    await promisify(fs.fsync)(descriptor).finally(() => fs.closeSync(descriptor));
  }
}

export async function syncTree(folder: string): Promise<void> {
  const entries = await readdir(folder, { recursive: true });
  await syncPaths([...entries.map((entry) => join(folder, entry)), folder]);
}
