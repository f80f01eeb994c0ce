import type { CollectorCard } from "@shelf/api/schemas/common";
import type { Listing } from "@shelf/api/schemas/listings";
import type { NewReport } from "@shelf/api/schemas/people";
import { deleteBlock, findBlocked, insertBlock } from "@shelf/db/queries/blocks";
import { findListing } from "@shelf/db/queries/listings";
import { findProfile } from "@shelf/db/queries/people";
import {
  findReports,
  findSeenMessage,
  type ReportRow,
  saveReport,
} from "@shelf/db/queries/reports";
import { isLive } from "@shelf/rules/listing";

import type { Infrastructure } from "./infrastructure";
import { listingById, reviseListing } from "./market/listings";
import { accountRates, limitRate } from "./rates";
import { invalidInput, Refusal } from "./refusal";

export async function block(
  deps: Infrastructure,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockerId === blockedId) throw invalidInput("userId", "Block someone other than yourself");
  await insertBlock(deps.db, { blockerId, blockedId, createdAt: deps.clock.now() });
}

export function unblock(deps: Infrastructure, blockerId: string, blockedId: string): Promise<void> {
  return deleteBlock(deps.db, blockerId, blockedId);
}

export function blockedBy(deps: Infrastructure, blockerId: string): Promise<CollectorCard[]> {
  return findBlocked(deps.db, blockerId);
}

async function findSubject(
  { db }: Infrastructure,
  reporterId: string,
  { kind, subjectId }: NewReport,
): Promise<{ authorId: string; excerpt: string } | undefined> {
  if (kind === "message") return findSeenMessage(db, reporterId, subjectId);
  if (kind === "user") {
    const profile = await findProfile(db, reporterId, subjectId);
    return profile && { authorId: profile.id, excerpt: profile.displayName };
  }
  const listing = await findListing(db, subjectId);
  if (!listing) return undefined;
  const words = [listing.title, listing.edition, listing.description, listing.tradeWants];
  return { authorId: listing.sellerId, excerpt: words.filter(Boolean).join(" / ") };
}

/** Also works when one of the two has blocked the other. */
export async function fileReport(
  deps: Infrastructure,
  reporterId: string,
  report: NewReport,
): Promise<void> {
  const subject = await findSubject(deps, reporterId, report);
  if (!subject) throw new Refusal("NOT_FOUND");
  if (subject.authorId === reporterId) throw invalidInput("subjectId", "That is your own");
  await limitRate(deps, accountRates("reports", reporterId));
  const { kind, subjectId, reason = "" } = report;
  await saveReport(deps.db, {
    ...subject,
    kind,
    subjectId,
    reason,
    reporterId,
    createdAt: deps.clock.now(),
  });
}

export function latestReports(deps: Infrastructure, count: number): Promise<ReportRow[]> {
  return findReports(deps.db, count);
}

/** For the operator. An ended listing can still be opened, so its photos and the seller's words go too. */
export async function takeDownListing(deps: Infrastructure, id: string): Promise<Listing> {
  const { sellerId } = await listingById(deps.db, id);
  return reviseListing(deps, sellerId, id, ({ status }) => ({
    status: isLive(status) ? "withdrawn" : status,
    photoUrls: [],
    description: "",
    tradeWants: null,
  }));
}
