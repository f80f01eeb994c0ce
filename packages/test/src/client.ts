// Plain HTTP, so it serves Bun's tests and Node's Playwright alike.
import { randomInt, randomUUID } from "node:crypto";

import createClient, { type Client } from "openapi-fetch";

import type { paths } from "@shelf/api/openapi";

export type Api = Client<paths>;

export interface TestCollector {
  id: string;
  email: string;
  password: string;
  displayName: string;
  token: string;
  api: Api;
}

export type NewCollector = Partial<Pick<TestCollector, "email" | "password" | "displayName">> & {
  isPublic?: boolean;
};

/** Test servers trust one proxy, so each client can have its own address and rate limits. */
export function apiAt(url: string, token?: string): Api {
  const address = `127.${randomInt(256)}.${randomInt(256)}.${randomInt(1, 255)}`;
  return createClient<paths>({
    baseUrl: `${url}/api`,
    headers: { "x-forwarded-for": address, ...(token && { authorization: `Bearer ${token}` }) },
  });
}

/** The body of a request that must succeed. */
export async function ok<Data>(
  request: Promise<{ data?: Data; error?: unknown; response: Response }>,
): Promise<Data> {
  const { data, error, response } = await request;
  if (!response.ok)
    throw new Error(`${response.url} answered ${response.status}: ${JSON.stringify(error)}`);
  return data as Data;
}

export async function signUpAt(url: string, wanted: NewCollector = {}): Promise<TestCollector> {
  const body = {
    email: `${randomUUID()}@example.org`,
    password: "a long enough password",
    displayName: "Ripley",
    ...wanted,
  };
  const { token } = await ok(apiAt(url).POST("/auth/sign-up", { body }));
  const api = apiAt(url, token);
  const { id } = await ok(api.GET("/me"));
  return { ...body, id, token, api };
}
