import { z } from "zod";

import { displayName, me, password } from "../schemas/account";
import { done } from "../schemas/common";
import { refuses, signedIn } from "./base";

export const accountContract = {
  read: signedIn.route({ method: "GET", path: "/me", summary: "The signed-in account" }).output(me),

  update: signedIn
    .route({ method: "PATCH", path: "/me", summary: "Change the display name or privacy" })
    .input(z.object({ displayName: displayName.optional(), isPublic: z.boolean().optional() }))
    .output(me),

  remove: signedIn
    .route({ method: "DELETE", path: "/me", summary: "Delete the account and all that it owns" })
    .errors(refuses("WRONG_PASSWORD", "FRESH_SIGN_IN_NEEDED"))
    .input(z.object({ password: password.optional() }).optional())
    .output(done),
};
