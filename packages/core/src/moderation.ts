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

import type { Ground } from "./context";
import { listingById, reviseListing } from "./market/listings";
import { discardPhotos } from "./photos/files";
import { invalidInput, Refusal } from "./refusal";

export async function block(core: Ground, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw invalidInput("userId", "Block someone other than yourself");
  await insertBlock(core.db, { blockerId, blockedId, createdAt: core.clock.now() });
}

export function unblock(core: Ground, blockerId: string, blockedId: string): Promise<void> {
  return deleteBlock(core.db, blockerId, blockedId);
}

export function blockedBy(core: Ground, blockerId: string): Promise<CollectorCard[]> {
  return findBlocked(core.db, blockerId);
}

async function findSubject(
  { db }: Ground,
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

/** A block between the two does not stand in the way. */
export async function fileReport(
  core: Ground,
  reporterId: string,
  report: NewReport,
): Promise<void> {
  const subject = await findSubject(core, reporterId, report);
  if (!subject) throw new Refusal("NOT_FOUND");
  if (subject.authorId === reporterId) throw invalidInput("subjectId", "That is your own");
  const { kind, subjectId, reason = "" } = report;
  await saveReport(core.db, {
    ...subject,
    kind,
    subjectId,
    reason,
    reporterId,
    createdAt: core.clock.now(),
  });
}

export function latestReports(core: Ground, count: number): Promise<ReportRow[]> {
  return findReports(core.db, count);
}

/** For the operator. An ended listing can still be opened, so its photos and the seller's words go too. */
export async function takeDownListing(core: Ground, id: string): Promise<Listing> {
  const { sellerId } = await listingById(core.db, id);
  let photos: string[] = [];
  const listing = await reviseListing(core, sellerId, id, ({ status, photoUrls }) => {
    photos = photoUrls;
    return {
      status: isLive(status) ? "withdrawn" : status,
      photoUrls: [],
      description: "",
      tradeWants: null,
    };
  });
  await discardPhotos(core, photos);
  return listing;
}
