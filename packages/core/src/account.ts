import type { Me } from "@shelf/api/schemas/account";
import {
  beginDeletion,
  deleteAccountRows,
  findUnfinishedDeletions,
} from "@shelf/db/queries/account-deletion";
import { changeProfile, findAccount } from "@shelf/db/queries/accounts";
import { swapAvatar } from "@shelf/db/queries/people";

import { forgetImportsOf } from "./imports/expiry";
import type { Infrastructure } from "./infrastructure";
import { discardAllPhotos, discardPhotos } from "./photos/files";
import { savePhoto } from "./photos/save";
import { Refusal } from "./refusal";

export async function readAccount(deps: Infrastructure, userId: string): Promise<Me> {
  const account = await findAccount(deps.db, userId, deps.clock.now());
  if (!account) throw new Refusal("SIGNED_OUT");
  return { ...account, proUntil: account.proUntil?.toISOString() ?? null };
}

export async function updateAccount(
  deps: Infrastructure,
  userId: string,
  { displayName, isPublic }: { displayName?: string; isPublic?: boolean },
): Promise<Me> {
  await changeProfile(deps.db, userId, { displayName, isPublic });
  return readAccount(deps, userId);
}

export async function setAvatar(deps: Infrastructure, userId: string, photo: Blob): Promise<Me> {
  await savePhoto(deps, { ownerId: userId, photo, frame: "avatar" }, async (url) => {
    const replaced = await swapAvatar(deps.db, userId, url);
    return [replaced ? replaced.avatarUrl : url];
  });
  return readAccount(deps, userId);
}

export async function clearAvatar(deps: Infrastructure, userId: string): Promise<Me> {
  const replaced = await swapAvatar(deps.db, userId, null);
  await discardPhotos(deps, [replaced?.avatarUrl ?? null]);
  return readAccount(deps, userId);
}

async function finishDeletion(deps: Infrastructure, userId: string): Promise<void> {
  await forgetImportsOf(deps.db, userId);
  await deleteAccountRows(deps.db, userId);
  await discardAllPhotos(deps, userId);
}

/** Once begun, a deletion is final, so its owner is not told of a failure after that. */
export async function eraseAccount(deps: Infrastructure, userId: string): Promise<void> {
  await beginDeletion(deps.db, userId);
  await finishDeletion(deps, userId).catch((err: unknown) =>
    deps.log.error({ err }, "An account's deletion will be finished later"),
  );
}

/** Finishes those that a stop or a failure interrupted. */
export async function finishDeletions(deps: Infrastructure): Promise<void> {
  for (const { id } of await findUnfinishedDeletions(deps.db)) await finishDeletion(deps, id);
}
