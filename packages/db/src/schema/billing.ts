import { pgEnum, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";

import { PLAN_EVENTS } from "@shelf/rules/plan";

import { instant } from "./columns";
import { profiles } from "./profiles";

export const planEventKind = pgEnum("plan_event_kind", PLAN_EVENTS);

/** Every change of plan. A checkout's id comes from the app, which is how a repeat is known. */
export const planEvents = pgTable(
  "plan_events",
  {
    ownerId: uuid()
      .notNull()
      .references(() => profiles.id, { onDelete: "cascade" }),
    id: uuid().notNull().defaultRandom(),
    kind: planEventKind().notNull(),
    proUntil: instant(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.ownerId, table.id] })],
);
