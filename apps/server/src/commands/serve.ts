import { scheduleJobs } from "../jobs";
import { startServer } from "../server";
import type { Settings } from "../settings";
import { acceptCommands } from "./control-socket";

export async function serveUntilStopped(settings: Settings): Promise<void> {
  const stopAsked = new Promise((resolve) =>
    process.once("SIGINT", resolve).once("SIGTERM", resolve),
  );

  const shelf = await startServer(settings);
  const { log } = shelf.backend.deps;
  process.on("unhandledRejection", (err) => log.error({ err }, "Background work failed"));
  const control = settings.DATABASE_URL ? undefined : await acceptCommands(shelf.backend);
  const jobs = scheduleJobs(shelf.backend);
  console.log(`Shelf is running at ${shelf.url}`);

  await stopAsked;
  jobs.stop();
  await control?.stop();
  await shelf.stop();
}
