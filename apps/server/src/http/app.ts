import { Hono } from "hono";
import { secureHeaders } from "hono/secure-headers";

import { legalRoutes } from "../legal/routes";
import { liveRoutes } from "../live/routes";
import type { Settings } from "../settings";
import { apiRoutes, type HttpDependencies } from "./api";
import { mediaRoutes } from "./media";
import { posterRoutes } from "./posters";
import { errorResponse } from "./refusals";
import { webRoutes } from "./web";

const SELF = "'self'";

const securityHeaders = secureHeaders({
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

export async function createHttpApp(http: HttpDependencies, settings: Settings): Promise<Hono> {
  const { deps, accounts } = http;
  return new Hono()
    .route("/api/socket", await liveRoutes(deps, accounts))
    .use(securityHeaders)
    .route("/api/posters", posterRoutes(deps))
    .route("/api/media", mediaRoutes(deps))
    .route("/api", apiRoutes(http))
    .route("/legal", legalRoutes(settings))
    .route("/", webRoutes())
    .onError((error) => errorResponse(error, deps.log));
}
