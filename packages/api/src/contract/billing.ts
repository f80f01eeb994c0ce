import { z } from "zod";

import { PERIODS } from "@shelf/rules/plan";

import { planState } from "../schemas/account";
import { subscription } from "../schemas/billing";
import { id } from "../schemas/common";
import { refuses, signedIn } from "./base";

export const billingContract = {
  read: signedIn
    .route({ method: "GET", path: "/billing", summary: "The plan in force, and its history" })
    .output(subscription),

  checkout: signedIn
    .route({
      method: "POST",
      path: "/billing/checkout",
      summary: "Add a month or a year of Pro to the time left; a repeated id buys nothing",
    })
    .errors(refuses("BILLING_OFF"))
    .input(z.object({ period: z.enum(PERIODS), id: id.optional() }))
    .output(planState),

  cancel: signedIn
    .route({ method: "POST", path: "/billing/cancel", summary: "End Pro now" })
    .output(planState),
};
