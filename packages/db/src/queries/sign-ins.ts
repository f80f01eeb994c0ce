import { and, eq, lt, ne, sql } from "drizzle-orm";

import type { Db } from "../database";
import { credentials, linkTokens, sessions, users } from "../schema/auth";
import { changeProfile, type ProfileChanges } from "./accounts";

interface NewAccount {
  email: string;
  passwordHash: string;
  profile: ProfileChanges;
  session: { token: string; expiresAt: Date };
}

async function insertPassword(tx: Db, userId: string, password: string): Promise<void> {
  await tx
    .insert(credentials)
    .values({ userId, accountId: userId, providerId: "credential", password });
}

/** Stores all of it or none. False when the email is taken. */
export function createAccount(db: Db, account: NewAccount): Promise<boolean> {
  return db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ email: account.email, name: "" })
      .onConflictDoNothing()
      .returning({ id: users.id });
    if (!user) return false;
    await insertPassword(tx, user.id, account.passwordHash);
    await changeProfile(tx, user.id, account.profile);
    await tx.insert(sessions).values({ ...account.session, userId: user.id });
    return true;
  });
}

/** Also ends the account's other sessions. */
export async function replacePassword(
  db: Db,
  { id, userId }: Pick<typeof sessions.$inferSelect, "id" | "userId">,
  passwordHash: string,
): Promise<void> {
  await db.transaction(async (tx) => {
    // Two changes at once take turns, or each would leave a password.
    await tx.select().from(users).where(eq(users.id, userId)).for("no key update");
    await tx.delete(sessions).where(and(eq(sessions.userId, userId), ne(sessions.id, id)));
    await tx.delete(credentials).where(eq(credentials.userId, userId));
    await insertPassword(tx, userId, passwordHash);
  });
}

export async function hasUnconfirmedPassword(db: Db, email: string): Promise<boolean> {
  const found = await db
    .select({ id: users.id })
    .from(users)
    .innerJoin(credentials, eq(credentials.userId, users.id))
    .where(and(eq(users.email, email), eq(users.emailVerified, false)));
  return found.length > 0;
}

export async function markEmailConfirmed(db: Db, id: string): Promise<void> {
  await db.update(users).set({ emailVerified: true }).where(eq(users.id, id));
}

/** Gives the session's id, if there was one. */
export async function deleteSession(db: Db, token: string): Promise<string | undefined> {
  const [ended] = await db.delete(sessions).where(eq(sessions.token, token)).returning();
  return ended?.id;
}

export async function deleteExpiredSignIns(db: Db): Promise<void> {
  await db.delete(sessions).where(lt(sessions.expiresAt, sql`now()`));
  await db.delete(linkTokens).where(lt(linkTokens.expiresAt, sql`now()`));
}
