import { changeWish, deleteWish, listWishes, makeWish } from "@shelf/core/holdings/wishes";

import { collector } from "./base";

export const wishesHandlers = {
  list: collector.wishes.list.handler(({ context: { core, userId }, input }) =>
    listWishes(core, userId, input.cursor),
  ),

  add: collector.wishes.add.handler(({ context: { core, userId }, input }) =>
    makeWish(core, userId, input),
  ),

  edit: collector.wishes.edit.handler(({ context: { core, userId }, input }) =>
    changeWish(core, userId, input),
  ),

  remove: collector.wishes.remove.handler(({ context: { core, userId }, input }) =>
    deleteWish(core, userId, input.id),
  ),
};
