import { getConnInfo } from "@hono/bun";
import { OpenAPIHandler } from "@orpc/openapi/fetch";
import { ORPCError } from "@orpc/server";
import { experimental_ZodSmartCoercionPlugin as CoercionPlugin } from "@orpc/zod/zod4";
import { type Context, Hono } from "hono";

import openApiDocument from "@shelf/api/openapi.json";
import type { Accounts } from "@shelf/auth/accounts";
import type { Dependencies } from "@shelf/core/dependencies";
import { Refusal, refusalBody } from "@shelf/core/refusal";

import type { RequestContext } from "../handlers/base";
import { handlers } from "../handlers/handlers";
import { createAuthenticator } from "./authenticate";
import { limitBodies } from "./bodies";
import { acceptedEncoder } from "./compression";
import { toRefusal } from "./refusals";

export interface HttpDependencies {
  deps: Dependencies;
  accounts: Accounts;
  trustedProxies: number;
}

const COMPRESS_FROM_BYTES = 16 * 1024;

/** Each trusted proxy adds its peer to X-Forwarded-For. The caller can forge what is further left. */
function callerAddress(c: Context, trustedProxies: number): string {
  const peer = getConnInfo(c).remote.address ?? "";
  if (trustedProxies === 0) return peer;
  return c.req.header("x-forwarded-for")?.split(",").at(-trustedProxies)?.trim() ?? peer;
}

/** At the fastest level: the default one takes longer than all the rest of a large pull. */
async function compressed(c: Context, response: Response): Promise<Response> {
  const body = await response.bytes();
  const encoder = body.length >= COMPRESS_FROM_BYTES && acceptedEncoder(c);
  if (!encoder) return new Response(body, response);
  response.headers.set("content-encoding", encoder.name);
  response.headers.delete("content-length");
  return new Response(await encoder.compress(body, 1), response);
}

export function apiRoutes({ deps, accounts, trustedProxies }: HttpDependencies): Hono {
  const authenticate = createAuthenticator(accounts);
  const procedures = new OpenAPIHandler<RequestContext>(handlers, {
    plugins: [new CoercionPlugin()],
    clientInterceptors: [
      ({ next }) =>
        next().catch((error: unknown) => {
          const { code, status, message, data } = refusalBody(toRefusal(error, deps.log));
          throw new ORPCError(code, { status, message, data });
        }),
    ],
    // An unreadable body is refused before any procedure runs, and so before the interceptor.
    customErrorResponseBodyEncoder: (error) => {
      const { code, status, message, data } = error;
      return code === "BAD_REQUEST"
        ? refusalBody(toRefusal(error, deps.log))
        : { code, status, message, data };
    },
  });

  return new Hono()
    .get("/openapi.json", (c) =>
      c.body(JSON.stringify(openApiDocument), 200, { "content-type": "application/json" }),
    )
    .use(limitBodies(authenticate))
    .all("*", async (c) => {
      const context: RequestContext = {
        deps,
        accounts,
        address: callerAddress(c, trustedProxies),
        authenticate: () => authenticate(c),
      };
      const { response } = await procedures.handle(c.req.raw, { prefix: "/api", context });
      if (!response) throw new Refusal("NOT_FOUND");
      response.headers.set("cache-control", "no-store");
      return compressed(c, response);
    });
}
