import { ok } from "@shelf/test/client";

import { expect } from "./support/fixtures";
import { test } from "./support/with-tmdb";

test("a set's facts arrive while it is open, and stay when the server cannot be reached", async ({
  page,
  collector,
  tmdb,
}) => {
  await tmdb.behave({ delayMs: 1500 });
  const contents = [
    { kind: "film" as const, tmdbId: 348, title: "Alien" },
    { kind: "series" as const, tmdbId: 1438, title: "The Wire", seasons: [2] },
  ];
  await ok(collector.api.POST("/items", { body: { title: "Odd Box", format: "DVD", contents } }));
  await page.goto("/");
  await page.getByRole("button", { name: /^Odd Box/ }).click();
  await expect(page.getByText("1 h 57 min · Ridley Scott")).toBeVisible();
  await expect(page.getByText("Season 2 · David Simon")).toBeVisible();

  await page.route("**/api/**", (route) => route.abort());
  await page.reload();
  await expect(page.getByText("1 h 57 min · Ridley Scott")).toBeVisible();
});
