import { extname, join } from "node:path";
import { fileURLToPath } from "node:url";

import { type Context, Hono } from "hono";
import { LRUCache } from "lru-cache";

import { acceptedEncoder } from "./compression";

const WEB_EXPORT = fileURLToPath(new URL("../../../native/dist/", import.meta.url));

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|wasm|ico)$/;
const HASHED_ASSET = /^\/(_expo\/static|assets)\//;

const COMPRESSION_LEVEL = 6;

/** Serves the app's web export. Any path that is not a file is a screen, so deep links survive a reload. */
export function webRoutes(folder = WEB_EXPORT): Hono {
  const compressed = new LRUCache<string, Promise<Buffer<ArrayBuffer>>>({ max: 400 });

  async function send(c: Context, path: string): Promise<Response> {
    const file = Bun.file(join(folder, path));
    const version = `W/"${file.size}-${file.lastModified}"`;
    c.header("content-type", file.type);
    c.header(
      "cache-control",
      HASHED_ASSET.test(path) ? "public, max-age=31536000, immutable" : "no-cache",
    );
    c.header("etag", version);
    c.header("vary", "accept-encoding");
    if (c.req.header("if-none-match") === version) return c.body(null, 304);

    const encoder = acceptedEncoder(c);
    if (!encoder || !COMPRESSIBLE.test(path)) return c.body(await file.bytes());

    const key = `${encoder.name} ${version} ${path}`;
    const body =
      compressed.get(key) ??
      file.bytes().then((bytes) => encoder.compress(bytes, COMPRESSION_LEVEL));
    compressed.set(key, body);
    return c.body(await body, 200, { "content-encoding": encoder.name });
  }

  return new Hono().get("*", async (c) => {
    const { path } = c.req;
    if (await isExported(folder, path)) return send(c, path);
    if (extname(path) !== "") return c.text("No such file", 404);
    if (await isExported(folder, "/index.html")) return send(c, "/index.html");
    return c.text("The API is up, but the web app is not built. Run `npm run build`.", 503);
  });
}

async function isExported(folder: string, path: string): Promise<boolean> {
  const file = join(folder, path);
  return file.startsWith(folder) && /^[^\0]{1,1000}$/.test(path) && (await Bun.file(file).exists());
}
