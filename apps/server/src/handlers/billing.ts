import { checkOut, endPro, readSubscription } from "@shelf/core/billing";

import { collector } from "./base";

export const billingHandlers = {
  read: collector.billing.read.handler(({ context: { core, userId } }) =>
    readSubscription(core, userId),
  ),

  checkout: collector.billing.checkout.handler(({ context: { core, userId }, input }) =>
    checkOut(core, userId, input),
  ),

  cancel: collector.billing.cancel.handler(({ context: { core, userId } }) =>
    endPro(core, userId, "cancelled"),
  ),
};
