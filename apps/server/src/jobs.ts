import { Cron } from "croner";

import { finishDeletions } from "@shelf/core/account";
import { takeNightlyBackup } from "@shelf/core/backups/nightly";
import { expireOldImports } from "@shelf/core/imports/expiry";
import { deleteStaleInsights } from "@shelf/core/insights/insights";
import { sweepPhotos } from "@shelf/core/photos/sweep";
import { deleteEndedCounts } from "@shelf/db/queries/rates";
import { deleteExpiredSignIns } from "@shelf/db/queries/sign-ins";

import type { Backend } from "./backend";

interface Job {
  name: string;
  /** A cron pattern, in UTC. */
  when: string;
  run(backend: Backend): Promise<unknown>;
}

const JOBS: Job[] = [
  {
    name: "The nightly backup",
    // Every hour, so that a server that was off at night still gets the day's backup.
    when: "7 3-23 * * *",
    run: ({ deps, settings }) => takeNightlyBackup(deps, settings.BACKUPS_KEPT),
  },
  { name: "Vacuuming the database", when: "*/2 * * * *", run: ({ database }) => database.vacuum() },
  {
    name: "Clearing expired sign-ins",
    when: "40 2 * * *",
    run: ({ deps }) => deleteExpiredSignIns(deps.db),
  },
  {
    name: "Clearing rate counts",
    when: "45 2 * * *",
    run: ({ deps }) => deleteEndedCounts(deps.db),
  },
  { name: "Clearing insights", when: "55 2 * * *", run: ({ deps }) => deleteStaleInsights(deps) },
  { name: "Sweeping photos", when: "50 * * * *", run: ({ deps }) => sweepPhotos(deps) },
  {
    name: "Resuming imports",
    when: "* * * * *",
    run: ({ deps }) => deps.importMatcher.resume(60_000),
  },
  { name: "Expiring imports", when: "23 * * * *", run: ({ deps }) => expireOldImports(deps) },
  { name: "Deleting accounts", when: "*/5 * * * *", run: ({ deps }) => finishDeletions(deps) },
];

export function scheduleJobs(backend: Backend): { stop(): void } {
  const timers = JOBS.map(({ name, when, run }) => {
    const report = (err: unknown): void => backend.deps.log.error({ err }, `${name} failed`);
    return new Cron(
      when,
      { utcOffset: 0, protect: true, catch: report },
      async () => void (await run(backend)),
    );
  });
  return { stop: () => timers.forEach((timer) => timer.stop()) };
}
