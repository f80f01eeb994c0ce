import { desc, eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";

import type { Db } from "../database";
import { users } from "../schema/auth";
import { reports } from "../schema/people";

export type ReportRow = Pick<
  typeof reports.$inferSelect,
  "kind" | "subjectId" | "excerpt" | "reason" | "createdAt"
> & {
  authorEmail: string;
  reporterEmail: string | null;
};

/** Reporting the same thing again replaces the earlier report. */
export async function saveReport(db: Db, report: typeof reports.$inferInsert): Promise<void> {
  await db
    .insert(reports)
    .values(report)
    .onConflictDoUpdate({
      target: [reports.reporterId, reports.kind, reports.subjectId],
      set: report,
    });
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
