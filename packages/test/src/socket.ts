import { once } from "node:events";

import type { ServerFrame } from "@shelf/api/socket";

export interface TestSocket {
  /** All that has arrived so far. */
  frames: ServerFrame[];
  /** Gives the close code. */
  closed: Promise<number>;
  send(frame: unknown): void;
  /** The next frame of a type that arrives from now on. */
  next(type: ServerFrame["type"]): Promise<ServerFrame>;
  close(): void;
}

/** A socket that has said nothing yet. */
export async function openSocket(url: string): Promise<TestSocket> {
  const socket = new WebSocket(`${url.replace(/^http/, "ws")}/api/socket`);
  const arrivals = new EventTarget();
  const frames: ServerFrame[] = [];
  socket.addEventListener("message", ({ data }) => {
    const frame: ServerFrame = JSON.parse(data);
    frames.push(frame);
    arrivals.dispatchEvent(new CustomEvent(frame.type, { detail: frame }));
  });
  const closed = new Promise<number>((resolve) =>
    socket.addEventListener("close", ({ code }) => resolve(code)),
  );
  await once(socket, "open");
  return {
    frames,
    closed,
    send: (frame) => socket.send(JSON.stringify(frame)),
    next: async (type) => (await once(arrivals, type))[0].detail,
    close: () => socket.close(),
  };
}

/** A signed-in socket. Its `frames` start after `ready`. */
export async function listenAs(url: string, { token }: { token: string }): Promise<TestSocket> {
  const socket = await openSocket(url);
  socket.send({ type: "hello", token });
  const refusal = await Promise.race([socket.next("ready").then(() => undefined), socket.closed]);
  if (refusal) throw new Error(`The socket closed with ${refusal}`);
  socket.frames.shift();
  return socket;
}
