import type { SyncOperation } from "@shelf/api/schemas/sync";
import { MAX_SYNC_OPERATIONS } from "@shelf/rules/limits";

import { ApiFailure } from "../../api/failure";
import type { LocalStore } from "./local-store";
import { type Operation, type Reason, waitsForPro } from "./operation";
import { isMissingRow, park } from "./parking";
import { ownFields } from "./rows";

/** An operation that crashes a server this often, while pulls work, is parked so that the rest go on. */
const MAX_CRASHES = 6;
const TEMPORARY_STATUSES = new Set([401, 408, 429]);

function requestOf({ id, stamp, list, action, row, changes, wishId }: Operation): SyncOperation {
  // Whatever the clocks say, an edit is later than the edits that its author could see.
  const seenAt = row.updatedAt === row.createdAt ? 0 : Date.parse(row.updatedAt);
  const editedAt = new Date(Math.max(stamp, seenAt + 1)).toISOString();
  const fields =
    action === "add" ? { ...ownFields(list, row), createdAt: row.createdAt, wishId } : changes;
  return { id, list, action, rowId: row.id, fields, editedAt };
}

/** Sends the outbox in order. A batch that fails whole is halved, until the operation at fault is alone. */
export class Sender {
  private batchSize = MAX_SYNC_OPERATIONS;
  private crashes = 0;

  constructor(private readonly local: LocalStore) {}

  /** Throws what is worth trying again later. False when storage is too full to note a refusal. */
  async sendAll(): Promise<boolean> {
    while (!this.local.closed) {
      const batch = this.local.outbox.undelivered().slice(0, this.batchSize);
      if (batch.length === 0) break;
      const refusals = await this.send(batch).catch((error) => this.refusalsOf(error, batch));
      if (refusals && !this.local.closed && !(await this.record(batch, refusals))) return false;
    }
    this.batchSize = MAX_SYNC_OPERATIONS;
    return true;
  }

  private async send(batch: Operation[]): Promise<Map<string, Reason>> {
    const body = { operations: batch.map(requestOf) };
    const { data } = await this.local.deps.api.POST("/sync", { body });
    if (data?.results.length !== batch.length) throw new ApiFailure("unreachable");
    const refusals = new Map<string, Reason>();
    for (const { id, error } of data.results) {
      const detail = error?.code === "INVALID_INPUT" ? error.message : undefined;
      if (error) refusals.set(id, { code: error.code, detail });
    }
    return refusals;
  }

  private refusalsOf(error: unknown, batch: Operation[]): Map<string, Reason> | undefined {
    this.batchSize = Math.ceil(batch.length / 2);
    if (!(error instanceof ApiFailure)) throw error;
    const { code, status } = error;
    const isRefusal = status >= 400 && status < 500 && !TEMPORARY_STATUSES.has(status);
    if (!isRefusal && !(code === "SERVER_FAULT" && ++this.crashes >= MAX_CRASHES)) throw error;
    const isOurs = code !== "offline" && code !== "unreachable";
    const reason: Reason = { code: isOurs ? code : "PROXY_REFUSED" };
    return batch.length > 1 ? undefined : new Map(batch.map(({ id }) => [id, reason]));
  }

  private async record(batch: Operation[], refusals: Map<string, Reason>): Promise<boolean> {
    const { local } = this;
    this.crashes = 0;
    this.batchSize = Math.min(2 * this.batchSize, MAX_SYNC_OPERATIONS);
    for (const { id, action } of batch) {
      // A delete is final: it leaves nothing for a repeated add, or another delete, to do.
      if (action !== "edit" && isMissingRow(refusals.get(id))) refusals.delete(id);
      if (!refusals.has(id)) local.outbox.delivered.add(id);
    }
    const wasAtLimit = local.outbox.all().some(waitsForPro);
    const stored = await local.update(() => park(local.outbox.all(), refusals));
    local.refresh();
    if (!wasAtLimit && local.outbox.all().some(waitsForPro)) local.deps.onLimitReached();
    return stored;
  }
}
