import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from "obscenity";

import type { Release } from "@shelf/api/schemas/releases";
import type { Db } from "@shelf/db/database";
import {
  withBarcodeLock,
  markReverified,
  type ReleaseKey,
  refreshSubmittedFilm,
  type ReleaseRow,
  releaseSeenBy,
  releasesOf,
  saveRelease,
  type Submission,
  submissionsOf,
  submitterRecord,
} from "@shelf/db/queries/releases";
import type { FilmCard } from "@shelf/rules/item";
import {
  judgeClaim,
  judgeSubmitter,
  leadingFilm,
  scoreOf,
  type SubmitterSignals,
  verdictFor,
} from "@shelf/rules/trust";

import type { Dependencies } from "../dependencies";
import { Refusal } from "../refusal";
import { readRelease, reverifyTime } from "./look-up";

const profanity = new RegExpMatcher({
  ...englishDataset.build(),
  ...englishRecommendedTransformers,
});

const NO_SUBMITTER = judgeSubmitter({ accountAgeMs: 0, verifiedReleases: 0, rejectedReleases: 0 });

/** Refuses while TMDB is down and the film is not cached, so that an outage never lowers a score. */
export async function filmOnRecord(deps: Dependencies, tmdbId: number): Promise<FilmCard | null> {
  const film = await deps.catalogue.film(tmdbId);
  if (!film) return null;
  const { title, year, posterPath, genreIds } = film;
  return { tmdbId, title, year, posterPath, genreIds };
}

/** Of those who chose the leading film, the present submitter, or else the first. */
function leadingSubmission(rivals: Submission[], present?: ReleaseRow): Submission {
  const tmdbId = leadingFilm(
    rivals.map((rival) => rival.tmdbId),
    present,
  );
  const supporters = rivals.filter((rival) => rival.tmdbId === tmdbId);
  const lead =
    supporters.find((supporter) => supporter.submittedBy === present?.submittedBy) ?? supporters[0];
  if (!lead) throw new Error("A release needs a submission");
  return lead;
}

async function submitterSignalsOf(
  tx: Db,
  lead: Submission,
  present: ReleaseRow | undefined,
  now: Date,
): Promise<SubmitterSignals> {
  const record = lead.submittedBy && (await submitterRecord(tx, lead.submittedBy, lead));
  if (record) return judgeSubmitter({ ...record, accountAgeMs: +now - +record.joinedAt });
  // A release keeps the standing of a submitter who has left.
  return present?.tmdbId === lead.tmdbId ? present.signals : NO_SUBMITTER;
}

/** Writes the release afresh from its submissions, and gives its id. Call it in the barcode's turn. */
export async function verify(tx: Db, { barcode, format }: ReleaseKey, now: Date): Promise<string> {
  const claims = await submissionsOf(tx, barcode);
  const releases = await releasesOf(tx, barcode);
  const present = releases.find((release) => release.format === format);
  const lead = leadingSubmission(
    claims.filter((claim) => claim.format === format),
    present,
  );
  const { tmdbId, film, edition, editionYear, submittedBy } = lead;

  const signals = judgeClaim({
    claim: lead,
    film,
    submitterSignals: await submitterSignalsOf(tx, lead, present, now),
    otherReleases: releases.filter((release) => release !== present),
    otherClaims: claims.filter((claim) =>
      submittedBy ? claim.submittedBy !== submittedBy : claim !== lead,
    ),
    isProfane: (text) => profanity.hasMatch(text),
  });
  const trustScore = scoreOf(signals);
  const status = verdictFor(trustScore);
  const id = present?.id ?? crypto.randomUUID();

  await saveRelease(tx, {
    id,
    barcode,
    format,
    tmdbId,
    film,
    edition,
    editionYear,
    submittedBy,
    signals,
    trustScore,
    status,
    verifiedAt: status === "verified" ? now : null,
  });
  return id;
}

async function dueRelease(db: Db, userId: string, id: string, now: Date): Promise<ReleaseRow> {
  const release = await releaseSeenBy(db, userId, id);
  if (!release) throw new Refusal("NOT_FOUND");
  if (!release.mayReverify) throw new Refusal("FORBIDDEN");
  const retryAt = reverifyTime(release, now);
  if (retryAt) throw new Refusal("VERIFIED_RECENTLY", { retryAt });
  return release;
}

export async function reverifyRelease(
  deps: Dependencies,
  userId: string,
  id: string,
): Promise<Release> {
  const release = await dueRelease(deps.db, userId, id, deps.clock.now());
  const film = await filmOnRecord(deps, release.tmdbId);

  await withBarcodeLock(deps.db, release.barcode, async (tx) => {
    const now = deps.clock.now();
    // Again, since another tap may have taken the turn while the film was looked up.
    await dueRelease(tx, userId, id, now);
    await markReverified(tx, id, now);
    await refreshSubmittedFilm(tx, release, film);
    await verify(tx, release, now);
  });
  return readRelease(deps, userId, id);
}
