import { ORPCError, ValidationError } from "@orpc/server";
import type { Logger } from "pino";

import { type RefusalBody, REFUSALS } from "@shelf/api/errors";
import { invalidInput, Refusal } from "@shelf/core/refusal";
import { failureCode, isDatabaseUnreachable, isDiskFull } from "@shelf/db/failures";

const MOST_ISSUES = 10;
const FOREIGN_KEY_VIOLATION = "23503";

function refuseInput(cause: unknown): Refusal {
  if (!(cause instanceof ValidationError))
    return invalidInput("", "The body could not be read as JSON or a form");
  const issues = cause.issues.slice(0, MOST_ISSUES).map(({ path = [], message }) => ({
    field: path.map((part) => String(typeof part === "object" ? part.key : part)).join("."),
    message,
  }));
  return new Refusal("INVALID_INPUT", { issues });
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

export function refusalBody({ code, message, detail }: Refusal): RefusalBody {
  return { code, status: REFUSALS[code].status, message, data: detail };
}

export function errorResponse(error: unknown, log: Logger): Response {
  const body = refusalBody(toRefusal(error, log));
  return Response.json(body, { status: body.status });
}
