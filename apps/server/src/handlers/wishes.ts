import { changeWish, deleteWish, listWishes, makeWish } from "@shelf/core/collection/wishes";

import { signedInRoutes } from "./base";

export const wishesHandlers = {
  list: signedInRoutes.wishes.list.handler(({ context: { deps, userId }, input }) =>
    listWishes(deps, userId, input.cursor),
  ),

  add: signedInRoutes.wishes.add.handler(({ context: { deps, userId }, input }) =>
    makeWish(deps, userId, input),
  ),

  edit: signedInRoutes.wishes.edit.handler(({ context: { deps, userId }, input }) =>
    changeWish(deps, userId, input),
  ),

  remove: signedInRoutes.wishes.remove.handler(({ context: { deps, userId }, input }) =>
    deleteWish(deps, userId, input.id),
  ),
};
