import { ACCOUNT_PHOTOS, MAX_WISHES } from "@shelf/rules/limits";

/** Every way the server says no. Programs read the code; the app has its own words for each. */
export const REFUSALS = {
  INVALID_INPUT: { status: 400, message: "The request is not valid" },
  NOT_FOUND: { status: 404, message: "There is no such thing" },
  FORBIDDEN: { status: 403, message: "This account may not do that" },
  TOO_LARGE: { status: 413, message: "The request is too large" },
  TOO_MUCH_WORK: { status: 413, message: "That takes more time or memory than the server allows" },
  RATE_LIMITED: { status: 429, message: "Too many requests; wait and try again" },
  SERVER_FAULT: { status: 500, message: "The server failed; its log says why" },
  DATABASE_UNAVAILABLE: { status: 503, message: "The server cannot reach its database" },
  STORAGE_FULL: { status: 507, message: "The server's disk is full" },

  SIGNED_OUT: { status: 401, message: "Sign in first" },
  ACCOUNT_DELETED: { status: 401, message: "This account has been deleted" },
  ACCOUNT_SUSPENDED: {
    status: 403,
    message: "A suspended account cannot list, send messages or claim barcodes",
  },
  WRONG_CREDENTIALS: { status: 401, message: "The email or password is wrong" },
  LINK_EXPIRED: { status: 401, message: "The link has expired or was already used" },
  EMAIL_TAKEN: { status: 409, message: "That email already has an account" },
  WRONG_PASSWORD: { status: 403, message: "The password is wrong" },
  FRESH_SIGN_IN_NEEDED: { status: 403, message: "Give the password, or sign in again" },
  MAIL_UNAVAILABLE: { status: 503, message: "The server could not send mail" },

  MOVIE_NOT_FOUND: { status: 404, message: "The movie database has no such film" },
  MOVIES_UNAVAILABLE: { status: 503, message: "Movie search unavailable, try again" },

  ALREADY_DELETED: { status: 410, message: "It has been deleted" },
  WISH_LIMIT_REACHED: { status: 409, message: `A wishlist holds up to ${MAX_WISHES} wishes` },
  ID_TAKEN: { status: 409, message: "That id is in use" },

  FREE_LIMIT_REACHED: { status: 402, message: "The free shelf is full; more items need Pro" },
  PRO_REQUIRED: { status: 402, message: "This needs Pro" },
  BILLING_OFF: { status: 403, message: "This server does not offer checkout" },
  INSIGHTS_UNAVAILABLE: { status: 503, message: "Insights could not be generated" },

  FILE_TOO_LARGE: { status: 413, message: "The file is too large; import it in parts" },
  FILE_UNREADABLE: { status: 422, message: "The file is not a list that Shelf can read" },
  IMPORT_RUNNING: { status: 409, message: "Another import is running; wait for it, or delete it" },
  IMPORT_EXPIRED: { status: 410, message: "The import's rows are gone; send the file again" },

  BARCODE_INVALID: { status: 400, message: "Barcode check digit invalid" },
  VERIFIED_RECENTLY: { status: 429, message: "A release is verified at most once in 10 minutes" },

  ALREADY_LISTED: { status: 409, message: "That item already has a live listing" },
  LISTING_ENDED: { status: 409, message: "That listing has ended" },
  OWN_LISTING: { status: 403, message: "Sellers cannot message themselves" },
  TOO_MANY_PHOTOS: { status: 409, message: "The listing has all the photos it can hold" },
  PHOTO_LIMIT_REACHED: {
    status: 413,
    message: `An account keeps up to ${ACCOUNT_PHOTOS.bytes / 2 ** 20} MB of photos, and ${ACCOUNT_PHOTOS.count} of them`,
  },
  PHOTO_TOO_LARGE: { status: 413, message: "The photo's file is too large" },
  PHOTO_TOO_MANY_PIXELS: { status: 413, message: "The photo has too many pixels" },
  NOT_A_PHOTO: { status: 415, message: "The file is not a JPEG, PNG or WebP picture" },
  BLOCKED: { status: 403, message: "These two accounts cannot reach each other" },
  COLLECTOR_LEFT: { status: 410, message: "That collector has left" },
  PROFILE_PRIVATE: { status: 403, message: "That profile is private" },
} as const;

export type RefusalCode = keyof typeof REFUSALS;

export interface RefusalDetail {
  /** With INVALID_INPUT or a refused file: each field at fault, and why. */
  issues?: { field: string; message: string }[];
  /** With a 429: when the next try is allowed. */
  retryAt?: string;
}

export interface RefusalBody {
  code: RefusalCode;
  status: number;
  message: string;
  data?: RefusalDetail;
}
