import { z } from "zod";

import { cursor, nextCursor } from "../schemas/common";
import { feedEvent } from "../schemas/feed";
import { signedIn } from "./base";

export const feedContract = {
  read: signedIn
    .route({ method: "GET", path: "/feed", summary: "What followed collectors did, newest first" })
    .input(z.object({ cursor }))
    .output(z.object({ events: z.array(feedEvent), nextCursor })),
};
