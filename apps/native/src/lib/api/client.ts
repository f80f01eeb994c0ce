import createClient from "openapi-fetch";

import { REFUSALS, type RefusalBody } from "@shelf/api/errors";
import type { paths } from "@shelf/api/openapi";

import { currentConnection, serverAnswersAtom } from "../connection";
import { expireSession, sessionToken } from "../session-state";
import { store } from "../store";
import { ApiFailure } from "./failure";
import { SERVER_ORIGIN } from "./server-origin";

const TIMEOUT_MS = { answer: 15_000, transfer: 120_000 };
const BEARER = "Bearer ";

/** The full address of a path on our server, such as an avatar's. */
export function serverUrl(path: string): string {
  return SERVER_ORIGIN + path;
}

export function bearer(token: string): { Authorization: string } {
  return { Authorization: BEARER + token };
}

function isRefusal(body: unknown): body is RefusalBody {
  return typeof body === "object" && body !== null && "code" in body && `${body.code}` in REFUSALS;
}

function noAnswer(status?: number): ApiFailure {
  if (currentConnection() === "offline") return new ApiFailure("offline");
  store.set(serverAnswersAtom, false);
  return new ApiFailure("unreachable", status);
}

/** Reads the body too, so that an answer that stalls halfway also runs out of time. */
async function fetchInTime(request: Request): Promise<Response> {
  // By the path, since on phones a form's Content-Type is set only as it is sent.
  const isUpload = request.method !== "GET" && /\/(photos$|avatar$|imports)/.test(request.url);
  const controller = new AbortController();
  const abort = (): void => controller.abort();
  let timer = setTimeout(abort, isUpload ? TIMEOUT_MS.transfer : TIMEOUT_MS.answer);
  request.signal.addEventListener("abort", abort);
  try {
    const response = await fetch(request, { signal: controller.signal });
    clearTimeout(timer);
    timer = setTimeout(abort, TIMEOUT_MS.transfer);
    return new Response((await response.text()) || null, { status: response.status });
  } catch {
    // Each platform words an abort differently, so it gets one name here.
    if (request.signal.aborted) throw Object.assign(new Error("Cancelled"), { name: "AbortError" });
    throw noAnswer();
  } finally {
    clearTimeout(timer);
  }
}

/** Resolves only with a success: anything else becomes an ApiFailure. */
async function send(request: Request): Promise<Response> {
  if (currentConnection() === "offline") throw noAnswer();
  const token = request.headers.get("Authorization")?.slice(BEARER.length) ?? sessionToken();
  if (token) request.headers.set("Authorization", BEARER + token);

  const response = await fetchInTime(request);
  if (response.ok) {
    store.set(serverAnswersAtom, true);
    return response;
  }

  const body: unknown = await response.json().catch(() => undefined);
  // An error that is not ours comes from a proxy or a hotel's sign-in page.
  if (!isRefusal(body)) throw noAnswer(response.status);
  store.set(serverAnswersAtom, true);
  if (token && ["SIGNED_OUT", "ACCOUNT_DELETED"].includes(body.code)) expireSession(token);
  throw new ApiFailure(body.code, response.status, body.data);
}

export const api = createClient<paths>({ baseUrl: serverUrl("/api"), fetch: send });

/** The answer's body. Throws an ApiFailure, or the abort error when the caller gave up. */
export async function unwrap<Body>(call: Promise<{ data?: Body }>): Promise<Body> {
  try {
    return (await call).data as Body;
  } catch (error) {
    const gaveUp = error instanceof Error && error.name === "AbortError";
    // What is left is a success whose body is not JSON.
    throw error instanceof ApiFailure || gaveUp ? error : noAnswer();
  }
}
