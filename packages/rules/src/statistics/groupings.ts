import { genreNames } from "../genres";
import type { Item } from "../item";
import { CONDITION_NAMES, CONDITIONS, FORMAT_NAMES, FORMATS } from "../media";
import type { Copy } from "./owned-works";
import { dayAdded, monthAdded, monthsSpanning, yearAdded, yearsSpanning } from "./periods";

/** The id of the group of whatever is in no other. No store or tag can have it. */
export const UNKNOWN = "UNKNOWN";

export interface Group {
  id: string;
  name: string;
}

/** The groups that something is in: none, the id of one, or any number with their names. */
export type Groups = string | null | undefined | readonly Group[];

interface Described {
  /** Its name in the explorer. One with none is not offered there. */
  label?: string;
  /** The name of the unknown group. */
  unknown?: string;
  /** Names a group that is given by its id alone. Left out, the id is the name. */
  nameOf?(id: string): string | undefined;
  /** The ids to show, in order and with any empty ones. Left out, the largest comes first. */
  axis?(found: readonly string[]): readonly string[];
  /** Whether a figure that asks for `wanted` takes in this group. Left out, they must be equal. */
  matches?(id: string, wanted: string): boolean;
}

export type Grouping = Described &
  ({ ofItem(item: Item): Groups } | { ofWork(copy: Copy): Groups });

const NAMES: Record<string, string> = { ...FORMAT_NAMES, ...CONDITION_NAMES };
const nameOf = (id: string): string | undefined => NAMES[id];

/** "HMV" and "hmv" are one store. */
const typedGroup = (name: string): Group => ({ id: name.toLowerCase(), name });

/** TMDB's year where it is known, so that copies whose owner typed different years stay together. */
export const releaseYear = ({ work, facts }: Pick<Copy, "work" | "facts">): number | null =>
  facts?.year ?? work.year;

const YEARS = { unknown: "No date", axis: yearsSpanning };
const MONTHS = { unknown: "No date", axis: monthsSpanning };

const TABLE = {
  genre: {
    label: "Genre",
    unknown: "Unknown genre",
    ofWork: ({ work }) => genreNames(work.genreIds).map((name) => ({ id: name, name })),
  },
  format: {
    label: "Format",
    nameOf,
    axis: (found) => FORMATS.filter((format) => found.includes(format)),
    ofItem: (item) => item.format,
  },
  decade: {
    label: "Decade",
    unknown: "No year",
    nameOf: (id) => `${id}s`,
    axis: (found) => yearsSpanning(found, 10),
    ofWork: (copy) => releaseYear(copy)?.toString().replace(/.$/, "0"),
  },
  director: {
    label: "Director",
    unknown: "Unknown director",
    ofWork: ({ facts }) => facts?.directors,
  },
  franchise: {
    label: "Franchise",
    unknown: "No known franchise",
    ofWork: ({ facts }) => facts?.franchise && [facts.franchise],
  },
  condition: {
    label: "Condition",
    nameOf,
    axis: () => CONDITIONS,
    ofItem: (item) => item.condition,
  },
  store: {
    label: "Store",
    unknown: "No store",
    ofItem: ({ store }) => store && [typedGroup(store)],
  },
  location: {
    label: "Location",
    unknown: "No location",
    ofItem: ({ location }) => location && [typedGroup(location)],
  },
  tag: { label: "Tag", unknown: "No tag", ofItem: ({ tags }) => tags.map(typedGroup) },
  yearBought: { label: "Year bought", ...YEARS, ofItem: (item) => item.purchaseDate?.slice(0, 4) },
  actor: { label: "Actor", unknown: "Unknown cast", ofWork: ({ facts }) => facts?.cast },
  monthBought: { ...MONTHS, ofItem: (item) => item.purchaseDate?.slice(0, 7) },
  yearAdded: { ...YEARS, ofItem: yearAdded },
  monthAdded: { ...MONTHS, ofItem: monthAdded },
  /** Asked for a year or a month, it takes in all that was added up to its end. */
  addedBy: {
    matches: (day, period) => day !== UNKNOWN && day.slice(0, period.length) <= period,
    ofItem: dayAdded,
  },
  kind: { ofWork: ({ work }) => work.kind },
  /** What keeps a work out of the figures that need facts. */
  lacks: {
    ofWork: ({ work, facts }) => (work.tmdbId === null ? "match" : facts ? "nothing" : "facts"),
  },
  releaseYear: { ...YEARS, ofWork: (copy) => releaseYear(copy)?.toString() },
  watched: {
    axis: () => ["Watched", "Unwatched"],
    ofWork: ({ watched }) => (watched ? "Watched" : "Unwatched"),
  },
} satisfies Record<string, Grouping>;

export type GroupingName = keyof typeof TABLE;

/** What a figure can be split by, or narrowed to. */
export const GROUPINGS: Record<GroupingName, Grouping> = TABLE;
export const GROUPING_NAMES = Object.keys(TABLE) as GroupingName[];
