import { type ShownCopy, shownCopy } from "@shelf/api/schemas/listings";
import type { CollectorProfile, FoundCollector } from "@shelf/api/schemas/people";
import { brokenConstraint } from "@shelf/db/failures";
import { itemList } from "@shelf/db/queries/holdings";
import { deleteFollow, findCollectors, findProfile, insertFollow } from "@shelf/db/queries/people";

import type { Ground } from "./context";
import { numberAt, pageBy, pageOf, placeAt } from "./paging";
import { invalidInput, Refusal } from "./refusal";

const PEOPLE_PER_PAGE = 30;
const COPIES_PER_PAGE = 60;

export async function searchCollectors(
  core: Ground,
  viewerId: string,
  { query = "", cursor }: { query?: string; cursor?: string },
): Promise<{ profiles: FoundCollector[]; nextCursor: string | null }> {
  const skip = numberAt(cursor) ?? 0;
  const found = await findCollectors(core.db, viewerId, query, PEOPLE_PER_PAGE + 1, skip);
  const { rows, nextCursor } = pageBy(found, PEOPLE_PER_PAGE, () => skip + PEOPLE_PER_PAGE);
  return { profiles: rows, nextCursor };
}

export async function readProfile(
  core: Ground,
  viewerId: string,
  id: string,
): Promise<CollectorProfile> {
  const found = await findProfile(core.db, viewerId, id);
  if (!found) throw new Refusal("NOT_FOUND");
  const { isBlocked, ...profile } = found;
  if (isBlocked) throw new Refusal("BLOCKED");
  if (!profile.isPublic && id !== viewerId) throw new Refusal("PROFILE_PRIVATE");
  return profile;
}

export async function readPublicShelf(
  core: Ground,
  viewerId: string,
  { id: ownerId, cursor }: { id: string; cursor?: string },
): Promise<{ items: ShownCopy[]; nextCursor: string | null }> {
  await readProfile(core, viewerId, ownerId);
  const found = await itemList.page(core.db, ownerId, COPIES_PER_PAGE + 1, placeAt(cursor));
  const { rows, nextCursor } = pageOf(found, COPIES_PER_PAGE);
  // Parsing keeps only the fields that others may see.
  return { items: rows.map((item) => shownCopy.parse(item)), nextCursor };
}

export async function follow(core: Ground, followerId: string, followeeId: string): Promise<void> {
  if (followerId === followeeId) throw invalidInput("userId", "Follow someone other than yourself");
  try {
    await insertFollow(core.db, { followerId, followeeId, createdAt: core.clock.now() });
  } catch (error) {
    const broken = brokenConstraint(error);
    if (broken === "follow_unblocked") throw new Refusal("BLOCKED");
    throw broken === "follow_public" ? new Refusal("PROFILE_PRIVATE") : error;
  }
}

export function unfollow(core: Ground, followerId: string, followeeId: string): Promise<void> {
  return deleteFollow(core.db, followerId, followeeId);
}
