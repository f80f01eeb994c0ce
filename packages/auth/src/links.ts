import type { Infrastructure } from "@shelf/core/infrastructure";
import { Refusal } from "@shelf/core/refusal";
import { hasUnconfirmedPassword } from "@shelf/db/queries/sign-ins";

import { bearerTokenIn, type BetterAuth, createBetterAuth, refuseAs } from "./better-auth";
import { limitAddress, limitRecipient } from "./limits";
import type { Mailer } from "./mailer";
import type { SessionCache } from "./session-cache";

type RequestedLink = "magic" | "reset";

const refuseLink = refuseAs("LINK_EXPIRED");

function makeLink({ api }: BetterAuth, kind: RequestedLink, email: string): Promise<unknown> {
  const request = { body: { email }, headers: {} };
  return kind === "magic" ? api.signInMagicLink(request) : api.requestPasswordReset(request);
}

/** A link that is not mailed, for the operator to pass on. */
export async function linkForOperator(
  infra: Infrastructure,
  publicUrl: string,
  { kind, email }: { kind: RequestedLink; email: string },
): Promise<string> {
  let link = "";
  const send: Mailer["send"] = async (mail) => void (link = mail.link);
  await makeLink(await createBetterAuth(infra, { send }, publicUrl), kind, email);
  return link;
}

/** Mailing links and using them. `address` is the caller's, which the rate limits count by. */
export class Links {
  constructor(
    private readonly infra: Infrastructure,
    private readonly mailer: Mailer,
    private readonly sessions: SessionCache,
    private readonly auth: () => BetterAuth,
  ) {}

  /** It answers alike whether or not the email has an account. */
  async send(address: string, kind: RequestedLink, email: string): Promise<void> {
    await limitAddress(this.infra, `${kind}Link`, address);
    await this.mailer.ready();
    await limitRecipient(this.infra, "links", email);
    await makeLink(this.auth(), kind, email);
  }

  /** Whether using a magic link would remove a password. The link is not used up. */
  async revokesPassword(address: string, token: string): Promise<boolean> {
    await limitAddress(this.infra, "openLink", address);
    const { internalAdapter } = await this.auth().$context;
    const link = await internalAdapter.findVerificationValue(`magic-link:${token}`);
    if (!link || link.expiresAt < new Date()) throw new Refusal("LINK_EXPIRED");
    const { email } = JSON.parse(link.value) as { email: string };
    return hasUnconfirmedPassword(this.infra.db, email);
  }

  async signIn(
    address: string,
    token: string,
  ): Promise<{ token: string; passwordRevoked: boolean }> {
    const passwordRevoked = await this.revokesPassword(address, token);
    const request = { query: { token }, headers: {}, returnHeaders: true } as const;
    const answer = await this.auth().api.magicLinkVerify(request).catch(refuseLink);
    if (passwordRevoked) this.sessions.forget();
    return { token: bearerTokenIn(answer), passwordRevoked };
  }

  async confirmEmail(address: string, token: string): Promise<void> {
    await limitAddress(this.infra, "openLink", address);
    await this.auth().api.verifyEmail({ query: { token } }).catch(refuseLink);
  }

  async resetPassword(address: string, token: string, newPassword: string): Promise<void> {
    await limitAddress(this.infra, "openLink", address);
    await this.auth().api.resetPassword({ body: { token, newPassword } }).catch(refuseLink);
    this.sessions.forget();
  }
}
