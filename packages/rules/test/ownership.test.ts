import { expect, test } from "vitest";

import { handPackage, packageOf } from "../src/contents";
import { fulfilledWish, indexByWork, isOwnedOn, overlapping, ownedLabel } from "../src/ownership";
import { ALIEN, ALIEN_SET, ALIENS, theWire } from "./items";

const dvd = (...works) => ({ ...packageOf(works), format: "DVD" });
const byHand = (title) => ({ ...handPackage(title, null), format: "VHS" });
const SET = { ...ALIEN_SET, format: "BLURAY" };
const COMBO = { ...dvd(ALIEN), format: "UHD4K", extraFormats: ["BLURAY"] };

test.each([
  ["You own this on DVD", dvd(ALIEN), [dvd(ALIEN)]],
  ["You own this on DVD ×2, Blu-ray and 4K", dvd(ALIEN), [dvd(ALIEN), COMBO, dvd(ALIEN)]],
  ["In your Ripley Box", dvd(ALIENS), [SET]],
  ["In your Ripley Box and 1 more", dvd(ALIENS), [SET, dvd(ALIENS, theWire(1))]],
  ["You own this on DVD, and in Ripley Box", dvd(ALIEN), [SET, dvd(ALIEN)]],
  ["You own this on Blu-ray", dvd(ALIENS, ALIEN), [SET]],
  ["You own part of this: Aliens", SET, [dvd(ALIENS)]],
  ["In your The Wire: Seasons 1–3", dvd(theWire(2)), [dvd(theWire(1, 2, 3))]],
  ["In your The Wire", dvd(theWire(2)), [dvd(theWire())]],
  ["You own Seasons 2–3", dvd(theWire(1, 2, 3)), [dvd(theWire(3, 4)), dvd(theWire(2))]],
  ["You own this on DVD", dvd(theWire(1, 2)), [dvd(theWire(1), theWire(2))]],
  ["You own Seasons 2, 10", dvd(theWire()), [dvd(theWire(10)), dvd(theWire(2))]],
  ["You own this on VHS", byHand("queen: LIVE"), [byHand("Queen Live")]],
])("the shelf answers %j", (label, wanted, shelf) => {
  expect(ownedLabel(indexByWork(shelf), wanted)).toBe(label);
});

test.each([
  ["another season", dvd(theWire(2)), dvd(theWire(1))],
  ["a series with a film's id", dvd({ ...theWire(1), tmdbId: ALIEN.tmdbId }), dvd(ALIEN)],
  ["another disc added by hand", byHand("Queen Live"), byHand("Abba Live")],
])("%s is not owned", (_, wanted, owned) => {
  expect(overlapping(indexByWork([owned]), wanted)).toEqual([]);
  expect(ownedLabel(indexByWork([owned]), wanted)).toBe("");
});

test("an item that shares several works is found once", () => {
  expect(overlapping(indexByWork([SET]), SET)).toEqual([SET]);
});

test.each([
  ["a set fulfils a wish for one of its films", SET, [ALIENS], null, true],
  ["one film leaves a wish for its set", dvd(ALIEN), [ALIEN, ALIENS], null, false],
  ["a series fulfils a wish for a season of it", dvd(theWire(1, 2)), [theWire(2)], null, true],
  ["a season leaves a wish for two", dvd(theWire(2)), [theWire(1, 2)], null, false],
  ["a DVD leaves a wish for the 4K", dvd(ALIEN), [ALIEN], "UHD4K", false],
  ["a combo pack fulfils a wish for its second disc", COMBO, [ALIEN], "BLURAY", true],
])("%s", (_, item, works, preferredFormat, fulfils) => {
  const wish = { ...packageOf(works), preferredFormat };
  expect(fulfilledWish(indexByWork([wish]), item)).toBe(fulfils ? wish : undefined);
});

test("a wish for the whole set is fulfilled before one for a part of it", () => {
  const wishes = [packageOf([ALIEN]), ALIEN_SET];
  expect(fulfilledWish(indexByWork(wishes), SET)).toBe(ALIEN_SET);
});

test.each([
  ["in a set", SET],
  ["in a combo pack", COMBO],
])("a Blu-ray %s makes another Blu-ray a second copy, but no DVD", (_, owned) => {
  expect(isOwnedOn(indexByWork([owned]), dvd(ALIEN), "BLURAY")).toBe(true);
  expect(isOwnedOn(indexByWork([owned]), dvd(ALIEN), "DVD")).toBe(false);
});
