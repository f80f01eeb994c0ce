// Better Auth's own counter resets only after a minute with no request, so steady use would reach any limit.
import type { BetterAuthOptions } from "better-auth";

import type { Infrastructure } from "@shelf/core/infrastructure";
import { Refusal } from "@shelf/core/refusal";
import { countAttempts } from "@shelf/db/queries/accounts";

const MAX_WRONG_PER_EMAIL = 20;
const MAX_WRONG_PER_NETWORK = 100;

const perMinute = (max: number): { window: number; max: number } => ({ window: 60, max });

/** How often one address may ask, whatever the outcome. */
export function addressLimits({ db, clock }: Infrastructure): BetterAuthOptions["rateLimit"] {
  return {
    enabled: true,
    ...perMinute(30),
    customRules: {
      "/sign-up/email": perMinute(600),
      "/sign-in/email": perMinute(600),
      "/verify-password": perMinute(10),
      "/sign-in/magic-link": perMinute(10),
      "/request-password-reset": perMinute(10),
      "/magic-link/verify": perMinute(30),
    },
    customStorage: {
      async consume(key, { max }) {
        const now = clock.now();
        const { count, endsAt } = await countAttempts(db, key, 1, now);
        return { allowed: count <= max, retryAfter: Math.ceil((+endsAt - +now) / 1000) };
      },
    },
  };
}

/** Counts only wrong passwords, so that a guesser does not lock out others at the same address. */
export async function limitGuesses<Result>(
  { db, clock }: Infrastructure,
  { network, email }: { network: string; email: string },
  signIn: () => Promise<Result>,
): Promise<Result> {
  const limits = [
    [`wrong|${network}|${Bun.SHA256.hash(email, "base64")}`, MAX_WRONG_PER_EMAIL],
    [`wrong|${network}`, MAX_WRONG_PER_NETWORK],
  ] as const;

  async function refuseIfOverLimit(wrong: 0 | 1): Promise<void> {
    for (const [key, max] of limits) {
      const { count, endsAt } = await countAttempts(db, key, wrong, clock.now());
      if (count - wrong >= max)
        throw new Refusal("RATE_LIMITED", { retryAt: endsAt.toISOString() });
    }
  }

  // The limit is checked afterwards, since guesses sent at once would all pass a check beforehand.
  const result = await signIn().catch(async (error: unknown) => {
    if (error instanceof Refusal && error.code === "WRONG_CREDENTIALS") await refuseIfOverLimit(1);
    throw error;
  });
  await refuseIfOverLimit(0);
  return result;
}
