import { z } from "zod";

import { PLAN_EVENTS } from "@shelf/rules/plan";

import { planState } from "./account";
import { id, instant } from "./common";

const planEvent = z.object({
  id,
  kind: z.enum(PLAN_EVENTS),
  /** When Pro was to end, after this event. */
  proUntil: instant.nullable(),
  createdAt: instant,
});
export type PlanEvent = z.infer<typeof planEvent>;

export const subscription = planState.extend({
  /** False when the operator has turned checkout off. */
  canCheckOut: z.boolean(),
  /** The latest 100 changes, newest first. */
  history: z.array(planEvent),
});
export type Subscription = z.infer<typeof subscription>;
