import { Hono } from "hono";

import type { Core } from "@shelf/core/context";

export function mediaRoutes(_core: Core): Hono {
  return new Hono();
}
