import { listRows } from "@shelf/core/collection/read";
import { saveRow } from "@shelf/core/collection/write";

import { signedInRoutes } from "./base";

export const wishesHandlers = {
  list: signedInRoutes.wishes.list.handler(async ({ context: { deps, userId }, input }) => {
    const { rows, nextCursor } = await listRows(deps, userId, "wishes", input.cursor);
    return { wishes: rows, nextCursor };
  }),

  add: signedInRoutes.wishes.add.handler(({ context: { deps, userId }, input }) =>
    saveRow(deps, userId, { list: "wishes", action: "add", fields: input }),
  ),

  edit: signedInRoutes.wishes.edit.handler(({ context: { deps, userId }, input }) =>
    saveRow(deps, userId, { list: "wishes", action: "edit", fields: input }),
  ),

  remove: signedInRoutes.wishes.remove.handler(({ context: { deps, userId }, input }) =>
    saveRow(deps, userId, { list: "wishes", action: "remove", fields: input }),
  ),
};
