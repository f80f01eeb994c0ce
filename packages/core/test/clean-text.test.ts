import { expect, test } from "vitest";

import { isCleanText } from "../src/releases/clean-text";

test.each([
  "Director's Cut, Vol. 2 — Édition spéciale 2.35:1",
  "Kick-Ass Steelbook",
  "kick ass 2",
  "Moby Dick",
  "MOBY DICK",
  "Dick Tracy",
  "Sex and the City: The Complete Series",
  "The Chronicles of Riddick",
  "Octopussy",
  "Meet the Fockers",
  "I Am Not Your Negro",
  "A Cock and Bull Story",
  "Arsène Lupin",
  "Philip K. Dick Collection",
  "Commentary by Dick Van Dyke",
  "Hitchcock Masterpieces",
  "Kinoshita, Fukasaku and Alexander Fu Sheng",
  "Tit for Tat",
  "Pussy Riot",
  "Amazon.com Exclusive",
  "Amazon.ca Exclusive",
  "Only at Amazon.co.uk.",
  "Steelbook (Zavvi.com)",
])("%j is clean", (text) => expect(isCleanText(text)).toBe(true));

test.each([
  "Two\nlines",
  "See https://example.test",
  "Cheap at Example.COM",
  "Example.com Exclusive",
  "best-discs.eu",
  "www.amazon.com",
  "amazon.com/dp/1",
  "amazon.co.uk/dp/1",
  "amazon.com.example.net",
  "not-amazon.com",
  "Fucking cheap",
  "fuuuck you",
  "sh1t edition",
  "Bullshit",
  "motherfuckers",
  "Moby Dick, you asshole",
  "The Seller Is A Dick",
  "KISS MY ASS",
  "you pussy",
  "dickhead",
  "cocksucker",
  "FUCKTHIS",
  "ass",
  "dumb-ass",
  "for bitches and wankers",
])("%j is not clean", (text) => expect(isCleanText(text)).toBe(false));

test("a work's own title excuses its words, and no others", () => {
  const works = [{ title: "Bitch Slap" }, { title: "Startup.com" }, { title: "It" }];
  expect(isCleanText("BITCH SLAP / Startup.com: Unrated", works)).toBe(true);
  expect(isCleanText("Bitch Slap is shit", works)).toBe(false);
});
