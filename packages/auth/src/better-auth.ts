import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { isAPIError } from "better-auth/api";
import { betterAuth } from "better-auth/minimal";
import { bearer } from "better-auth/plugins/bearer";
import { magicLink } from "better-auth/plugins/magic-link";

import type { RefusalCode } from "@shelf/api/errors";
import type { Infrastructure } from "@shelf/core/infrastructure";
import { Refusal } from "@shelf/core/refusal";
import { changeProfile } from "@shelf/db/queries/accounts";
import { readInstallation } from "@shelf/db/queries/installation";
import { markEmailConfirmed } from "@shelf/db/queries/sign-ins";
import { credentials, linkTokens, sessions, users } from "@shelf/db/schema/auth";
import { MAX_LENGTH, MIN_LENGTH } from "@shelf/rules/limits";

import { emailWithLink, type LinkKind, LINKS } from "./emails";
import type { Mailer } from "./mailer";

const DAY_SECONDS = 24 * 60 * 60;

/** OWASP's minimum for Argon2id. */
const ARGON2 = { algorithm: "argon2id", memoryCost: 19_456, timeCost: 2 } as const;

export function hashPassword(password: string): Promise<string> {
  return Bun.password.hash(password.normalize("NFKC"), ARGON2);
}

/** Better Auth as Shelf configures it. It serves no route, so its callers keep the rate limits. */
// oxlint-disable-next-line typescript/explicit-module-boundary-types -- its type is inferred from the options
export async function createBetterAuth(
  { db, clock }: Infrastructure,
  mailer: Pick<Mailer, "send">,
  publicUrl: string,
) {
  const { secret } = await readInstallation(db);
  const mail = (kind: LinkKind, to: string, token: string): Promise<void> =>
    mailer.send(emailWithLink(publicUrl, kind, to, token));
  // The mailer logs a failure.
  const mailInBackground: typeof mail = async (...link) => void mail(...link).catch(() => {});

  return betterAuth({
    baseURL: publicUrl,
    secret,
    telemetry: { enabled: false },
    // Its log quotes query parameters.
    logger: { disabled: true },
    database: drizzleAdapter(db, {
      provider: "pg",
      transaction: true,
      schema: { user: users, session: sessions, account: credentials, verification: linkTokens },
    }),
    databaseHooks: {
      user: { create: { after: ({ id }) => changeProfile(db, id, { createdAt: clock.now() }) } },
    },
    advanced: { database: { generateId: () => crypto.randomUUID() } },
    session: { expiresIn: 90 * DAY_SECONDS, updateAge: DAY_SECONDS },
    verification: { storeIdentifier: "hashed" },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: MIN_LENGTH.password,
      maxPasswordLength: MAX_LENGTH.password,
      password: {
        hash: hashPassword,
        verify: ({ password, hash }) => Bun.password.verify(password.normalize("NFKC"), hash),
      },
      resetPasswordTokenExpiresIn: LINKS.reset.seconds,
      revokeSessionsOnPasswordReset: true,
      // Neither a refusal nor the time taken may show which emails have accounts.
      sendResetPassword: ({ user, token }) => mailInBackground("reset", user.email, token),
      onPasswordReset: ({ user }) => markEmailConfirmed(db, user.id),
    },
    emailVerification: {
      expiresIn: LINKS.confirm.seconds,
      sendVerificationEmail: ({ user, token }) => mailInBackground("confirm", user.email, token),
    },
    plugins: [
      bearer({ requireSignature: true }),
      magicLink({
        expiresIn: LINKS.magic.seconds,
        sendMagicLink: ({ email, token }) => mail("magic", email, token),
      }),
    ],
  });
}

export type BetterAuth = Awaited<ReturnType<typeof createBetterAuth>>;

/** For a `catch`: says what Better Auth's refusal of a call means. */
export function refuseAs(code: RefusalCode): (error: unknown) => never {
  return (error) => {
    throw isAPIError(error) && error.statusCode < 500 ? new Refusal(code) : error;
  };
}

export function bearerHeaders(token: string): Headers {
  return new Headers({ authorization: `Bearer ${token}` });
}

export function bearerTokenIn({ headers }: { headers: Headers }): string {
  const token = headers.get("set-auth-token");
  if (!token) throw new Error("Better Auth answered without a session");
  return token;
}
