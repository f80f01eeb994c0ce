import { readInstallation } from "@shelf/db/queries/installation";

import type { Ground } from "./context";

/** Fails as any request would when the database is away. */
export async function checkDatabase(core: Ground): Promise<void> {
  await readInstallation(core.db);
}
