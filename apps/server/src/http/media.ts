import { Hono } from "hono";

import type { Dependencies } from "@shelf/core/dependencies";
import { photoFileAt } from "@shelf/core/photos/files";
import { Refusal } from "@shelf/core/refusal";

/** Image views send no token, so a photo's unguessable name is what guards it. */
export function mediaRoutes(deps: Dependencies): Hono {
  return new Hono().get("*", async (c) => {
    const path = photoFileAt(deps, c.req.path);
    const file = path && Bun.file(path);
    if (!file || !(await file.exists())) throw new Refusal("NOT_FOUND");
    // Private, so that no shared cache goes on serving a deleted photo.
    const headers = {
      "content-type": "image/webp",
      "cache-control": "private, max-age=31536000, immutable",
    };
    return new Response(file, { headers });
  });
}
