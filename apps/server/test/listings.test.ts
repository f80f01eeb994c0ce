import { randomUUID } from "node:crypto";

import { afterAll, beforeAll, expect, test } from "vitest";

import { brokenConstraint } from "@shelf/db/failures";
import { insertListing } from "@shelf/db/queries/listings";
import { pickShared } from "@shelf/rules/shared-item";
import { ok } from "@shelf/test/client";
import { listItem } from "@shelf/test/market";
import { seedShelf } from "@shelf/test/seed";
import { startShelf, type TestShelf } from "@shelf/test/shelf";

let shelf: TestShelf;
let seller;
let buyer;
beforeAll(async () => {
  shelf = await startShelf();
  [seller, buyer] = [await shelf.signUp({ displayName: "Dallas" }), await shelf.signUp()];
});
afterAll(() => shelf.stop());

const at = (id) => ({ params: { path: { id } } });
const list = ({ api }, itemId, terms = {}) =>
  api.POST("/listings", { body: { itemId, type: "sale", price: "5", ...terms } });
const edit = ({ api }, { id }, body) => api.PATCH("/listings/{id}", { ...at(id), body });
const read = ({ id }) => ok(buyer.api.GET("/listings/{id}", at(id)));
const itemOf = ({ itemId }) => ok(seller.api.GET("/items/{id}", at(itemId)));
const browse = (query = {}) => ok(buyer.api.GET("/listings", { params: { query } }));
const isBrowsable = async ({ id }) => (await browse()).listings.some((shown) => shown.id === id);
const codeOf = async (request) => (await request).error?.code;

test("a listing shows its item and a private seller's name, and nothing that is private", async () => {
  const item = { tmdbId: 348, contents: undefined, currency: "GBP", purchasePrice: "7.77" };
  const listing = await listItem(seller.api, { price: "12.5", description: " Plays well\n" }, item);

  expect(await read(listing)).toEqual({
    ...pickShared(await itemOf(listing)),
    id: listing.id,
    itemId: listing.itemId,
    tmdbId: 348,
    currency: "GBP",
    sellerId: seller.id,
    seller: { id: seller.id, displayName: "Dallas", avatarUrl: null, isPublic: false },
    type: "sale",
    status: "active",
    price: "12.50",
    tradeWants: null,
    description: "Plays well",
    photoUrls: [],
    createdAt: expect.any(String),
  });
  expect((await itemOf(listing)).listingId).toBe(listing.id);
});

test.each([
  ["sale", undefined],
  ["sale", "0"],
  ["sale", "0.00"],
  ["sale", "-1"],
  ["sale_or_trade", null],
])("a %s at %s is refused", async (type, price) => {
  const [itemId] = await seedShelf(shelf, seller.id, 1);
  const { error } = await list(seller, itemId, { type, price });
  expect(error).toMatchObject({ status: 400, data: { issues: [{ field: "price" }] } });
});

test("an edit changes only what it names, and the terms stay whole", async () => {
  const listing = await listItem(seller.api, {
    type: "sale_or_trade",
    price: "0.01",
    tradeWants: "Any Carpenter",
    description: "Mint",
  });
  expect(await ok(edit(seller, listing, { price: "9" }))).toEqual({ ...listing, price: "9.00" });
  expect(await ok(edit(seller, listing, { type: "trade" }))).toEqual({
    ...listing,
    type: "trade",
    price: null,
  });
  expect(await codeOf(edit(seller, listing, { type: "sale" }))).toBe("INVALID_INPUT");
  expect(await codeOf(edit(seller, listing, { description: "x".repeat(1001) }))).toBe(
    "INVALID_INPUT",
  );
  expect(await ok(edit(seller, listing, { type: "sale", price: "4" }))).toMatchObject({
    tradeWants: null,
    description: "Mint",
  });
});

test("only the owner lists an item or changes its listing", async () => {
  const [itemId] = await seedShelf(shelf, seller.id, 1);
  expect(await codeOf(list(buyer, itemId))).toBe("NOT_FOUND");
  const listing = await ok(list(seller, itemId));
  expect(await codeOf(list(buyer, itemId, { id: listing.id }))).toBe("NOT_FOUND");
  expect(await codeOf(edit(buyer, listing, { status: "withdrawn" }))).toBe("FORBIDDEN");
  expect(await read(listing)).toEqual(listing);
});

test("the database itself holds ownership, the one live listing and the least price", async () => {
  const [itemId] = await seedShelf(shelf, seller.id, 1);
  const row = {
    itemId,
    sellerId: seller.id,
    type: "sale",
    price: "0.01",
    currency: "USD",
    title: "Alien",
    format: "DVD",
    condition: "good",
    createdAt: new Date(),
  } as const;
  const broken = (change) =>
    insertListing(shelf.deps.db, { ...row, ...change }).catch(brokenConstraint);

  expect(await broken({ sellerId: buyer.id })).toBe("listing_own_item");
  expect(await broken({ itemId: null })).toBe("live_listing_has_item");
  expect(await broken({ price: "0" })).toBe("listing_price");
  expect(await broken({ type: "sale_or_trade", price: null })).toBe("listing_price");
  expect(await broken({ photoUrls: [..."1234567"] })).toBe("listing_photo_count");
  expect(await broken({ status: "reserved" })).toBeUndefined();
  expect(await broken({})).toBe("one_live_listing");
});

test("of simultaneous listings one wins, and repeating it is harmless", async () => {
  const [itemId, otherId] = await seedShelf(shelf, seller.id, 2);
  const answers = await Promise.all(Array.from({ length: 8 }, () => list(seller, itemId)));
  expect(answers.filter(({ error }) => error?.code === "ALREADY_LISTED")).toHaveLength(7);

  const listing = answers.find(({ data }) => data).data;
  expect(await ok(list(seller, itemId, { id: listing.id }))).toEqual(listing);
  expect(await codeOf(list(seller, otherId, { id: listing.id }))).toBe("ID_TAKEN");
});

