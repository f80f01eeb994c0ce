import { checkOut, endPro, readSubscription } from "@shelf/core/billing";

import { signedInRoutes } from "./base";

export const billingHandlers = {
  read: signedInRoutes.billing.read.handler(({ context: { deps, userId } }) =>
    readSubscription(deps, userId),
  ),

  checkout: signedInRoutes.billing.checkout.handler(({ context: { deps, userId }, input }) =>
    checkOut(deps, userId, input),
  ),

  cancel: signedInRoutes.billing.cancel.handler(({ context: { deps, userId } }) =>
    endPro(deps, userId, "cancelled"),
  ),
};
