import type { Email } from "./mailer";

export const LINKS = {
  magic: {
    subject: "Sign in to Shelf",
    lead: "Open this link to sign in. It works once, for 15 minutes. If you have a password but never confirmed your email, signing in removes it, and you can choose a new one.",
    seconds: 15 * 60,
  },
  reset: {
    subject: "Choose a new Shelf password",
    lead: "Open this link to choose a new password. It works once, for an hour.",
    seconds: 60 * 60,
  },
  confirm: {
    subject: "Confirm your email for Shelf",
    lead: "Open this link to confirm that this address is yours. It works for a week.",
    seconds: 7 * 24 * 60 * 60,
  },
} as const;

export type LinkKind = keyof typeof LINKS;

/** The link opens a screen of the app, so a mail scanner that fetches it does not use it up. */
export function emailWithLink(publicUrl: string, kind: LinkKind, to: string, token: string): Email {
  const { subject, lead } = LINKS[kind];
  const link = `${publicUrl}/link?${new URLSearchParams({ kind, token })}`;
  return {
    to,
    subject,
    link,
    text: `${lead}\n\n${link}\n\nIf you did not ask for it, ignore this mail.\n`,
  };
}
