import { DONE } from "@shelf/api/schemas/common";
import { readAccount, updateAccount } from "@shelf/core/account";

import { signedInRoutes } from "./base";

export const accountHandlers = {
  read: signedInRoutes.account.read.handler(({ context: { deps, userId } }) =>
    readAccount(deps, userId),
  ),

  update: signedInRoutes.account.update.handler(({ context: { deps, userId }, input }) =>
    updateAccount(deps, userId, input),
  ),

  remove: signedInRoutes.account.remove.handler(
    async ({ context: { accounts, address, session }, input }) => {
      await accounts.deleteAccount(address, session, input?.password);
      return DONE;
    },
  ),
};
