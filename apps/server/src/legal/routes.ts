import { join } from "node:path";

import { Hono } from "hono";

import type { Settings } from "../settings";
import { builtInPage, PAGE_NAMES } from "./pages";

/** A file such as `legal/privacy.html` in the data folder replaces the built-in page. */
export function legalRoutes({ DATA_PATH, CONTACT_EMAIL }: Settings): Hono {
  const routes = new Hono();
  for (const name of PAGE_NAMES) {
    routes.get(`/${name}`, async (c) => {
      const own = Bun.file(join(DATA_PATH, "legal", `${name}.html`));
      return c.html((await own.exists()) ? own.text() : builtInPage(name, CONTACT_EMAIL));
    });
  }
  return routes;
}
