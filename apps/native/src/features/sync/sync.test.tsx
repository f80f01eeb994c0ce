import { fakeServer, refusal } from "@test/fake-server";
import { answerAlert, setOffline, showScreens, signIn } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";

import { NotSavedScreen } from "@/features/not-saved/not-saved-screen";
import { requestSync, addItem, unsentCount } from "@/lib/collection/actions";
import { signOut } from "@/lib/session";
import { saveSession } from "@/lib/session-state";
import { accountStore } from "@/lib/storage/stores";

import { SyncNotice } from "./sync-notice";
import { useSyncLoop } from "./use-sync-loop";

const ALIEN = {
  tmdbId: 348,
  title: "Alien",
  year: 1979,
  posterPath: null,
  genreIds: [],
  format: "VHS",
};
const NO_NEWS = { epoch: "e", after: 0, upTo: 0, more: false, items: [], wishes: [], removed: [] };

function Shelf() {
  useSyncLoop();
  return <SyncNotice />;
}

async function shelveAlien() {
  await act(async () => {
    addItem({ ...ALIEN, notes: "Big box" });
    await requestSync();
  });
}

const press = (name) => act(async () => void fireEvent.press(screen.getByRole("button", { name })));

test("the notice tells offline, unreachable and failing apart", async () => {
  await showScreens(Shelf);
  await shelveAlien();
  expect(screen.getByText("Can't reach the server")).toBeTruthy();
  expect(screen.getByText("1 change waiting to sync")).toBeTruthy();
  await setOffline();
  expect(screen.getByText("You're offline")).toBeTruthy();

  fakeServer.on("POST /items", refusal("STORAGE_FULL"));
  fakeServer.on("GET /sync", NO_NEWS);
  await setOffline(false);
  await press("Retry");
  expect(await screen.findByText("The server is having trouble")).toBeTruthy();
});

test("a queued add that meets the limit opens the Paywall", async () => {
  fakeServer.on("POST /items", refusal("FREE_LIMIT_REACHED"));
  await showScreens(Shelf);
  await shelveAlien();
  expect(screen).toHavePathnameWithParams("/paywall?reason=limit");
});

test("Not saved shows what was typed and why, and asks before discarding it", async () => {
  const issues = [{ field: "notes", message: "Remove the unreadable character" }];
  fakeServer.on("POST /items", refusal("INVALID_INPUT", { issues }));
  await showScreens(NotSavedScreen);
  await shelveAlien();
  expect(screen.getByText("Good · Big box")).toBeTruthy();
  expect(screen.getByText("Remove the unreadable character")).toBeTruthy();

  await press("Discard Alien");
  expect(unsentCount()).toBe(1);
  await answerAlert("Discard");
  expect(unsentCount()).toBe(0);
});

test("an ended session keeps the outbox for its owner, and no one else sends it", async () => {
  const owner = signIn();
  fakeServer.on("POST /items", refusal("SIGNED_OUT"));
  await shelveAlien();
  fakeServer.reset();

  signIn();
  await requestSync();
  expect([unsentCount(), fakeServer.requests("POST /items")]).toEqual([0, []]);

  saveSession("new-token", owner);
  await requestSync();
  expect(fakeServer.requests("POST /items")).toMatchObject([
    { token: "new-token", body: { notes: "Big box" } },
  ]);
});

test("a reply that arrives after signing out leaves nothing on the device", async () => {
  const { id } = signIn();
  fakeServer.on("GET /sync", async () => {
    await signOut();
    return NO_NEWS;
  });
  await requestSync();
  expect(fakeServer.requests("GET /sync")).toHaveLength(1);
  expect(accountStore(id, "rows").getAllKeys()).toEqual([]);
});
