import { expect, test } from "vitest";

import { read, valuesOf } from "./support";

const column = (heading, ...cells) =>
  [`Title;${heading}`, ...cells.map((cell) => `Alien;${cell}`)].join("\n");

test.each([
  ["Date", "44269", { purchaseDate: "2021-03-14" }],
  ["Date", "14 März 2021", { purchaseDate: "2021-03-14" }],
  ["Date", "03.05.2021", { purchaseDate: "2021-05-03" }],
  ["Price", "1.299E+01", { purchasePrice: "12.99" }],
  ["Price", "6.666666667", { purchasePrice: "6.67" }],
  ["Price", "0", { purchasePrice: "0.00" }],
  ["Price (£)", "5", { purchasePrice: "5.00", currency: "GBP" }],
  ["price_cad", "$5", { purchasePrice: "5.00", currency: "CAD" }],
  ["Format", "Blu-ray Steelbook", { format: "BLURAY", edition: "Steelbook" }],
  ["Format", "DVD + 4K Ultra HD Blu-ray", { format: "UHD4K", extraFormats: ["DVD"] }],
  ["UPC", "43396406964", { barcode: "0043396406964" }],
  ["UPC", "715515116916.0", { barcode: "0715515116916" }],
  ["UPC", "7.15515116916E+11", { barcode: "0715515116916" }],
  ["UPC", "000000000000", {}],
  ["Year", "N/A", {}],
  ["Condition", "Like New", { condition: "near_mint" }],
  ["Tags", "horror, space", { tags: ["horror", "space"] }],
  ["Lent to", "No", {}],
])("%s: %s is read", async (heading, cell, values) => {
  const [{ draft, unread }] = (await read(column(heading, cell))).rows;
  expect(draft).toEqual({ title: "Alien", currency: "USD", importId: draft.importId, ...values });
  expect(unread).toEqual([]);
});

test.each([
  ["Price", "Gift"],
  ["Price", "Voucher"],
  ["Format", "HD DVD"],
  ["Purchase date", "Summer 2019"],
  ["UPC", "7.15515E+11"],
  ["UPC", "5012345678901"],
  ["Qty", "1000000"],
])("%s: %s is flagged and kept in the notes", async (heading, text) => {
  const [{ draft, unread }] = (await read(column(heading, text))).rows;
  expect(draft).toEqual({
    title: "Alien",
    currency: "USD",
    importId: draft.importId,
    notes: `${heading}: ${text}`,
  });
  expect(unread).toMatchObject([{ heading, text }]);
});

test("one date settles the order of its column, whatever the answer", async () => {
  const { drafts, open } = await read(column("Date", "3/5/2024", "12/25/2023"), {
    dateOrder: "dayFirst",
  });
  expect([drafts[0].purchaseDate, open.dateOrder]).toEqual(["2024-03-05", 0]);
  expect(await valuesOf("purchaseDate", column("Date", "3/5/24", "25/12/23"))).toEqual([
    "2024-05-03",
    "2023-12-25",
  ]);
});

test("dates that settle nothing are asked about", async () => {
  const { drafts, open } = await read(column("Date", "3/5/2024", "4/4/2024"), {
    dateOrder: "dayFirst",
  });
  expect([drafts[0].purchaseDate, open.dateOrder]).toEqual(["2024-05-03", 1]);
});

test("a column's decimal mark settles a thousand", async () => {
  expect(await valuesOf("purchasePrice", column("Preis", "12,99", "1.299"))).toEqual([
    "12.99",
    "1299.00",
  ]);
});

test("a row with no sign has its column's currency, or else the owner's", async () => {
  expect(await valuesOf("currency", column("Price", "£4", "£5", "6", ""))).toEqual(
    Array(4).fill("GBP"),
  );
  expect(
    await valuesOf("currency", column("Price", "€4", "5", "6", "$7"), { currency: "AUD" }),
  ).toEqual(["EUR", "AUD", "AUD", "AUD"]);
});

test("an amount in another currency than its row's is not converted or relabelled", async () => {
  const [draft] = (await read("Title,Price,Currency\nJaws,€12,USD")).drafts;
  expect([draft.purchasePrice, draft.notes]).toEqual([undefined, "Price: €12"]);
});

test("answers fill in only what a row leaves out", async () => {
  const { drafts, open } = await read("Title,Format,Condition\nAlien,VHS,Poor\nHeat,,", {
    format: "DVD",
    condition: "mint",
  });
  expect(drafts).toMatchObject([
    { format: "VHS", condition: "poor" },
    { format: "DVD", condition: "mint" },
  ]);
  expect(open).toMatchObject({ format: 1, condition: 1, currency: 0 });
});
