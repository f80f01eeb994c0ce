import { changePage, syncCursor } from "../schemas/sync";
import { signedIn } from "./base";

export const syncContract = {
  changes: signedIn
    .route({
      method: "GET",
      path: "/sync",
      summary: "Items and wishes changed or deleted since a version, oldest change first",
    })
    .input(syncCursor)
    .output(changePage),
};
