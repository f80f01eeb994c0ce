import { REFUSALS } from "@shelf/api/errors";

let answers = [];
let received = [];

const json = (body, status) =>
  new Response(JSON.stringify(body), { status, headers: { "Content-Type": "application/json" } });

const matches = (route, request) =>
  new RegExp(`^${route.replace(/\{\w+\}/g, "[^/]+")}$`).test(`${request.method} ${request.path}`);

/** An answer for `fakeServer.on`. */
export const refusal = (code, data) => () =>
  json({ code, ...REFUSALS[code], data }, REFUSALS[code].status);

/** Takes the place of `fetch`. A route with no answer behaves as a server that is down. */
export const fakeServer = {
  /** `answer` is a body, or a function of the request; the latest for a route wins. */
  on(route, answer) {
    answers.unshift({ route, answer });
  },

  /** What was sent to a route such as "PATCH /items/{id}": `{ path, query, body, token }`. */
  requests: (route) => received.filter((request) => matches(route, request)),

  reset() {
    answers = [];
    received = [];
  },

  async fetch(sent) {
    const url = new URL(sent.url);
    const isJson = sent.headers.get("Content-Type") === "application/json";
    const request = {
      method: sent.method,
      path: url.pathname.replace(/^\/api/, ""),
      query: Object.fromEntries(url.searchParams),
      body: isJson ? await sent.json() : undefined,
      token: sent.headers.get("Authorization")?.replace("Bearer ", ""),
    };
    received.push(request);
    const found = answers.find(({ route }) => matches(route, request));
    if (!found) throw new TypeError("Network request failed");
    const body = await (typeof found.answer === "function" ? found.answer(request) : found.answer);
    return body instanceof Response ? body : json(body, 200);
  },
};
