import { eraseAccount, readAccount } from "@shelf/core/account";
import type { Infrastructure } from "@shelf/core/infrastructure";
import { Refusal } from "@shelf/core/refusal";
import { changeProfile, findAccountId } from "@shelf/db/queries/accounts";
import { readInstallation } from "@shelf/db/queries/installation";
import { RESTORED, SESSION_ENDED } from "@shelf/db/queries/notifications";

import { limitGuesses } from "./attempts";
import { createBetterAuth, type BetterAuth, networkOf } from "./better-auth";
import { callBetterAuth, type AuthRequest } from "./call-better-auth";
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
  readonly #revokedPasswords = new Set<string>();
  readonly #sessions = createSessionCache((token) => this.#lookUp(token));

  private constructor(
    private readonly infra: Infrastructure,
    readonly mailer: Mailer,
    private readonly publicUrl: string,
  ) {}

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

  async signUp(
    address: string,
    { email, password, displayName, isPublic }: SignUp,
  ): Promise<string> {
    const { db } = this.infra;
    const body = { email, password, name: "" };
    const { token, userId } = await this.#startSession({
      path: "/sign-up/email",
      address,
      body,
      refusal: "EMAIL_TAKEN",
    }).catch(async (error: unknown) => {
      // Better Auth gives one answer for a taken email and for a write that failed.
      const saysTaken = error instanceof Refusal && error.code === "EMAIL_TAKEN";
      throw saysTaken && !(await findAccountId(db, email))
        ? new Refusal("DATABASE_UNAVAILABLE")
        : error;
    });
    await changeProfile(db, userId, { displayName, isPublic });
    return token;
  }

  async signIn(address: string, body: SignIn): Promise<string> {
    const guesser = { network: networkOf(this.#auth, address), email: body.email };
    const { token } = await limitGuesses(this.infra, guesser, () =>
      this.#startSession({ path: "/sign-in/email", address, body, refusal: "WRONG_CREDENTIALS" }),
    );
    return token;
  }

  async signOut({ id, token }: Session): Promise<void> {
    // Better Auth's own route reports success even when the database kept the session.
    const { internalAdapter } = await this.#auth.$context;
    await internalAdapter.deleteSession(token.slice(0, token.indexOf(".")));
    this.#sessions.forget(id);
  }

  async sendMagicLink(address: string, email: string): Promise<void> {
    await this.#call({
      path: "/sign-in/magic-link",
      address,
      body: { email },
      refusal: "MAIL_UNAVAILABLE",
    });
  }

  async signInByLink(
    address: string,
    linkToken: string,
  ): Promise<{ token: string; passwordRevoked: boolean }> {
    const path = `/magic-link/verify?${new URLSearchParams({ token: linkToken })}`;
    const { token, userId } = await this.#startSession({ path, address, refusal: "LINK_EXPIRED" });
    const passwordRevoked = this.#revokedPasswords.delete(userId);
    if (passwordRevoked) this.#sessions.forget();
    return { token, passwordRevoked };
  }

  async confirmEmail(address: string, token: string): Promise<void> {
    await this.#call({
      path: `/verify-email?${new URLSearchParams({ token })}`,
      address,
      refusal: "LINK_EXPIRED",
    });
  }

  async sendPasswordReset(address: string, email: string): Promise<void> {
    await this.#call({
      path: "/request-password-reset",
      address,
      body: { email },
      refusal: "MAIL_UNAVAILABLE",
    });
    // Better Auth hides a failed send, so as not to reveal who has an account. This reveals nothing.
    await this.mailer.ready();
  }

  async resetPassword(address: string, token: string, newPassword: string): Promise<void> {
    await this.#call({
      path: "/reset-password",
      address,
      body: { token, newPassword },
      refusal: "LINK_EXPIRED",
    });
    this.#sessions.forget();
  }

  async setPassword({ userId, token }: Session, newPassword: string): Promise<void> {
    if ((await readAccount(this.infra, userId)).hasPassword) throw new Refusal("FORBIDDEN");
    await this.#auth.api.setPassword({ body: { newPassword }, headers: bearerHeaders(token) });
  }

  /** A token left on a borrowed phone must not be enough to delete a collection. */
  async deleteAccount(
    address: string,
    session: Session,
    password: string | undefined,
  ): Promise<void> {
    if (password !== undefined) {
      const { token } = session;
      await this.#call({
        path: "/verify-password",
        address,
        token,
        body: { password },
        refusal: "WRONG_PASSWORD",
      });
    } else if (this.infra.clock.now().getTime() - session.startedAt.getTime() > FRESH_SIGN_IN_MS) {
      throw new Refusal("FRESH_SIGN_IN_NEEDED");
    }
    await eraseAccount(this.infra, session.userId);
    this.#sessions.forget();
  }

  async #load(): Promise<void> {
    const { infra, mailer, publicUrl } = this;
    const { secret } = await readInstallation(infra.db);
    const onPasswordRevoked = (userId: string): void => void this.#revokedPasswords.add(userId);
    this.#auth = createBetterAuth({ infra, mailer, publicUrl, secret, onPasswordRevoked });
    this.#sessions.forget();
  }

  async #lookUp(token: string): Promise<Session | undefined> {
    const found = await this.#auth.api.getSession({ headers: bearerHeaders(token) }).catch(() => {
      // An outage must not read as "signed out". Better Auth keeps the cause to itself.
      throw new Refusal("DATABASE_UNAVAILABLE");
    });
    if (!found) return undefined;
    return {
      id: found.session.id,
      userId: found.user.id,
      token,
      startedAt: found.session.createdAt,
    };
  }

  #call(request: AuthRequest): Promise<Response> {
    return callBetterAuth(this.#auth, request);
  }

  async #startSession(request: AuthRequest): Promise<{ token: string; userId: string }> {
    const response = await this.#call(request);
    const token = response.headers.get("set-auth-token");
    if (!token) throw new Error("Better Auth answered without a session");
    const { user } = (await response.json()) as { user: { id: string } };
    return { token, userId: user.id };
  }
}

function bearerHeaders(token: string): Headers {
  return new Headers({ authorization: `Bearer ${token}` });
}
