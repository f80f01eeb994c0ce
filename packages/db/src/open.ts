import { access, constants, mkdir } from "node:fs/promises";

import type { Database } from "./database";
import { failureCode, isDatabaseUnreachable, isDiskFull } from "./failures";

async function prepareFolder(dataPath: string): Promise<void> {
  try {
    await mkdir(dataPath, { recursive: true, mode: 0o700 });
    await access(dataPath, constants.W_OK);
  } catch (error) {
    if (isDiskFull(error)) throw error;
    // oxlint-disable-next-line preserve-caught-error -- the operator gets one plain line
    throw new Error(
      `DATA_PATH must be a folder that Shelf can write to, and ${dataPath} is not (${failureCode(error)}).`,
    );
  }
}

/** Loads only the engine that it uses, since each costs memory. */
export async function openDatabase(where: {
  databaseUrl?: string;
  dataPath: string;
}): Promise<Database> {
  await prepareFolder(where.dataPath);
  if (where.databaseUrl)
    return (await import("./engines/postgres")).openPostgres(where.databaseUrl);
  const { openEmbedded } = await import("./engines/embedded");
  return openEmbedded(where.dataPath).catch((error: unknown) => {
    if (!isDatabaseUnreachable(error)) throw error;
    throw new Error(
      `The database in ${where.dataPath} does not open, and may be damaged. Move its database folder away, then restore a backup.`,
    );
  });
}
