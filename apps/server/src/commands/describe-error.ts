import { isDatabaseUnreachable, isDiskFull, rootCause } from "@shelf/db/failures";

/** One line for the operator. */
export function describeError(error: unknown): string {
  const cause = rootCause(error);
  const message = cause instanceof Error ? cause.message : JSON.stringify(cause);
  if (isDiskFull(error)) return "The disk is full.";
  if (isDatabaseUnreachable(error))
    return `PostgreSQL cannot be reached at DATABASE_URL: ${message}`;
  return message;
}
