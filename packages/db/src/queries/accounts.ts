import { eq, exists, type SQL, sql } from "drizzle-orm";

import type { Plan } from "@shelf/rules/plan";
import { titleKey } from "@shelf/rules/title-key";

import type { Db } from "../database";
import { credentials, users } from "../schema/auth";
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
  Pick<typeof profiles.$inferInsert, "displayName" | "isPublic" | "suspended" | "createdAt">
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

/** Those of the given texts that are an account's id. */
export async function accountIdsAmong(db: Db, texts: string[]): Promise<string[]> {
  const found = await db
    .select({ id: users.id })
    .from(users)
    .where(sql`${users.id}::text IN (SELECT unnest(${sql.param(texts)}::text[]))`);
  return found.map(({ id }) => id);
}

export async function isSuspended(db: Db, id: string): Promise<boolean> {
  const { suspended } = profiles;
  const [profile] = await db.select({ suspended }).from(profiles).where(eq(profiles.id, id));
  return profile?.suspended ?? false;
}

export async function changeProfile(db: Db, id: string, changes: ProfileChanges): Promise<void> {
  if (Object.values(changes).every((value) => value === undefined)) return;
  const nameKey = changes.displayName ? titleKey(changes.displayName) : undefined;
  await db
    .update(profiles)
    .set({ ...changes, nameKey })
    .where(eq(profiles.id, id));
}
