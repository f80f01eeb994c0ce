import { expect, test } from "vitest";

import { TMDB_NOTICE } from "../src/attribution";
import { shelfAsReport } from "../src/report/report";
import { ALIEN, ALIEN_SET, itemsWith, theWire } from "./items";

const report = (items, options = {}) =>
  shelfAsReport(items, { owner: "Mara", day: "2026-01-02", locale: "en-US", ...options });
const pagesOf = (html) => html.split("<section>").slice(1);

/** The rows under each title that starts so, with their filled cells joined by bars. */
function rowsUnder(html, title) {
  const tables = html.split("<h2>").filter((part) => part.startsWith(title));
  return tables
    .flatMap((table) => /<tbody>(.*?)<\/tbody>/.exec(table)[1].split("</tr>").slice(0, -1))
    .map((row) =>
      row
        .split(/<[^>]+>/)
        .filter(Boolean)
        .join("|"),
    );
}

const MIXED = itemsWith(
  { purchasePrice: "13.48", currency: "AUD", barcode: "0715515116916", location: "Attic" },
  { purchasePrice: "4.00", estimatedValue: "60.00", format: "VHS", location: "attic" },
  { purchasePrice: "50.00", barcode: "5012345678900", location: "Attic" },
  {},
);

test("the first page has the owner, the day, subtotals in each currency and a place to sign", () => {
  const [summary] = pagesOf(report(MIXED));
  expect(summary).toMatch(
    /Mara.*Jan 2, 2026.*\$110.00 \+ A\$13.48.*owner's own.*Owner's signature/s,
  );
  const totals = ["Total|USD|3|2|$54.00|$110.00", "Total|AUD|1|1|A$13.48|A$13.48"];
  expect(rowsUnder(summary, "By format")).toEqual([
    "DVD|USD|2|1|$50.00|$50.00",
    "DVD|AUD|1|1|A$13.48|A$13.48",
    "VHS|USD|1|1|$4.00|$60.00",
    ...totals,
  ]);
  expect(rowsUnder(summary, "By location")).toEqual([
    "Attic|USD|2|2|$54.00|$110.00",
    "Attic|AUD|1|1|A$13.48|A$13.48",
    "No location|USD|1|0|—|—",
    ...totals,
  ]);
});

test("a row says where its value comes from, and has the barcode that is on the case", () => {
  expect(rowsUnder(report(MIXED), "All items")).toEqual([
    "Film 0|1999|DVD|715515116916|Good|A$13.48|A$13.48|Price",
    "Film 1|1999|VHS|Good|$4.00|$60.00|Estimate",
    "Film 2|1999|DVD|5012345678900|Good|$50.00|$50.00|Price",
    "Film 3|1999|DVD|Good|—|—",
  ]);
});

test("a schedule has the items of its currency that are above the chosen amount", () => {
  const schedule = (USD) => rowsUnder(report(MIXED, { scheduleAbove: { USD } }), "Schedule");
  expect(schedule(5000)).toEqual([expect.stringMatching(/^Film 1/), "Total|$60.00"]);
  expect(schedule(1000).at(-1)).toBe("Total|$110.00");
  expect(schedule(6000)).toEqual(["None"]);
  expect(report(MIXED)).not.toContain("Schedule");
});

test("says what a set holds, the seasons that a title leaves out, and a combo pack's formats", () => {
  const html = report(
    itemsWith(
      ALIEN_SET,
      { title: "The Wire: Complete", contents: [theWire(1, 2, 3, 4, 5)] },
      { title: "The Wire: Season 2", contents: [theWire(2)] },
      { format: "UHD4K", extraFormats: ["BLURAY"] },
    ),
  );
  expect(html.match(/Contains [^<]+/g)).toEqual([
    "Contains Alien (1979); Aliens (1986)",
    "Contains The Wire (2002) Seasons 1–5",
  ]);
  expect(html).toContain("<td>4K + Blu-ray</td>");
});

test("keeps markup as text", () => {
  const contents = [ALIEN, { ...ALIEN, title: "<img src=v>" }];
  const items = itemsWith({
    title: "<img src=w>",
    edition: "<img src=x>",
    location: "<img src=y>",
    contents,
  });
  const html = report(items, { owner: "<img src=z>" });
  expect(html).not.toContain("<img");
  expect(html.match(/&lt;img src=.&gt;/g)).toHaveLength(5);
});

test("gives every page a header and TMDB's notice, and every item and location one row", () => {
  const html = report(
    itemsWith(...Array.from({ length: 200 }, (_, n) => ({ location: `Box ${n}` }))),
  );
  expect(pagesOf(html).length).toBeGreaterThan(8);
  for (const page of pagesOf(html)) {
    expect(page).toContain("<h2>");
    expect(page).toContain(TMDB_NOTICE);
  }
  expect(rowsUnder(html, "All items")).toHaveLength(200);
  expect(rowsUnder(html, "By location")).toHaveLength(201);
});
