import type { ChangePage } from "@shelf/api/schemas/sync";

import { changesTo } from "../drafts";
import type { SyncDependencies } from "./dependencies";
import type { LocalStore } from "./local-store";
import { lostInRestore } from "./lost-in-restore";
import { type Operation, waitsForPro } from "./operation";
import { continues, ServerCopy } from "./server-copy";
import { type Answer, fetchPage, type SyncProblem } from "./sync-client";

function take(local: LocalStore, page: ChangePage): void {
  const { copy } = local;
  if (!continues(page, copy.version)) return;
  copy.apply(page);
  local.pages.keep(page, copy.items.size + copy.wishes.size);
}

/** The old copy stands until the new one is whole and what it lacks is safe in the outbox. */
function adoptRestored(local: LocalStore, deps: SyncDependencies, pages: ChangePage[]): boolean {
  const after = new ServerCopy();
  for (const page of pages) after.apply(page);
  const lost = lostInRestore({
    before: local.copy,
    after,
    removed: new Set(pages.flatMap((page) => page.removed)),
    waiting: local.outbox.read(),
    newId: deps.newId,
  });
  if (!local.outbox.add(lost)) return false;

  // What was delivered may have gone to the server before its restore, so it goes again.
  local.delivered.clear();
  local.copy = after;
  local.pages.clear();
  for (const page of pages) local.pages.keep(page, after.items.size + after.wishes.size);
  return true;
}

/** Whether the server has come to hold what was parked, say because another device sent it. */
function isMoot({ parked, action, list, row, changes }: Operation, copy: ServerCopy): boolean {
  const held = parked && copy[list].get(row.id);
  if (!held || action === "remove") return false;
  return action === "add" || Object.keys(changesTo(held, changes ?? {})).length === 0;
}

/** Clears the outbox of what a finished pull has shown to be done or pointless. */
function settle(local: LocalStore, pages: ChangePage[]): void {
  const { outbox, copy, delivered } = local;
  const operations = outbox.read();
  const deleted = new Set(pages.flatMap((page) => page.removed));
  for (const { id, action, row } of operations) {
    if (action === "remove" && delivered.has(id)) deleted.add(row.id);
  }
  const isDone = (operation: Operation): boolean =>
    delivered.has(operation.id) || deleted.has(operation.row.id) || isMoot(operation, copy);
  outbox.drop(operations.filter(isDone));
  delivered.clear();

  // The server's word on the plan, not the cached one, so that a retry is never refused in a loop.
  if (pages.at(-1)?.plan !== "pro") return;
  for (const add of operations.filter(waitsForPro)) outbox.amend({ ...add, parked: undefined });
}

/** Fetches every change since the copy's version. Gives what stopped it, if anything did. */
export async function pull(
  local: LocalStore,
  deps: SyncDependencies,
  stopped: () => boolean,
): Promise<SyncProblem | null> {
  let cursor = { epoch: local.copy.epoch, after: Math.max(local.copy.version, 0) };
  let next: Promise<Answer<ChangePage>> | undefined = fetchPage(deps, cursor);
  let pages: ChangePage[] = [];
  let restored = false;

  while (next) {
    const answer: Answer<ChangePage> = await next;
    if (stopped()) return null;
    if (!("data" in answer)) return "problem" in answer ? answer.problem : "failing";
    const page: ChangePage = answer.data;
    if (page.epoch !== (local.copy.epoch ?? page.epoch) || page.after < cursor.after)
      restored = true;
    pages = page.after === 0 ? [page] : [...pages, page];

    // Asked for now, so that the server works on the next page while this one is stored.
    cursor = { epoch: page.epoch, after: page.upTo };
    next = page.more ? fetchPage(deps, cursor) : undefined;
    if (restored) continue;
    take(local, page);
    if (page.after === 0 && page.more) local.reread();
  }

  if (restored && !adoptRestored(local, deps, pages)) return "failing";
  settle(local, pages);
  local.reread();
  return null;
}
