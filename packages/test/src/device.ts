// The app's own sync engine, on storage, a clock and a network that a test can break.
import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import createClient from "openapi-fetch";

import type { RefusalBody } from "@shelf/api/errors";
import type { paths } from "@shelf/api/openapi";

import { ApiFailure } from "../../../apps/native/src/lib/api/failure";
import { DeviceCollection } from "../../../apps/native/src/lib/collection/engine/collection";
import type {
  PlanUsage,
  KeyStore,
} from "../../../apps/native/src/lib/collection/engine/dependencies";
import { TIMEOUT_MS } from "../../../apps/native/src/lib/collection/engine/sync-client";

/** One device's storage. Like a browser's, both stores share one quota, and tabs can share it. */
export class TestStorage {
  readonly entries = new Map<string, string>();
  quota = Infinity;
  charactersWritten = 0;

  used(): number {
    return this.entries.values().reduce((sum, value) => sum + value.length, 0);
  }

  /** `mayWrite` is asked before each write, and says no once the app has been killed. */
  open(name: "rows" | "outbox", mayWrite: () => boolean = () => true): KeyStore {
    const prefix = `${name}/`;
    return {
      getAllKeys: () =>
        [...this.entries.keys()].flatMap((key) =>
          key.startsWith(prefix) ? [key.slice(prefix.length)] : [],
        ),
      getString: (key) => this.entries.get(prefix + key),
      remove: (key) => mayWrite() && this.entries.delete(prefix + key),
      set: (key, value) => {
        if (!mayWrite()) return;
        const freed = this.entries.get(prefix + key)?.length ?? 0;
        if (this.used() - freed + value.length > this.quota) throw new Error("Storage is full");
        this.entries.set(prefix + key, value);
        this.charactersWritten += value.length;
      },
    };
  }
}

export class TestDevice {
  collection: DeviceCollection;
  online = true;
  /** How far its clock is from the real one, in milliseconds. */
  clockError = 0;
  planUsage: PlanUsage = { plan: "free", itemCount: 0 };
  /** The app dies when it tries one write more than this. */
  writesBeforeKill = Infinity;
  killed = false;
  paywallsOpened = 0;
  /** The delays of the timers that are set. None ever fires by itself. */
  readonly timers = new Map<() => void, number>();
  carry: (request: Request) => Promise<Response> = (request) => fetch(request);

  constructor(
    private readonly url: string,
    public token: string,
    readonly storage = new TestStorage(),
  ) {
    this.collection = this.launch();
  }

  /** Starts the app again, with only what storage holds. */
  relaunch(): void {
    this.collection.close();
    this.killed = false;
    this.writesBeforeKill = Infinity;
    this.collection = this.launch();
  }

  /** Waits for any round of syncing that is under way, and starts none. */
  async idle(): Promise<void> {
    // The engine sets this timer for exactly as long as a request is open.
    do await setTimeout(1);
    while (this.timers.values().some((delay) => delay === TIMEOUT_MS));
  }

  private launch(): DeviceCollection {
    const mayWrite = (): boolean => {
      this.killed ||= this.writesBeforeKill-- <= 0;
      if (this.killed) this.collection.close();
      return !this.killed;
    };
    return new DeviceCollection(
      {
        copyStore: this.storage.open("rows", mayWrite),
        outboxStore: this.storage.open("outbox", mayWrite),
        api: createClient<paths>({ baseUrl: `${this.url}/api`, fetch: (r) => this.send(r) }),
        clock: {
          now: () => Date.now() + this.clockError,
          after: (milliseconds, task) => {
            this.timers.set(task, milliseconds);
            return () => void this.timers.delete(task);
          },
        },
        newId: randomUUID,
        planUsage: () => this.planUsage,
      },
      { onChange() {}, onLimitReached: () => void (this.paywallsOpened += 1) },
    );
  }

  private async send(request: Request): Promise<Response> {
    if (!this.online) throw new ApiFailure("offline");
    request.headers.set("authorization", `Bearer ${this.token}`);
    const response = await this.carry(request);
    if (response.ok) return response;
    const { code, data } = (await response.json()) as RefusalBody;
    throw new ApiFailure(code, response.status, data);
  }
}
