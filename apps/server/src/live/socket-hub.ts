import { z } from "zod";

import {
  type ClientFrame,
  PING_EVERY_MS,
  type ServerFrame,
  SOCKET_CLOSED,
} from "@shelf/api/socket";
import type { Session } from "@shelf/auth/session-cache";

export const SOCKET_LIMITS = {
  perProcess: 10_000,
  perAccount: 20,
  helloMs: 10_000,
  /** A browser slows a hidden tab's timers to one a minute. */
  silenceMs: 4 * PING_EVERY_MS,
  unsentBytes: 1024 * 1024,
};

const clientFrame: z.ZodType<ClientFrame> = z.discriminatedUnion("type", [
  z.object({ type: z.literal("hello"), token: z.string().regex(/^[!-~]+$/) }),
  z.object({ type: z.literal("ping") }),
]);

type Reason = keyof typeof SOCKET_CLOSED;
type Socket = Pick<Bun.ServerWebSocket, "send" | "close" | "getBufferedAmount">;

interface Connection {
  socket: Socket;
  token?: string;
  session?: Session;
  /** Its session is being looked up. */
  checking?: boolean;
  deadline?: Timer;
}

function readFrame(data: unknown): ClientFrame | undefined {
  try {
    return clientFrame.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** This process's sockets: whose each one is, and for how long it may stay. */
export class SocketHub {
  readonly #connections = new Map<Socket, Connection>();
  readonly #byUser = new Map<string, Set<Connection>>();
  readonly #watchingEndings = new Set<Set<string>>();

  constructor(private readonly findSession: (token: string) => Promise<Session | undefined>) {}

  get isEmpty(): boolean {
    return this.#byUser.size === 0;
  }

  isConnected(userId: string): boolean {
    return this.#byUser.has(userId);
  }

  onOpen(socket: Socket): void {
    const connection = { socket };
    this.#connections.set(socket, connection);
    if (this.#connections.size > SOCKET_LIMITS.perProcess) this.#close(connection, "tooMany");
    else this.#closeIfSilentFor(connection, SOCKET_LIMITS.helloMs);
  }

  async onMessage(socket: Socket, data: unknown): Promise<void> {
    const connection = this.#connections.get(socket);
    if (!connection || connection.checking) return;
    const frame = readFrame(data);
    if (frame?.type !== (connection.session ? "ping" : "hello"))
      return this.#close(connection, "badFrame");
    if (frame.type === "hello") connection.token = frame.token;

    // Each ping checks the session again, since one that merely expires is never announced.
    const ended = new Set<string>();
    this.#watchingEndings.add(ended);
    connection.checking = true;
    try {
      const session = await this.findSession(connection.token ?? "");
      if (!session || ended.has(session.id)) this.#close(connection, "signedOut");
      else if (this.#connections.has(socket)) this.#accept(connection, session);
    } catch {
      this.#close(connection, "tryAgain");
    } finally {
      connection.checking = false;
      this.#watchingEndings.delete(ended);
    }
  }

  onClose(socket: Socket): void {
    const connection = this.#connections.get(socket);
    if (!connection) return;
    clearTimeout(connection.deadline);
    this.#connections.delete(socket);
    const userId = connection.session?.userId ?? "";
    const own = this.#byUser.get(userId);
    own?.delete(connection);
    if (own?.size === 0) this.#byUser.delete(userId);
  }

  sendTo(userIds: string[], frame: ServerFrame): void {
    for (const userId of userIds)
      this.#byUser.get(userId)?.forEach((connection) => this.#send(connection, frame));
  }

  endSession(sessionId: string): void {
    for (const ended of this.#watchingEndings) ended.add(sessionId);
    for (const connection of this.#connections.values()) {
      if (connection.session?.id === sessionId) this.#close(connection, "signedOut");
    }
  }

  /** For when something may have been missed: the clients connect again, and fetch it. */
  drop(userIds?: string[]): void {
    const connections = userIds?.flatMap((userId) => [...(this.#byUser.get(userId) ?? [])]);
    for (const connection of connections ?? this.#connections.values())
      this.#close(connection, "tryAgain");
  }

  #accept(connection: Connection, session: Session): void {
    this.#closeIfSilentFor(connection, SOCKET_LIMITS.silenceMs);
    if (connection.session) return this.#send(connection, { type: "pong" });
    const own = this.#byUser.get(session.userId) ?? new Set();
    if (own.size >= SOCKET_LIMITS.perAccount) return this.#close(connection, "tooMany");
    connection.session = session;
    this.#byUser.set(session.userId, own.add(connection));
    this.#send(connection, { type: "ready" });
  }

  #closeIfSilentFor(connection: Connection, milliseconds: number): void {
    clearTimeout(connection.deadline);
    connection.deadline = setTimeout(() => this.#close(connection, "silent"), milliseconds).unref();
  }

  #send(connection: Connection, frame: ServerFrame): void {
    if (connection.socket.getBufferedAmount() > SOCKET_LIMITS.unsentBytes)
      this.#close(connection, "tryAgain");
    else connection.socket.send(JSON.stringify(frame));
  }

  #close({ socket }: Connection, reason: Reason): void {
    this.onClose(socket);
    socket.close(SOCKET_CLOSED[reason], reason);
  }
}
