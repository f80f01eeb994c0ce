import { z } from "zod";

import { open } from "./base";

export const systemContract = {
  health: open
    .route({ method: "GET", path: "/health", summary: "Whether the server is well" })
    .output(
      z.object({
        catalogue: z.object({
          films: z.int(),
          warming: z.boolean(),
          source: z.enum(["tmdb", "starter"]),
        }),
        mail: z.enum(["smtp", "log", "none"]),
      }),
    ),
};
