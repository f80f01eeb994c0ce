import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";

import type { Accounts } from "@shelf/auth/accounts";
import type { Core } from "@shelf/core/context";

import { liveRoutes } from "../live/routes";
import { apiRoutes } from "./api";
import { mediaRoutes } from "./media";
import { posterRoutes } from "./posters";
import { answerFault } from "./refusals";
import { webRoutes } from "./web";

export interface SiteParts {
  core: Core;
  accounts: Accounts;
  trustedProxies: number;
}

const SELF = "'self'";

const guardHeaders = secureHeaders({
  // Whether a whole domain is HTTPS-only is for whoever holds its certificate to say.
  strictTransportSecurity: false,
  contentSecurityPolicy: {
    defaultSrc: [SELF],
    // The barcode decoder is WebAssembly.
    scriptSrc: [SELF, "'wasm-unsafe-eval'"],
    styleSrc: [SELF, "'unsafe-inline'"],
    imgSrc: [SELF, "data:", "blob:"],
    connectSrc: [SELF, "data:", "blob:"],
    workerSrc: [SELF, "blob:"],
    objectSrc: ["'none'"],
    baseUri: ["'none'"],
    frameAncestors: ["'none'"],
  },
});

export async function buildSite(parts: SiteParts): Promise<Hono> {
  const { core, accounts } = parts;
  return new Hono()
    .route("/api/socket", await liveRoutes(core, accounts))
    .use(guardHeaders)
    .route("/api/posters", posterRoutes(core))
    .route("/api/media", mediaRoutes(core))
    .route("/api", apiRoutes(parts))
    .route("/", webRoutes())
    .onError((error) => answerFault(error, core.log));
}
