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
  kind: "smtp" | "log";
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
    log.error({ err }, "Mail could not be sent; check SMTP_URL");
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

/** With no mail server the operator passes links on. It is the only secret that reaches the log. */
export function logMailer(log: Infrastructure["log"]): Mailer {
  return {
    kind: "log",
    ready: async () => {},
    send: async ({ to, subject, link }) => log.info(`Mail for ${to}: ${subject}: ${link}`),
  };
}
