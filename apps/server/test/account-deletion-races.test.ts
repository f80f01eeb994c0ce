import { readdirSync } from "node:fs";

import { expect, test } from "vitest";

import { askAbout, offerAlien } from "@shelf/test/deals";
import { asUpload, plainPhoto } from "@shelf/test/market";
import { startShelf } from "@shelf/test/shelf";

const at = (id) => ({ params: { path: { id } } });

/** Repeats a request until it is refused, and gives the refusal's status. */
async function untilRefused(request) {
  for (;;) {
    const { status } = (await request()).response;
    if (status >= 400) return status;
  }
}

test("deleting an account amid messages and uploads succeeds, and leaves no photo", async () => {
  await using shelf = await startShelf();
  const photo = await plainPhoto();
  for (let round = 0; round < 3; round += 1) {
    const [seller, buyer] = await Promise.all([shelf.signUp(), shelf.signUp()]);
    const id = await askAbout(buyer, await offerAlien(seller));
    const write = ({ api }) =>
      untilRefused(() =>
        api.POST("/conversations/{id}/messages", { ...at(id), body: { body: "Hi" } }),
      );
    const busy = [
      ...[seller, seller, seller, buyer].map(write),
      untilRefused(() => seller.api.POST("/me/avatar", asUpload(photo))),
    ];

    const { error } = await seller.api.DELETE("/me", { body: { password: seller.password } });
    expect(error).toBeUndefined();
    const worst = Math.max(...(await Promise.all(busy)));
    expect(worst, shelf.logLines.filter((line) => line.includes('"error"')).join("")).toBeLessThan(
      500,
    );
  }
  const left = readdirSync(shelf.deps.settings.mediaPath, { recursive: true });
  expect(left.filter((name) => name.endsWith(".webp"))).toEqual([]);
});
