import { once } from "node:events";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, expect, test } from "vitest";

import { ok } from "@shelf/test/client";
import { startShelf } from "@shelf/test/shelf";

const received = [];
let refusing = false;
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  onConnect: (_, done) => done(refusing ? new Error("Closed for the night") : undefined),
  async onData(stream, { envelope }, done) {
    const quotedPrintable = await text(stream);
    const body = quotedPrintable.replaceAll("=\r\n", "").replaceAll("=3D", "=");
    received.push({ to: envelope.rcptTo.map(({ address }) => address), body });
    done();
  },
});

let shelf;
beforeAll(async () => {
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  const SMTP_URL = `smtp://127.0.0.1:${smtp.server.address().port}`;
  shelf = await startShelf({ settings: { SMTP_URL, PUBLIC_URL: "https://shelf.example/" } });
});
afterAll(async () => {
  await shelf.stop();
  smtp.close();
});

test("a mailed link names the public address, signs in, and stays out of the log", async () => {
  await ok(shelf.visitor().POST("/auth/magic-link", { body: { email: "Kane@Example.org" } }));
  const { to, body } = received.at(-1);
  const [, token] = body.match(/https:\/\/shelf\.example\/link\?kind=magic&token=(\w+)/);

  expect(to).toEqual(["kane@example.org"]);
  expect(
    (await shelf.visitor().POST("/auth/magic-link/verify", { body: { token } })).response.status,
  ).toBe(200);
  expect(shelf.logLines.join("")).not.toContain(token);
});

test("an address cannot carry a second recipient or a header", async () => {
  for (const email of ["a@example.org,b", "a@example.org\r\nBcc: b", "<a@example.org>"]) {
    const { error } = await shelf.visitor().POST("/auth/magic-link", { body: { email } });
    expect(error.code).toBe("INVALID_INPUT");
  }
});

test("with the mail server down, links are refused plainly and sign-up still works", async () => {
  refusing = true;
  const { email } = await shelf.signUp();
  for (const path of ["/auth/magic-link", "/auth/forgot-password"]) {
    const { error } = await shelf.visitor().POST(path, { body: { email } });
    expect(error).toMatchObject({ code: "MAIL_UNAVAILABLE", status: 503 });
  }
});
