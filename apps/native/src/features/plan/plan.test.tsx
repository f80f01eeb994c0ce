import { fakeServer, refusal } from "@test/fake-server";
import { aDraft, answerAlert, setOffline, showScreens, signIn } from "@test/screens";
import { act, fireEvent } from "@testing-library/react-native";
import { screen } from "expo-router/testing-library";
import { Alert, AppState } from "react-native";

import { unsentCount } from "@/lib/collection/actions";
import { hasNetworkAtom } from "@/lib/connection";
import { currentAccount } from "@/lib/session";
import { store } from "@/lib/store";
import { Button } from "@/ui/button";

import { PaywallScreen } from "./paywall/paywall-screen";
import { ShelfMeter } from "./shelf-meter";
import { SubscriptionScreen } from "./subscription-screen";
import { usePlanWatch } from "./use-plan-watch";
import { useProGate } from "./use-pro-gate";

const DAY = 86_400_000;
const FREE = { plan: "free", proUntil: null };
const proFor = (days) => ({
  plan: "pro",
  proUntil: new Date(Date.now() + days * DAY).toISOString(),
});

const serverSays = (planState, more = {}) =>
  fakeServer.on("GET /billing", { ...planState, canCheckOut: true, history: [], ...more });
const press = (name) => act(async () => void fireEvent.press(screen.getByRole("button", { name })));
const settle = (milliseconds = 50) => act(() => jest.advanceTimersByTimeAsync(milliseconds));
const checkouts = () => fakeServer.requests("POST /billing/checkout").map(({ body }) => body);
const noReply = () => Promise.reject(new TypeError("Network request failed"));

async function buy(label = "Unlock Pro") {
  await press(label);
  await settle();
  await answerAlert("Confirm");
  await settle();
}

const answered = jest.fn();
function Home() {
  usePlanWatch();
  const { addItems } = useProGate();
  const save = () => addItems([aDraft("Alien", "VHS")]).then(answered);
  return (
    <>
      <ShelfMeter />
      <Button label="Save" onPress={save} />
    </>
  );
}

async function meetTheLimit() {
  signIn({ itemCount: 150 });
  serverSays(FREE);
  await showScreens({ index: Home, paywall: PaywallScreen });
  await press("Save");
  await settle();
  expect(screen.getByText("Make room for Alien")).toBeTruthy();
}

test.each([
  [134, "134/150", null],
  [135, "135/150", "15 places left"],
  [150, "150/150", "Your free shelf is full"],
  [212, "212/150", "Everything is kept, and new adds need Pro."],
])("the meter at %i", async (itemCount, count, sentence) => {
  signIn({ itemCount });
  await showScreens(ShelfMeter);
  expect(screen.getByText(count)).toBeTruthy();
  expect(screen.queryByText(/left|full|kept/)?.props.children ?? null).toBe(sentence);
});

test("a double tap buys once, and the waiting add is saved", async () => {
  await meetTheLimit();
  fakeServer.on("POST /billing/checkout", () => {
    serverSays(proFor(365));
    return proFor(365);
  });
  fireEvent.press(screen.getByRole("radio", { name: /1 year/ }));
  const unlock = screen.getByRole("button", { name: "Unlock Pro" });
  await act(async () => {
    fireEvent.press(unlock);
    fireEvent.press(unlock);
  });
  expect(Alert.alert).toHaveBeenCalledTimes(1);
  expect((await answerAlert("Confirm")).message).toContain("No payment is taken");
  await settle();
  expect(checkouts()).toMatchObject([{ period: "year" }]);
  expect(screen).toHavePathname("/");
  expect(answered.mock.calls).toMatchObject([[[{ title: "Alien", format: "VHS" }]]]);
});

test("a cancelled or failed checkout says so and changes nothing, and closing leaves the add waiting", async () => {
  await meetTheLimit();
  await press("Unlock Pro");
  await answerAlert("Cancel");
  expect(screen.getByText("Checkout cancelled")).toBeTruthy();
  expect(checkouts()).toEqual([]);

  fakeServer.on("POST /billing/checkout", refusal("SERVER_FAULT"));
  await buy();
  expect(screen.getByText(/^Checkout failed/)).toBeTruthy();
  expect(currentAccount()).toMatchObject(FREE);

  await press("Close");
  await settle();
  expect(answered.mock.calls).toEqual([[null]]);
  expect(screen.getByText("150/150")).toBeTruthy();
  expect(unsentCount()).toBe(1);
});

