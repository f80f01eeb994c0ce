import { fakeServer } from "@test/fake-server";
import { showScreens, signIn } from "@test/screens";
import { act, renderHook, screen } from "@testing-library/react-native";

import { unsentAtom } from "@/features/chat/unsent";
import { CollectionScreen } from "@/features/collection/collection-screen";
import { keptListAsCsv } from "@/features/import/start/kept-list";
import { useFormDrafts } from "@/features/item/form-drafts";
import { requestSync } from "@/lib/collection/actions";
import { useUnsaved, useWishes } from "@/lib/collection/hooks";
import { newId } from "@/lib/new-id";
import { accountStore } from "@/lib/storage/stores";
import { store } from "@/lib/store";
import { storedByVersion1 } from "@shelf/test/device-v1";

import { DeviceProviders } from "./device-providers";

const read = (hook) => renderHook(hook, { wrapper: DeviceProviders }).result.current;

beforeEach(async () => {
  const id = newId();
  for (const { storeId, key, text } of storedByVersion1(id))
    accountStore(id, storeId.split(".").at(-1)).set(key, text);
  signIn({ id });
  await showScreens(CollectionScreen);
});

test("all that version 1 stored opens with no server", () => {
  const cards = screen.getAllByRole("button", { name: /, Good/ });
  expect(cards.map(({ props }) => props.accessibilityLabel.split(",")[0])).toEqual([
    "Jaws",
    "The Matrix",
    "Wedding video",
  ]);
  expect(screen.getByRole("button", { name: "Show as grid" })).toBeTruthy();
  expect(read(useWishes)).toMatchObject([{ note: "The steelbook", contents: [{ tmdbId: 129 }] }]);
  const parked = { code: "FREE_LIMIT_REACHED" };
  expect(read(useUnsaved)).toMatchObject([
    { row: { title: "Alien", notes: "The big box" }, parked },
    { row: { title: "Heat", contents: [{ kind: "film", tmdbId: 949 }] }, parked },
  ]);
  expect(read(useFormDrafts)).toMatchObject([
    { values: { title: "Blade Runner", notes: "Half typed" } },
  ]);
  expect(keptListAsCsv().split("\n")).toEqual([
    '"Title","Year","Format","Purchase price","TMDB id"',
    '"Aliens","1986","DVD","3.00","679"',
    '"Zzyzx Quartet Live","","VHS","",""',
  ]);
  expect(store.get(unsentAtom)).toMatchObject([{ body: "Is it still for sale?" }]);
});

test("version 1's outbox is sent in order, with each group of fields whole", async () => {
  const now = new Date().toISOString();
  fakeServer.on("GET /sync", ({ query }) => {
    const at = Number(query.after);
    const rows = { items: [], wishes: [], removed: [] };
    return { ...rows, epoch: "e", after: at, upTo: at, newest: at, more: false, plan: "free", now };
  });
  await act(requestSync);
  const { operations } = fakeServer.requests("POST /sync")[0].body;
  expect(operations).toMatchObject([
    { action: "edit", fields: { purchasePrice: "6.00", currency: "USD", notes: "From Dad" } },
    { action: "edit", fields: { title: "Wedding video", contents: [] } },
    { action: "remove" },
    { action: "add", fields: { contents: [{ tmdbId: 603 }], wishId: expect.any(String) } },
  ]);
  expect(operations[0].fields).not.toHaveProperty("title");
});
