import { deleteDatabase } from "./database";
import { ACCOUNT_STORES, accountStore, deviceStore, readValues, tryWriteValues } from "./stores";

/** Marks an account until its wipe has ended, so that the next launch can finish an interrupted one. */
const WIPING = "wiping.v1:";

export async function wipeAccountStores(accountId: string): Promise<void> {
  for (const name of ACCOUNT_STORES) accountStore(accountId, name).clearAll();
  tryWriteValues(deviceStore, new Map([[WIPING + accountId, true]]));
  await deleteDatabase(accountId);
  endWipe(accountId);
}

/** Also at sign-in, so that no later launch wipes what the account has stored since. */
export function endWipe(accountId: string): void {
  deviceStore.remove(WIPING + accountId);
}

export async function finishInterruptedWipes(): Promise<void> {
  const marks = [...readValues(deviceStore, WIPING).keys()];
  await Promise.allSettled(marks.map((mark) => wipeAccountStores(mark.slice(WIPING.length))));
}
