// Uses only Node's modules, so Playwright can start servers too.
import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const inRepository = (path: string): string =>
  fileURLToPath(new URL(`../../../${path}`, import.meta.url));
const SHELF = [
  inRepository("node_modules/.bin/bun"),
  "--no-env-file",
  inRepository("apps/server/src/shelf.ts"),
];

type Environment = Record<string, string>;

export interface ShelfProcess {
  url: string;
  pid: number;
  /** All that it has printed so far. */
  output(): string;
  stop(signal?: "SIGTERM" | "SIGKILL"): Promise<void>;
}

export interface Finished {
  code: number;
  output: string;
}

/** The caller removes it. */
export function scratchFolder(): string {
  return mkdtempSync(join(tmpdir(), "shelf-"));
}

function launch([program = "", ...words]: string[], settings: Environment, cwd?: string) {
  // Only these settings, so that a developer's own DATABASE_URL or token is never used.
  const env = {
    PATH: process.env.PATH,
    DO_NOT_TRACK: "1",
    PORT: "0",
    TRUSTED_PROXIES: "1",
    ...settings,
  };
  const child = spawn(program, words, { env, cwd, stdio: ["ignore", "pipe", "pipe"] });
  let printed = "";
  for (const stream of [child.stdout, child.stderr])
    stream.on("data", (chunk) => (printed += chunk));
  const finished = once(child, "close").then(([code]): Finished => ({ code, output: printed }));
  return { child, finished, output: () => printed };
}

/** Runs a `shelf` command to its end. */
export function runShelf(
  words: string[],
  settings: Environment & { DATA_PATH: string },
): Promise<Finished> {
  return launch([...SHELF, ...words], settings).finished;
}

/** Starts `shelf` as its own process, as an operator would, and waits for its address. */
export async function spawnShelf(
  settings: Environment & { DATA_PATH: string },
  { command = SHELF, cwd }: { command?: string[]; cwd?: string } = {},
): Promise<ShelfProcess> {
  const { child, finished, output } = launch(command, settings, cwd);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on("data", function findAddress() {
      const address = /running at (\S+)\n/.exec(output())?.[1];
      if (!address) return;
      child.stdout.off("data", findAddress);
      resolve(address);
    });
    finished.then(() => reject(new Error(`The server stopped:\n${output()}`)), reject);
  });
  return {
    url,
    pid: child.pid ?? 0,
    output,
    async stop(signal = "SIGTERM") {
      child.kill(signal);
      await finished;
    },
  };
}
