import { defineConfig } from "vitest/config";

export default defineConfig({
  resolve: { alias: { "@": new URL("apps/native/src", import.meta.url).pathname } },
  test: {
    include: ["packages/*/test/**/*.test.ts", "apps/server/test/**/*.test.ts"],
    // Test files share no module state, so each worker loads the server and its database once.
    isolate: false,
    // Under Bun, the CommonJS interop mistakes ES modules for CommonJS and hides their named exports.
    deps: { interopDefault: false },
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