test("while a checkout is unconfirmed no other starts, and Restore says why it can't", async () => {
  await meetTheLimit();
  fakeServer.on("GET /billing", noReply);
  await buy();
  await settle(500);
  await press("Unlock Pro");
  await settle();
  expect(screen.getByText("Couldn't confirm the checkout")).toBeTruthy();
  expect(Alert.alert).toHaveBeenCalledTimes(1);
  await press("Restore");
  await settle();
  expect(screen.getByText("Couldn't reach the server")).toBeTruthy();
});

test("a checkout fails if it starts offline, and is unconfirmed if the network drops under it", async () => {
  await meetTheLimit();
  await setOffline();
  await buy();
  expect(screen.getByText(/^Checkout failed/)).toBeTruthy();

  await setOffline(false);
  await settle(500);
  fakeServer.on("POST /billing/checkout", () => {
    store.set(hasNetworkAtom, false);
    return noReply();
  });
  await buy();
  expect(screen.getByText("Couldn't confirm the checkout")).toBeTruthy();
});

async function loseAMonthsReplyAndChooseAYear() {
  signIn(proFor(30));
  await showScreens(SubscriptionScreen);
  await buy("Extend Pro");
  await settle(500);
  fireEvent.press(screen.getByRole("radio", { name: /1 year/ }));
  return {
    id: checkouts()[0].id,
    kind: "month",
    proUntil: null,
    createdAt: new Date().toISOString(),
  };
}

test("a month whose reply was lost is settled in place of a year", async () => {
  serverSays(proFor(60), { history: [await loseAMonthsReplyAndChooseAYear()] });
  await press("Extend Pro");
  await settle();
  expect(screen.getByText("Added a month of Pro")).toBeTruthy();
  expect(checkouts()).toHaveLength(1);
});

test("a year takes the id of a month that may still be on its way, so only one is bought", async () => {
  const month = await loseAMonthsReplyAndChooseAYear();
  serverSays(proFor(30));
  fakeServer.on("POST /billing/checkout", () => {
    serverSays(proFor(60), { history: [month] });
    return proFor(60);
  });
  await buy("Extend Pro");
  expect(checkouts().at(-1)).toEqual({ id: month.id, period: "year" });
  expect(screen.getByText("Added a month of Pro")).toBeTruthy();
});

test("after a lapse with 160 items, the Paywall gives the true number to delete", async () => {
  signIn({ itemCount: 160 });
  serverSays(FREE);
  await showScreens({ paywall: PaywallScreen }, "/paywall?reason=limit");
  await settle();
  expect(screen.getByText(/unlock Pro or delete 11 items/)).toBeTruthy();
  expect(screen.getByRole("link", { name: "Terms" })).toBeTruthy();
});

test("Pro bought on another device unlocks on return to the foreground", async () => {
  await meetTheLimit();
  serverSays(proFor(30));
  await act(async () => {
    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
  });
  await settle();
  expect(screen).toHavePathname("/");
  expect(answered.mock.calls).toMatchObject([[[{ title: "Alien" }]]]);
});

test("a cached Pro that the server has ended does not close the Paywall", async () => {
  signIn(proFor(30));
  serverSays(FREE);
  await showScreens({ paywall: PaywallScreen }, "/paywall?reason=limit");
  await settle();
  expect(screen).toHavePathname("/paywall");
  expect(currentAccount().plan).toBe("free");
});

test("a cached Pro gives notice, expires offline, and yields to the server's clock", async () => {
  const planState = proFor(1 / 144);
  signIn({ ...planState, itemCount: 3 });
  serverSays(planState);
  await showScreens(Home);
  expect(screen.getByText(/^Pro ends on/)).toBeTruthy();
  await setOffline();
  await settle(9 * 60_000);
  expect(screen.getByText("3 items")).toBeTruthy();
  await settle(61_000);
  expect(screen.getByText("3/150")).toBeTruthy();

  await setOffline(false);
  await settle();
  expect(screen.getByText("3 items")).toBeTruthy();
});

test("ending Pro asks first, and a failure leaves it in place", async () => {
  const planState = proFor(30);
  signIn(planState);
  serverSays(planState);
  await showScreens(SubscriptionScreen);
  await press("End Pro now");
  expect((await answerAlert("Keep Pro")).message).toContain("Every item stays");
  expect(fakeServer.requests("POST /billing/cancel")).toEqual([]);
  await press("End Pro now");
  await answerAlert("End Pro");
  await settle();
  expect(screen.getByText("Couldn't end Pro")).toBeTruthy();
  expect(screen.getByText("Shelf Pro")).toBeTruthy();
});
