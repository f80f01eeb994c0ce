import { Hono } from "hono";

import { AGES } from "@shelf/core/catalogue/ages";
import type { Dependencies } from "@shelf/core/dependencies";

const CACHE_CONTROL = `public, max-age=${AGES.pictureOnDevice * 24 * 60 * 60}, immutable`;

/** Open to all, because an image tag sends no token. */
export function posterRoutes(deps: Dependencies): Hono {
  return new Hono().get("/:size/:file", async ({ req }) => {
    const picture = await deps.catalogue.pictures.read(req.param("size"), req.param("file"));
    const headers = { "content-type": picture.type, "cache-control": CACHE_CONTROL };
    return new Response(picture, { headers });
  });
}
