import { describe, expect, it } from "vitest";

import { localDay, localNoon, readDay, showDay } from "../src/day";

const TODAY = "2026-01-01";

describe("readDay", () => {
  it.each([
    "2024-03-25",
    " 2024/3/25 ",
    "20240325",
    "25032024",
    "03252024",
    "25/03/2024",
    "3/25/24",
    "25.3.2024",
    "25. 3. 2024",
    "25 March 2024",
    "MARCH 25TH, 2024",
    "25-Mar-24",
    "Monday, the 25th of March 2024",
    "2024年3月25日",
    "2024-03-25T23:30:00-10:00",
    "3/25/2024 9:15 PM",
  ])("reads %j", (typed) => {
    expect(readDay(typed, "en-US", TODAY)).toEqual({ value: "2024-03-25" });
  });

  it.each([
    ["", "en-US", null],
    ["Today", "en-US", TODAY],
    ["yesterday", "en-US", "2025-12-31"],
    ["05.03.2024", "en-US", "2024-03-05"],
    ["4/4/99", "en-GB", "1999-04-04"],
    ["5 Sept 2020", "en-US", "2020-09-05"],
    ["5. März 2024", "de-DE", "2024-03-05"],
    ["5 de marzo de 2024", "es-ES", "2024-03-05"],
    ["5 марта 2024", "ru-RU", "2024-03-05"],
  ])("reads %j in %s as %j", (typed, locale, value) => {
    expect(readDay(typed, locale, TODAY)).toEqual({ value });
  });

  it("offers both meanings of an ambiguous date", () => {
    expect(readDay("3/5/2024", "en-US", TODAY)).toEqual({
      value: null,
      problem: "That could be May 3, 2024 or Mar 5, 2024",
      choices: ["2024-05-03", "2024-03-05"],
    });
  });

  it.each([
    ["2023-02-29", /calendar/],
    ["13/13/2020", /calendar/],
    ["2026-01-02", /future/],
    ["1024-03-25", /1950/],
    ["2024", /day, month and year/],
    ["March 2024", /day, month and year/],
    ["soon", /day, month and year/],
  ])("refuses %j and says why", (typed, reason) => {
    expect(readDay(typed, "en-US", TODAY)).toEqual({
      value: null,
      problem: expect.stringMatching(reason),
    });
  });
});

it("shows a day as itself, and keeps it through a picker", () => {
  expect(showDay("2025-01-01", "en-GB")).toBe("1 Jan 2025");
  expect(showDay("2025-01-01", "en-US", "monthOfYear")).toBe("January 2025");
  expect(localDay(localNoon("2025-01-01"))).toBe("2025-01-01");
});
