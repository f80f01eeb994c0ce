import { afterAll, beforeAll, expect, test } from "vitest";

import { apiAt, ok } from "@shelf/test/client";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

import { outcomeOf, signIn, tryPassword } from "./support/sign-ins";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const me = (token) => apiAt(shelf.url, token).GET("/me");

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

const checkMagicLink = (token) =>
  shelf.visitor().POST("/auth/magic-link/check", { body: { token } });

async function resetToken(email) {
  await ok(shelf.visitor().POST("/auth/forgot-password", { body: { email } }));
  return mailedToken(email, "reset");
}

const NEW_PASSWORD = "another password";
const reset = (token) =>
  shelf.visitor().POST("/auth/reset-password", { body: { token, password: NEW_PASSWORD } });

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

test("a magic link revokes an unconfirmed password after a warning, and a new one can be set", async () => {
  const { email, password, token: before } = await shelf.signUp();
  const link = await magicToken(email);
  expect(await ok(checkMagicLink(link))).toEqual({ revokesPassword: true });
  expect(await tryPassword(shelf, { email, password })).toBe("ok");

  const { token, passwordRevoked } = await ok(openMagicLink(link));
  expect(passwordRevoked).toBe(true);
  expect((await me(before)).response.status).toBe(401);
  expect((await signIn(shelf, { email, password })).response.status).toBe(401);

  const setPassword = () =>
    apiAt(shelf.url, token).POST("/auth/password", { body: { password: "a new password" } });
  await ok(setPassword());
  expect((await signIn(shelf, { email, password: "a new password" })).response.status).toBe(200);
  expect((await setPassword()).error.code).toBe("FORBIDDEN");
});

test("a confirmed email keeps its password through a magic link", async () => {
  const { email, password } = await shelf.signUp();
  const confirm = (token) => shelf.visitor().POST("/auth/confirm-email", { body: { token } });
  expect((await confirm("nonsense")).error.code).toBe("LINK_EXPIRED");
  await ok(confirm(mailedToken(email, "confirm")));
  const link = await magicToken(email);
  expect(await ok(checkMagicLink(link))).toEqual({ revokesPassword: false });
  expect((await ok(openMagicLink(link))).passwordRevoked).toBe(false);
  expect((await signIn(shelf, { email, password })).response.status).toBe(200);
});

test("a password reset works once and ends every session", async () => {
  const account = await shelf.signUp();
  const link = await resetToken(account.email);
  await ok(reset(link));

  expect((await me(account.token)).response.status).toBe(401);
  expect(await tryPassword(shelf, account)).toBe("WRONG_CREDENTIALS");
  expect(await tryPassword(shelf, { ...account, password: NEW_PASSWORD })).toBe("ok");
  expect(await outcomeOf(reset(link))).toBe("LINK_EXPIRED");
});

test.each([
  ["reset", async ({ email }) => reset(await resetToken(email))],
  [
    "changed",
    ({ api, password }) =>
      api.POST("/auth/password", { body: { currentPassword: password, password: NEW_PASSWORD } }),
  ],
])("a password that is %s ends that account's earlier links", async (how, renew) => {
  const account = await shelf.signUp({ email: `${how}@example.org` });
  const [older, magic] = [await resetToken(account.email), await magicToken(account.email)];
  const anothers = await magicToken(`un${account.email}`);
  await ok(renew(account));

  expect(await outcomeOf(reset(older))).toBe("LINK_EXPIRED");
  expect(await outcomeOf(openMagicLink(magic))).toBe("LINK_EXPIRED");
  expect(await outcomeOf(openMagicLink(anothers))).toBe("ok");
});
