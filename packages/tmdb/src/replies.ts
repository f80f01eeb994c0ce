import { z } from "zod";

import type { Franchise } from "@shelf/rules/facts";

import {
  asFilmRow,
  count,
  filmRow,
  listedWork,
  name,
  orNull,
  picturePath,
  positive,
  seriesRow,
  validEntries,
} from "./reply-fields";
import {
  type Filmography,
  franchisePart,
  LAST_PAGE,
  type ListedWork,
  type ListPage,
  type ListRow,
  type SearchScope,
} from "./source";

const id = positive.transform(String);
/** Adult rows, and people who are known neither for acting nor for directing. */
const unwanted = z
  .union([
    z.object({ adult: z.literal(true) }),
    z.object({
      known_for_department: z.string().refine((work) => !["Acting", "Directing"].includes(work)),
    }),
  ])
  .transform(() => false as const);

/** One broken row costs only itself, but a list of nothing else must not read as "no results". */
function rowsOf<Row extends object>(row: z.ZodType<Row>): z.ZodType<Row[]> {
  return z
    .array(orNull(z.union([unwanted, row])))
    .refine((rows) => rows.length === 0 || rows.some((entry) => entry !== null))
    .transform((rows) => rows.filter((entry): entry is Row => Boolean(entry)));
}

const film = filmRow.transform((row) => listedWork("film", row));
const series = seriesRow.transform((row) => listedWork("series", asFilmRow(row)));

/** A row of a list that mixes kinds. */
function ofMediaType<Row>(type: string, row: z.ZodType<Row>): z.ZodType<Row> {
  const tag = z.object({ media_type: z.literal(type) });
  return z.custom((value) => tag.safeParse(value).success).pipe(row);
}
const filmOrSeries = z.union([ofMediaType("movie", film), ofMediaType("tv", series)]);

const personRow = z.object({ id, name, profile_path: picturePath });
const person = personRow
  .extend({ known_for_department: orNull(name), known_for: rowsOf(filmOrSeries).catch([]) })
  .transform((row): ListRow => ({
    kind: "person",
    id: row.id,
    name: row.name,
    posterPath: row.profile_path,
    role: row.known_for_department === "Directing" ? "director" : "actor",
    knownFor: row.known_for,
  }));

const franchise = z.object({ id, name }).transform((row): ListRow => ({ kind: "set", id: row.id }));

function pageOf<Row extends object>(row: z.ZodType<Row>): z.ZodType<ListPage<Row>> {
  return z
    .object({ results: rowsOf(row), total_pages: count })
    .transform((page) => ({ rows: page.results, lastPage: Math.min(page.total_pages, LAST_PAGE) }));
}

export const pageReplies = {
  film: pageOf(film),
  series: pageOf(series),
  set: pageOf(franchise),
  person: pageOf(person),
  any: pageOf<ListRow>(z.union([filmOrSeries, ofMediaType("person", person)])),
} satisfies Record<SearchScope, unknown>;

/** A film can open in one country months before the dates that the list covers. */
const MAX_NEW_RELEASE_AGE_MS = 120 * 24 * 60 * 60 * 1000;

/** TMDB lists all that cinemas show, revivals too. This keeps what is new. */
export const nowPlayingReply: z.ZodType<ListedWork[]> = z
  .object({ results: rowsOf(film), dates: z.object({ minimum: z.iso.date() }) })
  .transform(({ results, dates }) =>
    results.filter(
      ({ releaseDate }) =>
        releaseDate !== null &&
        Date.parse(releaseDate) >= Date.parse(dates.minimum) - MAX_NEW_RELEASE_AGE_MS,
    ),
  );

export const findReply: z.ZodType<ListedWork | null> = z
  .object({ movie_results: rowsOf(film), tv_results: rowsOf(series) })
  .transform((found) => found.movie_results[0] ?? found.tv_results[0] ?? null);

/** A film with no date is only announced, and goes last. */
function byRelease(one: ListedWork, other: ListedWork): number {
  return (one.releaseDate ?? "9999").localeCompare(other.releaseDate ?? "9999");
}

export const franchiseReply: z.ZodType<Franchise> = z
  .object({ id, name, parts: rowsOf(film) })
  .transform((row) => ({
    id: row.id,
    name: row.name.replace(/( -)? Collection$/i, ""),
    parts: row.parts.toSorted(byRelease).map(franchisePart),
  }));

const credit = filmRow.extend({ job: orNull(name), character: z.string().catch("") });
const APPEARANCE = /\b(?:him|her|them)?sel(?:f|ves)\b|archive footage/i;

/** TMDB repeats a film for each of a person's roles in it. */
function distinctFilms(credits: z.infer<typeof credit>[]): ListedWork[] {
  const byId = new Map(credits.filter((row) => !row.adult).map((row) => [row.id, row]));
  return [...byId.values()].map((row) => listedWork("film", row));
}

export const personReply: z.ZodType<Filmography> = personRow
  .extend({ movie_credits: z.object({ cast: validEntries(credit), crew: validEntries(credit) }) })
  .transform(({ movie_credits: { cast, crew }, ...row }) => ({
    id: row.id,
    name: row.name,
    posterPath: row.profile_path,
    directed: distinctFilms(crew.filter(({ job }) => job === "Director")),
    actedIn: distinctFilms(cast.filter(({ character }) => !APPEARANCE.test(character))),
  }));

/** TMDB's own "not found" and "invalid id". A 404 without them comes from something in between. */
export const notFoundReply = z.object({ status_code: z.literal([34, 6]) });
