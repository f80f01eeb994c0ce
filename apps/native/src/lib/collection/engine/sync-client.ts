import type { ChangePage, SyncCursor } from "@shelf/api/schemas/sync";

import { ApiFailure } from "../../api/failure";
import type { DeviceClock, SyncDependencies } from "./dependencies";
import type { Operation, Reason } from "./operation";

/** Why syncing has stopped for now. The outbox keeps everything through each of them. */
export type SyncProblem = "unreachable" | "failing" | "signed-out";

export type Answer<Data> =
  | { data: Data }
  | { refused: Reason }
  | { problem: SyncProblem; crashed?: boolean };

type Reply<Data> = Promise<{ data?: Data }>;

/** A reply that stalls half-way would otherwise hold the loop for ever. */
export const TIMEOUT_MS = 60_000;
const WORTH_RETRYING = new Set([408, 429]);

function readFailure(failure: unknown): Answer<never> {
  if (!(failure instanceof ApiFailure)) return { problem: "unreachable" };
  const { code, status, detail } = failure;
  if (code === "offline" || code === "unreachable") return { problem: "unreachable" };
  if (status === 401) return { problem: "signed-out" };
  if (status >= 500 || WORTH_RETRYING.has(status))
    return { problem: "failing", crashed: code === "SERVER_FAULT" };
  return { refused: { code, detail: detail.issues?.[0]?.message } };
}

async function ask<Data extends object>(
  clock: DeviceClock,
  request: (signal: AbortSignal) => Reply<Data>,
): Promise<Answer<Data>> {
  const impatience = new AbortController();
  const callOff = clock.after(TIMEOUT_MS, () => impatience.abort());
  try {
    const { data } = await request(impatience.signal);
    return data ? { data } : { problem: "unreachable" };
  } catch (failure) {
    return readFailure(failure);
  } finally {
    callOff();
  }
}

function post(
  api: SyncDependencies["api"],
  operation: Operation,
  signal: AbortSignal,
): Reply<object> {
  const at = { params: { path: { id: operation.row.id } }, signal };
  const stamp = { editId: operation.id, editedAt: new Date(operation.stamp).toISOString() };
  if (operation.list === "items") {
    const { action, row, changes, wishId } = operation;
    if (action === "add") return api.POST("/items", { body: { ...row, wishId }, signal });
    if (action === "edit")
      return api.PATCH("/items/{id}", { ...at, body: { ...changes, ...stamp } });
    return api.DELETE("/items/{id}", at);
  }
  const { action, row, changes } = operation;
  if (action === "add") return api.POST("/wishes", { body: row, signal });
  if (action === "edit")
    return api.PATCH("/wishes/{id}", { ...at, body: { ...changes, ...stamp } });
  return api.DELETE("/wishes/{id}", at);
}

export function sendOperation(
  deps: SyncDependencies,
  operation: Operation,
): Promise<Answer<unknown>> {
  return ask(deps.clock, (signal) => post(deps.api, operation, signal));
}

export function fetchPage(deps: SyncDependencies, query: SyncCursor): Promise<Answer<ChangePage>> {
  return ask(deps.clock, (signal) => deps.api.GET("/sync", { params: { query }, signal }));
}
