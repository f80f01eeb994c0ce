/** The longest text each field takes. Forms, the contract and the database all read these. */
export const MAX_LENGTH = {
  email: 254,
  password: 128,
  displayName: 30,
  title: 300,
  edition: 80,
  notes: 2000,
  store: 100,
  location: 100,
  region: 40,
  tag: 60,
  lentTo: 100,
  wishNote: 500,
  searchQuery: 300,
  listingDescription: 1000,
  tradeWants: 500,
  message: 2000,
  reportReason: 1000,
} as const;

export const MIN_LENGTH = { password: 8, displayName: 3 } as const;

/** To one mailbox. */
export const MAX_LINKS_AN_HOUR = 5;

export const FILM_YEARS = { first: 1870, last: 2200 } as const;

export const MAX_WORKS = 200;
export const MAX_SEASON = 200;
export const MAX_FACTS_ASKED = 500;
export const SEARCH_PAGE_SIZE = 20;
export const MAX_TAGS = 50;

export const MAX_SYNC_OPERATIONS = 500;
/** Room for a full batch in which every item has the longest notes and thirty works. */
export const MAX_SYNC_BYTES = 8 * 1024 * 1024;

export const MAX_LISTING_PHOTOS = 6;
/** Photos that no listing has taken yet: how many an account keeps, and for how long. */
export const UNUSED_UPLOADS = { count: 24, keptMs: 24 * 60 * 60_000 };
export const MAX_PHOTO_BYTES = 15 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 64_000_000;

export const MAX_WISHES = 10_000;
/** What all of one account's photos may take, as stored. */
export const ACCOUNT_PHOTOS = { bytes: 500 * 1024 * 1024, count: 10_000 };
export const MESSAGE_RATE = { max: 600, minutes: 10 };
export const ACCOUNT_RATES = {
  claims: [
    { max: 60, minutes: 1 },
    { max: 1000, minutes: 24 * 60 },
  ],
  reports: [{ max: 30, minutes: 60 }],
};

export const IMPORT_LIMITS = {
  bytes: 50 * 1024 * 1024,
  unpackedBytes: 200 * 1024 * 1024,
  rows: 50_000,
  columns: 500,
  nesting: 100,
  daysKept: 7,
  /** Besides an account's newest import: how many are listed, and how much of their rows is kept. */
  earlierListed: 200,
  earlierBytes: 100 * 1024 * 1024,
} as const;
