import type { TmdbSettings } from "@shelf/tmdb/client";

import type { Ground } from "../context";

export interface Catalogue {
  status(): { films: number; warming: boolean; source: "tmdb" | "starter" };
  /** Starts the background work. A serving process calls it; a one-off command does not. */
  start(): void;
  close(): Promise<void>;
}

export async function openCatalogue(_ground: Ground, _tmdb?: TmdbSettings): Promise<Catalogue> {
  return {
    status: () => ({ films: 0, warming: false, source: "starter" }),
    start() {},
    close: async () => {},
  };
}
