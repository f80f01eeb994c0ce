// The embedded database admits one process, so a command is handed to the server that holds it.
import { chmod, rm } from "node:fs/promises";
import { join } from "node:path";

import { describeFailure, failureCode } from "@shelf/db/failures";

import type { Backend } from "../backend";
import { createProgram, withCommands } from "./program";

interface CommandRequest {
  words: string[];
  folder: string;
}

const NO_SERVER_CODES = ["ENOENT", "ECONNREFUSED", "ConnectionRefused", "FailedToOpenSocket"];

function socketIn(dataPath: string): string {
  return join(dataPath, "control.sock");
}

async function execute(backend: Backend, { words, folder }: CommandRequest): Promise<Response> {
  let output = "";
  const program = withCommands(createProgram().exitOverride(), {
    folder,
    run: async (action) => void (output = await action(backend)),
  });
  try {
    await program.parseAsync(words, { from: "user" });
    return new Response(output);
  } catch (error) {
    return new Response(describeFailure(error), { status: 400 });
  }
}

/** Call it only while holding the data folder's lock: it replaces the socket of a killed server. */
export async function acceptCommands(backend: Backend): Promise<{ stop(): Promise<void> }> {
  const unix = socketIn(backend.settings.DATA_PATH);
  await rm(unix, { force: true });
  const server = Bun.serve({
    unix,
    async fetch(request, control) {
      control.timeout(request, 0);
      return execute(backend, (await request.json()) as CommandRequest);
    },
  });
  await chmod(unix, 0o600);
  return { stop: () => server.stop() };
}

/** What the running server printed, or nothing when no server runs on this folder. */
export async function sendToRunningServer(
  dataPath: string,
  command: CommandRequest,
): Promise<string | undefined> {
  const request = {
    unix: socketIn(dataPath),
    method: "POST",
    body: JSON.stringify(command),
    timeout: false,
  };
  const response = await fetch("http://localhost/", request).catch((error: unknown) => {
    if (NO_SERVER_CODES.includes(failureCode(error) ?? "")) return undefined;
    throw new Error("The server stopped before it had answered this command.");
  });
  const output = await response?.text();
  if (response?.ok === false) throw new Error(output);
  return output;
}
