import { afterAll, beforeAll, expect, test } from "vitest";

import { apiAt, ok } from "@shelf/test/client";
import { MINUTE } from "@shelf/test/clock";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const me = (token) => apiAt(shelf.url, token).GET("/me");
const signIn = (email, password) =>
  shelf.visitor().POST("/auth/sign-in", { body: { email, password } });

function mailedToken(email, kind) {
  const line = shelf.logLines.findLast(
    (line) => line.includes(email) && line.includes(`kind=${kind}`),
  );
  return new URL(JSON.parse(line).msg.split(" ").at(-1)).searchParams.get("token");
}

async function magicToken(email) {
  await ok(shelf.visitor().POST("/auth/magic-link", { body: { email } }));
  return mailedToken(email, "magic");
}

const openMagicLink = (token) =>
  shelf.visitor().POST("/auth/magic-link/verify", { body: { token } });

test("a new account is free, private and empty", async () => {
  const { api, id, email } = await shelf.signUp({ displayName: "  Ellen   Ripley " });
  expect(await ok(api.GET("/me"))).toEqual({
    id,
    email,
    displayName: "Ellen Ripley",
    avatarUrl: null,
    isPublic: false,
    hasPassword: true,
    plan: "free",
    proUntil: null,
    itemCount: 0,
  });
});

test("an email's case and stray spaces do not matter", async () => {
  const { id, password } = await shelf.signUp({ email: " Dallas@Example.org " });
  const { token } = await ok(signIn("DALLAS@example.ORG  ", password));
  expect((await ok(me(token))).id).toBe(id);

  const body = { email: "dallas@example.org", password, displayName: "Other" };
  expect((await shelf.visitor().POST("/auth/sign-up", { body })).error).toMatchObject({
    code: "EMAIL_TAKEN",
    status: 409,
  });
});

test("simultaneous sign-ups with one email make one account", async () => {
  const body = { email: "twice@example.org", password: "long enough", displayName: "Twice" };
  const replies = await Promise.all(
    [1, 2, 3].map(() => shelf.visitor().POST("/auth/sign-up", { body })),
  );
  expect(replies.map(({ response }) => response.status).sort()).toEqual([200, 409, 409]);
});

test("bad input is refused field by field", async () => {
  const body = { email: "ash", password: "short", displayName: "A" };
  const { error } = await shelf.visitor().POST("/auth/sign-up", { body });
  expect(error.code).toBe("INVALID_INPUT");
  expect(error.data.issues).toEqual([
    { field: "email", message: "Enter an email like name@example.com" },
    { field: "password", message: "Use at least 8 characters" },
    { field: "displayName", message: "Use 3 to 30 characters" },
  ]);
});

test("a wrong password and an unknown email get the same answer", async () => {
  const { email } = await shelf.signUp();
  const wrong = await signIn(email, "not the password");
  expect(wrong.error).toMatchObject({ code: "WRONG_CREDENTIALS", status: 401 });
  expect((await signIn("nobody@example.org", "not the password")).error).toEqual(wrong.error);
});

test("a token needs its signature", async () => {
  const { token } = await shelf.signUp();
  for (const bad of [undefined, "nonsense", token.split(".")[0], `${token.split(".")[0]}.AAAA`]) {
    expect((await me(bad)).error).toMatchObject({ code: "SIGNED_OUT", status: 401 });
  }
});

test("signing out ends that session alone, at once", async () => {
  const { api, token, email, password } = await shelf.signUp();
  const other = await ok(signIn(email, password));
  await ok(api.POST("/auth/sign-out"));
  expect((await me(token)).response.status).toBe(401);
  expect((await me(other.token)).response.status).toBe(200);
});

test("a magic link makes an account with no name yet, and works once", async () => {
  const link = await magicToken("newcomer@example.org");
  const { token, passwordRevoked } = await ok(openMagicLink(link));
  expect(passwordRevoked).toBe(false);
  expect(await ok(me(token))).toMatchObject({ displayName: null, hasPassword: false });
  expect((await openMagicLink(link)).error).toMatchObject({ code: "LINK_EXPIRED", status: 401 });

  const named = await ok(
    apiAt(shelf.url, token).PATCH("/me", { body: { displayName: "Lambert" } }),
  );
  expect(named.displayName).toBe("Lambert");
});

test("a magic link revokes an unconfirmed password, and a new one can be set", async () => {
  const { email, password, token: before } = await shelf.signUp();
  const { token, passwordRevoked } = await ok(openMagicLink(await magicToken(email)));
  expect(passwordRevoked).toBe(true);
  expect((await me(before)).response.status).toBe(401);
  expect((await signIn(email, password)).response.status).toBe(401);

  const setPassword = () =>
    apiAt(shelf.url, token).POST("/auth/password", { body: { password: "a new password" } });
  await ok(setPassword());
  expect((await signIn(email, "a new password")).response.status).toBe(200);
  expect((await setPassword()).error.code).toBe("FORBIDDEN");
});

test("a confirmed email keeps its password through a magic link", async () => {
  const { email, password } = await shelf.signUp();
  const confirm = (token) => shelf.visitor().POST("/auth/confirm-email", { body: { token } });
  expect((await confirm("nonsense")).error.code).toBe("LINK_EXPIRED");
  await ok(confirm(mailedToken(email, "confirm")));
  expect((await ok(openMagicLink(await magicToken(email)))).passwordRevoked).toBe(false);
  expect((await signIn(email, password)).response.status).toBe(200);
});

test("a password reset works once and ends every session", async () => {
  const { email, password, token } = await shelf.signUp();
  await ok(shelf.visitor().POST("/auth/forgot-password", { body: { email } }));
  const body = { token: mailedToken(email, "reset"), password: "another password" };
  await ok(shelf.visitor().POST("/auth/reset-password", { body }));

  expect((await me(token)).response.status).toBe(401);
  expect((await signIn(email, password)).response.status).toBe(401);
  expect((await signIn(email, body.password)).response.status).toBe(200);
  expect((await shelf.visitor().POST("/auth/reset-password", { body })).error.code).toBe(
    "LINK_EXPIRED",
  );
});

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
    const body = { email: "nobody@example.org" };
    expect((await sameAddress.POST("/auth/forgot-password", { body })).response.status).toBe(200);
    shelf.clock.advance(MINUTE / 4);
  }
});

test("PATCH /me changes only what it names, and never the plan", async () => {
  const { api } = await shelf.signUp();
  const body = { isPublic: true, plan: "pro", proUntil: "2100-01-01T00:00:00Z" };
  expect(await ok(api.PATCH("/me", { body }))).toMatchObject({
    isPublic: true,
    displayName: "Ripley",
    plan: "free",
    proUntil: null,
  });
  expect((await ok(api.PATCH("/me", { body: {} }))).isPublic).toBe(true);
});

test("deleting an account takes a fresh sign-in or the password", async () => {
  const fresh = await shelf.signUp();
  await ok(fresh.api.DELETE("/me"));
  expect((await me(fresh.token)).response.status).toBe(401);

  const { api, email, password } = await shelf.signUp();
  shelf.clock.advance(11 * MINUTE);
  expect((await api.DELETE("/me")).error.code).toBe("FRESH_SIGN_IN_NEEDED");
  expect((await api.DELETE("/me", { body: { password: "wrong one" } })).error.code).toBe(
    "WRONG_PASSWORD",
  );
  await ok(api.DELETE("/me", { body: { password } }));
  expect((await signIn(email, password)).response.status).toBe(401);
});
