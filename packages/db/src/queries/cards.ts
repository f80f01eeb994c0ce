import { sql } from "drizzle-orm";

import { profiles } from "../schema/profiles";

/** All that any collector shows of themselves. Someone who came by magic link may have no name yet. */
export const cardColumns = {
  id: profiles.id,
  displayName: sql<string>`coalesce(${profiles.displayName}, 'A collector')`,
  avatarUrl: profiles.avatarUrl,
};

export interface CardRow {
  id: string;
  displayName: string;
  avatarUrl: string | null;
}
