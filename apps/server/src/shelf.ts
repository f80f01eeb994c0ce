import { handOver } from "./commands/control-socket";
import { explain } from "./commands/explain";
import type { Errand } from "./commands/operator";
import { blankProgram, withCommands } from "./commands/program";
import { serveUntilStopped } from "./commands/serve";
import { readSettings } from "./settings";
import { openWorkshop } from "./workshop";

// The database, its backups and the control socket are the owner's alone.
process.umask(0o077);

const words = process.argv.slice(2);
const folder = process.cwd();

async function carryOut(errand: Errand): Promise<string> {
  const settings = readSettings(process.env);
  const fromServer = settings.DATABASE_URL
    ? undefined
    : await handOver(settings.DATA_PATH, { words, folder });
  if (fromServer !== undefined) return fromServer;

  const workshop = await openWorkshop(settings);
  try {
    return await errand(workshop);
  } finally {
    await workshop.close();
  }
}

const program = blankProgram();
program
  .command("serve")
  .description("serve the app and its API (the default)")
  .action(() => serveUntilStopped(readSettings(process.env)));
withCommands(program, {
  folder,
  run: async (errand) => void (await Bun.stdout.write(`${await carryOut(errand)}\n`)),
});

try {
  await program.parseAsync(words.length > 0 ? words : ["serve"], { from: "user" });
  process.exit(0);
} catch (error) {
  await Bun.stderr.write(`shelf: ${explain(error)}\n`);
  process.exit(1);
}
