import { DONE } from "@shelf/api/schemas/common";

import { publicRoutes, signedInRoutes } from "./base";

export const authHandlers = {
  signUp: publicRoutes.auth.signUp.handler(async ({ context: { accounts, address }, input }) => ({
    token: await accounts.signUp(address, input),
  })),

  signIn: publicRoutes.auth.signIn.handler(async ({ context: { accounts, address }, input }) => ({
    token: await accounts.signIn(address, input),
  })),

  signOut: signedInRoutes.auth.signOut.handler(async ({ context: { accounts, session } }) => {
    await accounts.signOut(session);
    return DONE;
  }),

  sendMagicLink: publicRoutes.auth.sendMagicLink.handler(
    async ({ context: { accounts, address }, input }) => {
      await accounts.sendMagicLink(address, input.email);
      return DONE;
    },
  ),

  useMagicLink: publicRoutes.auth.useMagicLink.handler(
    ({ context: { accounts, address }, input }) => accounts.signInByLink(address, input.token),
  ),

  confirmEmail: publicRoutes.auth.confirmEmail.handler(
    async ({ context: { accounts, address }, input }) => {
      await accounts.confirmEmail(address, input.token);
      return DONE;
    },
  ),

  sendPasswordReset: publicRoutes.auth.sendPasswordReset.handler(
    async ({ context: { accounts, address }, input }) => {
      await accounts.sendPasswordReset(address, input.email);
      return DONE;
    },
  ),

  resetPassword: publicRoutes.auth.resetPassword.handler(
    async ({ context: { accounts, address }, input }) => {
      await accounts.resetPassword(address, input.token, input.password);
      return DONE;
    },
  ),

  setPassword: signedInRoutes.auth.setPassword.handler(
    async ({ context: { accounts, session }, input }) => {
      await accounts.setPassword(session, input.password);
      return DONE;
    },
  ),
};
