import { fakeServer } from "@test/fake-server";

import { api } from "./api/client";
import { onResume } from "./connection";

const ask = (path) => api.GET(path).catch(() => {});

test("a connection that flaps resumes at once, and then only after a cooldown", async () => {
  jest.useFakeTimers();
  fakeServer.on("GET /health", {});
  const resumed = jest.fn();
  const stop = onResume(resumed);

  for (let flap = 0; flap < 5; flap += 1) {
    await ask("/me");
    await ask("/health");
  }
  expect(resumed).toHaveBeenCalledTimes(1);

  await jest.advanceTimersByTimeAsync(60_000);
  expect(resumed).toHaveBeenCalledTimes(2);
  stop();
});
