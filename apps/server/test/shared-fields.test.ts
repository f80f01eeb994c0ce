import { expect, test } from "vitest";

import { pickPackage } from "@shelf/rules/contents";
import { pickShared } from "@shelf/rules/shared-item";
import { ok } from "@shelf/test/client";
import { askAbout, follow, offerAlien } from "@shelf/test/deals";
import { startShelf } from "@shelf/test/shelf";

const at = (id) => ({ params: { path: { id } } });
const work = { posterPath: null, genreIds: [18] };

/** Differs from Alien on Blu-ray in every shared field. */
const SET = {
  title: "Twin Peaks: The Entire Mystery",
  year: 1990,
  posterPath: "/peaks.jpg",
  genreIds: [18],
  contents: [
    { ...work, kind: "series", tmdbId: 1920, title: "Twin Peaks", year: 1990, seasons: [1, 2] },
    { ...work, kind: "film", tmdbId: null, title: "The Missing Pieces", year: 2014 },
  ],
  format: "UHD4K",
  extraFormats: ["DVD"],
  edition: "Big box",
  condition: "mint",
  region: "B",
};

test("an edit of every shared field reaches the listing, the feed, the public shelf and the chat", async () => {
  await using shelf = await startShelf();
  const [seller, buyer] = [await shelf.signUp({ isPublic: true }), await shelf.signUp()];
  await follow(buyer, seller);
  const offer = await offerAlien(seller);
  const item = await ok(seller.api.PATCH("/items/{id}", { ...at(offer.itemId), body: SET }));
  expect(pickShared(item)).toEqual(SET);

  const seen = { ...SET, tmdbId: null };
  expect((await ok(buyer.api.GET("/listings"))).listings).toMatchObject([seen]);
  expect((await ok(buyer.api.GET("/feed"))).events).toMatchObject([seen, seen]);
  expect((await ok(buyer.api.GET("/profiles/{id}/items", at(seller.id)))).items).toMatchObject([
    seen,
  ]);

  const chatId = await askAbout(buyer, offer);
  const subject = async () => (await ok(buyer.api.GET("/conversations/{id}", at(chatId)))).listing;
  const listed = { ...pickPackage(SET), format: SET.format, extraFormats: SET.extraFormats };
  expect(await subject()).toMatchObject({ ...listed, id: offer.listingId });
  await ok(seller.api.DELETE("/me", { body: { password: seller.password } }));
  expect(await subject()).toMatchObject({ ...listed, id: null });
});
