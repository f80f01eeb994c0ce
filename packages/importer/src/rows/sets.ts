// A box set is one item. Some programs give it a row that its members name; others only repeat its title.
import type { Draft } from "@shelf/api/schemas/imports";
import { MAX_TAGS, MAX_WORKS } from "@shelf/rules/limits";
import { fromHundredths, MAX_HUNDREDTHS, toHundredths } from "@shelf/rules/money";
import { titleKey } from "@shelf/rules/title-key";

import type { Table } from "../table";
import { bestFirst } from "../values/formats";
import type { Entry, WorkQuery } from "./entry";

const DEEPEST_SET = 10;
const DISC_NUMBER =
  /[\s:,(-]{1,3}(?:dis[ck]|disque|disco|dvd|side) ?(?:\d+|[ab]|one|two|three|four)\b.*/i;
const EXTRAS = /\b(?:bonus|supplement\w*|special features|extras? dis[ck])\b/i;

/** The works on these rows, each once. Discs of one season are that season, and extras are no work. */
function worksOf(entries: Entry[]): WorkQuery[] {
  const works = entries
    .flatMap((entry) => entry.works)
    .filter(({ title }) => !EXTRAS.test(title))
    .map((work) => {
      const title = work.title.replace(DISC_NUMBER, "");
      if (!title || title === work.title) return work;
      const originalTitle = work.originalTitle?.replace(DISC_NUMBER, "");
      return { ...work, title, originalTitle, year: undefined };
    });
  return [...new Map(works.map((work) => [`${titleKey(work.title)} ${work.year}`, work])).values()];
}

/** An amount that every member repeats is the set's. Amounts that differ are its parts. */
function amountOf(drafts: Draft[], field: "purchasePrice" | "estimatedValue"): string | undefined {
  const amounts = drafts.flatMap((draft) => draft[field] ?? []);
  if (new Set(amounts).size <= 1) return amounts[0];
  const sum = amounts.reduce((total, amount) => total + toHundredths(amount), 0);
  return fromHundredths(Math.min(sum, MAX_HUNDREDTHS));
}

function moneyOf(drafts: Draft[]): Partial<Draft> {
  const { currency } = drafts.find((draft) => draft.purchasePrice ?? draft.estimatedValue) ?? {};
  const alike = drafts.filter((draft) => draft.currency === currency);
  const [purchasePrice, estimatedValue] = [
    amountOf(alike, "purchasePrice"),
    amountOf(alike, "estimatedValue"),
  ];
  return currency ? { currency, purchasePrice, estimatedValue } : {};
}

/** What the set's own row leaves out, its members fill in. */
function joined(set: Entry, members: Entry[], works: WorkQuery[]): Entry {
  const all = [set, ...members];
  const drafts = all.map(({ draft }) => draft);
  const firstStated = Object.fromEntries(
    drafts.toReversed().flatMap((draft) => Object.entries(draft).filter(([, value]) => value)),
  );
  const tags = [...new Set(drafts.flatMap((draft) => draft.tags ?? []))].slice(0, MAX_TAGS);
  const notes =
    set.draft.notes || [...new Set(drafts.flatMap((draft) => draft.notes || []))].join("\n");
  const beyond = works
    .slice(MAX_WORKS)
    .map(({ title }) => title)
    .join("; ");
  return {
    ...set,
    draft: {
      ...firstStated,
      ...(set.draft.purchasePrice ? {} : moneyOf(drafts)),
      title: set.draft.title,
      year: set.draft.year,
      tags: set.draft.tags ?? (tags.length > 0 ? tags : undefined),
      notes,
      watched: set.draft.watched || members.every(({ draft }) => draft.watched),
    },
    formats: bestFirst(all.flatMap(({ formats }) => formats)),
    works: works.slice(0, MAX_WORKS),
    unread: [
      ...all.flatMap(({ unread }) => unread),
      ...(beyond
        ? [{ heading: "Contents", text: beyond, problem: `Over ${MAX_WORKS} works` }]
        : []),
    ],
    open: [...new Set(all.flatMap(({ open }) => open))],
  };
}

function withOwnRow(set: Entry, members: Entry[]): Entry {
  const inner = new Set(members.map(({ row }) => row.setKey));
  const works = worksOf(members.filter(({ row }) => !inner.has(row.key)));
  if (works.length > 1)
    return joined(
      set,
      members,
      works.sort((a, b) => (a.year ?? 0) - (b.year ?? 0)),
    );
  // One member is the same film on another disc, or a second film that comes with it.
  const extra = works.filter(({ title }) => !titleKey(title).startsWith(titleKey(set.draft.title)));
  return joined(set, members, [...set.works, ...extra]);
}

export function mayHaveSets({ columns, rows }: Table): boolean {
  return columns.some(({ meaning }) => meaning === "boxSet") || rows.some(({ setKey }) => setKey);
}

/** One entry for each package, where its first row stands. */
export function joinSets(entries: Entry[]): Entry[] {
  const byKey = new Map(
    entries.flatMap((entry) => (entry.row.key ? [[entry.row.key, entry]] : [])),
  );
  function packageOf(entry: Entry): Entry | string {
    if (entry.setTitle)
      return `${entry.status} ${entry.row.setKey ?? entry.setTitle.toLowerCase()}`;
    let outer = entry;
    for (let depth = 0; depth < DEEPEST_SET; depth++) {
      const next = byKey.get(outer.row.setKey ?? "");
      if (!next) return outer;
      outer = next;
    }
    // Rows that hold each other are no set.
    return entry;
  }

  return [...Map.groupBy(entries, packageOf)].flatMap(([set, group]) => {
    const members = group.filter((entry) => entry !== set);
    const [first] = members;
    if (!first) return group;
    if (typeof set !== "string") return withOwnRow(set, members);
    const titled = { ...first, draft: { title: first.setTitle ?? "" }, unread: [] };
    return joined(titled, members, worksOf(members));
  });
}
