import { afterAll, beforeAll, expect, test } from "vitest";

import { startShelf } from "@shelf/test/shelf";

import { buildFixture, send } from "./fixture";
import { OPERATIONS } from "./operations";
import { ROUTES } from "./table";

let shelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const secretsIn = (text, { secrets }) => secrets.filter((secret) => text.includes(secret));

test("every route in openapi.json has a row", () => {
  expect(Object.keys(ROUTES).sort()).toEqual(Object.keys(OPERATIONS).sort());
});

test.each(Object.keys(ROUTES))(
  "%s answers each caller as the table says, and leaks nothing",
  async (route) => {
    const fixture = await buildFixture(shelf);
    const request = ROUTES[route][3](fixture);
    const replies = [];
    for (const token of [undefined, fixture.stranger.token, fixture.owner.token]) {
      replies.push(await send(shelf, token, route, request));
    }
    const [visitor, stranger] = replies;

    expect(replies.map(({ status }) => status)).toEqual(ROUTES[route].slice(0, 3));
    expect(Object.keys(OPERATIONS[route].responses)).toEqual(
      expect.arrayContaining(replies.map(({ status }) => `${status}`)),
    );
    expect(secretsIn(visitor.text + stranger.text, fixture)).toEqual([]);
  },
);

test("the secrets that the walk looks for are real: their owners can read each one", async () => {
  const fixture = await buildFixture(shelf);
  let seen = "";
  for (const { token } of [fixture.owner, fixture.buyer]) {
    for (const route of ["GET /me", "GET /sync", "GET /conversations"])
      seen += (await send(shelf, token, route)).text;
  }
  expect(secretsIn(seen, fixture)).toEqual(fixture.secrets);
});

test.each(["GET /profiles/{id}", "GET /profiles/{id}/items"])(
  "%s hides a private collector, even from a chat partner",
  async (route) => {
    const { owner, buyer } = await buildFixture(shelf);
    expect((await send(shelf, owner.token, route, { path: buyer })).status).toBe(403);
    expect((await send(shelf, buyer.token, route, { path: buyer })).status).toBe(200);
  },
);
