import { changePageJson, syncBatch, syncCursor, syncResults } from "../schemas/sync";
import { refuses, signedIn } from "./base";

export const syncContract = {
  changes: signedIn
    .route({
      method: "GET",
      path: "/sync",
      summary: "Items and wishes changed or deleted since a version, oldest change first",
    })
    .input(syncCursor)
    .output(changePageJson),

  save: signedIn
    .route({
      method: "POST",
      path: "/sync",
      summary: "Add, edit and remove items and wishes, in order",
    })
    .errors(refuses("TOO_LARGE"))
    .input(syncBatch)
    .output(syncResults),
};
