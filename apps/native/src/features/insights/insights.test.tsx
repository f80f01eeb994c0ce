import { fakeServer, refusal } from "@test/fake-server";
import { aDraft, pass, press, showScreens, signIn } from "@test/screens";
import * as Burnt from "burnt";
import { screen } from "expo-router/testing-library";

import { addItem } from "@/lib/collection/actions";
import { mainCurrencyAtom } from "@/lib/main-currency";
import { store } from "@/lib/store";
import { drawnToastAtom } from "@/lib/toast";

import { InsightScreen } from "./insight-screen";
import { InsightsCard } from "./insights-card";

const SPARES = {
  id: "1",
  kind: "doubles",
  text: "Sell Alien.",
  itemIds: ["a"],
  itemCount: 1,
  listingIds: [],
};
const REPORT = { insights: [SPARES], dismissedCount: 0, writer: "built-in" };

let account;
beforeEach(() => void (account = signIn({ plan: "pro" })));

async function showWith(answer, url) {
  fakeServer.on("GET /insights", answer);
  await showScreens({ index: InsightsCard, "stats/insight": InsightScreen }, url);
  await pass(100);
}

test("a free account gets a locked card that opens the Paywall, and asks for nothing", async () => {
  signIn();
  await showWith(REPORT);
  await press(/^AI insights/);
  expect(screen).toHavePathnameWithParams("/paywall?reason=insights");
  expect(fakeServer.requests("GET /insights")).toEqual([]);
});

test.each([
  ["built-in", /with no language model/],
  ["model", /worded by this server's language model/],
])("the caption names the %s writer", async (writer, caption) => {
  await showWith({ ...REPORT, writer });
  expect(screen.getByText(caption)).toBeTruthy();
});

test("they are asked for in the currency chosen in Stats", async () => {
  store.set(mainCurrencyAtom, "GBP");
  await showWith(REPORT);
  expect(fakeServer.requests("GET /insights")).toMatchObject([{ query: { currency: "GBP" } }]);
});

test("spare items open ready to list, even while a change is stuck on the device", async () => {
  const { item } = await addItem(aDraft("Alien", "DVD"));
  await showWith({ ...REPORT, insights: [{ ...SPARES, itemIds: [item.id] }] });
  await press("List for sale");
  await pass(500);
  await press("List: Alien");
  expect(screen).toHavePathnameWithParams(`/listing/new?item=${item.id}`);
});

test("when generation fails the card is hidden", async () => {
  await showWith(refusal("INSIGHTS_UNAVAILABLE"));
  expect(fakeServer.requests("GET /insights")).toHaveLength(1);
  expect(screen.queryByText("AI insights")).toBeNull();
});

test("when generation fails an insight's own screen says so", async () => {
  await showWith(refusal("INSIGHTS_UNAVAILABLE"), "/stats/insight?kind=doubles");
  expect(screen.getByRole("button", { name: "Try again" })).toBeOnTheScreen();
});

test("when Pro has ended elsewhere, the plan is read again and the card locks", async () => {
  fakeServer.on("GET /me", { ...account, plan: "free" });
  await showWith(refusal("PRO_REQUIRED"));
  expect(screen.getByText("What to sell, buy, watch and insure")).toBeOnTheScreen();
});

test("a refresh that comes too soon says how long to wait", async () => {
  await showWith(REPORT);
  const retryAt = new Date(Date.now() + 4 * 60_000).toISOString();
  fakeServer.on("POST /insights/refresh", refusal("RATE_LIMITED", { retryAt }));
  await press("Refresh insights");
  const shown = store.get(drawnToastAtom)?.message ?? Burnt.toast.mock.lastCall[0].title;
  expect(shown).toBe("Try again in 4 minutes");
  expect(screen.getByText("Sell Alien.")).toBeTruthy();
});
