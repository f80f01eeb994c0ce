import { randomUUID } from "node:crypto";

import { ok } from "@shelf/test/client";

const operation = (list, action, rowId, fields, editedAt) => ({
  id: randomUUID(),
  list,
  action,
  rowId,
  fields,
  editedAt,
});

export const addItem = (fields) =>
  operation("items", "add", randomUUID(), { title: "Tape", format: "VHS", ...fields });
export const addWish = (fields) =>
  operation("wishes", "add", randomUUID(), { tmdbId: 348, ...fields });
export const edit = ({ list, rowId }, fields, editedAt) =>
  operation(list, "edit", rowId, fields, editedAt);
export const remove = ({ list, rowId }) => operation(list, "remove", rowId);

/** Sends one batch, and gives each operation's error code or "ok". */
export async function send({ api }, ...operations) {
  const { results } = await ok(api.POST("/sync", { body: { operations } }));
  return results.map(({ error }) => error?.code ?? "ok");
}

export const pull = ({ api }, query) => ok(api.GET("/sync", { params: { query } }));
