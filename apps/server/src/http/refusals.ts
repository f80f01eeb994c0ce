import { ORPCError, ValidationError } from "@orpc/server";
import type { Logger } from "pino";

import { invalidFields, invalidInput, Refusal, refusalBody } from "@shelf/core/refusal";
import { failureCode, isDatabaseUnreachable, isDiskFull } from "@shelf/db/failures";

const FOREIGN_KEY_VIOLATION = "23503";

function refuseInput(cause: unknown): Refusal {
  if (cause instanceof ValidationError) return invalidFields(cause.issues);
  return invalidInput("", "The body could not be read as JSON or a form");
}

/** Gives every error one of our codes, and logs those that are not the caller's doing. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  if (error instanceof ORPCError && error.code === "BAD_REQUEST") return refuseInput(error.cause);
  // What the request referred to was deleted while it ran.
  if (failureCode(error) === FOREIGN_KEY_VIOLATION) return new Refusal("NOT_FOUND");

  log.error({ err: error }, "A request failed");
  if (isDiskFull(error)) return new Refusal("STORAGE_FULL");
  return new Refusal(isDatabaseUnreachable(error) ? "DATABASE_UNAVAILABLE" : "SERVER_FAULT");
}

export function errorResponse(error: unknown, log: Logger): Response {
  const body = refusalBody(toRefusal(error, log));
  return Response.json(body, { status: body.status });
}
