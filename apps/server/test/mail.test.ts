import { once } from "node:events";
import { text } from "node:stream/consumers";

import { SMTPServer } from "smtp-server";
import { afterAll, beforeAll, expect, test } from "vitest";

import { ok } from "@shelf/test/client";
import { startShelf } from "@shelf/test/shelf";

import { chooseMailer } from "../src/choose-mailer";
import { openLog } from "../src/log";
import { readSettings } from "../src/settings";

const received = [];
let refusing = false;
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ["STARTTLS"],
  disableReverseLookup: true,
  onConnect: (_, done) => done(refusing ? new Error("Closed for the night") : undefined),
  onRcptTo: ({ address }, _, done) =>
    done(address.startsWith("gone") ? new Error("No such mailbox") : undefined),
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

test("a reset mail that is refused is logged, and answered like any other", async () => {
  const { email } = await shelf.signUp({ email: "gone@example.org" });
  const refusals = () => shelf.logLines.filter((line) => /"error".*550 No such mailbox/.test(line));
  const ask = (email) => ok(shelf.visitor().POST("/auth/forgot-password", { body: { email } }));
  expect(await ask(email)).toEqual(await ask("gone.too@example.org"));
  // The first was the confirmation.
  await expect.poll(refusals, { timeout: 30_000 }).toHaveLength(2);
});

test("with the mail server down, links are refused plainly and sign-up still works", async () => {
  refusing = true;
  const { email } = await shelf.signUp();
  for (const path of ["/auth/magic-link", "/auth/forgot-password"]) {
    const { error } = await shelf.visitor().POST(path, { body: { email } });
    expect(error).toMatchObject({ code: "MAIL_UNAVAILABLE", status: 503 });
  }
});

test.each([
  [{}, true],
  [{ HOST: "::1" }, true],
  [{ HOST: "0.0.0.0" }, false],
  [{ PUBLIC_URL: "https://shelf.example" }, false],
])("with %o and a silent log, links are printed: %s", async (environment, printed) => {
  let output = "";
  const log = openLog("silent", { write: (line) => (output += line) });
  const sent = await chooseMailer(readSettings(environment), log)
    .send({ link: "the-link" })
    .then(
      () => true,
      () => false,
    );
  expect([sent, output.includes("the-link")]).toEqual([printed, printed]);
});
