import { signedInRoutes } from "./base";

export const discoverHandlers = {
  section: signedInRoutes.discover.section.handler(
    async ({ context: { deps, userId }, input }) => ({
      rails: await deps.catalogue.discover.rails(input.section, userId),
      catalogue: deps.catalogue.source,
    }),
  ),
};
