import { lookUpBarcode, readRelease } from "@shelf/core/releases/look-up";
import { reverifyRelease } from "@shelf/core/releases/reverify";
import { submitRelease } from "@shelf/core/releases/submit";

import { signedInRoutes } from "./base";

export const releasesHandlers = {
  lookUp: signedInRoutes.releases.lookUp.handler(async ({ context: { deps, userId }, input }) => ({
    releases: await lookUpBarcode(deps, userId, input.barcode),
  })),

  read: signedInRoutes.releases.read.handler(({ context: { deps, userId }, input }) =>
    readRelease(deps, userId, input.id),
  ),

  submit: signedInRoutes.releases.submit.handler(({ context: { deps, userId }, input }) =>
    submitRelease(deps, userId, input),
  ),

  reverify: signedInRoutes.releases.reverify.handler(({ context: { deps, userId }, input }) =>
    reverifyRelease(deps, userId, input.id),
  ),
};
