// The protocol of the WebSocket at /api/socket. Each frame is JSON text.
import type { Message } from "./schemas/chat";

/** `hello` comes first. After `ready`, a `ping` keeps the socket open. */
export type ClientFrame = { type: "hello"; token: string } | { type: "ping" };

export type ServerFrame =
  /** From here on nothing is missed. Whatever came before must be fetched over HTTP. */
  | { type: "ready" }
  | { type: "pong" }
  /** The account's items or wishes have changed, so `GET /sync` is worth calling. */
  | { type: "shelf:changed" }
  /** The server has new facts for these works of the collector's, such as "film:348". */
  | { type: "facts:changed"; workKeys: string[] }
  | { type: "message:new"; message: Message }
  /** The reader has seen the other side's messages up to that position. */
  | { type: "message:read"; conversationId: string; readerId: string; position: number }
  /** The other side has left, and their messages are gone. */
  | { type: "conversation:left"; conversationId: string }
  /** Its listing has ended, or a block between the two was set or lifted. */
  | { type: "conversation:changed"; conversationId: string }
  /** Someone followed has new events, or fewer. A burst refolds, so the feed is read again. */
  | { type: "feed:changed"; actorId: string };

export const PING_EVERY_MS = 25_000;

export const SOCKET_CLOSED = {
  badFrame: 4400,
  /** The only one after which connecting again is no use. */
  signedOut: 4401,
  silent: 4408,
  tooMany: 4429,
  tryAgain: 4503,
} as const;
