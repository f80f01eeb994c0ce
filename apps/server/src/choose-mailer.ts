import type { Logger } from "pino";

import { logMailer, type Mailer, noMailer, smtpMailer } from "@shelf/auth/mailer";

import { publicUrlOf, type Settings } from "./settings";

const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/i;

/** Links are printed only where whoever reads the log is also the one who asked. */
export function chooseMailer(settings: Settings, log: Logger): Mailer {
  const { SMTP_URL, MAIL_FROM, HOST, PUBLIC_URL } = settings;
  if (!SMTP_URL) return LOOPBACK.test(HOST) && !PUBLIC_URL ? logMailer(log) : noMailer(log);
  const from = MAIL_FROM ?? `Shelf <shelf@${new URL(publicUrlOf(settings)).hostname}>`;
  return smtpMailer(SMTP_URL, from, log);
}
