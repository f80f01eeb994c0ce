import { afterAll, beforeAll, expect, test } from "vitest";

import { apiAt, ok } from "@shelf/test/client";
import { MINUTE } from "@shelf/test/clock";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { failing, outcomeOf, signIn, tryPassword, tryToken } from "./support/sign-ins";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const me = (token) => apiAt(shelf.url, token).GET("/me");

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
  const { token } = await ok(signIn(shelf, { email: "DALLAS@example.ORG  ", password }));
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

test.each(["INSERT ON credentials", "UPDATE ON profiles", "INSERT ON sessions"])(
  "a sign-up whose %s fails leaves nothing",
  async (write) => {
    const email = `${crypto.randomUUID()}@example.org`;
    {
      await using _ = await failing(shelf, write);
      await expect(shelf.signUp({ email })).rejects.toThrow("STORAGE_FULL");
    }
    expect(await tryPassword(shelf, await shelf.signUp({ email }))).toBe("ok");
  },
);

test("an email that could never sign in is refused", async () => {
  await expect(shelf.signUp({ email: "zoë@example.org" })).rejects.toThrow("with no accents");
});

test("a display name must be visible, in any script", async () => {
  const { api } = await shelf.signUp();
  const rename = (displayName) => api.PATCH("/me", { body: { displayName } });
  for (const blank of "\u200b\u200d\u2060\ufeff\u00ad\u3164\u2800\ufe0f\u202e\u{e0041}") {
    for (const name of [blank.repeat(3), `A${blank} ${blank}`])
      expect((await rename(name)).error.message).toMatch("Use at least 3 visible characters");
  }
  for (const name of ["봉준호", "राम", "علی\u200cرضا", "Ash 👨\u200d🚀"])
    expect((await ok(rename(name))).displayName).toBe(name);
  expect((await ok(rename("\u202eAsh\u0007"))).displayName).toBe("Ash");
});

test("a wrong password and an unknown email get the same answer", async () => {
  const { email } = await shelf.signUp();
  const wrong = await signIn(shelf, { email, password: "not the password" });
  expect(wrong.error).toMatchObject({ code: "WRONG_CREDENTIALS", status: 401 });
  expect(
    (await signIn(shelf, { email: "nobody@example.org", password: "not the password" })).error,
  ).toEqual(wrong.error);
});

test("a token needs its signature", async () => {
  const { token } = await shelf.signUp();
  for (const bad of [undefined, "nonsense", token.split(".")[0], `${token.split(".")[0]}.AAAA`]) {
    expect((await me(bad)).error).toMatchObject({ code: "SIGNED_OUT", status: 401 });
  }
});

test("signing out ends that session alone, at once", async () => {
  const { api, token, email, password } = await shelf.signUp();
  const other = await ok(signIn(shelf, { email, password }));
  await ok(api.POST("/auth/sign-out"));
  expect((await me(token)).response.status).toBe(401);
  expect((await me(other.token)).response.status).toBe(200);
});

test("a session can be ended with the unsigned part of its token", async () => {
  const account = await shelf.signUp();
  const body = { sessionKey: account.token.split(".")[0] };
  await ok(shelf.visitor().POST("/auth/end-session", { body }));
  expect(await tryToken(shelf, account)).toBe("SIGNED_OUT");
});

test("changing the password takes the present one, and ends the other sessions", async () => {
  const account = await shelf.signUp();
  const other = await ok(signIn(shelf, account));
  const password = "a newer password";
  const change = (currentPassword) =>
    outcomeOf(account.api.POST("/auth/password", { body: { currentPassword, password } }));
  expect([await change("a guess"), await tryToken(shelf, other)]).toEqual(["WRONG_PASSWORD", "ok"]);

  expect(await change(account.password)).toBe("ok");
  expect([await tryToken(shelf, account), await tryToken(shelf, other)]).toEqual([
    "ok",
    "SIGNED_OUT",
  ]);
  expect(await tryPassword(shelf, account)).toBe("WRONG_CREDENTIALS");
  expect(await tryPassword(shelf, { ...account, password })).toBe("ok");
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
  expect((await signIn(shelf, { email, password })).response.status).toBe(401);
});
