import type { Me } from "@shelf/api/schemas/account";
import { changeProfile, deleteAccountRows, findAccount } from "@shelf/db/queries/accounts";

import type { Ground } from "./context";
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

export async function eraseAccount(core: Ground, userId: string): Promise<void> {
  await deleteAccountRows(core.db, userId);
}
