import "@expo/metro-runtime";
// First, so that IndexedDB opens and reads while the router and its routes load.
import "./lib/collection/current";
import { ctx as routes } from "expo-router/_ctx";
import { App } from "expo-router/build/qualified-entry";
import { renderRootComponent } from "expo-router/build/renderRootComponent";

import "./lib/browser-exits";
import { registerServiceWorker } from "./lib/service-worker";

// A route whose script has not arrived suspends, and React then holds it back for 300 ms, once for
// each layout above it. A route that is loaded beforehand draws at once.

/** The layouts, and the two screens that a launch can open on. */
const AT_LAUNCH = /\/(_layout|\(tabs\)\/index|sign-in)\.tsx$/;

const AFTER_FIRST_PAINT_MS = 500;

/** A script that fails here is asked for again when its screen opens. */
function load(files: string[]): Promise<unknown> {
  return Promise.allSettled(files.map((file) => routes(file)));
}

async function loadTheRest(): Promise<void> {
  // One at a time, so that a tap never waits behind them all.
  for (const file of routes.keys()) await load([file]);
  await registerServiceWorker();
}

void load(routes.keys().filter((file) => AT_LAUNCH.test(file))).then(() => {
  renderRootComponent(App);
  setTimeout(loadTheRest, AFTER_FIRST_PAINT_MS);
});
