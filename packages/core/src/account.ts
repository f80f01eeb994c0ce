import type { Me } from "@shelf/api/schemas/account";
import { changeProfile, deleteAccountRows, findAccount } from "@shelf/db/queries/accounts";
import { swapAvatar } from "@shelf/db/queries/people";

import type { Ground } from "./context";
import { discardAllPhotos, discardPhotos, keepPhoto } from "./photos/files";
import { reencode } from "./photos/reencode";
import { Refusal } from "./refusal";

export async function readAccount(core: Ground, userId: string): Promise<Me> {
  const account = await findAccount(core.db, userId, core.clock.now());
  if (!account) throw new Refusal("SIGNED_OUT");
  return { ...account, proUntil: account.proUntil?.toISOString() ?? null };
}

export async function updateAccount(
  core: Ground,
  userId: string,
  { displayName, isPublic }: { displayName?: string; isPublic?: boolean },
): Promise<Me> {
  await changeProfile(core.db, userId, { displayName, isPublic });
  return readAccount(core, userId);
}

export async function setAvatar(core: Ground, userId: string, photo: Blob): Promise<Me> {
  const bytes = await reencode(photo, "avatar");
  await keepPhoto(core, { ownerId: userId, bytes }, async (url) => {
    const replaced = await swapAvatar(core.db, userId, url);
    return [replaced ? replaced.avatarUrl : url];
  });
  return readAccount(core, userId);
}

export async function clearAvatar(core: Ground, userId: string): Promise<Me> {
  const replaced = await swapAvatar(core.db, userId, null);
  await discardPhotos(core, [replaced?.avatarUrl ?? null]);
  return readAccount(core, userId);
}

export async function eraseAccount(core: Ground, userId: string): Promise<void> {
  await deleteAccountRows(core.db, userId);
  await discardAllPhotos(core, userId);
}
