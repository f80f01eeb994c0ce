import type { Context } from "hono";
import { RateLimiterMemory, type RateLimiterRes } from "rate-limiter-flexible";

import type { Accounts } from "@shelf/auth/accounts";
import type { Session } from "@shelf/auth/session-cache";
import { Refusal } from "@shelf/core/refusal";

const REQUESTS_A_MINUTE = 12_000;

/** Finds a request's session, and counts the request against that account. */
export function createAuthenticator(accounts: Accounts): (c: Context) => Promise<Session> {
  const limiter = new RateLimiterMemory({ points: REQUESTS_A_MINUTE, duration: 60 });

  return async ({ req }) => {
    const token = req.header("authorization")?.match(/^bearer +(\S+)$/i)?.[1];
    const session = await accounts.requireSession(token);

    await limiter.consume(session.userId).catch(({ msBeforeNext }: RateLimiterRes) => {
      throw new Refusal("RATE_LIMITED", {
        retryAt: new Date(Date.now() + msBeforeNext).toISOString(),
      });
    });
    return session;
  };
}
