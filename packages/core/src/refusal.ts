import { REFUSALS, type RefusalCode, type RefusalDetail } from "@shelf/api/errors";

/** A "no" that the caller should hear. Anything else thrown is a fault of ours. */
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

export function invalidInput(field: string, message: string): Refusal {
  return new Refusal("INVALID_INPUT", { issues: [{ field, message }] });
}
