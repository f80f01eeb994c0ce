import {
  ACCOUNT_PHOTOS,
  IMPORT_LIMITS,
  MAX_LISTING_PHOTOS,
  MAX_PHOTO_BYTES,
  MAX_WISHES,
} from "@shelf/rules/limits";
import { FREE_ITEM_LIMIT } from "@shelf/rules/plan";

import { ApiFailure, type FailureCode } from "./failure";

export const FAILURE_MESSAGES: Record<FailureCode, string> = {
  offline: "You're offline",
  unreachable: "Can't reach the server",

  INVALID_INPUT: "Something here isn't valid. Check it and try again.",
  NOT_FOUND: "This is no longer here.",
  FORBIDDEN: "Your account can't do that.",
  TOO_LARGE: "That's too large to send.",
  TOO_MUCH_WORK: "That's more than the server can work through at once. Try a smaller part.",
  RATE_LIMITED: "Too many tries. Wait a minute, then try again.",
  SERVER_FAULT: "Something went wrong on the server. Try again.",
  DATABASE_UNAVAILABLE: "The server can't reach its database. Try again shortly.",
  STORAGE_FULL: "The server is out of space. Tell whoever runs it.",

  SIGNED_OUT: "Your session has ended. Sign in again.",
  ACCOUNT_DELETED: "This account has been deleted.",
  ACCOUNT_SUSPENDED:
    "Your account is suspended, so it can't list, send messages or submit barcodes.",
  WRONG_CREDENTIALS: "That email and password don't match.",
  LINK_EXPIRED: "This link has expired or was already used.",
  EMAIL_TAKEN: "That email already has an account.",
  WRONG_PASSWORD: "That password is wrong.",
  FRESH_SIGN_IN_NEEDED: "To be safe, sign in again first.",
  MAIL_UNAVAILABLE: "The server couldn't send the email. Try again shortly.",

  MOVIE_NOT_FOUND: "The movie database doesn't have that film.",
  MOVIES_UNAVAILABLE: "Movie search unavailable, try again",

  ALREADY_DELETED: "This has already been deleted.",
  WISH_LIMIT_REACHED: `A wishlist holds up to ${MAX_WISHES.toLocaleString()} wishes. Remove some first.`,
  ID_TAKEN: "This clashes with something already saved.",

  FREE_LIMIT_REACHED: `The free shelf holds ${FREE_ITEM_LIMIT} items. More need Pro.`,
  PRO_REQUIRED: "This needs Pro.",
  BILLING_OFF: "This server doesn't offer checkout.",
  INSIGHTS_UNAVAILABLE: "Insights aren't available right now.",

  FILE_TOO_LARGE: `That file is over ${IMPORT_LIMITS.bytes / 2 ** 20} MB. Export it in parts.`,
  FILE_UNREADABLE: "Shelf can't read that file. Save it as CSV and try again.",
  IMPORT_RUNNING: "Another import is still being matched. Wait for it, or discard it.",
  IMPORT_EXPIRED: "This import's rows are no longer kept. Choose the file again.",

  BARCODE_INVALID: "Barcode check digit invalid",
  VERIFIED_RECENTLY: "This release was checked in the last 10 minutes.",

  ALREADY_LISTED: "This item is already listed.",
  LISTING_ENDED: "This listing has ended.",
  OWN_LISTING: "This is your own listing.",
  TOO_MANY_PHOTOS: `A listing holds up to ${MAX_LISTING_PHOTOS} photos.`,
  PHOTO_LIMIT_REACHED: `Your photos have filled their ${ACCOUNT_PHOTOS.bytes / 2 ** 20} MB. Remove some from your listings first.`,
  PHOTO_TOO_LARGE: `That photo is over ${MAX_PHOTO_BYTES / 2 ** 20} MB. Choose a smaller one.`,
  PHOTO_TOO_MANY_PIXELS: "That photo has too many pixels. Choose a smaller one.",
  NOT_A_PHOTO: "That file isn't a JPEG, PNG or WebP photo.",
  BLOCKED: "You and this collector can't reach each other.",
  COLLECTOR_LEFT: "This collector has left.",
  PROFILE_PRIVATE: "This profile is private.",
};

/** One sentence for the user about anything that a request threw. */
export function failureMessage(error: unknown): string {
  if (!(error instanceof ApiFailure)) return "Something went wrong. Try again.";
  const minutes = Math.round((Date.parse(error.detail.retryAt ?? "") - Date.now()) / 60_000);
  if (error.code === "RATE_LIMITED" && minutes > 1) {
    const wait = minutes > 90 ? `${Math.ceil(minutes / 60)} hours` : `${minutes} minutes`;
    return `That's the limit for now. Try again in ${wait}.`;
  }
  return error.detail.issues?.[0]?.message ?? FAILURE_MESSAGES[error.code];
}
