import { rmSync } from "node:fs";

import { sql } from "drizzle-orm";
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from "vitest";

import { SOCKET_CLOSED } from "@shelf/api/socket";
import { notify, RESTORED } from "@shelf/db/queries/notifications";
import { apiAt, ok, signUpAt } from "@shelf/test/client";
import { postgresServer, scratchPostgres } from "@shelf/test/databases";
import { askAbout, follow, offerAlien, say } from "@shelf/test/deals";
import { scratchFolder, spawnShelf } from "@shelf/test/process";
import { startShelf, type TestShelf } from "@shelf/test/shelf";
import { openSocket, listenAs } from "@shelf/test/socket";

import { SOCKET_LIMITS, SocketHub } from "../src/live/socket-hub";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

async function listening(user, url = shelf.url) {
  const socket = await listenAs(url, user);
  onTestFinished(socket.close);
  return socket;
}

/** The types of all that was sent to a socket before now. */
async function typesHeard(socket) {
  socket.send({ type: "ping" });
  await socket.next("pong");
  return socket.frames.map(({ type }) => type).filter((type) => type !== "pong");
}

test("messages and read marks reach both members in order, and nobody else", async () => {
  const users = await Promise.all([1, 2, 3].map(() => shelf.signUp()));
  const [seller, buyer] = users;
  const id = await askAbout(buyer, await offerAlien(seller));
  const [sellers, buyers, strangers] = await Promise.all(users.map((user) => listening(user)));

  // The longest message there is, which would not fit in a notification.
  const bodies = ["\u0001".repeat(2000), ..."abcdefghi"];
  const sent = await Promise.all(bodies.map((body) => say(buyer, id, body)));
  const marked = Promise.all([sellers.next("message:read"), buyers.next("message:read")]);
  await ok(
    seller.api.POST("/conversations/{id}/read", {
      params: { path: { id } },
      body: { position: 99 },
    }),
  );
  await marked;

  expect(sellers.frames.map(({ message }) => message?.id).slice(0, -1)).toEqual(
    sent.toSorted((a, b) => a.position - b.position).map((message) => message.id),
  );
  expect(buyers.frames.at(-1)).toEqual({
    type: "message:read",
    conversationId: id,
    readerId: seller.id,
    position: 10,
  });
  expect(await typesHeard(strangers)).toEqual([]);

  const left = buyers.next("conversation:left");
  await ok(seller.api.DELETE("/me", { body: { password: seller.password } }));
  expect(await left).toMatchObject({ conversationId: id });
  expect(await sellers.closed).toBe(SOCKET_CLOSED.signedOut);
});

test("only the owner's devices are notified of a change to the shelf or plan, whatever made it", async () => {
  const [owner, stranger] = await Promise.all([shelf.signUp(), shelf.signUp()]);
  const [owners, strangers] = [await listening(owner), await listening(stranger)];
  for (const change of [
    () => ok(owner.api.POST("/wishes", { body: { tmdbId: 348 } })),
    () => shelf.deps.db.execute(sql`UPDATE wishes SET note = 'x' WHERE owner_id = ${owner.id}`),
    () => shelf.deps.db.execute(sql`DELETE FROM wishes WHERE owner_id = ${owner.id}`),
    () => ok(owner.api.POST("/billing/checkout", { body: { period: "month" } })),
    () => ok(owner.api.POST("/billing/cancel")),
  ])
    await Promise.all([owners.next("shelf:changed"), change()]);
  expect(await typesHeard(strangers)).toEqual([]);
});

test("both members are notified of a block, its lifting and the listing's end", async () => {
  const [seller, buyer] = await Promise.all([shelf.signUp(), shelf.signUp()]);
  const offer = await offerAlien(seller);
  const id = await askAbout(buyer, offer);
  const sockets = [await listening(seller), await listening(buyer)];
  const them = { params: { path: { userId: buyer.id } } };
  for (const change of [
    () => seller.api.PUT("/blocks/{userId}", them),
    () => seller.api.DELETE("/blocks/{userId}", them),
    () => seller.api.DELETE("/items/{id}", { params: { path: { id: offer.itemId } } }),
  ]) {
    const heard = Promise.all(sockets.map((socket) => socket.next("conversation:changed")));
    await ok(change());
    expect(await heard).toMatchObject([{ conversationId: id }, { conversationId: id }]);
  }
});

test("followers are notified of a public collector's adds, and of nothing done in private", async () => {
  const [reader, stranger, open, shy] = await Promise.all(
    [1, 2, 3, 4].map(() => shelf.signUp({ isPublic: true })),
  );
  for (const actor of [open, shy]) await follow(reader, actor);
  const [readers, strangers] = [await listening(reader), await listening(stranger)];
  const hidden = readers.next("feed:changed");
  await ok(shy.api.PATCH("/me", { body: { isPublic: false } }));
  await hidden;

  await offerAlien(shy);
  const added = readers.next("feed:changed");
  await offerAlien(open);
  expect(await added).toEqual({ type: "feed:changed", actorId: open.id });
  expect(await typesHeard(strangers)).toEqual([]);
});

