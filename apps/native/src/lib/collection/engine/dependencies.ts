import type { Client } from "openapi-fetch";

import type { paths } from "@shelf/api/openapi";
import type { Plan } from "@shelf/rules/plan";

/** The part of MMKV that the engine uses. `set` throws when storage is full. */
export interface KeyStore {
  getAllKeys(): string[];
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): unknown;
}

export interface DeviceClock {
  now(): number;
  /** Runs the task later, and gives the way to call that off. */
  after(milliseconds: number, task: () => void): () => void;
}

/** The plan in force and the server's count, as the device last heard them. */
export interface PlanUsage {
  plan: Plan;
  itemCount: number;
}

/** All that the engine takes from the device it runs on. */
export interface SyncDependencies {
  copyStore: KeyStore;
  outboxStore: KeyStore;
  /** Throws an ApiFailure for anything but a success. */
  api: Client<paths>;
  clock: DeviceClock;
  newId(): string;
  planUsage(): PlanUsage;
}

/** False when storage is full. */
export function trySet(store: KeyStore, key: string, value: unknown): boolean {
  try {
    store.set(key, JSON.stringify(value));
    return true;
  } catch {
    return false;
  }
}
