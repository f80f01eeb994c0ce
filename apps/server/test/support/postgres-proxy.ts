import { once } from "node:events";
import { connect, createServer } from "node:net";

import { onTestFinished } from "vitest";

/** A TCP proxy to PostgreSQL that can drop its connections, or let them go silent. */
export async function proxyTo(databaseUrl) {
  const url = new URL(databaseUrl);
  const target = { host: url.hostname, port: Number(url.port) };
  const sockets = new Set();
  let state = "connected";
  let cutAtBegin = false;
  const relay = createServer((client) => {
    sockets.add(client.on("error", () => {}));
    if (state === "disconnected") client.destroy();
    if (state !== "connected") return;
    const upstream = connect(target);
    sockets.add(upstream.on("error", () => {}));
    client.on("data", (bytes) => {
      if (!cutAtBegin || !bytes.includes("begin")) return;
      cutAtBegin = false;
      for (const socket of [client, upstream]) socket.destroy();
    });
    client.pipe(upstream).pipe(client);
  });

  function disconnect() {
    state = "disconnected";
    for (const socket of sockets) socket.destroy();
  }

  await once(relay.listen(0, "127.0.0.1"), "listening");
  onTestFinished(() => {
    disconnect();
    relay.close();
  });
  url.port = String(relay.address().port);
  return {
    url: url.href,
    disconnect,
    /** The present connections stay open and silent for good. */
    goSilent() {
      state = "silent";
      for (const socket of sockets) socket.unpipe();
    },
    reconnect: () => (state = "connected"),
    cutAtNextBegin: () => (cutAtBegin = true),
  };
}
