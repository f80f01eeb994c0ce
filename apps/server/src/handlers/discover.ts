import { collector } from "./base";

export const discoverHandlers = {
  section: collector.discover.section.handler(async ({ context: { core, userId }, input }) => ({
    rails: await core.catalogue.discover.rails(input.section, userId),
    catalogue: core.catalogue.source,
  })),
};
