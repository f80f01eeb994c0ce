import { and, desc, eq, isNotNull, ne, not, type SQL, sql } from "drizzle-orm";

import { titleKey } from "@shelf/rules/title-key";

import type { Db } from "../database";
import { follows } from "../schema/people";
import { profiles } from "../schema/profiles";
import { blockedBetween } from "./blocks";
import { cardColumns, type CardRow } from "./cards";
import type { TimeCursor } from "./collection";

export interface FoundRow extends CardRow {
  itemCount: number;
  isFollowed: boolean;
}

export interface ProfileRow extends FoundRow {
  isPublic: boolean;
  /** In either direction. */
  isBlocked: boolean;
  followerCount: number;
  followingCount: number;
}

export interface FollowRow extends CardRow {
  isPublic: boolean;
  isFollowed: boolean;
  followedAt: Date;
}

function followedBy(viewerId: string): SQL<boolean> {
  return sql`EXISTS (
    SELECT FROM ${follows} WHERE follower_id = ${viewerId} AND followee_id = ${profiles.id})`;
}

function foundColumns(viewerId: string) {
  return { ...cardColumns, itemCount: profiles.itemCount, isFollowed: followedBy(viewerId) };
}

export async function findProfile(
  db: Db,
  viewerId: string,
  id: string,
): Promise<ProfileRow | undefined> {
  const [profile] = await db
    .select({
      ...foundColumns(viewerId),
      isPublic: profiles.isPublic,
      isBlocked: blockedBetween(viewerId, id),
      followerCount: db.$count(follows, eq(follows.followeeId, id)),
      followingCount: db.$count(follows, eq(follows.followerId, id)),
    })
    .from(profiles)
    .where(eq(profiles.id, id));
  return profile;
}

/** An exact name comes first, then names that begin with the query, then larger shelves. */
export function findCollectors(
  db: Db,
  viewerId: string,
  query: string,
  size: number,
  skip: number,
): Promise<FoundRow[]> {
  const key = titleKey(query);
  // A name made of symbols has an empty key, so it is matched as typed.
  const [name, wanted] = key ? [profiles.nameKey, key] : [profiles.displayName, query];
  const place: SQL = sql`strpos(${name}, ${wanted})`;
  return db
    .select(foundColumns(viewerId))
    .from(profiles)
    .where(
      and(
        eq(profiles.isPublic, true),
        isNotNull(profiles.displayName),
        ne(profiles.id, viewerId),
        sql`${place} > 0`,
        not(blockedBetween(viewerId, profiles.id)),
      ),
    )
    .orderBy(ne(name, wanted), sql`${place} > 1`, desc(profiles.itemCount), profiles.id)
    .limit(size)
    .offset(skip);
}

/** The latest follow first. A follower whose profile is private is left out. */
export function findFollows(
  db: Db,
  userId: string,
  list: "followers" | "following",
  size: number,
  after?: TimeCursor,
): Promise<FollowRow[]> {
  const { followerId, followeeId, createdAt } = follows;
  const { id, isPublic } = profiles;
  const [own, other, shown] =
    list === "followers" ? [followeeId, followerId, eq(isPublic, true)] : [followerId, followeeId];
  const older = after && sql`(${createdAt}, ${id}) < (${after.createdAt}, ${after.id})`;
  return db
    .select({ ...cardColumns, isPublic, isFollowed: followedBy(userId), followedAt: createdAt })
    .from(follows)
    .innerJoin(profiles, eq(id, other))
    .where(and(eq(own, userId), shown, older))
    .orderBy(desc(createdAt), desc(id))
    .limit(size);
}

export async function insertFollow(db: Db, follow: typeof follows.$inferInsert): Promise<void> {
  await db.insert(follows).values(follow).onConflictDoNothing();
}

export async function deleteFollow(db: Db, followerId: string, followeeId: string): Promise<void> {
  await db
    .delete(follows)
    .where(and(eq(follows.followerId, followerId), eq(follows.followeeId, followeeId)));
}

/** Gives the avatar that was replaced, or nothing when the account has gone. */
export function swapAvatar(
  db: Db,
  id: string,
  avatarUrl: string | null,
): Promise<{ avatarUrl: string | null } | undefined> {
  return db.transaction(async (tx) => {
    const own = eq(profiles.id, id);
    const [before] = await tx
      .select({ avatarUrl: profiles.avatarUrl })
      .from(profiles)
      .where(own)
      .for("no key update");
    await tx.update(profiles).set({ avatarUrl }).where(own);
    return before;
  });
}
