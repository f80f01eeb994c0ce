import fs from "node:fs";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { setImmediate } from "node:timers/promises";

/** Returns once a file, or the list of names in a folder, would survive a power cut. */
export function syncPath(path: string): void {
  const descriptor = fs.openSync(path, "r");
  try {
    fs.fsyncSync(descriptor);
  } finally {
    fs.closeSync(descriptor);
  }
}

export async function syncTree(folder: string): Promise<void> {
  for (const entry of await readdir(folder, { recursive: true })) {
    // A file removed meanwhile needs no syncing.
    if (fs.existsSync(join(folder, entry))) syncPath(join(folder, entry));
    await setImmediate();
  }
  syncPath(folder);
}
