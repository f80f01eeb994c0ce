import { generateRandomString, makeSignature } from "better-auth/crypto";

import { eraseAccount, readAccount } from "@shelf/core/account";
import type { Infrastructure } from "@shelf/core/infrastructure";
import { Refusal } from "@shelf/core/refusal";
import { wasDeleted } from "@shelf/db/queries/account-deletion";
import { RESTORED, SESSION_ENDED } from "@shelf/db/queries/notifications";
import { createAccount, deleteSession, replacePassword } from "@shelf/db/queries/sign-ins";
import { sessionKeyOf } from "@shelf/rules/account";

import {
  bearerHeaders,
  bearerTokenIn,
  type BetterAuth,
  createBetterAuth,
  hashPassword,
  refuseAs,
} from "./better-auth";
import { limitAddress, limitGuesses, limitRecipient } from "./limits";
import { Links } from "./links";
import type { Mailer } from "./mailer";
import { createSessionCache, type Session } from "./session-cache";

/** How long after signing in an account may be deleted without its password. */
const FRESH_SIGN_IN_MS = 10 * 60_000;

interface SignIn {
  email: string;
  password: string;
}

interface SignUp extends SignIn {
  displayName: string;
  isPublic?: boolean;
}

/** Signing up, in and out. `address` is the caller's, which the rate limits count by. */
export class Accounts {
  #auth!: BetterAuth;
  readonly #sessions = createSessionCache((token) => this.#lookUp(token));
  readonly links: Links;

  private constructor(
    private readonly infra: Infrastructure,
    readonly mailer: Mailer,
    private readonly publicUrl: string,
  ) {
    this.links = new Links(infra, mailer, this.#sessions, () => this.#auth);
  }

  static async open(infra: Infrastructure, mailer: Mailer, publicUrl: string): Promise<Accounts> {
    const accounts = new Accounts(infra, mailer, publicUrl);
    await accounts.#load();
    const reload = (): void => {
      accounts
        .#load()
        .catch((err: unknown) => infra.log.error({ err }, "Sign-in could not be reloaded"));
    };
    await infra.notifications.listen(SESSION_ENDED, accounts.#sessions.forget);
    await infra.notifications.listen(RESTORED, reload);
    infra.notifications.onGap(reload);
    return accounts;
  }

  findSession(token: string): Promise<Session | undefined> {
    return this.#sessions.find(token);
  }

  async requireSession(token: string | undefined): Promise<Session> {
    const session = token && (await this.findSession(token));
    if (session) return session;
    const deleted = token && (await wasDeleted(this.infra.db, sessionKeyOf(token)));
    throw new Refusal(deleted ? "ACCOUNT_DELETED" : "SIGNED_OUT");
  }

  /**
   * Better Auth's own sign-up leaves the profile out of its transaction, and hashes the password
   * inside it, which would hold the embedded database's one connection.
   */
  async signUp(address: string, { email, password, ...profile }: SignUp): Promise<string> {
    const { db, clock, log } = this.infra;
    const { secret, session } = this.#auth.options;
    await limitAddress(this.infra, "signUp", address);
    const key = generateRandomString(32, "a-z", "A-Z", "0-9");
    const created = await createAccount(db, {
      email,
      passwordHash: await hashPassword(password),
      profile: { ...profile, createdAt: clock.now() },
      session: { token: key, expiresAt: new Date(Date.now() + session.expiresIn * 1000) },
    });
    if (!created) throw new Refusal("EMAIL_TAKEN");

    const token = `${key}.${await makeSignature(key, secret)}`;
    await this.#askToConfirm(email, token).catch((err: unknown) =>
      log.warn({ err }, "A confirmation mail was not sent"),
    );
    return token;
  }

  async signIn(address: string, body: SignIn): Promise<string> {
    await limitAddress(this.infra, "signIn", address);
    return limitGuesses(this.infra, { address, email: body.email }, () =>
      this.#auth.api
        .signInEmail({ body, returnHeaders: true })
        .then(bearerTokenIn, refuseAs("WRONG_CREDENTIALS")),
    );
  }

  async signOut(sessionKey: string): Promise<void> {
    const id = await deleteSession(this.infra.db, sessionKey);
    if (id) this.#sessions.forget(id);
  }

  async setPassword(
    address: string,
    session: Session,
    { password, currentPassword }: { password: string; currentPassword?: string },
  ): Promise<void> {
    if ((await readAccount(this.infra, session.userId)).hasPassword) {
      if (currentPassword === undefined) throw new Refusal("FORBIDDEN");
      await this.#checkPassword(address, session, currentPassword);
    }
    await replacePassword(this.infra.db, session, await hashPassword(password));
    this.#sessions.forget();
  }

  /** A token left on a borrowed phone must not be enough to delete a collection. */
  async deleteAccount(
    address: string,
    session: Session,
    password: string | undefined,
  ): Promise<void> {
    const sessionAge = this.infra.clock.now().getTime() - session.startedAt.getTime();
    if (password !== undefined) await this.#checkPassword(address, session, password);
    else if (sessionAge > FRESH_SIGN_IN_MS) throw new Refusal("FRESH_SIGN_IN_NEEDED");
    await eraseAccount(this.infra, session.userId);
    this.#sessions.forget();
  }

  isDeleted(accountId: string): Promise<boolean> {
    return wasDeleted(this.infra.db, accountId);
  }

  async #load(): Promise<void> {
    this.#auth = await createBetterAuth(this.infra, this.mailer, this.publicUrl);
    this.#sessions.forget();
  }

  async #lookUp(token: string): Promise<Session | undefined> {
    const found = await this.#auth.api.getSession({ headers: bearerHeaders(token) }).catch(() => {
      // An outage must not read as "signed out". Better Auth keeps the cause to itself.
      throw new Refusal("DATABASE_UNAVAILABLE");
    });
    if (!found) return undefined;
    const { session, user } = found;
    return {
      id: session.id,
      userId: user.id,
      email: user.email,
      token,
      startedAt: session.createdAt,
    };
  }

  async #askToConfirm(email: string, token: string): Promise<void> {
    if (this.mailer.kind === "none") return;
    await limitRecipient(this.infra, "confirmations", email);
    await this.#auth.api.sendVerificationEmail({ body: { email }, headers: bearerHeaders(token) });
  }

  async #checkPassword(
    address: string,
    { email, token }: Session,
    password: string,
  ): Promise<void> {
    await limitAddress(this.infra, "checkPassword", address);
    await limitGuesses(this.infra, { address, email }, () =>
      this.#auth.api
        .verifyPassword({ body: { password }, headers: bearerHeaders(token) })
        .catch(refuseAs("WRONG_PASSWORD")),
    );
  }
}
