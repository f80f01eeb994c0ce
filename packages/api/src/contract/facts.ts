import { factsPage, factsRequest } from "../schemas/facts";
import { signedIn } from "./base";

export const factsContract = {
  read: signedIn
    .route({
      method: "POST",
      path: "/facts",
      summary: "The facts of films and series, with each of their franchises once",
      description:
        "It never waits for TMDB, and leaves out a work whose facts the server lacks. Saving a work in an item or a wish has them fetched.",
    })
    .input(factsRequest)
    .output(factsPage),
};
