import { listRows, readItem } from "@shelf/core/collection/read";
import { saveRow } from "@shelf/core/collection/write";

import { signedInRoutes } from "./base";

export const itemsHandlers = {
  list: signedInRoutes.items.list.handler(async ({ context: { deps, userId }, input }) => {
    const { rows, nextCursor } = await listRows(deps, userId, "items", input.cursor);
    return { items: rows, nextCursor };
  }),

  read: signedInRoutes.items.read.handler(({ context: { deps, userId }, input }) =>
    readItem(deps, userId, input.id),
  ),

  add: signedInRoutes.items.add.handler(({ context: { deps, userId }, input }) =>
    saveRow(deps, userId, { list: "items", action: "add", fields: input }),
  ),

  edit: signedInRoutes.items.edit.handler(({ context: { deps, userId }, input }) =>
    saveRow(deps, userId, { list: "items", action: "edit", fields: input }),
  ),

  remove: signedInRoutes.items.remove.handler(({ context: { deps, userId }, input }) =>
    saveRow(deps, userId, { list: "items", action: "remove", fields: input }),
  ),
};
