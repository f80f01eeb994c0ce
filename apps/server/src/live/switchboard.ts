import { z } from "zod";

import {
  type ClientFrame,
  PING_EVERY_MS,
  type ServerFrame,
  SOCKET_CLOSED,
} from "@shelf/api/socket";
import type { Session } from "@shelf/auth/session-memory";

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

interface Line {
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
export class Switchboard {
  readonly #lines = new Map<Socket, Line>();
  readonly #byUser = new Map<string, Set<Line>>();
  readonly #watchingEndings = new Set<Set<string>>();

  constructor(private readonly findSession: (token: string) => Promise<Session | undefined>) {}

  get isEmpty(): boolean {
    return this.#byUser.size === 0;
  }

  isConnected(userId: string): boolean {
    return this.#byUser.has(userId);
  }

  opened(socket: Socket): void {
    const line = { socket };
    this.#lines.set(socket, line);
    if (this.#lines.size > SOCKET_LIMITS.perProcess) this.#hangUp(line, "tooMany");
    else this.#allow(line, SOCKET_LIMITS.helloMs);
  }

  async heard(socket: Socket, data: unknown): Promise<void> {
    const line = this.#lines.get(socket);
    if (!line || line.checking) return;
    const frame = readFrame(data);
    if (frame?.type !== (line.session ? "ping" : "hello")) return this.#hangUp(line, "badFrame");
    if (frame.type === "hello") line.token = frame.token;

    // Each ping checks the session again, since one that merely expires is never announced.
    const ended = new Set<string>();
    this.#watchingEndings.add(ended);
    line.checking = true;
    try {
      const session = await this.findSession(line.token ?? "");
      if (!session || ended.has(session.id)) this.#hangUp(line, "signedOut");
      else if (this.#lines.has(socket)) this.#admit(line, session);
    } catch {
      this.#hangUp(line, "tryAgain");
    } finally {
      line.checking = false;
      this.#watchingEndings.delete(ended);
    }
  }

  closed(socket: Socket): void {
    const line = this.#lines.get(socket);
    if (!line) return;
    clearTimeout(line.deadline);
    this.#lines.delete(socket);
    const userId = line.session?.userId ?? "";
    const own = this.#byUser.get(userId);
    own?.delete(line);
    if (own?.size === 0) this.#byUser.delete(userId);
  }

  tell(userIds: string[], frame: ServerFrame): void {
    for (const userId of userIds)
      this.#byUser.get(userId)?.forEach((line) => this.#send(line, frame));
  }

  endSession(sessionId: string): void {
    for (const ended of this.#watchingEndings) ended.add(sessionId);
    for (const line of this.#lines.values()) {
      if (line.session?.id === sessionId) this.#hangUp(line, "signedOut");
    }
  }

  /** For when something may have been missed: the clients connect again, and fetch it. */
  drop(userIds?: string[]): void {
    const lines = userIds?.flatMap((userId) => [...(this.#byUser.get(userId) ?? [])]);
    for (const line of lines ?? this.#lines.values()) this.#hangUp(line, "tryAgain");
  }

  #admit(line: Line, session: Session): void {
    this.#allow(line, SOCKET_LIMITS.silenceMs);
    if (line.session) return this.#send(line, { type: "pong" });
    const own = this.#byUser.get(session.userId) ?? new Set();
    if (own.size >= SOCKET_LIMITS.perAccount) return this.#hangUp(line, "tooMany");
    line.session = session;
    this.#byUser.set(session.userId, own.add(line));
    this.#send(line, { type: "ready" });
  }

  #allow(line: Line, milliseconds: number): void {
    clearTimeout(line.deadline);
    line.deadline = setTimeout(() => this.#hangUp(line, "silent"), milliseconds).unref();
  }

  #send(line: Line, frame: ServerFrame): void {
    if (line.socket.getBufferedAmount() > SOCKET_LIMITS.unsentBytes) this.#hangUp(line, "tryAgain");
    else line.socket.send(JSON.stringify(frame));
  }

  #hangUp({ socket }: Line, reason: Reason): void {
    this.closed(socket);
    socket.close(SOCKET_CLOSED[reason], reason);
  }
}
