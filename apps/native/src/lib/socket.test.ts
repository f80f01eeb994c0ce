import { signIn } from "@test/screens";

import { PING_EVERY_MS, SOCKET_CLOSED } from "@shelf/api/socket";

import { hasNetworkAtom } from "./connection";
import { currentAccount } from "./session";
import { connectSocket } from "./socket";
import { store } from "./store";

let sockets;
let release;

class FakeSocket {
  listeners = {};
  sent = [];
  close = jest.fn();
  constructor(url) {
    this.url = url;
    sockets.push(this);
  }
  addEventListener = (type, listener) => (this.listeners[type] = listener);
  send = (text) => this.sent.push(JSON.parse(text));
}

function accept() {
  sockets.at(-1).listeners.open();
  sockets.at(-1).listeners.message({ data: '{"type":"ready"}' });
}

/** Closes the latest socket, and gives the wait before the next one. */
function waitAfterClose(code = 1006) {
  const from = Date.now();
  sockets.at(-1).listeners.close({ code });
  jest.advanceTimersToNextTimer();
  return Date.now() - from;
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0);
  globalThis.WebSocket = FakeSocket;
  sockets = [];
  signIn();
  release = connectSocket();
});
afterEach(() => release());

test("the token goes in the first message, and letting go closes the socket for good", () => {
  accept();
  expect(sockets).toMatchObject([
    {
      url: expect.stringMatching(/^ws:.*\/api\/socket$/),
      sent: [{ type: "hello", token: "test-token" }],
    },
  ]);
  release();
  jest.advanceTimersByTime(120_000);
  expect([sockets.length, sockets[0].close.mock.calls.length]).toEqual([1, 1]);
});

test("waits double up to half a minute, and start afresh after a success", () => {
  const waits = Array.from({ length: 8 }, () => waitAfterClose());
  expect(waits).toEqual([500, 1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]);
  accept();
  expect(waitAfterClose()).toBe(500);
});

test("a socket that stops answering is replaced", () => {
  accept();
  jest.advanceTimersByTime(PING_EVERY_MS);
  expect(sockets[0].sent.at(-1)).toEqual({ type: "ping" });
  jest.advanceTimersByTime(10_500);
  expect(sockets).toHaveLength(2);
});

test("it waits while offline, and connects as soon as the network is back", () => {
  store.set(hasNetworkAtom, false);
  jest.advanceTimersByTime(120_000);
  expect(sockets).toHaveLength(1);
  store.set(hasNetworkAtom, true);
  expect(sockets).toHaveLength(2);
});

test("an ended session is not tried again", () => {
  waitAfterClose(SOCKET_CLOSED.signedOut);
  expect([currentAccount(), sockets.length]).toEqual([null, 1]);
});
