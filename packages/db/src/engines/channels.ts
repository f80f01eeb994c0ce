import { EventEmitter } from "node:events";

import { type ClientBase, escapeIdentifier } from "pg";

import type { Notifications } from "../database";

const listenTo = (channel: string | symbol): string =>
  `LISTEN ${escapeIdentifier(String(channel))};`;

/** Keeps the listeners across connections, since LISTEN ends with its connection. */
export class Channels implements Notifications {
  readonly #channels = new EventEmitter().setMaxListeners(0);
  readonly #gapListeners: (() => void)[] = [];

  /** `run` sends a statement on the connection that listens, if there is one. */
  constructor(private readonly run: (statement: string) => Promise<unknown> | undefined) {}

  async listen(channel: string, listener: (payload: string) => void): Promise<void> {
    this.#channels.on(channel, listener);
    await this.run(listenTo(channel));
  }

  onGap(listener: () => void): void {
    this.#gapListeners.push(listener);
  }

  /** Call it with each new connection. */
  async attach(client: ClientBase): Promise<void> {
    // Outside pg's parser, which a listener that throws would break.
    client.on("notification", ({ channel, payload = "" }) =>
      queueMicrotask(() => this.#channels.emit(channel, payload)),
    );
    await client.query(this.#channels.eventNames().map(listenTo).join(""));
    for (const listener of this.#gapListeners) listener();
  }
}
