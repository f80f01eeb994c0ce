// Kills a worker that takes too much memory or outlives the server. It is a thread of the worker's
// process, so it runs however busy the task is.
import { workerData } from "node:worker_threads";

const CHECK_EVERY_MS = 50;
const server = process.ppid;

setInterval(() => {
  if (process.memoryUsage.rss() > workerData.maxBytes || process.ppid !== server)
    process.kill(process.pid, "SIGKILL");
}, CHECK_EVERY_MS);
