import { addItem, changeItem, deleteItem, listItems, readItem } from "@shelf/core/holdings/items";

import { collector } from "./base";

export const itemsHandlers = {
  list: collector.items.list.handler(({ context: { core, userId }, input }) =>
    listItems(core, userId, input.cursor),
  ),

  read: collector.items.read.handler(({ context: { core, userId }, input }) =>
    readItem(core, userId, input.id),
  ),

  add: collector.items.add.handler(({ context: { core, userId }, input }) =>
    addItem(core, userId, input),
  ),

  edit: collector.items.edit.handler(({ context: { core, userId }, input }) =>
    changeItem(core, userId, input),
  ),

  remove: collector.items.remove.handler(({ context: { core, userId }, input }) =>
    deleteItem(core, userId, input.id),
  ),
};
