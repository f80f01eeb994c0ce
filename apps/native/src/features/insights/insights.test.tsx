import { fakeServer, refusal } from "@test/fake-server";
import { showScreens, signIn } from "@test/screens";
import { act, fireEvent } from "@testing-library/react-native";
import * as Burnt from "burnt";
import { screen } from "expo-router/testing-library";

import { store } from "@/lib/store";
import { drawnToastAtom } from "@/lib/toast";

import { InsightsCard } from "./insights-card";

const BEST_BUY = { id: "1", kind: "best-buy", text: "Alien rose.", itemIds: ["a"], itemCount: 1 };
const settle = () => act(() => jest.advanceTimersByTimeAsync(50));

async function showAsPro(answer) {
  signIn({ plan: "pro" });
  fakeServer.on("GET /insights", answer);
  await showScreens(InsightsCard);
  await settle();
}

test("a free account gets a locked card that opens the Paywall, and asks for nothing", async () => {
  await showScreens(InsightsCard);
  fireEvent.press(screen.getByText("AI insights"));
  expect(screen).toHavePathnameWithParams("/paywall?reason=insights");
  expect(fakeServer.requests("GET /insights")).toEqual([]);
});

test.each([
  ["built-in", /with no language model/],
  ["model", /worded by this server's language model/],
])("the caption names the %s writer, and a finding leads to its item", async (writer, caption) => {
  await showAsPro({ insights: [BEST_BUY], writer });
  expect(screen.getByText(caption)).toBeTruthy();
  fireEvent.press(screen.getByText("Alien rose."));
  expect(screen).toHavePathname("/item/a");
});

test("the card is hidden when generation fails", async () => {
  await showAsPro(refusal("INSIGHTS_UNAVAILABLE"));
  expect(fakeServer.requests("GET /insights")).toHaveLength(1);
  expect(screen.queryByText("AI insights")).toBeNull();
});

test("a refresh that comes too soon says how long to wait", async () => {
  await showAsPro({ insights: [BEST_BUY], writer: "built-in" });
  const retryAt = new Date(Date.now() + 4 * 60_000).toISOString();
  fakeServer.on("POST /insights/refresh", refusal("RATE_LIMITED", { retryAt }));
  fireEvent.press(screen.getByRole("button", { name: "Refresh insights" }));
  await settle();
  const shown = store.get(drawnToastAtom)?.message ?? Burnt.toast.mock.lastCall[0].title;
  expect(shown).toBe("Refresh again in 4 minutes");
  expect(screen.getByText("Alien rose.")).toBeTruthy();
});
