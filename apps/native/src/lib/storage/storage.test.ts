import { isString, objectOf } from "@shelf/rules/guards";
import { storedByVersion1 } from "@shelf/test/device-v1";

import { newId } from "../new-id";
import { preferenceAtom, preferenceList } from "../preference";
import { saveSession } from "../session-state";
import { store } from "../store";
import { openRecordStore } from "./record-store";
import { accountStore, deviceStore } from "./stores";
import { finishInterruptedWipes, wipeAccountStores } from "./wipe";

let id;
let outbox;
let preferences;

function plantVersion1() {
  for (const { storeId, key, text } of storedByVersion1(id))
    accountStore(id, storeId.split(".").at(-1)).set(key, text);
}

/** The store takes that many more writes, until the function that this gives is called. */
function fill(storage, writes = 0) {
  const { set } = storage;
  storage.set = (key, text) => {
    if (writes-- <= 0) throw new Error("No space left on device");
    set(key, text);
  };
  return () => (storage.set = set);
}

const versionsIn = (storage) => storage.getAllKeys().map((key) => key.split(":")[0]);

beforeEach(() => {
  id = newId();
  outbox = accountStore(id, "outbox");
  preferences = accountStore(id, "preferences");
  plantVersion1();
});

test("a migration that finds no room shows everything, and is stored by the next write", async () => {
  const makeRoom = fill(outbox, 2);
  const records = openRecordStore(id, "outbox");
  const keys = [...(await records.readAll()).keys()];
  expect(keys).toHaveLength(6);
  expect(versionsIn(outbox)).toEqual(Array(5).fill("v1"));
  expect(preferences.contains("plan.waiting-add.v1")).toBe(true);

  makeRoom();
  await records.write(new Map([[keys[0], undefined]]));
  expect(outbox.getAllKeys()).toEqual(keys.slice(1));
  expect(preferences.contains("plan.waiting-add.v1")).toBe(false);
});

test("a migration killed before it removed the old values neither doubles nor reverts any", async () => {
  const records = openRecordStore(id, "outbox");
  const migrated = await records.readAll();
  const [key] = migrated.keys();
  await records.write(new Map([[key, "changed since"]]));
  plantVersion1();
  expect(await openRecordStore(id, "outbox").readAll()).toEqual(migrated.set(key, "changed since"));
  expect(versionsIn(outbox)).toEqual(Array(6).fill("v2"));
});

test("unreadable and newer values stay as they are, and cost no others", async () => {
  const strange = { "v1:cut": '{"id":', "v1:odd": "42", "v3:newer": '{"id":"a"}' };
  for (const [key, text] of Object.entries(strange)) outbox.set(key, text);
  await openRecordStore(id, "outbox").readAll();
  expect(versionsIn(outbox).filter((version) => version === "v2")).toHaveLength(6);
  for (const [key, text] of Object.entries(strange)) expect(outbox.getString(key)).toBe(text);

  preferences.set("name.v1", "42");
  preferences.set("notes.v1:cut", "{");
  saveSession("token", { id });
  const notes = preferenceList("notes.v1", objectOf({ id: isString }));
  notes.save({ id: "whole" });
  expect(store.get(preferenceAtom("name.v1", isString, "nobody"))).toBe("nobody");
  expect(store.get(notes.atom)).toEqual([{ id: "whole" }]);
  expect(preferences.getString("notes.v1:cut")).toBe("{");
});

test("a list keeps its order, and an entry that a full device refused is stored later", () => {
  saveSession("token", { id });
  const notes = preferenceList("notes.v1", objectOf({ id: isString }));
  const makeRoom = fill(preferences);
  notes.save({ id: "b" });
  makeRoom();
  notes.save({ id: "a" });
  expect(preferences.contains("notes.v1:b")).toBe(true);
  notes.save({ id: "b", edited: true });
  expect(store.get(notes.atom)).toEqual([{ id: "b", edited: true }, { id: "a" }]);
});

test("a write that comes after the sign-out leaves nothing", async () => {
  const records = openRecordStore(id, "outbox");
  await wipeAccountStores(id);
  await expect(records.write(new Map([["v2:late", 1]]))).rejects.toThrow("signed out");
  expect([outbox, preferences, deviceStore].flatMap((each) => each.getAllKeys())).toEqual([]);
});

test("a launch finishes a wipe that was interrupted", async () => {
  deviceStore.set(`wiping.v1:${id}`, "true");
  await finishInterruptedWipes();
  expect([outbox, deviceStore].flatMap((each) => each.getAllKeys())).toEqual([]);
});
