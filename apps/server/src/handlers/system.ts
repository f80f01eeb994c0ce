import { checkDatabase } from "@shelf/core/health";

import { publicRoutes } from "./base";

export const systemHandlers = {
  health: publicRoutes.system.health.handler(async ({ context: { deps, accounts } }) => {
    await checkDatabase(deps);
    return { catalogue: deps.catalogue.status(), mail: accounts.mailer.kind };
  }),
};
