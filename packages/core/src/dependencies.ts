import type { Catalogue } from "./catalogue/catalogue";
import type { ImportMatcher } from "./imports/matcher";
import type { Infrastructure } from "./infrastructure";

/** What every service takes first. */
export interface Dependencies extends Infrastructure {
  catalogue: Catalogue;
  importMatcher: ImportMatcher;
}
