import { readInstallation } from "@shelf/db/queries/installation";

import type { Infrastructure } from "./infrastructure";

/** Fails as any request would when the database is unreachable. */
export async function checkDatabase(deps: Infrastructure): Promise<void> {
  await readInstallation(deps.db);
}
