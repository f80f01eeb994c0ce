import { fakeServer, refusal } from "@test/fake-server";
import { aDraft, answerAlert, setOffline, showScreens, signIn } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { NotSavedScreen } from "@/features/not-saved/not-saved-screen";
import { requestSync, addItem, unsentCount } from "@/lib/collection/actions";
import { signOut } from "@/lib/session";
import { saveSession } from "@/lib/session-state";
import { accountStore } from "@/lib/storage/stores";

import { SyncNotice } from "./sync-notice";
import { useSyncLoop } from "./use-sync-loop";

const emptyPage = () => ({
  after: 0,
  upTo: 0,
  newest: 0,
  more: false,
  items: [],
  wishes: [],
  removed: [],
  now: new Date().toISOString(),
});

function serverAnswers(answer) {
  fakeServer.on("GET /sync", emptyPage);
  fakeServer.on("POST /sync", answer);
}

const serverRefusesEach = (error) =>
  serverAnswers(({ body }) => ({ results: body.operations.map(({ id }) => ({ id, error })) }));

function Shelf() {
  useSyncLoop();
  return <SyncNotice />;
}

async function addAlien() {
  await act(async () => {
    await addItem({ ...aDraft("Alien", "VHS"), notes: "Big box" });
    await requestSync();
  });
}

const press = (name) => act(async () => void fireEvent.press(screen.getByRole("button", { name })));

test("the notice tells offline, unreachable and failing apart", async () => {
  await showScreens(Shelf);
  await addAlien();
  expect(screen.getByText("Can't reach the server")).toBeTruthy();
  expect(screen.getByText("1 change waiting to sync")).toBeTruthy();
  await setOffline();
  expect(screen.getByText("You're offline")).toBeTruthy();

  serverAnswers(refusal("STORAGE_FULL"));
  await setOffline(false);
  await press("Retry");
  expect(await screen.findByText("The server is having trouble")).toBeTruthy();
});

test("a queued add that meets the limit opens the Paywall", async () => {
  serverRefusesEach({ code: "FREE_LIMIT_REACHED" });
  await showScreens(Shelf);
  await addAlien();
  expect(screen).toHavePathnameWithParams("/paywall?reason=limit");
});

test("Not saved shows what was typed and why, and asks before discarding it", async () => {
  serverRefusesEach({ code: "INVALID_INPUT", message: "Remove the unreadable character" });
  await showScreens(NotSavedScreen);
  await addAlien();
  expect(screen.getByText("Good · Big box")).toBeTruthy();
  expect(screen.getByText("Remove the unreadable character")).toBeTruthy();

  await press("Discard Alien");
  expect(unsentCount()).toBe(1);
  await answerAlert("Discard");
  expect(unsentCount()).toBe(0);
});

test("an ended session keeps the outbox for its owner, and no one else sends it", async () => {
  const owner = signIn();
  serverAnswers(refusal("SIGNED_OUT"));
  await addAlien();
  fakeServer.reset();
  fakeServer.on("GET /sync", emptyPage);

  signIn();
  await requestSync();
  expect([unsentCount(), fakeServer.requests("POST /sync")]).toEqual([0, []]);

  saveSession("new-token", owner);
  await requestSync();
  expect(fakeServer.requests("POST /sync")).toMatchObject([
    { token: "new-token", body: { operations: [{ fields: { notes: "Big box" } }] } },
  ]);
});

test("a reply that arrives after signing out leaves nothing on the device", async () => {
  const { id } = signIn();
  fakeServer.on("GET /sync", async () => {
    await signOut();
    return emptyPage();
  });
  await requestSync();
  expect(fakeServer.requests("GET /sync")).toHaveLength(1);
  expect(accountStore(id, "rows").getAllKeys()).toEqual([]);
});
