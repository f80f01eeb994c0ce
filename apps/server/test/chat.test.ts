import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, expect, test } from "vitest";

import { conversations } from "@shelf/db/schema/chat";
import { ok } from "@shelf/test/client";
import { askAbout, offerAlien, say } from "@shelf/test/deals";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

let shelf: TestShelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const at = (id, query?) => ({ params: { path: { id }, query } });
const inboxOf = ({ api }, query?) => ok(api.GET("/conversations", { params: { query } }));
const read = ({ api }, id) => ok(api.GET("/conversations/{id}", at(id)));
const pageOf = ({ api }, id, query?) => ok(api.GET("/conversations/{id}/messages", at(id, query)));
const send = ({ api }, id, body) => api.POST("/conversations/{id}/messages", { ...at(id), body });
const start = ({ api }, { listingId }) => api.POST("/conversations", { body: { listingId } });
const leave = ({ api, password }) => ok(api.DELETE("/me", { body: { password } }));
const codeOf = async (request) => (await request).error?.code;

async function aChat() {
  const seller = await shelf.signUp({ displayName: "Dallas" });
  const buyer = await shelf.signUp();
  const offer = await offerAlien(seller);
  return { seller, buyer, offer, id: await askAbout(buyer, offer) };
}

test("a listing and a buyer have one conversation, and a seller has none with themselves", async () => {
  const { seller, offer, id } = await aChat();
  const other = await shelf.signUp();
  const ids = await Promise.all([1, 2, 3].map(() => askAbout(other, offer)));
  expect(new Set([...ids, id]).size).toBe(2);
  expect(await codeOf(start(seller, offer))).toBe("OWN_LISTING");
  expect((await inboxOf(seller)).conversations).toEqual([]);
});

test("the inbox counts what is unread, until it is read", async () => {
  const { seller, buyer, id } = await aChat();
  await say(buyer, id, "Still for sale?");
  await say(buyer, id, "  I can collect.\n");
  expect((await inboxOf(buyer)).unread).toBe(0);
  expect(await inboxOf(seller)).toMatchObject({
    unread: 2,
    conversations: [
      { id, role: "seller", unread: 2, lastMessage: { body: "I can collect.", own: false } },
    ],
  });
  expect((await read(buyer, id)).other).toEqual({
    id: seller.id,
    displayName: "Dallas",
    avatarUrl: null,
  });

  for (const [{ api }, position] of [
    [buyer, 2],
    [seller, 1],
  ])
    await ok(api.POST("/conversations/{id}/read", { ...at(id), body: { position } }));
  expect((await inboxOf(seller)).unread).toBe(1);
  expect((await pageOf(buyer, id)).messages.map(({ readAt }) => readAt !== null)).toEqual([
    false,
    true,
  ]);
});

test("simultaneous and repeated sends leave each message once, in one order over the pages", async () => {
  const { seller, buyer, id } = await aChat();
  const bodies = Array.from({ length: 55 }, (_, n) => ({ body: `${n}`, messageId: randomUUID() }));
  const sendAll = () => bodies.map((body, n) => ok(send(n % 2 ? seller : buyer, id, body)));
  await Promise.all([...sendAll(), ...sendAll()]);
  expect(await codeOf(send(seller, id, bodies[0]))).toBe("ID_TAKEN");

  const first = await pageOf(buyer, id);
  await say(seller, id, "Meanwhile");
  const second = await pageOf(buyer, id, { cursor: first.nextCursor });
  const positions = [...first.messages, ...second.messages].map(({ position }) => position);
  expect(positions).toEqual(bodies.map((_, n) => 55 - n));
  expect(second.nextCursor).toBeNull();
});

