import { oc } from "@orpc/contract";

import { REFUSALS, type RefusalCode } from "../errors";

/** Declares a route's own refusals: `signedIn.errors(refuses("NOT_FOUND"))`. */
export function refuses<Code extends RefusalCode>(...codes: Code[]): Pick<typeof REFUSALS, Code> {
  const declared = codes.map((code) => [code, REFUSALS[code]]);
  return Object.fromEntries(declared) as Pick<typeof REFUSALS, Code>;
}

export const open = oc.errors(refuses("INVALID_INPUT", "RATE_LIMITED"));
export const signedIn = open.errors(refuses("SIGNED_OUT", "ACCOUNT_DELETED"));
