// Values of version 1, where an item was one film. They are validated after this, as all stored values are.
import { filmWork, handPackage, type Package, type Work } from "@shelf/rules/contents";
import { type FieldTable, ITEM_FIELDS } from "@shelf/rules/fields";
import { ITEM_DEFAULTS } from "@shelf/rules/item";

type Entries = [string, unknown][];

/** With no id, a disc added by hand. */
type Film = Omit<Work, "kind" | "seasons">;
type Row = Film & { id: string };

function packageFrom(film: Film): Package {
  const { tmdbId, title, year, posterPath, genreIds } = film;
  return { title, year, posterPath, genreIds, contents: tmdbId === null ? [] : [filmWork(film)] };
}

const wishFrom = (row: Row): Row & Package => ({ ...row, ...packageFrom(row) });
const itemFrom = (row: Row): Row & Package => ({ ...ITEM_DEFAULTS, ...wishFrom(row) });

export function page(old: { after: number; upTo: number; items: Row[]; wishes: Row[] }): Entries {
  const rows = { items: old.items.map(itemFrom), wishes: old.wishes.map(wishFrom) };
  return [[`v2:${old.after}:${old.upTo}`, { ...old, ...rows }]];
}

/** An edit now carries the whole of each group that it touches. */
function wholeGroups(changes: object, row: Row): object {
  const fields: FieldTable = ITEM_FIELDS;
  const groupOf = (name: string): string => fields[name]?.group ?? name;
  const touched = Object.keys(changes).flatMap((name) =>
    fields[name]?.readOnly ? [] : [groupOf(name)],
  );
  return Object.fromEntries(
    Object.entries(row).filter(([name]) => touched.includes(groupOf(name))),
  );
}

export function operation(old: { id: string; list: string; row: Row; changes?: object }): Entries {
  const row = old.list === "items" ? itemFrom(old.row) : wishFrom(old.row);
  const changes = old.changes && wholeGroups(old.changes, row);
  return [[`v2:${old.id}`, [{ ...old, row, changes }]]];
}

/** Adds that met the free limit waited outside the outbox. */
export function waitingAdds(drafts: (Row & { wishId?: string })[]): Entries {
  const first = Date.now() - drafts.length;
  return drafts.map(({ wishId, ...draft }, at) => {
    const stamp = first + at;
    const savedAt = new Date(stamp).toISOString();
    const row = { ...itemFrom(draft), createdAt: savedAt, updatedAt: savedAt };
    const add = { id: draft.id, stamp, list: "items", action: "add", row, wishId };
    return [`v2:${draft.id}`, [{ ...add, parked: { code: "FREE_LIMIT_REACHED" } }]];
  });
}

function listEntries(key: string, entries: { id: string }[]): Entries {
  return entries.map((entry, order) => [`${key}:${entry.id}`, { order, entry }]);
}

const NEW_FORM_VALUES = {
  extraFormats: [],
  store: "",
  location: "",
  region: "",
  tags: { chosen: [], typed: "" },
  watched: false,
  lentTo: "",
};

/** They were kept newest first, and a film's title was not among the form's values. */
export function formDrafts(
  old: { id: string; request: object; film: Film | null; values: object }[],
): Entries {
  const drafts = old.map(({ id, request, film, values }) => ({
    id,
    request,
    pkg: film ? packageFrom(film) : handPackage("", null),
    values: {
      ...NEW_FORM_VALUES,
      ...values,
      ...(film && { title: film.title, year: `${film.year ?? ""}` }),
    },
  }));
  return listEntries("item.drafts.v2", drafts.reverse());
}

export function unsentMessages(messages: { id: string }[]): Entries {
  return listEntries("chat.unsent.v2", messages);
}

export function messageDrafts(byConversation: Record<string, string>): Entries {
  const drafts = Object.entries(byConversation).map(([id, text]) => ({ id, text }));
  return listEntries("chat.drafts.v2", drafts);
}
