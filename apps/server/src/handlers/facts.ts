import { signedInRoutes } from "./base";

export const factsHandlers = {
  read: signedInRoutes.facts.read.handler(({ context: { deps }, input }) =>
    deps.catalogue.facts(input.works),
  ),
};
