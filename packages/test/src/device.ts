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
  SyncDependencies,
} from "../../../apps/native/src/lib/collection/engine/dependencies";

/** One device's storage. As in a browser, both stores share one quota, and tabs can share them. */
class TestStorage {
  readonly rows = new Map<string, string>();
  readonly outbox = new Map<string, string>();
  quota = Infinity;
  used = 0;
  writes = 0;
  charactersWritten = 0;

  /** `beforeWrite` throws once the app has been killed. */
  open(name: "rows" | "outbox", beforeWrite?: () => void): SyncDependencies["rowStore"] {
    const stored = this[name];
    return {
      readAll: async () => new Map([...stored].map(([key, text]) => [key, JSON.parse(text)])),
      write: async (records) => {
        beforeWrite?.();
        const texts = [...records].map(
          ([key, value]) => [key, JSON.stringify(value) ?? ""] as const,
        );
        const added = texts.reduce((sum, [, text]) => sum + text.length, 0);
        const freed = texts.reduce((sum, [key]) => sum + (stored.get(key)?.length ?? 0), 0);
        if (added > freed && this.used + added - freed > this.quota)
          throw new Error("Storage is full");
        for (const [key, text] of texts) {
          if (text) stored.set(key, text);
          else stored.delete(key);
        }
        this.used += added - freed;
        this.writes += 1;
        this.charactersWritten += added;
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
  requests = 0;
  /** The delays of the timers that are set. None ever fires by itself. */
  readonly timers = new Map<() => void, number>();
  fetch: (request: Request) => Promise<Response> = (request) => fetch(request);
  private openRequests = 0;

  constructor(
    private readonly url: string,
    public token: string,
    readonly storage = new TestStorage(),
  ) {
    this.collection = this.launch();
  }

  /** Starts the app again, with only what storage holds. */
  relaunch(): Promise<void> {
    this.collection.close();
    this.killed = false;
    this.writesBeforeKill = Infinity;
    this.collection = this.launch();
    return this.collection.loading;
  }

  /** Waits for any round of syncing that is under way, and starts none. */
  async idle(): Promise<void> {
    for (let quiet = 0; quiet < 2; quiet = this.openRequests > 0 ? 0 : quiet + 1)
      await setTimeout(0);
  }

  private launch(): DeviceCollection {
    const dieIfDue = (): void => {
      this.killed ||= this.writesBeforeKill-- <= 0;
      if (!this.killed) return;
      this.collection.close();
      throw new Error("The app was killed");
    };
    return new DeviceCollection({
      rowStore: this.storage.open("rows", dieIfDue),
      outboxStore: this.storage.open("outbox", dieIfDue),
      api: createClient<paths>({ baseUrl: `${this.url}/api`, fetch: (r) => this.send(r) }),
      now: () => Date.now() + this.clockError,
      schedule: (task, milliseconds) => {
        this.timers.set(task, milliseconds);
        return () => void this.timers.delete(task);
      },
      newId: randomUUID,
      planUsage: () => this.planUsage,
      onChange() {},
      onPlanChanged() {},
      onLimitReached: () => void (this.paywallsOpened += 1),
    });
  }

  /** Fails as the app's API client does. */
  private async send(request: Request): Promise<Response> {
    if (!this.online) throw new ApiFailure("offline");
    request.headers.set("authorization", `Bearer ${this.token}`);
    this.requests += 1;
    this.openRequests += 1;
    try {
      const answer = await this.fetch(request);
      const response = new Response(await answer.arrayBuffer());
      if (answer.ok) return response;
      const refusal = (await response.json().catch(() => undefined)) as RefusalBody | undefined;
      throw new ApiFailure(refusal?.code ?? "unreachable", answer.status, refusal?.data);
    } finally {
      this.openRequests -= 1;
    }
  }
}
