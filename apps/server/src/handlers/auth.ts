import { DONE } from "@shelf/api/schemas/common";

import { anyone, collector } from "./base";

export const authHandlers = {
  signUp: anyone.auth.signUp.handler(async ({ context: { accounts, address }, input }) => ({
    token: await accounts.signUp(address, input),
  })),

  signIn: anyone.auth.signIn.handler(async ({ context: { accounts, address }, input }) => ({
    token: await accounts.signIn(address, input),
  })),

  signOut: collector.auth.signOut.handler(async ({ context: { accounts, session } }) => {
    await accounts.signOut(session);
    return DONE;
  }),

  sendMagicLink: anyone.auth.sendMagicLink.handler(
    async ({ context: { accounts, address }, input }) => {
      await accounts.sendMagicLink(address, input.email);
      return DONE;
    },
  ),

  useMagicLink: anyone.auth.useMagicLink.handler(({ context: { accounts, address }, input }) =>
    accounts.enterByLink(address, input.token),
  ),

  confirmEmail: anyone.auth.confirmEmail.handler(
    async ({ context: { accounts, address }, input }) => {
      await accounts.confirmEmail(address, input.token);
      return DONE;
    },
  ),

  sendPasswordReset: anyone.auth.sendPasswordReset.handler(
    async ({ context: { accounts, address }, input }) => {
      await accounts.sendPasswordReset(address, input.email);
      return DONE;
    },
  ),

  resetPassword: anyone.auth.resetPassword.handler(
    async ({ context: { accounts, address }, input }) => {
      await accounts.resetPassword(address, input.token, input.password);
      return DONE;
    },
  ),

  setPassword: collector.auth.setPassword.handler(
    async ({ context: { accounts, session }, input }) => {
      await accounts.setPassword(session, input.password);
      return DONE;
    },
  ),
};
