import { type KeyStore, trySet } from "./dependencies";
import type { Operation } from "./operation";

/** Keys start with the format's version. A key in another format is left exactly as it is. */
const FORMAT = "v1:";
const STAMP_DIGITS = 15;

function keyOf({ stamp, id }: Operation): string {
  return `${FORMAT}${String(stamp).padStart(STAMP_DIGITS, "0")}:${id}`;
}

/**
 * Saved operations that the server's copy does not show yet. Each has a key of its own, so a write
 * is all or nothing, and two browser tabs cannot overwrite each other's.
 */
export class Outbox {
  private known = new Map<string, { text: string; operation: Operation }>();

  constructor(
    private readonly store: KeyStore,
    /** Frees storage when it is full. */
    private readonly makeRoom: () => void,
  ) {}

  /** Oldest first. Storage is the truth, since another tab may have written to it. */
  read(): Operation[] {
    const before = this.known;
    this.known = new Map();
    const keys = this.store.getAllKeys().filter((key) => key.startsWith(FORMAT));
    for (const key of keys.sort()) {
      const text = this.store.getString(key);
      if (text === undefined) continue;
      const seen = before.get(key);
      this.known.set(key, seen?.text === text ? seen : { text, operation: JSON.parse(text) });
    }
    return [...this.known.values()].map(({ operation }) => operation);
  }

  /** Stores all of them, or none when storage is full. */
  add(operations: readonly Operation[]): boolean {
    const stored = operations.every((operation) => this.write(operation));
    if (!stored) this.drop(operations);
    return stored;
  }

  /** Rewrites an operation, unless it has left the outbox meanwhile. */
  amend(operation: Operation): boolean {
    return this.store.getString(keyOf(operation)) === undefined || this.write(operation);
  }

  drop(operations: readonly Operation[]): void {
    for (const operation of operations) this.store.remove(keyOf(operation));
  }

  private write(operation: Operation): boolean {
    if (trySet(this.store, keyOf(operation), operation)) return true;
    this.makeRoom();
    return trySet(this.store, keyOf(operation), operation);
  }
}
