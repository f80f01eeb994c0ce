import { getTableName, is } from "drizzle-orm";
import { isPgEnum, isPgSequence, PgTable } from "drizzle-orm/pg-core";

import * as activity from "./activity";
import * as auth from "./auth";
import * as billing from "./billing";
import * as chat from "./chat";
import * as columns from "./columns";
import { FUNCTIONS } from "./functions";
import * as imports from "./imports";
import * as insights from "./insights";
import * as installation from "./installation";
import * as items from "./items";
import * as listings from "./listings";
import * as movies from "./movies";
import * as people from "./people";
import * as profiles from "./profiles";
import * as rates from "./rates";
import * as releases from "./releases";
import * as workRefs from "./work-refs";

export const SCHEMA: Record<string, unknown> = {
  ...activity,
  ...auth,
  ...billing,
  ...chat,
  ...columns,
  ...imports,
  ...insights,
  ...installation,
  ...items,
  ...listings,
  ...movies,
  ...people,
  ...profiles,
  ...rates,
  ...releases,
  ...workRefs,
};

const declared = Object.values(SCHEMA);

/**
 * Shelf's own objects, in an order in which they can be dropped. Anything else in a shared database
 * is someone else's.
 */
export const OWN_NAMES = {
  TABLE: declared.filter((value) => is(value, PgTable)).map((table) => getTableName(table)),
  FUNCTION: FUNCTIONS,
  SEQUENCE: declared.filter(isPgSequence).flatMap(({ seqName }) => seqName ?? []),
  TYPE: declared.filter(isPgEnum).map(({ enumName }) => enumName),
} satisfies Record<string, string[]>;
