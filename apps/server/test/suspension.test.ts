import { expect, test } from "vitest";

import { sampleBarcode } from "@shelf/test/barcodes";
import { ok } from "@shelf/test/client";
import { askAbout, follow, offerAlien, say } from "@shelf/test/deals";
import { startShelf } from "@shelf/test/shelf";

import { operate } from "./support/operator";

test("a suspension stops listings, messages and claims, leaves the shelf, and can be undone", async () => {
  await using shelf = await startShelf();
  const [seller, buyer] = [await shelf.signUp({ isPublic: true }), await shelf.signUp()];
  await follow(buyer, seller);
  const offer = await offerAlien(seller);
  const buyersOffer = await offerAlien(buyer);
  const chat = await askAbout(buyer, offer);
  const claim = { tmdbId: 348, format: "DVD", barcode: sampleBarcode(1) };
  const actions = [
    () => offerAlien(seller),
    () => say(seller, chat, "Pay by gift card"),
    () => askAbout(seller, buyersOffer),
    () => ok(seller.api.POST("/releases", { body: claim })),
  ];
  const seenByBuyer = async () => ({
    inMarket: (await ok(buyer.api.GET("/listings"))).listings.some(
      ({ id }) => id === offer.listingId,
    ),
    inFeed: (await ok(buyer.api.GET("/feed"))).events.length > 0,
    opens: (await buyer.api.GET("/listings/{id}", { params: { path: { id: offer.listingId } } }))
      .response.ok,
  });

  expect(await operate(shelf, "suspend", seller.email.toUpperCase())).toBe(
    `${seller.email} is suspended`,
  );
  for (const action of actions) await expect(action()).rejects.toThrow(/403.*ACCOUNT_SUSPENDED/);
  expect(await seenByBuyer()).toEqual({ inMarket: false, inFeed: false, opens: false });
  await expect(askAbout(await shelf.signUp(), offer)).rejects.toThrow("NOT_FOUND");
  expect(await ok(seller.api.POST("/items", { body: claim }))).toMatchObject({
    ...claim,
    releaseId: null,
  });
  expect((await ok(seller.api.GET("/items"))).items).toHaveLength(3);

  expect(await operate(shelf, "unsuspend", seller.email)).toBe(`${seller.email} is not suspended`);
  expect(await seenByBuyer()).toEqual({ inMarket: true, inFeed: true, opens: true });
  for (const action of actions) await action();
  await expect(operate(shelf, "suspend", "nobody@example.org")).rejects.toThrow("No account");
});
