import { z } from "zod";

import { byId, cursor, nextCursor } from "../schemas/common";
import { newWish, wish, wishEdit } from "../schemas/items";
import { refuses, signedIn } from "./base";

export const wishesContract = {
  list: signedIn
    .route({ method: "GET", path: "/wishes", summary: "The wishlist, newest first" })
    .input(z.object({ cursor }))
    .output(z.object({ wishes: z.array(wish), nextCursor })),

  add: signedIn
    .route({
      method: "POST",
      path: "/wishes",
      summary: "Add a wish, or merge it into an equal one",
    })
    .errors(refuses("ALREADY_DELETED", "ID_TAKEN", "MOVIE_NOT_FOUND", "MOVIES_UNAVAILABLE"))
    .input(newWish)
    .output(wish),

  edit: signedIn
    .route({ method: "PATCH", path: "/wishes/{id}", summary: "Change the fields named" })
    .errors(refuses("NOT_FOUND", "ALREADY_DELETED", "MOVIE_NOT_FOUND", "MOVIES_UNAVAILABLE"))
    .input(wishEdit)
    .output(wish),

  remove: signedIn
    .route({ method: "DELETE", path: "/wishes/{id}", summary: "Delete a wish for good" })
    .errors(refuses("NOT_FOUND"))
    .input(byId)
    .output(wish),
};
