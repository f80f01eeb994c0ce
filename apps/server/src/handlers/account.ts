import { DONE } from "@shelf/api/schemas/common";
import { readAccount, updateAccount } from "@shelf/core/account";

import { collector } from "./base";

export const accountHandlers = {
  read: collector.account.read.handler(({ context: { core, userId } }) =>
    readAccount(core, userId),
  ),

  update: collector.account.update.handler(({ context: { core, userId }, input }) =>
    updateAccount(core, userId, input),
  ),

  remove: collector.account.remove.handler(
    async ({ context: { accounts, address, session }, input }) => {
      await accounts.deleteAccount(address, session, input?.password);
      return DONE;
    },
  ),
};
