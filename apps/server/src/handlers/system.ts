import { checkDatabase } from "@shelf/core/health";

import { anyone } from "./base";

export const systemHandlers = {
  health: anyone.system.health.handler(async ({ context: { core, accounts } }) => {
    await checkDatabase(core);
    return { catalogue: core.catalogue.status(), mail: accounts.mailer.kind };
  }),
};
