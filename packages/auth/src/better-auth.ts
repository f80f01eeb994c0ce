import { drizzleAdapter } from "better-auth/adapters/drizzle";
import { getIP } from "better-auth/api";
import { betterAuth } from "better-auth/minimal";
import { bearer } from "better-auth/plugins/bearer";
import { magicLink } from "better-auth/plugins/magic-link";

import type { Infrastructure } from "@shelf/core/infrastructure";
import { changeProfile, markEmailConfirmed } from "@shelf/db/queries/accounts";
import { credentials, linkTokens, sessions, users } from "@shelf/db/schema/auth";
import { MAX_LENGTH, MIN_LENGTH } from "@shelf/rules/limits";

import { addressLimits } from "./attempts";
import { emailWithLink, type LinkKind, LINKS } from "./emails";
import type { Mailer } from "./mailer";

/** Set by us alone, from the socket or a declared proxy, so a caller cannot dodge the limiter. */
export const ADDRESS_HEADER = "x-shelf-address";

const DAY_SECONDS = 24 * 60 * 60;

/** OWASP's minimum for Argon2id. */
const ARGON2 = { algorithm: "argon2id", memoryCost: 19_456, timeCost: 2 } as const;

export interface BetterAuthDependencies {
  infra: Infrastructure;
  mailer: Mailer;
  publicUrl: string;
  secret: string;
  onPasswordRevoked(userId: string): void;
}

/** Better Auth as Shelf configures it. */
// oxlint-disable-next-line typescript/explicit-module-boundary-types -- its type is inferred from the options
export function createBetterAuth({
  infra,
  mailer,
  publicUrl,
  secret,
  onPasswordRevoked,
}: BetterAuthDependencies) {
  const { db, clock } = infra;
  const mail = (kind: LinkKind, to: string, token: string): Promise<void> =>
    mailer.send(emailWithLink(publicUrl, kind, to, token));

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
    rateLimit: addressLimits(infra),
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

export type BetterAuth = ReturnType<typeof createBetterAuth>;

/** What the limits count as one caller: an IPv4 address, or an IPv6 subnet. */
export function networkOf(auth: BetterAuth, address: string): string {
  return getIP(new Headers({ [ADDRESS_HEADER]: address }), auth.options) ?? address;
}
