import { LIST_NAMES } from "@shelf/rules/fields";

import type { SyncDependencies } from "./dependencies";
import type { Write } from "./operation";
import { Outbox } from "./outbox";
import { ServerCopy } from "./server-copy";
import { View } from "./view";

/** A parked add for each row in an account's stores, as its owner last left it, saved or not. */
export async function offersFrom(deps: SyncDependencies): Promise<Write[]> {
  const [copy, outbox] = [new ServerCopy(deps.rowStore), new Outbox(deps)];
  await Promise.all([copy.load(), outbox.load()]);
  const view = new View(copy, outbox);
  const shown = LIST_NAMES.flatMap((list) =>
    [...view[list].values()].map((row) => ({ list, row })),
  );
  const rows = [...shown.filter(({ row }) => !view.unsaved.has(row.id)), ...view.unsaved.values()];
  return rows.map(({ list, row }) => ({
    list,
    row,
    action: "add",
    parked: { code: "LOST_IN_RESTORE" },
  }));
}
