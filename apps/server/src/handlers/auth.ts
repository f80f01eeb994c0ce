import { DONE } from "@shelf/api/schemas/common";
import { sessionKeyOf } from "@shelf/rules/account";

import { publicRoutes, signedInRoutes } from "./base";

export const authHandlers = {
  signUp: publicRoutes.auth.signUp.handler(async ({ context: { accounts, address }, input }) => ({
    token: await accounts.signUp(address, input),
  })),

  signIn: publicRoutes.auth.signIn.handler(async ({ context: { accounts, address }, input }) => ({
    token: await accounts.signIn(address, input),
  })),

  signOut: signedInRoutes.auth.signOut.handler(async ({ context: { accounts, session } }) => {
    await accounts.signOut(sessionKeyOf(session.token));
    return DONE;
  }),

  endSession: publicRoutes.auth.endSession.handler(async ({ context: { accounts }, input }) => {
    await accounts.signOut(input.sessionKey);
    return DONE;
  }),

  checkDeletion: publicRoutes.auth.checkDeletion.handler(
    async ({ context: { accounts }, input }) => ({ deleted: await accounts.isDeleted(input.id) }),
  ),

  sendMagicLink: publicRoutes.auth.sendMagicLink.handler(
    async ({ context: { accounts, address }, input }) => {
      await accounts.links.send(address, "magic", input.email);
      return DONE;
    },
  ),

  checkMagicLink: publicRoutes.auth.checkMagicLink.handler(
    async ({ context: { accounts, address }, input }) => ({
      revokesPassword: await accounts.links.revokesPassword(address, input.token),
    }),
  ),

  useMagicLink: publicRoutes.auth.useMagicLink.handler(
    ({ context: { accounts, address }, input }) => accounts.links.signIn(address, input.token),
  ),

  confirmEmail: publicRoutes.auth.confirmEmail.handler(
    async ({ context: { accounts, address }, input }) => {
      await accounts.links.confirmEmail(address, input.token);
      return DONE;
    },
  ),

  sendPasswordReset: publicRoutes.auth.sendPasswordReset.handler(
    async ({ context: { accounts, address }, input }) => {
      await accounts.links.send(address, "reset", input.email);
      return DONE;
    },
  ),

  resetPassword: publicRoutes.auth.resetPassword.handler(
    async ({ context: { accounts, address }, input }) => {
      await accounts.links.resetPassword(address, input.token, input.password);
      return DONE;
    },
  ),

  setPassword: signedInRoutes.auth.setPassword.handler(
    async ({ context: { accounts, address, session }, input }) => {
      await accounts.setPassword(address, session, input);
      return DONE;
    },
  ),
};
