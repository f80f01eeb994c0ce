// The one write path: validate and look up, then read, apply and store under the owner's lock.
import type { z } from "zod";

import { id as uuid } from "@shelf/api/schemas/common";
import { type RowBody, ROW_BODIES } from "@shelf/api/schemas/items";
import { type RowOperation, rowOperation } from "@shelf/api/schemas/sync";
import { withOwnerLock } from "@shelf/db/queries/collection";
import { readSnapshot, writeSnapshot } from "@shelf/db/queries/snapshot";
import { chunksOf } from "@shelf/rules/chunks";
import type { ListName } from "@shelf/rules/fields";
import { type Item, ITEM_DEFAULTS, type RowIn, WISH_DEFAULTS } from "@shelf/rules/item";

import type { Dependencies } from "../dependencies";
import { boundedLookUp, type LookUpWork } from "../named-contents";
import { discardPhotosOfDeletedItems } from "../photos/sweep";
import { invalidFields, onlyRefusal, Refusal } from "../refusal";
import { claimBarcodes, type ItemChange } from "../releases/item-claims";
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

async function store(
  { db, clock }: Dependencies,
  ownerId: string,
  prepared: (Write | Refusal)[],
): Promise<{ outcomes: Outcome[]; changes: ItemChange[] }> {
  const writes = prepared.filter((write): write is Write => !(write instanceof Refusal));
  const ids = writes.flatMap(({ id, wishId }) => (wishId ? [id, wishId] : id));
  const wished = writes.flatMap(({ list, added }) => (list === "wishes" && added) || []);

  return withOwnerLock(db, ownerId, async (tx) => {
    const now = clock.now();
    const stored = await readSnapshot(tx, { ownerId, ids, wished, now });
    const { shelf, outcomes } = applyWrites(stored, prepared, now);
    await writeSnapshot(tx, stored, shelf);
    const changes = [...new Set([...stored.items.keys(), ...shelf.items.keys()])].map((id) => ({
      before: stored.items.get(id)?.row as Item | undefined,
      after: shelf.items.get(id)?.row as Item | undefined,
    }));
    return { outcomes, changes };
  });
}

/** Applies operations in order. Each is validated by itself, and a refused one stops no other. */
export async function saveOperations(
  deps: Dependencies,
  ownerId: string,
  operations: object[],
): Promise<Outcome[]> {
  const lookUp = boundedLookUp(deps, ownerId);
  const steps = [];
  for (const step of chunksOf(operations, WRITES_PER_STEP)) {
    const prepared = await Promise.all(
      step.map((sent) => prepare(sent, lookUp).catch(onlyRefusal)),
    );
    steps.push(await store(deps, ownerId, prepared));
  }

  const changes = steps.flatMap((step) => step.changes);
  if (changes.some(({ after }) => !after)) await discardPhotosOfDeletedItems(deps, ownerId);
  const releaseIds = await claimBarcodes(deps, ownerId, changes);
  for (const { after } of changes)
    if (after && releaseIds.has(after.id)) after.releaseId = releaseIds.get(after.id) ?? null;
  return steps.flatMap((step) => step.outcomes);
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