test.each([
  [
    "blocks them",
    (actor, { id }) => actor.api.PUT("/blocks/{userId}", { params: { path: { userId: id } } }),
  ],
  ["deletes the account", ({ api, password }) => api.DELETE("/me", { body: { password } })],
])("a follower is notified when the collector %s", async (_, end) => {
  const [reader, actor] = [await shelf.signUp(), await shelf.signUp({ isPublic: true })];
  await follow(reader, actor);
  const heard = (await listening(reader)).next("feed:changed");
  await ok(end(actor, reader));
  expect(await heard).toEqual({ type: "feed:changed", actorId: actor.id });
});

test.each([
  [{ type: "hello", token: "made.up" }, "signedOut"],
  [{ type: "hello", token: "two\nlines" }, "badFrame"],
  [{ type: "ping" }, "badFrame"],
  ["hello", "badFrame"],
])("a first frame of %j is turned away", async (frame, reason) => {
  const socket = await openSocket(shelf.url);
  socket.send(frame);
  expect([await socket.closed, socket.frames]).toEqual([SOCKET_CLOSED[reason], []]);
});

test("signing out closes that session's socket and no other", async () => {
  const user = await shelf.signUp();
  const { email, password } = user;
  const elsewhere = await ok(shelf.visitor().POST("/auth/sign-in", { body: { email, password } }));
  const [here, there] = [await listening(user), await listening(elsewhere)];
  await ok(user.api.POST("/auth/sign-out"));
  expect(await here.closed).toBe(SOCKET_CLOSED.signedOut);
  expect(await typesHeard(there)).toEqual([]);
});

test("an account's sockets are limited, and a restore makes them all start again", async () => {
  const user = await shelf.signUp();
  const sockets = await Promise.all(
    Array.from({ length: SOCKET_LIMITS.perAccount }, () => listening(user)),
  );
  await expect(listenAs(shelf.url, user)).rejects.toThrow(String(SOCKET_CLOSED.tooMany));
  await notify(shelf.deps.db, RESTORED, "");
  expect(new Set(await Promise.all(sockets.map(({ closed }) => closed)))).toEqual(
    new Set([SOCKET_CLOSED.tryAgain]),
  );
});

test("a socket is dropped when it is silent, slow to read, or its session ends unannounced or mid-hello", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const findSession = vi.fn(async (token) => ({ id: token, userId: token }));
  const hub = new SocketHub(findSession);
  const line = (token?, unsent = 0) => {
    const socket = { send: vi.fn(), close: vi.fn(), getBufferedAmount: () => unsent };
    hub.onOpen(socket);
    if (token) void hub.onMessage(socket, JSON.stringify({ type: "hello", token }));
    return socket;
  };
  const lines = [
    line(),
    line("quiet"),
    line("slow", SOCKET_LIMITS.unsentBytes + 1),
    line("ended"),
    line("expired"),
  ];
  const reasons = () => lines.map(({ close }) => close.mock.lastCall?.[1]);

  hub.endSession("ended");
  await vi.advanceTimersByTimeAsync(SOCKET_LIMITS.helloMs);
  findSession.mockResolvedValue(undefined);
  await hub.onMessage(lines[4], JSON.stringify({ type: "ping" }));
  expect(reasons()).toEqual(["silent", undefined, "tryAgain", "signedOut", "signedOut"]);
  await vi.advanceTimersByTimeAsync(SOCKET_LIMITS.silenceMs);
  expect([reasons()[1], hub.isEmpty]).toEqual(["silent", true]);
});

test.skipIf(!postgresServer)(
  "two processes on one PostgreSQL carry each other's events",
  async () => {
    const database = await scratchPostgres();
    const settings = { DATABASE_URL: database.url, DATA_PATH: scratchFolder() };
    const [one, two] = await Promise.all([spawnShelf(settings), spawnShelf(settings)]);
    onTestFinished(async () => {
      await Promise.all([one.stop("SIGKILL"), two.stop("SIGKILL")]);
      await database.drop();
      rmSync(settings.DATA_PATH, { recursive: true, force: true });
    });
    const [seller, buyer] = [await signUpAt(one.url, { isPublic: true }), await signUpAt(one.url)];
    await follow(buyer, seller);
    const socket = await listening(buyer, two.url);

    const frames = Promise.all([socket.next("feed:changed"), socket.next("message:new")]);
    const id = await askAbout(buyer, await offerAlien(seller));
    const message = await say(seller, id, "Hello from the other process");
    expect(await frames).toMatchObject([{ actorId: seller.id }, { message }]);
    await Promise.all([socket.next("shelf:changed"), offerAlien(buyer)]);
    await ok(apiAt(one.url, buyer.token).POST("/auth/sign-out"));
    expect(await socket.closed).toBe(SOCKET_CLOSED.signedOut);
  },
);

test.skipIf(!postgresServer)(
  "a gap in the notifications makes sockets start again, to fetch what they missed",
  async () => {
    await using own = await startShelf({ engine: "postgres" });
    const socket = await listening(await own.signUp(), own.url);
    await own.deps.db.execute(sql`
    SELECT pg_terminate_backend(pid) FROM pg_stat_activity
    WHERE datname = current_database() AND query LIKE 'LISTEN %'`);
    expect(await socket.closed).toBe(SOCKET_CLOSED.tryAgain);
  },
);
