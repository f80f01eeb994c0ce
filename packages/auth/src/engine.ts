import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { betterAuth } from "better-auth/minimal";
import { bearer } from "better-auth/plugins/bearer";
import { magicLink } from "better-auth/plugins/magic-link";

import type { Ground } from "@shelf/core/context";
import { changeProfile, markEmailConfirmed } from "@shelf/db/queries/accounts";
import { credentials, linkTokens, sessions, signInAttempts, users } from "@shelf/db/schema/auth";
import { MAX_LENGTH, MIN_LENGTH } from "@shelf/rules/limits";

import { letterWithLink, type LinkKind, LINKS } from "./letters";
import type { Mailer } from "./mailer";

/** Set by us alone, from the socket or a declared proxy, so a caller cannot dodge the limiter. */
export const ADDRESS_HEADER = "x-shelf-address";

const DAY_SECONDS = 24 * 60 * 60;
const perMinute = (max: number): { window: number; max: number } => ({ window: 60, max });

/** OWASP's minimum for Argon2id. */
const ARGON2 = { algorithm: "argon2id", memoryCost: 19_456, timeCost: 2 } as const;

export interface EngineParts {
  ground: Ground;
  mailer: Mailer;
  publicUrl: string;
  secret: string;
  onPasswordRevoked(userId: string): void;
}

/** Better Auth as Shelf configures it. */
// oxlint-disable-next-line typescript/explicit-module-boundary-types -- its type is inferred from the options
export function buildEngine({ ground, mailer, publicUrl, secret, onPasswordRevoked }: EngineParts) {
  const { db, clock } = ground;
  const mail = (kind: LinkKind, to: string, token: string): Promise<void> =>
    mailer.send(letterWithLink(publicUrl, kind, to, token));

  return betterAuth({
    baseURL: publicUrl,
    secret,
    telemetry: { enabled: false },
    // Its log quotes query parameters, so faults are thrown to ours instead.
    logger: { disabled: true },
    onAPIError: { throw: true },
    database: drizzleAdapter(db, {
      provider: "pg",
      schema: {
        user: users,
        session: sessions,
        account: credentials,
        verification: linkTokens,
        rateLimit: signInAttempts,
      },
    }),
    databaseHooks: {
      user: { create: { after: ({ id }) => changeProfile(db, id, { createdAt: clock.now() }) } },
      account: { delete: { after: async ({ userId }) => onPasswordRevoked(userId) } },
    },
    advanced: {
      database: { generateId: () => crypto.randomUUID() },
      ipAddress: { ipAddressHeaders: [ADDRESS_HEADER] },
    },
    session: { expiresIn: 90 * DAY_SECONDS, updateAge: DAY_SECONDS },
    verification: { storeIdentifier: "hashed" },
    rateLimit: {
      enabled: true,
      storage: "database",
      ...perMinute(30),
      customRules: {
        "/sign-up/email": perMinute(120),
        "/sign-in/email": perMinute(20),
        "/verify-password": perMinute(10),
        "/sign-in/magic-link": perMinute(10),
        "/request-password-reset": perMinute(10),
        "/magic-link/verify": perMinute(30),
      },
    },
    emailAndPassword: {
      enabled: true,
      minPasswordLength: MIN_LENGTH.password,
      maxPasswordLength: MAX_LENGTH.password,
      password: {
        hash: (password) => Bun.password.hash(password.normalize("NFKC"), ARGON2),
        verify: ({ password, hash }) => Bun.password.verify(password.normalize("NFKC"), hash),
      },
      resetPasswordTokenExpiresIn: LINKS.reset.seconds,
      revokeSessionsOnPasswordReset: true,
      sendResetPassword: ({ user, token }) => mail("reset", user.email, token),
      onPasswordReset: ({ user }) => markEmailConfirmed(db, user.id),
    },
    emailVerification: {
      sendOnSignUp: true,
      expiresIn: LINKS.confirm.seconds,
      // Sign-up neither waits for the mail server nor fails with it. The mailer logs a failure.
      sendVerificationEmail: async ({ user, token }) =>
        void mail("confirm", user.email, token).catch(() => {}),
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

export type Engine = ReturnType<typeof buildEngine>;
