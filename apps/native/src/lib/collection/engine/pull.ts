import type { ChangePage } from "@shelf/api/schemas/sync";

import { changesTo } from "../drafts";
import { type Answer, fetchPage, type Trouble } from "./courier";
import type { Ledger } from "./ledger";
import { type Operation, waitsForPro } from "./operation";
import type { Ports } from "./ports";
import { lostInRestore } from "./rescue";
import { continues, ServerCopy } from "./server-copy";

function take(ledger: Ledger, page: ChangePage): void {
  const { copy } = ledger;
  if (!continues(page, copy.version)) return;
  copy.apply(page);
  ledger.pages.keep(page, copy.items.size + copy.wishes.size);
}

/** The old copy stands until the new one is whole and what it lacks is safe in the outbox. */
function adoptRestored(ledger: Ledger, ports: Ports, pages: ChangePage[]): boolean {
  const after = new ServerCopy();
  for (const page of pages) after.apply(page);
  const lost = lostInRestore({
    before: ledger.copy,
    after,
    removed: new Set(pages.flatMap((page) => page.removed)),
    waiting: ledger.outbox.read(),
    newId: ports.newId,
  });
  if (!ledger.outbox.add(lost)) return false;

  // What was delivered may have gone to the server before its restore, so it goes again.
  ledger.delivered.clear();
  ledger.copy = after;
  ledger.pages.clear();
  for (const page of pages) ledger.pages.keep(page, after.items.size + after.wishes.size);
  return true;
}

/** Whether the server has come to hold what was parked, say because another device sent it. */
function isMoot({ parked, action, list, row, changes }: Operation, copy: ServerCopy): boolean {
  const held = parked && copy[list].get(row.id);
  if (!held || action === "remove") return false;
  return action === "add" || Object.keys(changesTo(held, changes ?? {})).length === 0;
}

/** Clears the outbox of what a finished pull has shown to be done or pointless. */
function settle(ledger: Ledger, pages: ChangePage[]): void {
  const { outbox, copy, delivered } = ledger;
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
  ledger: Ledger,
  ports: Ports,
  stopped: () => boolean,
): Promise<Trouble | null> {
  let cursor = { epoch: ledger.copy.epoch, after: Math.max(ledger.copy.version, 0) };
  let next: Promise<Answer<ChangePage>> | undefined = fetchPage(ports, cursor);
  let pages: ChangePage[] = [];
  let restored = false;

  while (next) {
    const answer: Answer<ChangePage> = await next;
    if (stopped()) return null;
    if (!("data" in answer)) return "trouble" in answer ? answer.trouble : "failing";
    const page: ChangePage = answer.data;
    if (page.epoch !== (ledger.copy.epoch ?? page.epoch) || page.after < cursor.after)
      restored = true;
    pages = page.after === 0 ? [page] : [...pages, page];

    // Asked for now, so that the server works on the next page while this one is stored.
    cursor = { epoch: page.epoch, after: page.upTo };
    next = page.more ? fetchPage(ports, cursor) : undefined;
    if (restored) continue;
    take(ledger, page);
    if (page.after === 0 && page.more) ledger.reread();
  }

  if (restored && !adoptRestored(ledger, ports, pages)) return "failing";
  settle(ledger, pages);
  ledger.reread();
  return null;
}
