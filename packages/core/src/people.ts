import type {
  CollectorProfile,
  FollowCard,
  FollowList,
  FoundCollector,
} from "@shelf/api/schemas/people";
import type { PublicItem } from "@shelf/api/schemas/shared-item";
import { brokenConstraint } from "@shelf/db/failures";
import {
  deleteFollow,
  findCollectors,
  findFollows,
  findProfile,
  insertFollow,
} from "@shelf/db/queries/people";
import { publicItemsPage } from "@shelf/db/queries/public-items";
import { withFilmId } from "@shelf/rules/shared-item";

import type { Infrastructure } from "./infrastructure";
import { parseNumberCursor, pageBy, pageOf, parseTimeCursor } from "./paging";
import { invalidInput, Refusal } from "./refusal";

const PEOPLE_PER_PAGE = 30;
const ITEMS_PER_PAGE = 60;

export async function searchCollectors(
  deps: Infrastructure,
  viewerId: string,
  { query = "", cursor }: { query?: string; cursor?: string },
): Promise<{ profiles: FoundCollector[]; nextCursor: string | null }> {
  const skip = parseNumberCursor(cursor) ?? 0;
  const found = await findCollectors(deps.db, viewerId, query, PEOPLE_PER_PAGE + 1, skip);
  const { rows, nextCursor } = pageBy(found, PEOPLE_PER_PAGE, () => skip + PEOPLE_PER_PAGE);
  return { profiles: rows, nextCursor };
}

export async function readProfile(
  deps: Infrastructure,
  viewerId: string,
  id: string,
): Promise<CollectorProfile> {
  const found = await findProfile(deps.db, viewerId, id);
  if (!found) throw new Refusal("NOT_FOUND");
  const { isBlocked, ...profile } = found;
  if (isBlocked) throw new Refusal("BLOCKED");
  if (!profile.isPublic && id !== viewerId) throw new Refusal("PROFILE_PRIVATE");
  return profile;
}

export async function readPublicShelf(
  deps: Infrastructure,
  viewerId: string,
  { id: ownerId, cursor }: { id: string; cursor?: string },
): Promise<{ items: PublicItem[]; nextCursor: string | null }> {
  await readProfile(deps, viewerId, ownerId);
  const found = await publicItemsPage(
    deps.db,
    ownerId,
    ITEMS_PER_PAGE + 1,
    parseTimeCursor(cursor),
  );
  const { rows, nextCursor } = pageOf(found, ITEMS_PER_PAGE);
  return { items: rows.map(withFilmId), nextCursor };
}

/** Someone followed who has gone private is listed by name alone, so that they can be unfollowed. */
export async function listFollows(
  deps: Infrastructure,
  userId: string,
  { list, cursor }: { list: FollowList; cursor?: string },
): Promise<{ profiles: FollowCard[]; nextCursor: string | null }> {
  const found = await findFollows(
    deps.db,
    userId,
    list,
    PEOPLE_PER_PAGE + 1,
    parseTimeCursor(cursor),
  );
  const { rows, nextCursor } = pageBy(
    found,
    PEOPLE_PER_PAGE,
    ({ followedAt, id }) => `${followedAt.toISOString()}_${id}`,
  );
  const profiles = rows.map((row) => (row.isPublic ? row : { ...row, avatarUrl: null }));
  return { profiles, nextCursor };
}

export async function follow(
  deps: Infrastructure,
  followerId: string,
  followeeId: string,
): Promise<void> {
  if (followerId === followeeId) throw invalidInput("userId", "Follow someone other than yourself");
  try {
    await insertFollow(deps.db, { followerId, followeeId, createdAt: deps.clock.now() });
  } catch (error) {
    const broken = brokenConstraint(error);
    if (broken === "follow_unblocked") throw new Refusal("BLOCKED");
    throw broken === "follow_public" ? new Refusal("PROFILE_PRIVATE") : error;
  }
}

export function unfollow(
  deps: Infrastructure,
  followerId: string,
  followeeId: string,
): Promise<void> {
  return deleteFollow(deps.db, followerId, followeeId);
}
