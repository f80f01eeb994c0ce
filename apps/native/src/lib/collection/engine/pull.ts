import type { ChangePage } from "@shelf/api/schemas/sync";
import { isRowOf } from "@shelf/rules/imports";
import type { Plan } from "@shelf/rules/plan";

import type { LocalStore } from "./local-store";
import { type Operation, unparked, waitsForPro } from "./operation";
import { isOnServer, lostInRestore, park } from "./parking";
import { type Page, ServerCopy } from "./server-copy";
import { View } from "./view";

/** Also measures the device's clock against the server's. */
async function fetchPage(local: LocalStore, { cursor }: ServerCopy): Promise<[Page, Plan]> {
  const { deps, outbox } = local;
  const askedAt = deps.now();
  const { data } = await deps.api.GET("/sync", { params: { query: cursor } });
  const answeredAt = deps.now();
  if (local.closed) throw new Error("The collection is closed");

  const { now, newest, plan, ...page } = data as ChangePage;
  const serverTime = Date.parse(now);
  await local.update(() => outbox.clockCorrection(serverTime - answeredAt, serverTime - askedAt));
  return [{ ...page, removedAfter: Math.min(cursor.removedAfter, newest) }, plan];
}

/**
 * What a restored server lacks is parked and not sent, because the operator may have restored
 * precisely to undo it. The old copy stands until that is stored.
 */
async function replaceCopy(
  local: LocalStore,
  copy: ServerCopy,
  removed: Set<string>,
): Promise<boolean> {
  const { outbox } = local;
  const stored = await local.update(() => {
    const lost = lostInRestore(new View(local.copy, outbox), new View(copy, outbox), removed);
    const offers = outbox.stamped(lost);
    const reasons = new Map(offers.map(({ id }) => [id, { code: "LOST_IN_RESTORE" } as const]));
    return park([...offers, ...outbox.all()], reasons);
  });
  if (stored) local.copy = copy;
  return stored;
}

/** Fetches every change since the copy's version, and clears the outbox of what is done. False when storage is full. */
export async function pull(local: LocalStore): Promise<boolean> {
  const { deps, outbox } = local;
  const delivered = new Set(outbox.delivered);
  const removed = new Set<string>();
  let { copy } = local;
  let page: Page;
  let plan: Plan;
  do {
    // The server works on the next page while the last is stored.
    [[page, plan]] = await Promise.all([fetchPage(local, copy), local.copy.save()]);
    if (page.after === 0 && copy.cursor.after > 0) {
      // The server has been restored, so what was delivered to it goes again.
      copy = new ServerCopy(deps.rowStore, true);
      for (const ids of [outbox.delivered, delivered, removed]) ids.clear();
    }
    copy.add(page);
    for (const id of page.removed) removed.add(id);
    if (page.after === 0 && page.more) local.refresh();
  } while (page.more);

  if (plan !== deps.planUsage().plan) deps.onPlanChanged();
  if (copy !== local.copy && !(await replaceCopy(local, copy, removed))) return false;
  if (local.view.cursor !== copy.cursor) local.refresh();
  if (!(await copy.save())) return false;

  const isOfUndoneImport = ({ action, row }: Operation): boolean =>
    action === "add" &&
    "importId" in row &&
    !!row.importId &&
    removed.has(row.importId) &&
    isRowOf(row.importId, row.id);
  const isDone = (operation: Operation): boolean => {
    const { id, parked, action, row, changes } = operation;
    if (!parked) return delivered.has(id);
    if (isOfUndoneImport(operation)) return true;
    return isOnServer(operation, copy) || (action === "add" && !changes && removed.has(row.id));
  };
  return local.update(() => {
    // The server's word on the plan, not the cached one, so that a retry is never refused in a loop.
    const isUnlocked = (each: Operation): boolean =>
      plan === "pro" && waitsForPro(each) && !isOfUndoneImport(each);
    const drop = outbox.all().filter((each) => isDone(each) || isUnlocked(each));
    return { drop, put: outbox.stamped(drop.filter(isUnlocked).flatMap(unparked)) };
  });
}
