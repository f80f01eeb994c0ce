import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, test } from "vitest";

import { REFUSALS } from "@shelf/api/errors";
import { MAX_SYNC_BYTES } from "@shelf/rules/limits";
import { startShelf } from "@shelf/test/shelf";

import { ALIEN, buildFixture, send } from "./fixture";
import { OPERATIONS } from "./operations";
import { ROUTES } from "./table";

const NO_SUCH_ID = "00000000-0000-4000-8000-000000000000";
const WRONG_TYPES = [null, true, [], [null], ["a\0b"], [2 ** 31], {}, { toString: 1 }];
const NUMBERS = [0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, "99999999999999999999", "1e400", "NaN"];
const TEXTS = [
  "",
  " ",
  "a\0b",
  "\ud800",
  "%_\\",
  "'; --",
  "🎞️🎞️",
  "\u0301".repeat(40),
  "x".repeat(5000),
  NO_SUCH_ID,
];
const DATES = [
  "2023-02-29",
  "0000-01-01",
  "9999-12-31",
  "0000-01-01T00:00:00.000Z",
  "9999-12-31T23:59:59.999Z",
];
const CURSORS = ["_", "|"].map((joint) => `0000-01-01T00:00:00.000Z${joint}${NO_SUCH_ID}`);
const ODD_VALUES = [...WRONG_TYPES, ...NUMBERS, ...TEXTS, ...DATES, ...CURSORS];
const ODD_BODIES = [
  "",
  "{",
  "null",
  "[]",
  "7",
  '"text"',
  '{"__proto__":{"id":1}}',
  "[".repeat(100_000),
];

let shelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

/** Where each of an operation's inputs goes, and its name. */
function inputsOf({ parameters = [], requestBody }, request) {
  const { properties = {} } = Object.values(requestBody?.content ?? {})[0]?.schema ?? {};
  return [
    ...parameters.map((parameter) => [parameter.in, parameter.name]),
    ...Object.keys(properties).map((name) => [request.form ? "form" : "body", name]),
  ];
}

/** The well-formed request with one invalid input at a time, then with an invalid body. */
function* invalidRequests(route, request) {
  // Without the table's own id, which would make every add a mere repeat.
  const sound = request.body ? { ...request, body: { ...request.body, id: undefined } } : request;
  for (const [place, name] of inputsOf(OPERATIONS[route], request)) {
    for (const value of ODD_VALUES) {
      const sent = place === "body" || typeof value === "string" ? value : JSON.stringify(value);
      yield { ...sound, [place]: { ...sound[place], [name]: sent } };
    }
  }
  if (!route.startsWith("GET")) for (const raw of ODD_BODIES) yield { path: request.path, raw };
}

test.each(Object.keys(OPERATIONS))(
  "%s never fails on bad input, and names each refusal",
  async (route) => {
    const fixture = await buildFixture(shelf);
    const faults = [];
    for (const request of invalidRequests(route, ROUTES[route][3](fixture))) {
      const { status, text } = await send(shelf, fixture.owner.token, route, request);
      const named = status < 400 || REFUSALS[JSON.parse(text).code]?.status === status;
      if (status >= 500 || !named)
        faults.push(`${status} ${JSON.stringify(request).slice(0, 300)}`);
    }
    expect(faults).toEqual([]);
  },
);

test("an oversized body is refused on every route that takes one", async () => {
  const fixture = await buildFixture(shelf);
  for (const route of Object.keys(OPERATIONS).filter((name) => !name.startsWith("GET"))) {
    const size = route === "POST /sync" ? MAX_SYNC_BYTES : 1024 * 1024;
    const raw = JSON.stringify({ notes: "x".repeat(size) });
    const { text } = await send(shelf, fixture.owner.token, route, {
      path: ROUTES[route][3](fixture).path,
      raw,
    });
    expect(JSON.parse(text), route).toMatchObject({ code: "TOO_LARGE", status: 413 });
  }
});

test("the log holds no token, password or note, even when a query fails", async () => {
  const { owner, secrets } = await buildFixture(shelf);
  await shelf.deps.db.execute(sql`ALTER TABLE items ADD CONSTRAINT broken CHECK (false) NOT VALID`);
  const body = { tmdbId: ALIEN, format: "DVD", notes: "A private note" };
  expect((await send(shelf, owner.token, "POST /items", { body })).status).toBe(500);

  const log = shelf.logLines.filter((line) => !line.includes("Mail for ")).join("");
  expect(log).toContain("broken");
  expect(
    [...secrets, owner.password, owner.token.split(".")[0]].filter((secret) =>
      log.includes(secret),
    ),
  ).toEqual([]);
});
