import { z } from "zod";

import { displayName, email, newPassword, password } from "../schemas/account";
import { byId, done, text } from "../schemas/common";
import { open, refuses, signedIn } from "./base";

const session = z.object({ token: z.string() });
const linkToken = text(1000).min(1);

export const authContract = {
  signUp: open
    .route({ method: "POST", path: "/auth/sign-up", summary: "Create an account and sign in" })
    .errors(refuses("EMAIL_TAKEN"))
    .input(
      z.object({ email, password: newPassword, displayName, isPublic: z.boolean().optional() }),
    )
    .output(session),

  signIn: open
    .route({ method: "POST", path: "/auth/sign-in", summary: "Sign in with a password" })
    .errors(refuses("WRONG_CREDENTIALS"))
    .input(z.object({ email, password }))
    .output(session),

  signOut: signedIn
    .route({ method: "POST", path: "/auth/sign-out", summary: "End this session" })
    .output(done),

  endSession: open
    .route({
      method: "POST",
      path: "/auth/end-session",
      summary: "End a session without its token",
      description:
        "`sessionKey` is the part of the token before the dot, which is good for nothing else. A device that signs out offline keeps only that.",
    })
    .input(z.object({ sessionKey: text(200).min(1) }))
    .output(done),

  checkDeletion: open
    .route({
      method: "GET",
      path: "/auth/deletions/{id}",
      summary: "Whether an account's deletion is on record",
      description: "For a device whose session has ended. An unknown account is not a deleted one.",
    })
    .input(byId)
    .output(z.object({ deleted: z.boolean() })),

  sendMagicLink: open
    .route({ method: "POST", path: "/auth/magic-link", summary: "Mail a sign-in link" })
    .errors(refuses("MAIL_UNAVAILABLE"))
    .input(z.object({ email }))
    .output(done),

  checkMagicLink: open
    .route({
      method: "POST",
      path: "/auth/magic-link/check",
      summary: "Whether a mailed link would remove a password, without using it",
    })
    .errors(refuses("LINK_EXPIRED"))
    .input(z.object({ token: linkToken }))
    .output(z.object({ revokesPassword: z.boolean() })),

  useMagicLink: open
    .route({
      method: "POST",
      path: "/auth/magic-link/verify",
      summary: "Sign in with a mailed link's token",
      description:
        "An account whose email was never confirmed loses its password here, since a stranger may have chosen it.",
    })
    .errors(refuses("LINK_EXPIRED"))
    .input(z.object({ token: linkToken }))
    .output(session.extend({ passwordRevoked: z.boolean() })),

  confirmEmail: open
    .route({ method: "POST", path: "/auth/confirm-email", summary: "Confirm an email address" })
    .errors(refuses("LINK_EXPIRED"))
    .input(z.object({ token: linkToken }))
    .output(done),

  sendPasswordReset: open
    .route({ method: "POST", path: "/auth/forgot-password", summary: "Mail a password reset link" })
    .errors(refuses("MAIL_UNAVAILABLE"))
    .input(z.object({ email }))
    .output(done),

  resetPassword: open
    .route({
      method: "POST",
      path: "/auth/reset-password",
      summary: "Set a new password with a mailed link's token, ending every session",
    })
    .errors(refuses("LINK_EXPIRED"))
    .input(z.object({ token: linkToken, password: newPassword }))
    .output(done),

  setPassword: signedIn
    .route({
      method: "POST",
      path: "/auth/password",
      summary: "Set or change the password, ending every other session and mailed link",
      description: "An account that has a password must give it, or is refused with FORBIDDEN.",
    })
    .errors(refuses("FORBIDDEN", "WRONG_PASSWORD"))
    .input(z.object({ password: newPassword, currentPassword: password.optional() }))
    .output(done),
};
