// Follows the field table, so a new field counts as a secret on every route until it is marked `shared`.
import { ITEM_FIELDS } from "@shelf/rules/fields";
import { sampleBarcode } from "@shelf/test/barcodes";

const PRIVATE_FIELDS = Object.entries(ITEM_FIELDS).filter(([, field]) => !field.shared);

/** A listing, an event or a release has its own field of this name, so only the value can tell. */
const REUSED_NAMES = ["barcode", "createdAt", "currency", "listingId"];

/** For each type that can have one, a value that appears nowhere else. */
const UNIQUE_VALUES = {
  money: (_, n) => `41${n}7.17`,
  day: (_, n) => `${1950 + n}-03-27`,
  instant: (_, n) => `${2000 + n}-02-19T01:02:03.456Z`,
  barcode: (_, n) => sampleBarcode(n, "760"),
  optionalId: () => crypto.randomUUID(),
  line: (name) => `Private ${name}`,
  text: (name) => `Private ${name}`,
  tags: (name) => [`Private ${name}`],
};

/** Part of a body for `POST /items`, which also takes `createdAt`. */
export const PRIVATE_VALUES = Object.fromEntries(
  PRIVATE_FIELDS.filter(
    ([name, { type, readOnly }]) => type in UNIQUE_VALUES && (!readOnly || name === "createdAt"),
  ).map(([name, { type }], n) => [name, UNIQUE_VALUES[type](name, n)]),
);

/** The names and values that no reply to anyone but the item's owner may contain. */
export const PRIVATE_ITEM_TEXTS = [
  ...PRIVATE_FIELDS.flatMap(([name]) => (REUSED_NAMES.includes(name) ? [] : `"${name}":`)),
  ...Object.values(PRIVATE_VALUES).flat(),
];
