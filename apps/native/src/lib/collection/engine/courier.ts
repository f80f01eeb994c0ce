import type { ChangePage, SyncCursor } from "@shelf/api/schemas/sync";

import { ApiFailure } from "../../api/failure";
import type { Operation, Reason } from "./operation";
import type { DeviceClock, Ports } from "./ports";

/** Why syncing has stopped for now. The outbox keeps everything through each of them. */
export type Trouble = "unreachable" | "failing" | "signed-out";

export type Answer<Data> =
  | { data: Data }
  | { refused: Reason }
  | { trouble: Trouble; crashed?: boolean };

type Reply<Data> = Promise<{ data?: Data }>;

/** A reply that stalls half-way would otherwise hold the loop for ever. */
export const PATIENCE_MS = 60_000;
const WORTH_RETRYING = new Set([408, 429]);

function readFailure(failure: unknown): Answer<never> {
  if (!(failure instanceof ApiFailure)) return { trouble: "unreachable" };
  const { code, status, detail } = failure;
  if (code === "offline" || code === "unreachable") return { trouble: "unreachable" };
  if (status === 401) return { trouble: "signed-out" };
  if (status >= 500 || WORTH_RETRYING.has(status))
    return { trouble: "failing", crashed: code === "SERVER_FAULT" };
  return { refused: { code, detail: detail.issues?.[0]?.message } };
}

async function ask<Data extends object>(
  clock: DeviceClock,
  request: (signal: AbortSignal) => Reply<Data>,
): Promise<Answer<Data>> {
  const impatience = new AbortController();
  const callOff = clock.after(PATIENCE_MS, () => impatience.abort());
  try {
    const { data } = await request(impatience.signal);
    return data ? { data } : { trouble: "unreachable" };
  } catch (failure) {
    return readFailure(failure);
  } finally {
    callOff();
  }
}

function post(api: Ports["api"], operation: Operation, signal: AbortSignal): Reply<object> {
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

export function sendOperation(ports: Ports, operation: Operation): Promise<Answer<unknown>> {
  return ask(ports.clock, (signal) => post(ports.api, operation, signal));
}

export function fetchPage(ports: Ports, query: SyncCursor): Promise<Answer<ChangePage>> {
  return ask(ports.clock, (signal) => ports.api.GET("/sync", { params: { query }, signal }));
}
