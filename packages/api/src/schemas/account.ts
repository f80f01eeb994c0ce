import { z } from "zod";

import {
  displayNameProblem,
  emailProblem,
  passwordProblem,
  tidyDisplayName,
  tidyEmail,
} from "@shelf/rules/account";
import { MAX_LENGTH } from "@shelf/rules/limits";
import { PLANS } from "@shelf/rules/plan";

import { id, instant, text } from "./common";

/** Room for stray spaces; the rule itself holds the exact limit. */
const UNTIDY_LENGTH = 400;

function checkedBy(problemOf: (typed: string) => string | undefined): z.ZodString {
  return text(UNTIDY_LENGTH).superRefine((typed, context) => {
    const message = problemOf(typed);
    if (message) context.addIssue({ code: "custom", message });
  });
}

/** Better Auth signs in only the emails that Zod accepts. */
function unusableEmail(typed: string): string | undefined {
  return z.regexes.email.test(tidyEmail(typed))
    ? undefined
    : "Use an email written in the letters a to z, with no accents";
}

export const email = checkedBy((typed) => emailProblem(typed) ?? unusableEmail(typed)).overwrite(
  tidyEmail,
);
export const displayName = checkedBy(displayNameProblem).overwrite(tidyDisplayName);
export const newPassword = checkedBy(passwordProblem);
export const password = text(MAX_LENGTH.password);

export const planState = z.object({
  /** The plan in force now. */
  plan: z.enum(PLANS),
  /** When Pro ends or ended. Empty for Pro with no end, and for an account that never had it. */
  proUntil: instant.nullable(),
});

export const me = planState.extend({
  id,
  email: z.string(),
  /** Empty until someone who came by magic link chooses one. */
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  isPublic: z.boolean(),
  hasPassword: z.boolean(),
  itemCount: z.int(),
});
export type Me = z.infer<typeof me>;
