import { once } from "node:events";
import { connect } from "node:net";

import { afterAll, beforeAll, expect, onTestFinished, test } from "vitest";

import { MAX_PHOTO_BYTES } from "@shelf/rules/limits";
import { asUpload } from "@shelf/test/market";
import { startShelf } from "@shelf/test/shelf";

let shelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const SOON = { timeout: 10_000 };
const SIZED = `content-length: ${MAX_PHOTO_BYTES}`;

/** Sends a request's headers and never its body. */
function startUpload(path, ...headers) {
  const socket = connect(Number(new URL(shelf.url).port), "127.0.0.1");
  onTestFinished(() => void socket.destroy());
  const form = "content-type: multipart/form-data; boundary=x";
  socket.write([`POST /api${path} HTTP/1.1`, "host: shelf", form, ...headers, "", ""].join("\r\n"));
  const status = once(socket, "data").then(([reply]) => Number(`${reply}`.split(" ")[1]));
  return { socket, status };
}

const startUploads = ({ token }, count) =>
  Array.from({ length: count }, () =>
    startUpload("/photos", SIZED, `authorization: Bearer ${token}`),
  );

/** NOT_A_PHOTO shows that the body was read. */
const sendLargeFile = async ({ api }) =>
  (await api.POST("/photos", asUpload(Buffer.alloc(5_000_000)))).error.code;

test.each(["/photos", "/me/avatar", "/imports", "/sync", "/items"])(
  "a large body for %s with no token is refused before it is read",
  async (path) => {
    expect(await startUpload(path, SIZED).status).toBe(401);
    expect(await startUpload(path, "transfer-encoding: chunked").status).toBe(401);
  },
);

test("one account's uploads in flight are bounded, and count no longer once cut off", async () => {
  const [greedy, other] = [await shelf.signUp(), await shelf.signUp()];
  const uploads = startUploads(greedy, 5);
  expect(await Promise.race(uploads.map(({ status }) => status))).toBe(429);
  expect(await sendLargeFile(greedy)).toBe("RATE_LIMITED");
  expect(await sendLargeFile(other)).toBe("NOT_A_PHOTO");

  for (const { socket } of uploads) socket.destroy();
  await expect.poll(() => sendLargeFile(greedy), SOON).toBe("NOT_A_PHOTO");
});

test("all accounts' uploads in flight are bounded", async () => {
  const uploads = [];
  for (let n = 0; n < 5; n += 1) uploads.push(...startUploads(await shelf.signUp(), 4));
  expect(await Promise.race(uploads.map(({ status }) => status))).toBe(429);
});
