import { invalidInput } from "@shelf/core/refusal";
import { serveTasks } from "@shelf/server/workers/serve-tasks";

export const echo = (input) => ({ input, pid: process.pid, secret: process.env.PATH });

export function refuse() {
  throw invalidInput("file", "is empty");
}

export function spin() {
  for (;;);
}

export function fillMemory() {
  const kept = [];
  while (kept.length < 40) kept.push(Buffer.alloc(10_000_000, 1));
  spin();
}

if (process.argv[1] === import.meta.filename) serveTasks([echo, refuse, spin, fillMemory]);
