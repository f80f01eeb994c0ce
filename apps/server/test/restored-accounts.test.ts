import { afterAll, beforeAll, expect, test } from "vitest";

import { restoreFrom } from "@shelf/core/backups/restore";
import { backupNamed, takeBackup } from "@shelf/core/backups/take";
import { changeProfile } from "@shelf/db/queries/accounts";
import { SESSION_ENDED } from "@shelf/db/queries/notifications";
import { apiAt, ok } from "@shelf/test/client";
import { follow, offerAlien } from "@shelf/test/deals";
import { TestDevice } from "@shelf/test/device";
import { asUpload, plainPhoto } from "@shelf/test/market";
import { startShelf } from "@shelf/test/shelf";

import {
  addWish,
  backUp,
  byId,
  collectorWith,
  edit,
  goOffline,
  remove,
  retryAll,
  sync,
  unsaved,
} from "./support/devices";
import { outcomeOf, signIn, tryPassword, tryToken } from "./support/sign-ins";

let shelf;
beforeAll(async () => void (shelf = await startShelf()));
afterAll(() => shelf.stop());

const at = ({ id }) => ({ params: { path: { id, userId: id } } });
const setAvatar = async ({ api }) =>
  (await ok(api.POST("/me/avatar", asUpload(await plainPhoto())))).avatarUrl;
const statusOf = async (path) => (await fetch(shelf.url + path)).status;

test("a restore brings back no ended session, old password or deleted account", async () => {
  const [left, changed, deleted] = await Promise.all([1, 2, 3].map(() => shelf.signUp()));
  const avatar = await setAvatar(deleted);
  await offerAlien(deleted);
  const restore = await backUp(shelf);
  await ok(left.api.POST("/auth/sign-out"));
  const body = { currentPassword: changed.password, password: "a newer password" };
  await ok(changed.api.POST("/auth/password", { body }));
  await ok(deleted.api.DELETE("/me"));
  const returned = await shelf.signUp({ email: deleted.email, password: "starting afresh" });

  expect((await restore()).leftOut).toEqual([]);
  expect(await tryToken(shelf, left)).toBe("SIGNED_OUT");
  expect(await tryPassword(shelf, changed)).toBe("WRONG_CREDENTIALS");
  expect(await tryPassword(shelf, { ...changed, ...body })).toBe("ok");
  expect(await tryToken(shelf, deleted)).toBe("ACCOUNT_DELETED");
  expect(await tryPassword(shelf, deleted)).toBe("WRONG_CREDENTIALS");
  expect(await statusOf(avatar)).toBe(404);
  expect((await ok(returned.api.GET("/listings"))).listings).toEqual([]);
  expect((await ok(returned.api.GET("/items"))).items).toEqual([]);
});

test("it keeps the present privacy, photo, blocks and plans, and closes no live session", async () => {
  const [shy, blocker, blocked] = await Promise.all(
    [1, 2, 3].map(() => shelf.signUp({ isPublic: true })),
  );
  const oldAvatar = await setAvatar(shy);
  await follow(blocked, blocker);
  await ok(shy.api.PUT("/blocks/{userId}", at(blocked)));
  await ok(blocker.api.POST("/billing/checkout", { body: { period: "month" } }));
  const restore = await backUp(shelf);
  const newAvatar = await setAvatar(shy);
  await ok(shy.api.PATCH("/me", { body: { isPublic: false } }));
  await ok(shy.api.DELETE("/blocks/{userId}", at(blocked)));
  await ok(blocker.api.PUT("/blocks/{userId}", at(blocked)));
  await ok(blocker.api.POST("/billing/cancel"));
  const checkout = { body: { period: "year", id: crypto.randomUUID() } };
  const bought = await ok(shy.api.POST("/billing/checkout", checkout));
  const ended = [];
  await shelf.deps.notifications.listen(SESSION_ENDED, (id) => ended.push(id));

  await restore();
  expect(await outcomeOf(blocker.api.GET("/profiles/{id}", at(shy)))).toBe("PROFILE_PRIVATE");
  expect([await statusOf(oldAvatar), await statusOf(newAvatar)]).toEqual([404, 200]);
  const rowsOf = async (table) => (await shelf.deps.db.execute(`TABLE ${table}`)).rows;
  expect(await rowsOf("blocks")).toMatchObject([{ blocker_id: blocker.id }]);
  expect(await rowsOf("follows")).toEqual([]);
  expect((await ok(blocker.api.GET("/me"))).plan).toBe("free");
  expect(await ok(shy.api.GET("/me"))).toMatchObject({ plan: "pro", proUntil: bought.proUntil });
  expect(await ok(shy.api.POST("/billing/checkout", checkout))).toEqual(bought);
  expect(ended).toEqual([]);
});

test("an account suspended since stays so, and its listing stays hidden", async () => {
  const [seller, buyer] = [await shelf.signUp(), await shelf.signUp()];
  await offerAlien(seller);
  const restore = await backUp(shelf);
  await changeProfile(shelf.deps.db, seller.id, { suspended: true });

  await restore();
  expect((await ok(buyer.api.GET("/listings"))).listings).toEqual([]);
  await expect(offerAlien(seller)).rejects.toThrow("ACCOUNT_SUSPENDED");
});

test("an account made since still signs in, and its device offers its items", async () => {
  const restore = await backUp(shelf);
  const { owner, ids, phone, onServer } = await collectorWith(shelf, 3);
  await restore();

  expect(await tryPassword(shelf, owner)).toBe("ok");
  expect((await ok(owner.api.GET("/me"))).itemCount).toBe(0);
  await sync(phone);
  expect(unsaved(phone)).toHaveLength(3);
  await retryAll(phone);
  await sync(phone);
  expect(Object.keys(await onServer()).sort()).toEqual(ids.sort());
});

test("a device offers all that it held of a lost account to the new one", async () => {
  const { owner, ids, phone } = await collectorWith(shelf, 3);
  goOffline(phone);
  await edit(phone, ids[0], { notes: "Never sent" });
  await remove(phone, ids[1]);
  await addWish(phone);
  await shelf.deps.db.execute(`DELETE FROM users WHERE id = '${owner.id}'`);
  const { api, token } = await shelf.signUp({ email: owner.email });

  const again = new TestDevice(shelf.url, token);
  const [rowStore, outboxStore] = ["rows", "outbox"].map((name) => phone.storage.open(name));
  await again.collection.offerRowsFrom({ rowStore, outboxStore });
  await sync(again);
  expect(unsaved(again)).toHaveLength(3);
  await retryAll(again);
  await sync(again);
  const { items, wishes } = await ok(api.GET("/sync"));
  expect([items.length, wishes.length, byId(items)[ids[0]].notes]).toEqual([2, 1, "Never sent"]);
});

test("after a lost database, those who have signed up since stay, and the others come back", async () => {
  const [patient, hasty] = [await shelf.signUp(), await shelf.signUp()];
  const { itemId } = await offerAlien(patient);
  const backup = backupNamed(shelf.deps, "manual");
  await takeBackup(shelf.deps, backup);
  await using fresh = await startShelf();
  const again = await fresh.signUp({ email: hasty.email });

  expect((await restoreFrom(fresh.deps, backup)).leftOut).toEqual([hasty.email]);
  const { token } = await ok(signIn(fresh, patient));
  expect((await ok(apiAt(fresh.url, token).GET("/items"))).items).toMatchObject([{ id: itemId }]);
  expect(await tryToken(fresh, again)).toBe("ok");
});
