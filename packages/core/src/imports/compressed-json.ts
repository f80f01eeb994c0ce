// An import's rows repeat themselves, so compressing them saves the database most of its work.
import { gunzipSync, gzipSync } from "node:zlib";

export function compressJson(value: unknown): string {
  return gzipSync(JSON.stringify(value), { level: 1 }).toString("base64");
}

export function decompressJson(text: string): unknown {
  return JSON.parse(gunzipSync(Buffer.from(text, "base64")).toString());
}
