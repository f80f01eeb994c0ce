import { implement } from "@orpc/server";

import { routes } from "@shelf/api/routes";
import type { Accounts } from "@shelf/auth/accounts";
import type { Session } from "@shelf/auth/session-memory";
import type { Core } from "@shelf/core/context";

/** What a handler knows of one request. */
export interface Call {
  core: Core;
  accounts: Accounts;
  /** The caller's network address. */
  address: string;
  identify(): Promise<Session>;
}

export const anyone = implement(routes).$context<Call>();

/** For the routes that need a bearer token. Their handlers also get `session` and `userId`. */
export const collector = anyone.use(async ({ context, next }) => {
  const session = await context.identify();
  return next({ context: { session, userId: session.userId } });
});
