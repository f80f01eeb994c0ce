import { requireExistingData } from "@shelf/db/existing";
import { describeFailure } from "@shelf/db/failures";

import { openBackend } from "./backend";
import { sendToRunningServer } from "./commands/control-socket";
import { createProgram, withCommands } from "./commands/program";
import type { CommandAction } from "./commands/runner";
import { serveUntilStopped } from "./commands/serve";
import { readSettings } from "./settings";

// The database, its backups and the control socket are the owner's alone.
process.umask(0o077);

const words = process.argv.slice(2);
const folder = process.cwd();

async function runCommand(action: CommandAction, mayCreate = false): Promise<string> {
  const settings = readSettings(process.env);
  const fromServer = settings.DATABASE_URL
    ? undefined
    : await sendToRunningServer(settings.DATA_PATH, { words, folder });
  if (fromServer !== undefined) return fromServer;

  if (!mayCreate) await requireExistingData(settings.DATA_PATH, settings.DATABASE_URL);
  const backend = await openBackend(settings);
  try {
    return await action(backend);
  } finally {
    await backend.close();
  }
}

const program = createProgram();
program
  .command("serve")
  .description("serve the app and its API (the default)")
  .action(() => serveUntilStopped(readSettings(process.env)));
withCommands(program, {
  folder,
  run: async (action, options) => {
    await Bun.stdout.write(`${await runCommand(action, options?.mayCreate)}\n`);
  },
});

try {
  await program.parseAsync(words.length > 0 ? words : ["serve"], { from: "user" });
  process.exit(0);
} catch (error) {
  await Bun.stderr.write(`shelf: ${describeFailure(error)}\n`);
  process.exit(1);
}
