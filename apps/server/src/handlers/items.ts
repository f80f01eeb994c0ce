import { addItem, changeItem, deleteItem, listItems, readItem } from "@shelf/core/collection/items";

import { signedInRoutes } from "./base";

export const itemsHandlers = {
  list: signedInRoutes.items.list.handler(({ context: { deps, userId }, input }) =>
    listItems(deps, userId, input.cursor),
  ),

  read: signedInRoutes.items.read.handler(({ context: { deps, userId }, input }) =>
    readItem(deps, userId, input.id),
  ),

  add: signedInRoutes.items.add.handler(({ context: { deps, userId }, input }) =>
    addItem(deps, userId, input),
  ),

  edit: signedInRoutes.items.edit.handler(({ context: { deps, userId }, input }) =>
    changeItem(deps, userId, input),
  ),

  remove: signedInRoutes.items.remove.handler(({ context: { deps, userId }, input }) =>
    deleteItem(deps, userId, input.id),
  ),
};
