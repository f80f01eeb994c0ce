import { z } from "zod";

import { discoverRail, discoverTopic } from "../schemas/discover";
import { catalogueSource } from "../schemas/movies";
import { refuses, signedIn } from "./base";

export const discoverContract = {
  section: signedIn
    .route({
      method: "GET",
      path: "/discover/{section}",
      summary: "One section of Discover",
      description: "Each section is its own request, so one that fails takes no other with it.",
    })
    .errors(refuses("MOVIES_UNAVAILABLE"))
    .input(z.object({ section: discoverTopic }))
    .output(z.object({ rails: z.array(discoverRail), catalogue: catalogueSource })),
};
