import { afterAll, beforeAll, expect, test } from "vitest";

import { MINUTE } from "@shelf/test/clock";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { readSettings } from "../src/settings";
import { outcomeOf, tryPassword } from "./support/sign-ins";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

test("guessing passwords is limited by address, whatever the caller claims", async () => {
  const guess = (claimed) =>
    shelf.visitor().POST("/auth/sign-in", {
      body: { email: "nobody@example.org", password: "a guess" },
      headers: { "x-forwarded-for": `127.9.9.${claimed}, 127.0.0.77` },
    });
  for (let tries = 0; tries < 20; tries += 1)
    expect((await guess(tries)).response.status).toBe(401);
  const { error } = await guess(99);
  expect(error).toMatchObject({ code: "RATE_LIMITED", status: 429 });
  expect(Date.parse(error.data.retryAt) - shelf.clock.now()).toBeLessThanOrEqual(MINUTE);
});

test("right passwords are not counted, and a guesser stops only themselves, for a minute", async () => {
  const [neighbour, victim] = [await shelf.signUp(), await shelf.signUp()];
  const sameAddress = shelf.visitor();
  const status = async ({ email, password }) =>
    (await sameAddress.POST("/auth/sign-in", { body: { email, password } })).response.status;
  const atOnce = (body) => Promise.all(Array.from({ length: 25 }, () => status(body)));

  const guesses = await atOnce({ ...victim, password: "a guess" });
  expect(guesses.sort((a, b) => a - b)).toEqual([...Array(20).fill(401), ...Array(5).fill(429)]);
  expect(await atOnce(neighbour)).toEqual(Array(25).fill(200));
  shelf.clock.advance(MINUTE / 2);
  expect(await status(victim)).toBe(429);
  shelf.clock.advance(MINUTE / 2);
  expect(await status(victim)).toBe(200);
});

test("an address's count starts afresh each minute, also under steady use", async () => {
  const sameAddress = shelf.visitor();
  for (let asked = 0; asked < 12; asked += 1) {
    const body = { email: `nobody${asked}@example.org` };
    expect((await sameAddress.POST("/auth/forgot-password", { body })).response.status).toBe(200);
    shelf.clock.advance(MINUTE / 4);
  }
});

test("guesses at one email are limited across addresses, but one address cannot lock its owner out", async () => {
  const victim = await shelf.signUp();
  const body = { email: victim.email, password: "a guess" };
  const guess = (count, from) =>
    Promise.all(
      Array.from({ length: count }, () => outcomeOf(from().POST("/auth/sign-in", { body }))),
    );

  const sameAddress = shelf.visitor();
  await guess(31, () => sameAddress);
  expect(await tryPassword(shelf, victim)).toBe("ok");
  const spread = await guess(12, shelf.visitor);
  expect(spread.filter((code) => code === "RATE_LIMITED")).toHaveLength(2);
  expect(await tryPassword(shelf, victim)).toBe("RATE_LIMITED");
  shelf.clock.advance(MINUTE);
  expect(await tryPassword(shelf, victim)).toBe("ok");
});

test("a mailbox gets five links an hour, with or without an account", async () => {
  await shelf.signUp({ email: "member@example.org" });
  const ask = (path, email) => outcomeOf(shelf.visitor().POST(path, { body: { email } }));
  for (const name of ["member", "stranger"]) {
    const outcomes = [];
    for (const spelling of [name, name.toUpperCase(), `${name}+tag`]) {
      for (const path of ["/auth/magic-link", "/auth/forgot-password"])
        outcomes.push(await ask(path, `${spelling}@example.org`));
      shelf.clock.advance(20 * MINUTE);
    }
    expect(outcomes).toEqual([...Array(5).fill("ok"), "RATE_LIMITED"]);
    expect(await ask("/auth/magic-link", `${name}@example.org`)).toBe("ok");
  }
});

test.each([
  [{}, 0],
  [{ PUBLIC_URL: "http://shelf.example" }, 0],
  [{ PUBLIC_URL: "https://shelf.example" }, 1],
  [{ PUBLIC_URL: "https://shelf.example", TRUSTED_PROXIES: "" }, 1],
  [{ PUBLIC_URL: "https://shelf.example", TRUSTED_PROXIES: "0" }, 0],
])("with %o it trusts %i proxies", (environment, proxies) => {
  expect(readSettings(environment).TRUSTED_PROXIES).toBe(proxies);
});
