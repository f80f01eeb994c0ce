// Narrows a shelf to some groups, and splits it into groups. Figures are taken over the result.
import type { Item } from "../item";
import {
  type Group,
  type Grouping,
  GROUPING_NAMES,
  type GroupingName,
  GROUPINGS,
  type Groups,
  UNKNOWN,
} from "./groupings";
import { copiesOf, type Copy, itemsHolding, type Shelf } from "./owned-works";

/** A group's id for each grouping that narrows a figure, such as `{ genre: "Horror" }`. */
export type Where = Partial<Record<GroupingName, string>>;

/** Whole items while nothing asks what is inside them, which is much quicker, and else copies. */
export type Selection = { items: readonly Item[] } | { copies: readonly Copy[] };

export function itemsIn(selection: Selection): readonly Item[] {
  return "items" in selection ? selection.items : itemsHolding(selection.copies);
}

export function copiesIn(selection: Selection): readonly Copy[] {
  return "copies" in selection ? selection.copies : copiesOf(selection);
}

function groupsOfCopy(grouping: Grouping, copy: Copy): Groups {
  return "ofItem" in grouping ? grouping.ofItem(copy.item) : grouping.ofWork(copy);
}

function isIn(groups: Groups, wanted: string, { matches = Object.is }: Grouping): boolean {
  if (!groups?.length) return matches(UNKNOWN, wanted);
  if (typeof groups === "string") return matches(groups, wanted);
  return groups.some(({ id }) => matches(id, wanted));
}

/** A set is in "Horror" and "1970s" only if one of its works is both. */
export function select(shelf: Shelf, where: Where, needsCopies: boolean): Selection {
  const asked = GROUPING_NAMES.flatMap((name) => {
    const id = where[name];
    return id === undefined ? [] : [{ id, grouping: GROUPINGS[name] }];
  });
  if (needsCopies || asked.some(({ grouping }) => "ofWork" in grouping)) {
    let copies = copiesOf(shelf);
    for (const { id, grouping } of asked)
      copies = copies.filter((copy) => isIn(groupsOfCopy(grouping, copy), id, grouping));
    return { copies };
  }
  let { items } = shelf;
  for (const { id, grouping } of asked)
    if ("ofItem" in grouping)
      items = items.filter((item) => isIn(grouping.ofItem(item), id, grouping));
  return { items };
}

interface Bucket<Member> {
  /** Empty for a group that was given by its id alone. */
  name: string;
  members: Member[];
}

function bucketsOf<Member>(
  members: readonly Member[],
  groupsOf: (member: Member) => Groups,
): [string, Bucket<Member>][] {
  const buckets = new Map<string, Bucket<Member>>();
  function open(id: string, name = ""): Bucket<Member> {
    const bucket = { name, members: [] };
    buckets.set(id, bucket);
    return bucket;
  }
  for (const member of members) {
    const found = groupsOf(member);
    const groups = found?.length ? found : UNKNOWN;
    if (typeof groups === "string") {
      (buckets.get(groups) ?? open(groups)).members.push(member);
      continue;
    }
    for (const { id, name } of groups) {
      const bucket = buckets.get(id) ?? open(id, name);
      // Of several spellings the same one is shown, whatever the order of the items.
      if (name < bucket.name) bucket.name = name;
      if (bucket.members.at(-1) !== member) bucket.members.push(member);
    }
  }
  return [...buckets];
}

/** The groups that have anything in them, in no order. */
export function split(selection: Selection, grouping: Grouping): (Group & Selection)[] {
  if ("items" in selection && "ofItem" in grouping) {
    const buckets = bucketsOf(selection.items, grouping.ofItem);
    return buckets.map(([id, { name, members }]) => ({ id, name, items: members }));
  }
  const buckets = bucketsOf(copiesIn(selection), (copy) => groupsOfCopy(grouping, copy));
  return buckets.map(([id, { name, members }]) => ({ id, name, copies: members }));
}
