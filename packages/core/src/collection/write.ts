// The one write path: validate and look up, then read, apply and store under the owner's lock.
import type { z } from "zod";

import { id as uuid } from "@shelf/api/schemas/common";
import { type RowBody, ROW_BODIES } from "@shelf/api/schemas/items";
import { type RowOperation, rowOperation } from "@shelf/api/schemas/sync";
import { withOwnerLock } from "@shelf/db/queries/collection";
import { readSnapshot, writeSnapshot } from "@shelf/db/queries/snapshot";
import { chunksOf } from "@shelf/rules/chunks";
import type { ListName } from "@shelf/rules/fields";
import { ITEM_DEFAULTS, type RowIn, WISH_DEFAULTS } from "@shelf/rules/item";

import type { Dependencies } from "../dependencies";
import { boundedLookUp, type LookUpWork } from "../named-contents";
import { discardPhotosOfDeletedItems } from "../photos/sweep";
import { invalidFields, onlyRefusal, Refusal } from "../refusal";
import { type FoundWorks, lookUpWorks } from "../releases/claimed-package";
import { changedClaims, claimBarcodes, worksToClaim } from "../releases/item-claims";
import { validBarcode } from "../releases/look-up";
import { applyWrites, type Outcome, type Write } from "./apply";
import { resolveChanges } from "./named-changes";

const DEFAULTS = { items: ITEM_DEFAULTS, wishes: WISH_DEFAULTS };
/** A batch takes several transactions, so that others' requests run in between. */
const WRITES_PER_STEP = 100;

function parse<Output>(schema: z.ZodType<Output>, input: unknown): Output {
  const { success, data, error } = schema.safeParse(input);
  if (!success) throw invalidFields(error.issues);
  return data;
}

/** A caller may number each batch from 1, so an id that is no UUID marks a repeat only of the same edit. */
function editIdOf(sent: { id?: string }): string | undefined {
  if (!sent.id || uuid.safeParse(sent.id).success) return sent.id;
  return Bun.randomUUIDv5(JSON.stringify(sent), "oid");
}

async function prepare(sent: object, lookUp: LookUpWork): Promise<Write> {
  const { list, action, rowId, fields, ...stamp } = parse(rowOperation, sent);
  const body = { ...stamp, editId: editIdOf(sent), ...fields, id: rowId };
  const input = parse<RowBody>(ROW_BODIES[list][action], body);
  const { id = rowId, editId, editedAt, createdAt, wishId, ...named } = input;
  named.barcode &&= validBarcode(named.barcode);
  const changesTo = await resolveChanges(named, lookUp);
  const blank = { ...DEFAULTS[list], title: "" };
  const added = action === "add" ? { ...blank, ...changesTo(blank) } : undefined;
  return { list, action, id, editId, editedAt, createdAt, wishId, added, changesTo };
}

/**
 * Items and their barcode claims are stored together. No transaction may wait for TMDB, so one that
 * would change a claim first ends with nothing written, and runs again with the works `found`.
 */
async function store(
  deps: Dependencies,
  request: { ownerId: string; lookUp: LookUpWork },
  prepared: (Write | Refusal)[],
  found?: FoundWorks,
): Promise<Outcome[]> {
  const { ownerId, lookUp } = request;
  const writes = prepared.filter((write): write is Write => !(write instanceof Refusal));
  const ids = writes.flatMap(({ id, wishId }) => (wishId ? [id, wishId] : id));
  const wished = writes.flatMap(({ list, added }) => (list === "wishes" && added) || []);

  const result = await withOwnerLock(deps.db, ownerId, async (tx) => {
    const now = deps.clock.now();
    const stored = await readSnapshot(tx, { ownerId, ids, wished, now });
    const { shelf, outcomes } = applyWrites(stored, prepared, now);
    const claims = changedClaims(stored, shelf);
    if (claims.length > 0 && !found) return { works: await worksToClaim(tx, ownerId, claims) };

    await writeSnapshot(tx, stored, shelf);
    if (found) await claimBarcodes({ ...deps, db: tx }, ownerId, claims, found);
    return { outcomes };
  });
  if (result.works) return store(deps, request, prepared, await lookUpWorks(result.works, lookUp));

  if (writes.some(({ list, action }) => list === "items" && action === "remove"))
    await discardPhotosOfDeletedItems(deps, ownerId);
  return result.outcomes;
}

/** Applies operations in order. Each is validated by itself, and a refused one stops no other. */
export async function saveOperations(
  deps: Dependencies,
  ownerId: string,
  operations: object[],
): Promise<Outcome[]> {
  const lookUp = boundedLookUp(deps, ownerId);
  const outcomes: Outcome[] = [];
  for (const step of chunksOf(operations, WRITES_PER_STEP)) {
    const prepared = await Promise.all(
      step.map((sent) => prepare(sent, lookUp).catch(onlyRefusal)),
    );
    outcomes.push(...(await store(deps, { ownerId, lookUp }, prepared)));
  }
  return outcomes;
}

/** For the REST routes, which answer with the row or the refusal. */
export async function saveRow<List extends ListName>(
  deps: Dependencies,
  ownerId: string,
  operation: Pick<RowOperation, "action"> & { list: List; fields: { id?: string } },
): Promise<RowIn[List]> {
  const rowId = operation.fields.id ?? crypto.randomUUID();
  // A route's input has an undefined value for each field that was left out.
  const sent = Object.entries(operation.fields).filter(([, value]) => value !== undefined);
  const fields = Object.fromEntries(sent);
  const [outcome] = await saveOperations(deps, ownerId, [{ ...operation, rowId, fields }]);
  if (!outcome || outcome instanceof Refusal) throw outcome ?? new Refusal("NOT_FOUND");
  return outcome as RowIn[List];
}
