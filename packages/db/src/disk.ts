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

/** Like `syncPath` for all that a folder holds, without holding the event loop. */
export async function syncTree(folder: string): Promise<void> {
  for (const entry of [...(await readdir(folder, { recursive: true })), "."]) {
    const path = join(folder, entry);
    // A file removed meanwhile needs no syncing.
    if (!fs.existsSync(path)) continue;
    const descriptor = fs.openSync(path, "r");
    await promisify(fs.fsync)(descriptor).finally(() => fs.closeSync(descriptor));
  }
}
