import type { RefusalCode, RefusalDetail } from "@shelf/api/errors";

export type FailureCode = RefusalCode | "offline" | "unreachable";

/** The server's refusal, or the lack of its answer. The status is then a proxy's, or 0. */
export class ApiFailure extends Error {
  readonly code: FailureCode;
  readonly status: number;
  readonly detail: RefusalDetail;

  constructor(code: FailureCode, status = 0, detail: RefusalDetail = {}) {
    super(code);
    this.name = "ApiFailure";
    this.code = code;
    this.status = status;
    this.detail = detail;
  }
}

export function failureCode(error: unknown): FailureCode | undefined {
  return error instanceof ApiFailure ? error.code : undefined;
}

const UNAVAILABLE: FailureCode[] = ["NOT_FOUND", "MOVIE_NOT_FOUND", "BLOCKED", "PROFILE_PRIVATE"];

/** Why the server says that what was asked for may not be seen. A link's broken id names nothing. */
export function unavailableCode(error: unknown): FailureCode | undefined {
  if (!(error instanceof ApiFailure)) return undefined;
  const { code, detail } = error;
  if (detail.issues?.some(({ field }) => field === "id" || field === "tmdbId")) return "NOT_FOUND";
  return UNAVAILABLE.includes(code) ? code : undefined;
}
