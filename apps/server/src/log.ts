import { type DestinationStream, type Level, type Logger, pino } from "pino";

import { failureCode, rootCause } from "@shelf/db/failures";

/** Only the root cause's message: wrappers and extra fields quote what people typed. */
function serializeError(error: unknown): object {
  const cause = rootCause(error);
  if (!(cause instanceof Error)) return { type: typeof cause };
  const frames = cause.stack?.split("\n").filter((line) => /^\s+at /.test(line));
  return { type: cause.name, code: failureCode(cause), message: cause.message, frames };
}

// Unlike pino's own stream, this one survives a full disk.
const standardOutput: DestinationStream = { write: (line) => void process.stdout.write(line) };

export function openLog(level: Level | "silent", destination = standardOutput): Logger {
  return pino(
    {
      level,
      base: undefined,
      timestamp: pino.stdTimeFunctions.isoTime,
      formatters: { level: (label) => ({ level: label }) },
      serializers: { err: serializeError },
    },
    destination,
  );
}