test("the inbox is paged, latest message first", async () => {
  const [seller, buyer] = [await shelf.signUp(), await shelf.signUp()];
  const ids = [];
  for (let n = 0; n < 32; n += 1) {
    ids.unshift(await askAbout(buyer, await offerAlien(seller)));
    shelf.clock.advance(1000);
    await say(buyer, ids[0], "Hello");
  }
  const first = await inboxOf(seller);
  const second = await inboxOf(seller, { cursor: first.nextCursor });
  expect([...first.conversations, ...second.conversations].map(({ id }) => id)).toEqual(ids);
  expect(first.unread).toBe(32);
});

test("a blank or overlong message and a made-up cursor are refused, and a stranger finds no chat", async () => {
  const { buyer, id } = await aChat();
  for (const body of [" \n", "x".repeat(2001)])
    expect(await codeOf(send(buyer, id, { body }))).toBe("INVALID_INPUT");
  const farCursor = at(id, { cursor: "99999999999" });
  expect(await codeOf(buyer.api.GET("/conversations/{id}/messages", farCursor))).toBe(
    "INVALID_INPUT",
  );

  const stranger = await shelf.signUp();
  expect(await codeOf(send(stranger, id, { body: "Hello" }))).toBe("NOT_FOUND");
  expect(await codeOf(stranger.api.GET("/conversations/{id}/messages", at(id)))).toBe("NOT_FOUND");
  expect(await codeOf(stranger.api.GET("/conversations/{id}", at(id)))).toBe("NOT_FOUND");
});

test("only the buyer marks the deal as done, which asks the seller once and closes nothing", async () => {
  const { seller, buyer, id } = await aChat();
  const mark = ({ api }) => api.POST("/conversations/{id}/deal-done", at(id));
  expect(await codeOf(mark(seller))).toBe("FORBIDDEN");
  await Promise.all([ok(mark(buyer)), ok(mark(buyer))]);
  expect((await pageOf(seller, id)).messages).toMatchObject([{ kind: "deal_done" }]);
  expect(await read(seller, id)).toMatchObject({
    dealDone: true,
    unread: 1,
    listing: { live: true },
  });
});

test("a chat outlives its item, but no new one starts", async () => {
  const { seller, buyer, offer, id } = await aChat();
  await ok(seller.api.DELETE("/items/{id}", at(offer.itemId)));
  await say(buyer, id, "Gone already?");
  expect(await ok(start(buyer, offer))).toMatchObject({
    id,
    listing: { title: "Alien", live: false },
  });
  expect(await codeOf(start(await shelf.signUp(), offer))).toBe("LISTING_ENDED");
});

test("a block stops messages both ways until it is lifted, and the chat stays in both inboxes", async () => {
  const { seller, buyer, offer, id } = await aChat();
  await say(buyer, id, "Hello");
  const block = { params: { path: { userId: buyer.id } } };
  await ok(seller.api.PUT("/blocks/{userId}", block));
  for (const member of [seller, buyer]) {
    expect(await codeOf(send(member, id, { body: "Hello" }))).toBe("BLOCKED");
    expect(await inboxOf(member)).toMatchObject({ conversations: [{ id, blocked: true }] });
  }
  expect(await codeOf(start(buyer, offer))).toBe("BLOCKED");
  await ok(seller.api.DELETE("/blocks/{userId}", block));
  expect((await say(buyer, id, "Sorry")).position).toBe(2);
});

test("when a member leaves, their messages go and the other sees that they have left", async () => {
  const { seller, buyer, id } = await aChat();
  await say(buyer, id, "Still for sale?");
  await say(seller, id, "It is.");
  await leave(seller);
  expect((await inboxOf(buyer)).conversations).toMatchObject([
    { other: null, unread: 0, listing: { id: null, title: "Alien" }, lastMessage: { own: true } },
  ]);
  expect((await pageOf(buyer, id)).messages).toMatchObject([{ body: "Still for sale?" }]);
  expect(await codeOf(send(buyer, id, { body: "Hello?" }))).toBe("COLLECTOR_LEFT");

  await leave(buyer);
  const remaining = await shelf.deps.db.select().from(conversations);
  expect(remaining.map((conversation) => conversation.id)).not.toContain(id);
});
