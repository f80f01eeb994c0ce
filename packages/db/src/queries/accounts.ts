import { eq, exists, lt, type SQL, sql } from "drizzle-orm";

import type { Plan } from "@shelf/rules/plan";
import { titleKey } from "@shelf/rules/title-key";

import type { Db } from "../database";
import { credentials, linkTokens, sessions, signInAttempts, users } from "../schema/auth";
import { profiles } from "../schema/profiles";

export interface AccountRow {
  id: string;
  email: string;
  displayName: string | null;
  avatarUrl: string | null;
  isPublic: boolean;
  hasPassword: boolean;
  itemCount: number;
  plan: Plan;
  proUntil: Date | null;
}

export type ProfileChanges = Partial<
  Pick<typeof profiles.$inferInsert, "displayName" | "isPublic" | "createdAt">
>;

/** For a query that selects from profiles. */
export function planInForce(now: Date): SQL<Plan> {
  return sql`plan_in_force(${profiles.plan}, ${profiles.proUntil}, ${now.toISOString()})`;
}

export async function findAccount(db: Db, id: string, now: Date): Promise<AccountRow | undefined> {
  const [account] = await db
    .select({
      id: profiles.id,
      email: users.email,
      displayName: profiles.displayName,
      avatarUrl: profiles.avatarUrl,
      isPublic: profiles.isPublic,
      hasPassword: exists(db.select().from(credentials).where(eq(credentials.userId, id))).mapWith(
        Boolean,
      ),
      itemCount: profiles.itemCount,
      plan: planInForce(now),
      proUntil: profiles.proUntil,
    })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.id))
    .where(eq(profiles.id, id));
  return account;
}

export async function findAccountId(db: Db, email: string): Promise<string | undefined> {
  const [user] = await db.select({ id: users.id }).from(users).where(eq(users.email, email));
  return user?.id;
}

export async function changeProfile(db: Db, id: string, changes: ProfileChanges): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  const nameKey = changes.displayName ? titleKey(changes.displayName) : undefined;
  await db
    .update(profiles)
    .set({ ...changes, nameKey })
    .where(eq(profiles.id, id));
}

export async function markEmailConfirmed(db: Db, id: string): Promise<void> {
  await db.update(users).set({ emailVerified: true }).where(eq(users.id, id));
}

/** Foreign keys carry the deletion to all that the account owns. */
export async function deleteAccountRows(db: Db, id: string): Promise<void> {
  await db.delete(users).where(eq(users.id, id));
}

export async function deleteExpiredSignIns(db: Db): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
  await db.delete(linkTokens).where(lt(linkTokens.expiresAt, sql`now()`));
  await db.delete(signInAttempts).where(lt(signInAttempts.endsAt, sql`now()`));
}

/** Adds to a key's tally, which starts afresh a minute after it began. */
export async function countAttempts(
  db: Db,
  key: string,
  added: number,
  now: Date,
): Promise<{ count: number; endsAt: Date }> {
  const fresh = { count: added, endsAt: new Date(now.getTime() + 60_000) };
  const { count, endsAt } = signInAttempts;
  const over = sql`${endsAt} <= ${now.toISOString()}`;
  const [tally] = await db
    .insert(signInAttempts)
    .values({ key, ...fresh })
    .onConflictDoUpdate({
      target: signInAttempts.key,
      set: {
        count: sql`excluded.count + CASE WHEN ${over} THEN 0 ELSE ${count} END`,
        endsAt: sql`CASE WHEN ${over} THEN excluded.ends_at ELSE ${endsAt} END`,
      },
    })
    .returning({ count, endsAt });
  return tally ?? fresh;
}
