import {
  type RefusalBody,
  REFUSALS,
  type RefusalCode,
  type RefusalDetail,
} from "@shelf/api/errors";

const MAX_ISSUES = 10;

/** What a schema says of one field. */
interface SchemaIssue {
  path?: readonly (PropertyKey | { key: PropertyKey })[];
  message: string;
}

/** An error that the caller is told of. Anything else thrown is a fault of ours. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly detail?: RefusalDetail,
  ) {
    const causes = detail?.issues?.map(({ field, message }) =>
      field ? `${field}: ${message}` : message,
    );
    super(causes?.join("; ") ?? REFUSALS[code].message);
  }
}

/** For a `catch`: gives a refusal back as a value, and throws anything else on. */
export function onlyRefusal(error: unknown): Refusal {
  if (error instanceof Refusal) return error;
  throw error;
}

export function invalidInput(field: string, message: string): Refusal {
  return new Refusal("INVALID_INPUT", { issues: [{ field, message }] });
}

export function invalidFields(found: readonly SchemaIssue[]): Refusal {
  const issues = found.slice(0, MAX_ISSUES).map(({ path = [], message }) => ({
    field: path.map((part) => String(typeof part === "object" ? part.key : part)).join("."),
    message,
  }));
  return new Refusal("INVALID_INPUT", { issues });
}

export function refusalBody({ code, message, detail }: Refusal): RefusalBody {
  return { code, status: REFUSALS[code].status, message, data: detail };
}
