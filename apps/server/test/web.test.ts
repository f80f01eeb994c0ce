import { rmSync } from "node:fs";
import { join } from "node:path";
import { brotliDecompressSync, gunzipSync } from "node:zlib";

import { afterAll, beforeAll, expect, test } from "vitest";

import { scratchFolder } from "@shelf/test/process";
import { seedShelf } from "@shelf/test/seed";
import { startShelf } from "@shelf/test/shelf";

import { webRoutes } from "../src/http/web";

const root = scratchFolder();
const SCRIPT = "/_expo/static/js/web/entry-1a2b.js";
const source = "console.log('shelf');".repeat(500);
const site = webRoutes(join(root, "dist/"));

beforeAll(async () => {
  await Bun.write(join(root, "dist/index.html"), "<html>the app</html>");
  await Bun.write(join(root, "dist", SCRIPT), source);
  await Bun.write(join(root, "secret.txt"), "outside the export");
});
afterAll(() => rmSync(root, { recursive: true }));

test("a deep link gets the app, checked afresh each time", async () => {
  const page = await site.request("/item/5e0c/edit");
  expect(await page.text()).toBe("<html>the app</html>");
  expect(page.headers.get("cache-control")).toBe("no-cache");
  const again = await site.request("/stats", {
    headers: { "if-none-match": page.headers.get("etag") },
  });
  expect(again.status).toBe(304);
});

test.each([
  ["gzip", gunzipSync],
  ["br", brotliDecompressSync],
])("a script is sent as %s and cached for good", async (encoding, decode) => {
  const reply = await site.request(SCRIPT, { headers: { "accept-encoding": encoding } });
  expect(reply.headers.get("content-encoding")).toBe(encoding);
  expect(reply.headers.get("cache-control")).toContain("immutable");
  expect(decode(await reply.bytes()).toString()).toBe(source);
});

test.each([
  "/_expo/static/js/web/gone.js",
  "/..%2fsecret.txt",
  "/%2e%2e/secret.txt",
  "/a%00.js",
  `/${"a".repeat(5000)}.js`,
])("what is not in the export is not found: %#", async (path) =>
  expect((await site.request(path)).status).toBe(404),
);

test("with no export, the page says how to build one", async () => {
  expect(await (await webRoutes(join(root, "none/")).request("/")).text()).toContain(
    "npm run build",
  );
});

test("pages and the API carry security headers, and an unknown API path is a typed 404", async () => {
  await using shelf = await startShelf();
  for (const path of ["/sign-in", "/api/health", "/api/nothing"]) {
    const { headers } = await fetch(shelf.url + path);
    expect(headers.get("content-security-policy")).toContain("frame-ancestors 'none'");
    expect(headers.get("x-content-type-options")).toBe("nosniff");
  }
  expect(await (await fetch(`${shelf.url}/api/nothing`)).json()).toMatchObject({
    code: "NOT_FOUND",
    status: 404,
  });
});

test("a large answer of the API is compressed as the caller accepts, and a small one is not", async () => {
  await using shelf = await startShelf();
  const { id, token } = await shelf.signUp();
  await seedShelf(shelf, id, 100);
  const get = (path, encoding) =>
    fetch(`${shelf.url}/api${path}`, {
      headers: { authorization: `Bearer ${token}`, "accept-encoding": encoding },
    });

  for (const encoding of ["br", "gzip", "identity"]) {
    const reply = await get("/sync", encoding);
    expect(reply.headers.get("content-encoding") ?? "identity").toBe(encoding);
    expect((await reply.json()).items).toHaveLength(100);
  }
  expect((await get("/me", "gzip")).headers.get("content-encoding")).toBeNull();
});
