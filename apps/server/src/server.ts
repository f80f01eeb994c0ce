import { websocket } from "@hono/bun";
import type { Hono } from "hono";

import { Accounts } from "@shelf/auth/accounts";
import { failureCode } from "@shelf/db/failures";

import { openBackend, type Overrides, type Backend } from "./backend";
import { chooseMailer } from "./choose-mailer";
import { createHttpApp } from "./http/app";
import { localUrlOf, publicUrlOf, type Settings } from "./settings";

export interface RunningServer {
  url: string;
  backend: Backend;
  stop(): Promise<void>;
}

/** Well above our own limits, so that callers get our refusal and not a dropped connection. */
const HARD_BODY_LIMIT = 256 * 1024 * 1024;
const SOCKET_MESSAGE_LIMIT = 4096;
const STOP_GRACE_MS = 2000;

function bind({ HOST, PORT }: Settings, app: Promise<Hono>): Bun.Server<unknown> {
  try {
    return Bun.serve({
      hostname: HOST,
      port: PORT,
      development: false,
      idleTimeout: 120,
      maxRequestBodySize: HARD_BODY_LIMIT,
      websocket: { ...websocket, maxPayloadLength: SOCKET_MESSAGE_LIMIT },
      fetch: async (request, server) => (await app).fetch(request, server),
    });
  } catch (error) {
    const reason =
      failureCode(error) === "EADDRINUSE"
        ? `Port ${PORT} on ${HOST} is taken, or HOST is not this machine. Set PORT to a free port.`
        : `Cannot listen on ${HOST}:${PORT}. Check HOST and PORT.`;
    // oxlint-disable-next-line preserve-caught-error -- the operator gets one plain line
    throw new Error(reason);
  }
}

/** Takes the port first, so a taken one fails before any data is touched. Early requests wait. */
export async function startServer(
  wanted: Settings,
  overrides: Overrides = {},
): Promise<RunningServer> {
  const app = Promise.withResolvers<Hono>();
  const server = bind(wanted, app.promise);
  const settings = { ...wanted, PORT: server.port ?? wanted.PORT };

  const backend = await openBackend(settings, overrides);
  const { deps } = backend;
  const mailer = chooseMailer(settings, deps.log);
  const accounts = await Accounts.open(deps, mailer, publicUrlOf(settings));
  deps.catalogue.start();
  await deps.importMatcher.resume(0);
  app.resolve(
    await createHttpApp({ deps, accounts, trustedProxies: settings.TRUSTED_PROXIES }, settings),
  );

  return {
    url: localUrlOf(settings),
    backend,
    async stop() {
      await Promise.race([server.stop(), Bun.sleep(STOP_GRACE_MS)]);
      void server.stop(true);
      await backend.close();
    },
  };
}
