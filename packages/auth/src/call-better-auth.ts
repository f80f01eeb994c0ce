import type { RefusalCode } from "@shelf/api/errors";
import { invalidInput, Refusal } from "@shelf/core/refusal";

import { ADDRESS_HEADER, type BetterAuth } from "./better-auth";

export interface AuthRequest {
  path: string;
  /** The caller's network address, for the limiter. */
  address: string;
  /** With a body the request is a POST. */
  body?: object;
  token?: string;
  /** What a refusal from Better Auth means on this route. */
  refusal: RefusalCode;
}

/** Goes through Better Auth's HTTP handler, because its direct API skips the rate limiter. */
export async function callBetterAuth(auth: BetterAuth, request: AuthRequest): Promise<Response> {
  const { path, address, body, token, refusal } = request;
  const response = await auth.handler(
    new Request(`${auth.options.baseURL}/api/auth${path}`, {
      headers: {
        "content-type": "application/json",
        [ADDRESS_HEADER]: address,
        ...(token && { authorization: `Bearer ${token}` }),
      },
      ...(body && { method: "POST", body: JSON.stringify(body) }),
    }),
  );
  if (response.ok) return response;

  if (response.status === 429) {
    const seconds = Number(response.headers.get("x-retry-after"));
    throw new Refusal("RATE_LIMITED", {
      retryAt: new Date(Date.now() + seconds * 1000).toISOString(),
    });
  }
  if (response.status >= 500) throw new Refusal("DATABASE_UNAVAILABLE");
  // The contract has checked all else, but Better Auth is stricter about addresses.
  if (/VALIDATION_ERROR|INVALID_EMAIL"/.test(await response.text())) {
    throw invalidInput("email", "Use an email written in the letters a to z, with no accents");
  }
  throw new Refusal(refusal);
}