test.each(["closed", "withdrawn"])(
  "reserving holds the item, and %s frees it for good",
  async (status) => {
    const listing = await listItem(seller.api);
    const own = async (ended) =>
      (await ok(seller.api.GET("/me/listings", { params: { query: { ended } } }))).listings.map(
        ({ id }) => id,
      );

    await ok(edit(seller, listing, { status: "reserved" }));
    expect(await isBrowsable(listing)).toBe(false);
    expect(await own(false)).toContain(listing.id);
    expect(await codeOf(list(seller, listing.itemId))).toBe("ALREADY_LISTED");
    await ok(edit(seller, listing, { status: "active" }));
    expect(await isBrowsable(listing)).toBe(true);

    await ok(edit(seller, listing, { status }));
    expect(await isBrowsable(listing)).toBe(false);
    expect(await own(false)).not.toContain(listing.id);
    expect(await own(true)).toContain(listing.id);
    expect((await itemOf(listing)).listingId).toBeNull();
    expect(await codeOf(edit(seller, listing, { status: "active" }))).toBe("LISTING_ENDED");
    expect(await codeOf(edit(seller, listing, { price: "1" }))).toBe("LISTING_ENDED");

    const next = await ok(list(seller, listing.itemId));
    await ok(edit(seller, listing, { status }));
    expect((await itemOf(listing)).listingId).toBe(next.id);
  },
);

test("a live listing follows its item but keeps its currency, and is withdrawn with it", async () => {
  const listing = await listItem(seller.api, {}, { condition: "mint" });
  const body = { condition: "poor", currency: "JPY" };
  await ok(seller.api.PATCH("/items/{id}", { ...at(listing.itemId), body }));
  await ok(seller.api.DELETE("/items/{id}", at(listing.itemId)));
  expect(await read(listing)).toEqual({
    ...listing,
    condition: "poor",
    itemId: null,
    status: "withdrawn",
  });
});

test("a listing's currency can be chosen and corrected", async () => {
  const listing = await listItem(seller.api, { currency: "eur" }, { currency: "USD" });
  expect(listing.currency).toBe("EUR");
  expect(await ok(edit(seller, listing, { currency: "GBP" }))).toEqual({
    ...listing,
    currency: "GBP",
  });
});

test.each([
  ["active", "Aliens"],
  ["closed", "Agreed"],
])("a reserved listing keeps what was agreed, and once %s is titled %s", async (status, title) => {
  const listing = await listItem(seller.api, {}, { title: "Agreed", condition: "mint" });
  const reserved = await ok(edit(seller, listing, { status: "reserved" }));
  const body = { tmdbId: 679, condition: "poor" };
  await ok(seller.api.PATCH("/items/{id}", { ...at(listing.itemId), body }));
  expect(await read(listing)).toEqual(reserved);
  expect(await ok(edit(seller, listing, { status }))).toMatchObject({ title });
});

test("a sold listing stays sold when its item is removed", async () => {
  const listing = await listItem(seller.api);
  await ok(edit(seller, listing, { status: "closed" }));
  await ok(seller.api.DELETE("/items/{id}", at(listing.itemId)));
  expect((await read(listing)).status).toBe("closed");
});

test("a shelf over the free limit can still list", async () => {
  const lapsed = await shelf.signUp();
  const ids = await seedShelf(shelf, lapsed.id, 160);
  expect((await ok(list(lapsed, ids[159]))).status).toBe("active");
});

test("browsing filters by type, format and a price in one currency", async () => {
  const copy = (title, format, currency = "CHF") => ({ title, format, currency });
  await listItem(seller.api, { price: "9.99" }, copy("cheap", "DVD"));
  await listItem(seller.api, { type: "sale_or_trade", price: "10.01" }, copy("either", "VHS"));
  await listItem(seller.api, { type: "trade" }, copy("swap", "VHS"));
  await listItem(seller.api, { price: "1" }, copy("yen", "DVD", "JPY"));
  const titles = async (query) =>
    (await browse({ currency: "chf", ...query })).listings.map(({ title }) => title).toSorted();

  expect(await titles({ type: "sale" })).toEqual(["cheap", "either"]);
  expect(await titles({ type: "trade" })).toEqual(["either", "swap"]);
  expect(await titles({ format: "VHS" })).toEqual(["either", "swap"]);
  expect(await titles({ maxPrice: "9.99" })).toEqual(["cheap"]);
  expect(await titles({ maxPrice: "0" })).toEqual([]);
  expect(await titles({ type: "trade", format: "VHS", maxPrice: "100" })).toEqual(["either"]);
  const { listings } = await browse({ maxPrice: "100" });
  expect(new Set(listings.map(({ currency }) => currency))).toEqual(new Set(["USD"]));
});

test("pages miss and repeat nothing while listings arrive", async () => {
  const dealer = await shelf.signUp();
  const [late, ...itemIds] = await seedShelf(shelf, dealer.id, 41, () => ({ currency: "SEK" }));
  await Promise.all(itemIds.map((itemId) => ok(list(dealer, itemId))));

  const first = await browse({ currency: "SEK" });
  await ok(list(dealer, late));
  const second = await browse({ currency: "SEK", cursor: first.nextCursor });
  expect([...first.listings, ...second.listings].map(({ itemId }) => itemId).toSorted()).toEqual(
    itemIds.toSorted(),
  );
  expect(second.nextCursor).toBeNull();
  await expect(browse({ cursor: randomUUID() })).rejects.toThrow("nextCursor");
});
