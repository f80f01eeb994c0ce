import type { Context, MiddlewareHandler } from "hono";
import { bodyLimit } from "hono/body-limit";

import type { RefusalCode } from "@shelf/api/errors";
import type { Session } from "@shelf/auth/session-cache";
import { Refusal } from "@shelf/core/refusal";
import { IMPORT_LIMITS, MAX_PHOTO_BYTES, MAX_SYNC_BYTES } from "@shelf/rules/limits";

const MB = 1024 * 1024;
const FORM_OVERHEAD_BYTES = 64 * 1024;
/** The most that is read from a caller who is not yet known. */
const SMALL_BODY_BYTES = 128 * 1024;
const MAX_IN_FLIGHT = { perAccount: 64 * MB, total: 256 * MB };
const RETRY_AFTER_MS = 2000;

function limitFor({ req }: Context): { maxSize: number; code: RefusalCode } {
  const isForm = req.header("content-type")?.startsWith("multipart/form-data") ?? false;
  if (isForm && req.path === "/api/imports")
    return { maxSize: IMPORT_LIMITS.bytes + FORM_OVERHEAD_BYTES, code: "FILE_TOO_LARGE" };
  if (isForm && /\/(photos|avatar)$/.test(req.path))
    return { maxSize: MAX_PHOTO_BYTES + FORM_OVERHEAD_BYTES, code: "PHOTO_TOO_LARGE" };
  if (req.path.startsWith("/api/auth/")) return { maxSize: SMALL_BODY_BYTES, code: "TOO_LARGE" };
  return { maxSize: req.path === "/api/sync" ? MAX_SYNC_BYTES : MB, code: "TOO_LARGE" };
}

function declaredSize({ req }: Context): number {
  return req.header("transfer-encoding") ? Infinity : Number(req.header("content-length") ?? 0);
}

/** Limits each body's size. A large one is read only for a signed-in caller, and while there is room. */
export function limitBodies(authenticate: (c: Context) => Promise<Session>): MiddlewareHandler {
  const inFlight = new Set<{ userId: string; bytes: number }>();

  function isOverLimit(userId: string): boolean {
    let [own, total] = [0, 0];
    for (const body of inFlight) {
      total += body.bytes;
      if (body.userId === userId) own += body.bytes;
    }
    return own > MAX_IN_FLIGHT.perAccount || total > MAX_IN_FLIGHT.total;
  }

  return async (c, next) => {
    const { maxSize, code } = limitFor(c);
    const bytes = Math.min(maxSize, declaredSize(c));
    if (bytes === 0) return next();
    const limitSize = bodyLimit({ maxSize, onError: () => Promise.reject(new Refusal(code)) });
    if (bytes <= SMALL_BODY_BYTES) return limitSize(c, next);

    const body = { userId: (await authenticate(c)).userId, bytes };
    inFlight.add(body);
    try {
      if (!isOverLimit(body.userId)) return await limitSize(c, next);
      const retryAt = new Date(Date.now() + RETRY_AFTER_MS).toISOString();
      throw new Refusal("RATE_LIMITED", { retryAt });
    } finally {
      inFlight.delete(body);
    }
  };
}
