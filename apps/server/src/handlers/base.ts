import { implement } from "@orpc/server";

import { routes } from "@shelf/api/routes";
import type { Accounts } from "@shelf/auth/accounts";
import type { Session } from "@shelf/auth/session-cache";
import type { Dependencies } from "@shelf/core/dependencies";

/** What a handler knows of one request. */
export interface RequestContext {
  deps: Dependencies;
  accounts: Accounts;
  /** The caller's network address. */
  address: string;
  authenticate(): Promise<Session>;
}

export const publicRoutes = implement(routes).$context<RequestContext>();

/** For the routes that need a bearer token. Their handlers also get `session` and `userId`. */
export const signedInRoutes = publicRoutes.use(async ({ context, next }) => {
  const session = await context.authenticate();
  return next({ context: { session, userId: session.userId } });
});
