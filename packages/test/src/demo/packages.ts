import { filmWork, packageOf, type Work } from "@shelf/rules/contents";

import type { Sample } from "../samples";

function film(tmdbId: number, title: string, year: number, genreIds: number[]): Work {
  return filmWork({ tmdbId, title, year, genreIds, posterPath: null });
}

function series(seasons: number[], ...card: Parameters<typeof film>): Work {
  return { ...film(...card), kind: "series", seasons };
}

function bought(purchaseDate: string, price: string, value: string): Partial<Sample> {
  const createdAt = `${purchaseDate}T12:00:00.000Z`;
  return { purchaseDate, createdAt, purchasePrice: price, estimatedValue: value, edition: null };
}

const ALIEN = film(348, "Alien", 1979, [27, 878]);
const ALIENS = film(679, "Aliens", 1986, [28, 53, 878]);

/** Box sets, seasons, films that are also in a set, and half of a franchise. */
export const PACKAGES: Partial<Sample>[] = [
  {
    ...packageOf([
      ALIEN,
      ALIENS,
      film(8077, "Alien³", 1992, [878, 28, 27]),
      film(8078, "Alien Resurrection", 1997, [878, 27, 28]),
    ]),
    ...bought("2026-12-19", "30.00", "55.00"),
    title: "Alien Anthology",
    format: "BLURAY",
    region: "B",
  },
  {
    ...packageOf([
      film(105, "Back to the Future", 1985, [12, 35, 878]),
      film(165, "Back to the Future Part II", 1989, [12, 35, 878]),
      film(196, "Back to the Future Part III", 1990, [12, 35, 878]),
    ]),
    ...bought("2024-11-29", "44.99", "40.00"),
    title: "Back to the Future: The Ultimate Trilogy",
    format: "UHD4K",
  },
  {
    ...packageOf([series([1], 1438, "The Wire", 2002, [80, 18])]),
    ...bought("2026-10-03", "8.00", "6.00"),
    format: "DVD",
    lentTo: "Theo",
  },
  {
    ...packageOf([series([2], 1438, "The Wire", 2002, [80, 18])]),
    ...bought("2026-12-12", "9.50", "6.00"),
    format: "DVD",
  },
  {
    ...packageOf([series([1, 2, 3], 1920, "Twin Peaks", 1990, [18, 9648])]),
    ...bought("2022-03-18", "64.99", "80.00"),
    title: "Twin Peaks: The Television Collection",
    format: "BLURAY",
    lentTo: "Mara",
  },
  {
    ...packageOf([ALIEN]),
    ...bought("2026-12-05", "19.99", "22.00"),
    format: "UHD4K",
    extraFormats: ["BLURAY"],
    edition: "40th Anniversary",
  },
  { ...packageOf([ALIENS]), ...bought("2021-06-12", "14.99", "12.00"), format: "BLURAY" },
  {
    ...packageOf([film(24, "Kill Bill: Vol. 1", 2003, [28, 80])]),
    ...bought("2025-08-23", "9.99", "9.00"),
    format: "BLURAY",
  },
];
