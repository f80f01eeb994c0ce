import { createTransport } from "nodemailer";

import type { Infrastructure } from "@shelf/core/infrastructure";
import { Refusal } from "@shelf/core/refusal";

export interface Email {
  to: string;
  subject: string;
  text: string;
  link: string;
}

export interface Mailer {
  kind: "smtp" | "log" | "none";
  /** Refuses when mail cannot go out now. */
  ready(): Promise<void>;
  send(message: Email): Promise<void>;
}

const SMTP_TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string, log: Infrastructure["log"]): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  function refuse(err: unknown): never {
    log.error({ err }, "Mail could not be sent; check SMTP_URL and MAIL_FROM");
    throw new Refusal("MAIL_UNAVAILABLE");
  }

  return {
    kind: "smtp",
    ready: async () => void (await transport.verify().catch(refuse)),
    async send({ to, subject, text }) {
      await transport
        .sendMail({ from, to: { name: "", address: to }, subject, text })
        .catch(refuse);
    },
  };
}

/** Prints each link, whatever the log's level. It is the only secret that reaches the log. */
export function logMailer(log: Infrastructure["log"]): Mailer {
  const unfiltered = log.child({}, { level: "info" });
  return {
    kind: "log",
    ready: async () => {},
    send: async ({ to, subject, link }) => unfiltered.info(`Mail for ${to}: ${subject}: ${link}`),
  };
}

export function noMailer(log: Infrastructure["log"]): Mailer {
  async function refuse(): Promise<never> {
    log.warn("Someone asked for a link. Set SMTP_URL, or give them one with `shelf link <email>`");
    throw new Refusal("MAIL_UNAVAILABLE");
  }
  return { kind: "none", ready: refuse, send: refuse };
}
