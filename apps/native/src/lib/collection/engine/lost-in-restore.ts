import { changesTo } from "../drafts";
import { offerToAddAgain, type Operation } from "./operation";
import type { ServerCopy } from "./server-copy";

interface Restore {
  before: ServerCopy;
  after: ServerCopy;
  /** Ids that the restored server knows to be deleted. */
  removed: ReadonlySet<string>;
  waiting: readonly Operation[];
  newId(): string;
}

/**
 * What this device knows and a server restored from a backup has forgotten. It is parked and not
 * sent, because the operator may have restored precisely to undo it: the collector decides.
 */
export function lostInRestore({ before, after, removed, waiting, newId }: Restore): Operation[] {
  const inHand = new Set(
    waiting.filter(({ action }) => action !== "edit").map(({ row }) => row.id),
  );
  const editsOf = (id: string): Operation[] => waiting.filter(({ row }) => row.id === id);

  return (["items", "wishes"] as const).flatMap((list) =>
    [...before[list].values()].flatMap((row): Operation[] => {
      if (removed.has(row.id) || inHand.has(row.id)) return [];
      const stamp = Date.parse(row.updatedAt);
      const edit = { stamp, list, action: "edit", row } as Operation;

      const restored = after[list].get(row.id);
      if (!restored) return [offerToAddAgain(edit)];

      // This device's own waiting edits reached the restored row first, and made it look newer.
      const ownEdits = editsOf(row.id);
      if (ownEdits.length === 0 && restored.updatedAt >= row.updatedAt) return [];
      if (ownEdits.some((own) => own.stamp === stamp)) return [];
      const known = Object.assign({}, row, ...ownEdits.map((own) => own.changes));
      const changes = changesTo(restored, known);
      if (Object.keys(changes).length === 0) return [];
      return [{ ...edit, id: newId(), changes, parked: { code: "LOST_IN_RESTORE" } } as Operation];
    }),
  );
}
