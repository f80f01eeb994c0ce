import { existsSync } from "node:fs";
import { join } from "node:path";

import { expect, onTestFinished, test, vi } from "vitest";

import { startShelf } from "@shelf/test/shelf";

import { scheduleJobs } from "../src/jobs";

test("the nightly backup is taken at 03:07 UTC", async () => {
  const shelf = await startShelf();
  onTestFinished(() => shelf.stop());

  vi.useFakeTimers({ now: new Date("2030-03-01T03:06:30Z"), toFake: ["Date", "setTimeout"] });
  const jobs = scheduleJobs({
    deps: { ...shelf.deps, clock: { now: () => new Date() } },
    settings: { BACKUPS_KEPT: 1 },
  });
  vi.advanceTimersByTime(31_000);
  vi.useRealTimers();
  jobs.stop();

  const backup = join(shelf.deps.settings.backupsPath, "nightly-2030-03-01");
  await expect.poll(() => existsSync(backup), { timeout: 60_000 }).toBe(true);
});
