import sharp from "sharp";

import type { Terms } from "@shelf/api/schemas/listings";

import { ok, type TestCollector } from "../client";
import { follow } from "../deals";
import { asUpload } from "../market";
import type { Scene } from "./cast";

/** Only the first of each seller's offers has photos. */
const OFFERS: Terms[] = [
  {
    type: "sale_or_trade",
    price: "18.00",
    tradeWants: "Anything by John Carpenter, or a Studio Ghibli that I don't have.",
    description: "Watched twice and kept out of the sun. Posted in a padded box within two days.",
  },
  {
    type: "sale",
    price: "7.50",
    description: "Plays perfectly. Small crack in the back of the case.",
  },
  {
    type: "trade",
    tradeWants: "Seventies thrillers, in any format.",
    description: "A spare copy.",
  },
  { type: "sale", price: "24.00", description: "Out of print. Booklet included." },
];

/** A case lying open on a table, in place of a seller's snapshot. */
function drawOpenCase(table: string, tilt: number): Promise<Buffer> {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="1200" height="1020">
    <linearGradient id="sheen" x2="1" y2="1">
      <stop stop-color="#e6eaee"/><stop offset=".35" stop-color="#9fd3d6"/>
      <stop offset=".6" stop-color="#d9b8e8"/><stop offset="1" stop-color="#f2e3b8"/>
    </linearGradient>
    <rect width="1200" height="1020" fill="${table}"/>
    <g transform="rotate(${tilt} 600 510)">
      <rect x="130" y="240" width="970" height="580" rx="30" opacity=".35"/>
      <rect x="115" y="220" width="970" height="580" rx="30" fill="#17406b"/>
      <rect x="580" y="220" width="40" height="580" fill="#0f2d4d"/>
      <rect x="160" y="265" width="375" height="490" rx="6" fill="#ede7dd"/>
      <circle cx="347" cy="450" r="110" fill="#fba952"/>
      <path d="M205 640h285M205 680h190" stroke="#241f1b" stroke-width="16"/>
      <circle cx="850" cy="510" r="205" fill="url(#sheen)"/>
      <circle cx="850" cy="510" r="46" fill="#17406b" stroke="#f4f6f8" stroke-width="26"/>
    </g>
  </svg>`;
  return sharp(Buffer.from(drawing)).jpeg().toBuffer();
}

export const marketScene: Scene = async (_shelf, { you, mara, theo, ines }) => {
  // Drawn before any upload, after which sharp in this process reads no SVG.
  const photos = [await drawOpenCase("#5a4030", -4), await drawOpenCase("#3b4441", 7)];

  async function offer({ api }: TestCollector, place: number): Promise<void> {
    const { items } = await ok(api.GET("/items"));
    const body = { ...(OFFERS[place] as Terms), itemId: items[place + 5]?.id ?? "" };
    const { id } = await ok(api.POST("/listings", { body }));
    for (const photo of place === 0 ? photos : [])
      await ok(api.POST("/listings/{id}/photos", { params: { path: { id } }, ...asUpload(photo) }));
  }

  const offers = [
    [you, 1],
    [ines, 3],
    [theo, 2],
    [mara, 1],
    [you, 0],
    [ines, 0],
    [mara, 3],
    [theo, 1],
    [ines, 2],
    [mara, 0],
  ] as const;
  for (const [seller, place] of offers) await offer(seller, place);

  // Inês is left for Find collectors.
  for (const friend of [mara, theo]) {
    await follow(you, friend);
    await follow(friend, you);
  }
  await follow(ines, mara);
};
