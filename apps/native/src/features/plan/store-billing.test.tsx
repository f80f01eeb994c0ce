// The Paywall with a store's `Billing`, whose purchase sheet answers when and how it likes.
import { fakeServer } from "@test/fake-server";
import { aDraft, pass, press, showScreens, signIn } from "@test/screens";
import { act } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";

import { useSyncLoop } from "@/features/sync/use-sync-loop";
import { unsentCount } from "@/lib/collection/actions";
import { currentAccount, setAccount } from "@/lib/session";
import { Button } from "@/ui/button";

import { billing } from "./billing/current";
import { PaywallScreen } from "./paywall/paywall-screen";
import { useProGate } from "./use-pro-gate";

jest.mock("./billing/current", () => ({
  billing: { terms: "Renews until cancelled.", getPlan: jest.fn(), startCheckout: jest.fn() },
}));

const sentTitles = () =>
  fakeServer
    .requests("POST /sync")
    .flatMap(({ body }) => body.operations.map(({ fields }) => fields.title));

function Home() {
  useSyncLoop();
  const { addItems } = useProGate();
  return <Button label="Save" onPress={() => addItems([aDraft("Alien", "VHS")])} />;
}

/** Gives the way to make the store answer that the purchase went through. */
function holdTheSheetOpen() {
  let answer;
  billing.startCheckout.mockReturnValue(new Promise((resolve) => (answer = resolve)));
  return async () => {
    const page = { after: 0, upTo: 0, newest: 0, more: false, items: [], wishes: [], removed: [] };
    fakeServer.on("GET /sync", () => ({ ...page, plan: "pro", now: new Date().toISOString() }));
    fakeServer.on("POST /sync", ({ body }) => ({ results: body.operations }));
    await act(async () => {
      setAccount({ plan: "pro" });
      answer({ outcome: "done", period: "month" });
    });
    await pass(200);
  };
}

beforeEach(async () => {
  signIn({ itemCount: 150 });
  billing.getPlan.mockImplementation(async () => ({
    ...currentAccount(),
    canCheckOut: true,
    history: [],
  }));
  await showScreens({ index: Home, paywall: PaywallScreen });
  await press("Save");
});

test.each([
  ["cancels", async () => ({ outcome: "cancelled" }), "Checkout cancelled"],
  ["fails", async () => ({ outcome: "failed", error: new Error("Declined") }), /^Checkout failed/],
  ["throws", () => Promise.reject(new Error("No store")), /^Checkout failed/],
  ["cannot confirm", async () => ({ outcome: "unconfirmed" }), "Couldn't confirm the checkout"],
])("a store that %s leaves the add waiting and the button ready", async (_, answer, message) => {
  billing.startCheckout.mockImplementation(answer);
  await press("Unlock Pro");
  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText("Renews until cancelled.")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Unlock Pro" })).toBeEnabled();
  expect([unsentCount(), sentTitles()]).toEqual([1, []]);
});

test("a store that answers late is asked once, and then the add is saved", async () => {
  const finishPurchase = holdTheSheetOpen();
  await press("Unlock Pro");
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  await press("Unlock Pro");
  await finishPurchase();
  expect(billing.startCheckout).toHaveBeenCalledTimes(1);
  expect(screen).toHavePathname("/");
  expect(sentTitles()).toEqual(["Alien"]);
});

test("a store that answers after the Paywall has closed still has the add saved", async () => {
  const finishPurchase = holdTheSheetOpen();
  await press("Unlock Pro");
  await press("Close");
  expect(screen).toHavePathname("/");
  await finishPurchase();
  expect([unsentCount(), sentTitles()]).toEqual([0, ["Alien"]]);
});
