import { promisify } from "node:util";
import { brotliCompress, constants, gzip } from "node:zlib";

import type { Context } from "hono";
import { accepts } from "hono/accepts";

interface Encoder {
  name: string;
  /** Level 1 is the fastest and 9 the smallest. It runs off the event loop. */
  compress(bytes: Uint8Array, level: number): Promise<Buffer<ArrayBuffer>>;
}

const ENCODERS: Encoder[] = [
  {
    name: "br",
    compress: (bytes, level) =>
      promisify(brotliCompress)(bytes, { params: { [constants.BROTLI_PARAM_QUALITY]: level } }),
  },
  { name: "gzip", compress: (bytes, level) => promisify(gzip)(bytes, { level }) },
];

export function acceptedEncoder(c: Context): Encoder | undefined {
  const supports = ENCODERS.map(({ name }) => name);
  const accepted = accepts(c, { header: "Accept-Encoding", supports, default: "identity" });
  return ENCODERS.find(({ name }) => name === accepted);
}
