import { Hono } from "hono";

import type { Accounts } from "@shelf/auth/accounts";
import type { Core } from "@shelf/core/context";

export async function liveRoutes(_core: Core, _accounts: Accounts): Promise<Hono> {
  return new Hono();
}
