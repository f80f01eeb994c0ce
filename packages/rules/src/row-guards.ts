import { type Package, type Work, WORK_KINDS } from "./contents";
import type { FactsRecord, FranchisePart, FranchiseRecord, Person, Season } from "./facts";
import { type FieldTable, type FieldValues, ITEM_FIELDS, type RowOf, WISH_FIELDS } from "./fields";
import {
  arrayOf,
  type Guards,
  isBoolean,
  isNumber,
  isString,
  matching,
  nullable,
  objectOf,
  oneOf,
  optional,
} from "./guards";
import type { Item, Wish } from "./item";
import { CONDITIONS, FORMATS } from "./media";

const COVER_GUARDS = {
  title: isString,
  year: nullable(isNumber),
  posterPath: nullable(isString),
  genreIds: arrayOf(isNumber),
};

const isWork = objectOf<Work>({
  ...COVER_GUARDS,
  kind: oneOf(WORK_KINDS),
  tmdbId: nullable(isNumber),
  seasons: optional(arrayOf(isNumber)),
});

const FIELD_GUARDS: Guards<FieldValues> = {
  id: isString,
  optionalId: nullable(isString),
  instant: isString,
  title: isString,
  year: nullable(isNumber),
  tmdbId: nullable(isNumber),
  imagePath: nullable(isString),
  genreIds: arrayOf(isNumber),
  contents: arrayOf(isWork),
  format: oneOf(FORMATS),
  optionalFormat: nullable(oneOf(FORMATS)),
  formats: arrayOf(oneOf(FORMATS)),
  condition: oneOf(CONDITIONS),
  money: nullable(matching(/^\d+(\.\d+)?$/)),
  currency: matching(/^[A-Z]{3}$/),
  day: nullable(matching(/^\d{4}-\d\d-\d\d$/)),
  barcode: nullable(isString),
  line: nullable(isString),
  text: isString,
  tags: arrayOf(isString),
  flag: isBoolean,
};

function guardsOf<Table extends FieldTable>(table: Table): Guards<RowOf<Table>> {
  const guards = Object.entries(table).map(([name, { type }]) => [name, FIELD_GUARDS[type]]);
  return Object.fromEntries(guards);
}

export const ITEM_GUARDS: Guards<Item> = guardsOf(ITEM_FIELDS);
const WISH_GUARDS: Guards<Wish> = guardsOf(WISH_FIELDS);

export const isItem = objectOf<Item>(ITEM_GUARDS);
export const isWish = objectOf<Wish>(WISH_GUARDS);
export const isPackage = objectOf<Package>({ ...COVER_GUARDS, contents: FIELD_GUARDS.contents });

const arePeople = arrayOf(objectOf<Person>({ id: isString, name: isString }));

export const isFranchiseRecord = objectOf<FranchiseRecord>({
  id: isString,
  fetchedAt: nullable(isString),
  name: isString,
  parts: arrayOf(
    objectOf<FranchisePart>({ ...COVER_GUARDS, tmdbId: isNumber, releaseDate: nullable(isString) }),
  ),
});

export const isFactsRecord = objectOf<FactsRecord>({
  ...COVER_GUARDS,
  kind: oneOf(WORK_KINDS),
  tmdbId: isNumber,
  otherTitles: arrayOf(isString),
  directors: arePeople,
  cast: arePeople,
  runtime: nullable(isNumber),
  franchiseId: nullable(isString),
  fetchedAt: nullable(isString),
  seasons: arrayOf(
    objectOf<Season>({ number: isNumber, year: nullable(isNumber), episodes: nullable(isNumber) }),
  ),
});
