import { z } from "zod";

import { byId } from "../schemas/common";
import { newRelease, release, typedBarcode } from "../schemas/releases";
import { refuses, signedIn } from "./base";

export const releasesContract = {
  lookUp: signedIn
    .route({
      method: "GET",
      path: "/releases",
      summary: "A barcode's releases, those with most submitters first",
    })
    .errors(refuses("BARCODE_INVALID"))
    .input(z.object({ barcode: typedBarcode }))
    .output(z.object({ releases: z.array(release) })),

  read: signedIn
    .route({ method: "GET", path: "/releases/{id}", summary: "One release" })
    .errors(refuses("NOT_FOUND"))
    .input(byId)
    .output(release),

  submit: signedIn
    .route({ method: "POST", path: "/releases", summary: "Say what a barcode holds" })
    .errors(refuses("BARCODE_INVALID", "MOVIES_UNAVAILABLE"))
    .input(newRelease)
    .output(release),

  reverify: signedIn
    .route({ method: "POST", path: "/releases/{id}/verify", summary: "Check the signals again" })
    .errors(refuses("NOT_FOUND", "FORBIDDEN", "VERIFIED_RECENTLY", "MOVIES_UNAVAILABLE"))
    .input(byId)
    .output(release),
};
