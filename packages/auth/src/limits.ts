// Better Auth's own limiter counts only by address, and resets only after a minute with no request.
import { getIP } from "better-auth/api";

import type { Infrastructure } from "@shelf/core/infrastructure";
import { limitRate } from "@shelf/core/rates";
import { Refusal } from "@shelf/core/refusal";
import { MAX_LINKS_AN_HOUR } from "@shelf/rules/limits";

/** How often one address may ask in a minute, whatever the outcome. */
const PER_ADDRESS = {
  signUp: 600,
  signIn: 600,
  checkPassword: 10,
  magicLink: 10,
  resetLink: 10,
  openLink: 60,
};
const WRONG_PASSWORDS = { perAddressAndEmail: 20, perAddress: 100, perEmail: 30 };

const digestOf = (email: string): string => Bun.SHA256.hash(email, "base64");

/** What counts as one caller: an IPv4 address, or an IPv6 subnet. */
function networkOf(address: string): string {
  return getIP(new Headers({ "x-forwarded-for": address }), {}) ?? address;
}

export function limitAddress(
  infra: Infrastructure,
  action: keyof typeof PER_ADDRESS,
  address: string,
): Promise<void> {
  return limitRate(infra, [{ key: `${action}|${networkOf(address)}`, max: PER_ADDRESS[action] }]);
}

/** Confirmations are counted apart, or the count of links would show who has just signed up. */
export function limitRecipient(
  infra: Infrastructure,
  mails: "links" | "confirmations",
  email: string,
): Promise<void> {
  const mailbox = email.replace(/\+.*@/, "@");
  const key = `${mails}|${digestOf(mailbox)}`;
  return limitRate(infra, [{ key, max: MAX_LINKS_AN_HOUR, minutes: 60 }]);
}

/** Counts only wrong passwords, so that a guesser does not lock out others at the same address. */
export async function limitGuesses<Result>(
  infra: Infrastructure,
  guesser: { address: string; email: string },
  checkPassword: () => Promise<Result>,
): Promise<Result> {
  const [network, email] = [networkOf(guesser.address), digestOf(guesser.email)];
  // A guess that one limit refuses is not counted by the next, so one address cannot lock an owner out.
  const rates = [
    { key: `wrong|${network}|${email}`, max: WRONG_PASSWORDS.perAddressAndEmail },
    { key: `wrong|${network}|`, max: WRONG_PASSWORDS.perAddress },
    { key: `wrong||${email}`, max: WRONG_PASSWORDS.perEmail },
  ];

  // The limit is checked afterwards, since guesses sent at once would all pass a check beforehand.
  const result = await checkPassword().catch(async (error: unknown) => {
    if (error instanceof Refusal) await limitRate(infra, rates);
    throw error;
  });
  await limitRate(infra, rates, 0);
  return result;
}
