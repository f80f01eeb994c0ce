import type { AccountStoreName } from "../stores";
import * as v1 from "./from-v1";

interface Migration {
  store: AccountStoreName;
  /** How the keys of the old values start. */
  prefix: string;
  /** The synchronous store that held them, if they have to move. */
  movedFrom?: AccountStoreName;
  /** The keys and values that replace one old value. Throws if it cannot read it. */
  convert: (old: never) => [string, unknown][];
}

/** Oldest first: each also takes what those before it gave. Never change a released one. */
export const MIGRATIONS: readonly Migration[] = [
  { store: "rows", prefix: "v1:", movedFrom: "rows", convert: v1.page },
  { store: "outbox", prefix: "v1:", movedFrom: "outbox", convert: v1.operation },
  {
    store: "outbox",
    prefix: "plan.waiting-add.v1",
    movedFrom: "preferences",
    convert: v1.waitingAdds,
  },
  { store: "preferences", prefix: "item.drafts.v1", convert: v1.formDrafts },
  { store: "preferences", prefix: "chat.unsent.v1", convert: v1.unsentMessages },
  { store: "preferences", prefix: "chat.drafts.v1", convert: v1.messageDrafts },
];

interface Migrated {
  values: Map<string, unknown>;
  /** What to write so that the store holds those values. Undefined deletes. */
  changes: Map<string, unknown>;
}

/**
 * Goes by the keys alone and never replaces a new value, so it is safe to repeat after a kill or
 * beside another tab. A value that it cannot read stays as it is.
 */
export function migrate(name: AccountStoreName, stored: Iterable<[string, unknown]>): Migrated {
  const values = new Map(stored);
  const changes = new Map<string, unknown>();
  for (const { prefix, convert } of MIGRATIONS.filter(({ store }) => store === name)) {
    for (const oldKey of [...values.keys()].filter((key) => key.startsWith(prefix))) {
      const converted = tryConvert(convert, values.get(oldKey));
      if (!converted) continue;
      for (const [key, value] of converted.filter(([newKey]) => !values.has(newKey))) {
        values.set(key, value);
        changes.set(key, value);
      }
      values.delete(oldKey);
      changes.set(oldKey, undefined);
    }
  }
  return { values, changes };
}

function tryConvert(convert: Migration["convert"], old: unknown): [string, unknown][] | undefined {
  try {
    return convert(old as never);
  } catch {
    return undefined;
  }
}
