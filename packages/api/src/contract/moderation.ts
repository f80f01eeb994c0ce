import { z } from "zod";

import { collectorCard, done } from "../schemas/common";
import { byUserId, newReport } from "../schemas/people";
import { refuses, signedIn } from "./base";

export const moderationContract = {
  blocked: signedIn
    .route({ method: "GET", path: "/blocks", summary: "Those whom this account has blocked" })
    .output(z.object({ blocked: z.array(collectorCard) })),

  block: signedIn
    .route({
      method: "PUT",
      path: "/blocks/{userId}",
      summary: "Block a collector: no messages, follows or listings between the two",
    })
    .errors(refuses("NOT_FOUND"))
    .input(byUserId)
    .output(done),

  unblock: signedIn
    .route({ method: "DELETE", path: "/blocks/{userId}", summary: "Lift a block" })
    .input(byUserId)
    .output(done),

  report: signedIn
    .route({ method: "POST", path: "/reports", summary: "Report a user, listing or message" })
    .errors(refuses("NOT_FOUND"))
    .input(newReport)
    .output(done),
};
