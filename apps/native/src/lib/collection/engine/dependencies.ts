import type { Client } from "openapi-fetch";

import type { paths } from "@shelf/api/openapi";
import type { Plan } from "@shelf/rules/plan";

import type { RecordStore } from "../../storage/types";

/** The plan in force and the server's count, as the device last heard them. */
export interface PlanUsage {
  plan: Plan;
  itemCount: number;
}

/** All that the engine takes from the device it runs on. */
export interface SyncDependencies {
  rowStore: RecordStore;
  outboxStore: RecordStore;
  /** Throws an ApiFailure for anything but a success. */
  api: Client<paths>;
  now(): number;
  /** Runs the task later, unless what it returns is called first. */
  schedule(task: () => void, milliseconds: number): () => void;
  newId(): string;
  planUsage(): PlanUsage;
  onChange(): void;
  /** A pull found another plan than the one that the device knows. */
  onPlanChanged(): void;
  /** The server refused an add for the free limit, and no other was waiting for that reason. */
  onLimitReached(): void;
}

export type CollectionStores = Pick<SyncDependencies, "rowStore" | "outboxStore">;
