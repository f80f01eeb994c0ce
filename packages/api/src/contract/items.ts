import { z } from "zod";

import { byId, cursor, nextCursor } from "../schemas/common";
import { item, itemEdit, newItem } from "../schemas/items";
import { refuses, signedIn } from "./base";

const namesFilmAndBarcode = refuses("MOVIE_NOT_FOUND", "MOVIES_UNAVAILABLE", "BARCODE_INVALID");

export const itemsContract = {
  list: signedIn
    .route({ method: "GET", path: "/items", summary: "The collection, newest first" })
    .input(z.object({ cursor }))
    .output(z.object({ items: z.array(item), nextCursor })),

  read: signedIn
    .route({ method: "GET", path: "/items/{id}", summary: "One item" })
    .errors(refuses("NOT_FOUND"))
    .input(byId)
    .output(item),

  add: signedIn
    .route({ method: "POST", path: "/items", summary: "Add an item" })
    .errors(refuses("FREE_LIMIT_REACHED", "ALREADY_DELETED", "ID_TAKEN"))
    .errors(namesFilmAndBarcode)
    .input(newItem)
    .output(item),

  edit: signedIn
    .route({ method: "PATCH", path: "/items/{id}", summary: "Change the fields named" })
    .errors(refuses("NOT_FOUND", "ALREADY_DELETED"))
    .errors(namesFilmAndBarcode)
    .input(itemEdit)
    .output(item),

  remove: signedIn
    .route({ method: "DELETE", path: "/items/{id}", summary: "Delete an item for good" })
    .errors(refuses("NOT_FOUND"))
    .input(byId)
    .output(item),
};
