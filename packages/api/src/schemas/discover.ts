import { z } from "zod";

import { filmHit } from "./movies";

export const discoverTopic = z.enum(["because-you-own", "trending", "new-releases"]);
export type DiscoverTopic = z.infer<typeof discoverTopic>;

export const discoverRail = z.object({
  /** For suggestions, the owned film that they follow from. */
  ownedTitle: z.string().nullable(),
  films: z.array(filmHit),
});
export type DiscoverRail = z.infer<typeof discoverRail>;
