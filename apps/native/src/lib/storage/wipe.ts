import { deleteDatabase } from "./database";
import { ACCOUNT_STORES, accountStore, deviceMarks } from "./stores";

/** Marks an account until its wipe has ended, so that the next launch can finish an interrupted one. */
const wiping = deviceMarks("wiping.v1:");

export async function wipeAccountStores(accountId: string): Promise<void> {
  for (const name of ACCOUNT_STORES) accountStore(accountId, name).clearAll();
  wiping.set(accountId);
  await deleteDatabase(accountId);
  endWipe(accountId);
}

/** Also at sign-in, so that no later launch wipes what the account has stored since. */
export function endWipe(accountId: string): void {
  wiping.remove(accountId);
}

export async function finishInterruptedWipes(): Promise<void> {
  await Promise.allSettled(wiping.all().map(([accountId]) => wipeAccountStores(accountId)));
}
