// Bundles the server for the installed package, since npm would look our own packages up in its registry.
import { cp, rm } from "node:fs/promises";

import manifest from "../package.json";

const OUT = "apps/server/dist";

await rm(OUT, { recursive: true, force: true });
await Bun.build({
  entrypoints: [
    "apps/server/src/shelf.ts",
    "apps/server/src/workers/worker.ts",
    "apps/server/src/workers/watchdog.ts",
    "packages/db/src/engines/pglite-thread.ts",
  ],
  // Side by side, since the code looks for a worker's or a thread's script in its own folder.
  naming: { entry: "[name].js" },
  // At this depth the code finds the migrations and the web export by the same paths as in source.
  outdir: `${OUT}/code`,
  target: "bun",
  splitting: true,
  // These load native code or WebAssembly from their own folders.
  external: Object.keys(manifest.dependencies).filter((name) => name !== "bun"),
});
await cp("packages/db/migrations", `${OUT}/migrations`, { recursive: true });
