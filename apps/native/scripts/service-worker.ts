// Runs in the browser. It keeps the whole export, so the app launches with no network.
import { clientsClaim } from "workbox-core";
import { createHandlerBoundToURL, type PrecacheEntry, precacheAndRoute } from "workbox-precaching";
import { NavigationRoute, registerRoute } from "workbox-routing";

/** Filled in by build-service-worker.ts. A change to it is what makes a browser update. */
declare const EXPORTED_FILES: PrecacheEntry[];
declare function skipWaiting(): Promise<void>;

void skipWaiting();
clientsClaim();
precacheAndRoute(EXPORTED_FILES);
registerRoute(
  new NavigationRoute(createHandlerBoundToURL("/index.html"), { denylist: [/^\/(api|legal)\//] }),
);
