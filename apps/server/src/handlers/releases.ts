import { submitRelease } from "@shelf/core/releases/claims";
import { lookUpBarcode, readRelease } from "@shelf/core/releases/look-up";
import { reverifyRelease } from "@shelf/core/releases/verification";

import { collector } from "./base";

export const releasesHandlers = {
  lookUp: collector.releases.lookUp.handler(async ({ context: { core, userId }, input }) => ({
    releases: await lookUpBarcode(core, userId, input.barcode),
  })),

  read: collector.releases.read.handler(({ context: { core, userId }, input }) =>
    readRelease(core, userId, input.id),
  ),

  submit: collector.releases.submit.handler(({ context: { core, userId }, input }) =>
    submitRelease(core, userId, input),
  ),

  reverify: collector.releases.reverify.handler(({ context: { core, userId }, input }) =>
    reverifyRelease(core, userId, input.id),
  ),
};
