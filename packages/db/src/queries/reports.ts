import { and, desc, eq, or } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Db } from "../database";
import { users } from "../schema/auth";
import { conversations, messages } from "../schema/chat";
import { reports } from "../schema/people";

export type ReportRow = Pick<
  typeof reports.$inferSelect,
  "kind" | "subjectId" | "excerpt" | "reason" | "createdAt"
> & {
  authorEmail: string;
  reporterEmail: string | null;
};

export async function saveReport(db: Db, report: typeof reports.$inferInsert): Promise<void> {
  await db.insert(reports).values(report);
}

export function findReports(db: Db, size: number): Promise<ReportRow[]> {
  const { kind, subjectId, excerpt, reason, createdAt } = reports;
  const reporter = alias(users, "reporter");
  return db
    .select({
      kind,
      subjectId,
      excerpt,
      reason,
      createdAt,
      authorEmail: users.email,
      reporterEmail: reporter.email,
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.authorId))
    .leftJoin(reporter, eq(reporter.id, reports.reporterId))
    .orderBy(desc(createdAt))
    .limit(size);
}

/** Nothing unless the message is in one of the reader's own conversations. */
export async function findSeenMessage(
  db: Db,
  readerId: string,
  id: string,
): Promise<{ authorId: string; excerpt: string } | undefined> {
  const isMember = or(eq(conversations.buyerId, readerId), eq(conversations.sellerId, readerId));
  const [message] = await db
    .select({ authorId: messages.senderId, excerpt: messages.body })
    .from(messages)
    .innerJoin(conversations, eq(conversations.id, messages.conversationId))
    .where(and(eq(messages.id, id), isMember));
  return message;
}
