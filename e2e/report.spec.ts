import { shelfAsReport } from "@shelf/rules/report/report";
import { sampleShelf } from "@shelf/test/samples";

import { expect, test } from "./support/fixtures";

const AWKWARD = [
  { title: "THE WOMAN WHO WOULD MEET MAMMOTHS ".repeat(8), edition: "Numbered ".repeat(8) },
  { title: "千と千尋の神隠し".repeat(6), currency: "JPY", estimatedValue: "99999999.00" },
  { format: "UHD4K", extraFormats: ["BLURAY", "DVD"], currency: "SEK", barcode: "5012345678900" },
];

test("each page of the report is one sheet of A4 or Letter, whatever is on the shelf", async ({
  page,
}) => {
  const samples = sampleShelf(200);
  const items = samples.map((item, n) => ({
    ...item,
    location: `Box ${n % 40}`,
    ...AWKWARD[n % 6],
  }));
  items[5].contents = samples.flatMap(({ contents }) => contents);
  const heading = { owner: "Mara", day: "2027-01-02", locale: "de-DE" };
  await page.setContent(shelfAsReport(items, { ...heading, scheduleAbove: { USD: 2000 } }));

  for (const format of ["A4", "Letter"]) {
    const sheets = (await page.pdf({ format })).toString("latin1").match(/\/Type \/Page\b/g);
    await expect(page.locator("footer")).toHaveCount(sheets.length);
  }
});
