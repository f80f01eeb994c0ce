// A suspended account keeps its shelf, but cannot list, send messages or claim barcodes.
import type { Db } from "@shelf/db/database";
import { isSuspended } from "@shelf/db/queries/accounts";

import { Refusal } from "./refusal";

export async function refuseSuspended(db: Db, accountId: string): Promise<void> {
  if (await isSuspended(db, accountId)) throw new Refusal("ACCOUNT_SUSPENDED");
}
