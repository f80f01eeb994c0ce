// Every figure worked out again the slow, obvious way, sharing no code with the statistics.
const GENRES = { 27: "Horror", 878: "Science Fiction", 18: "Drama" };

export const distinct = (values) => [...new Set(values)];
const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);
export const idOf = (work) => `${work.kind}:${work.tmdbId ?? `${work.title}:${work.year}`}`;
export const worksIn = (item) =>
  item.contents.length > 0 ? item.contents : [{ ...item, kind: "film", tmdbId: null }];
export const holds = (item, work) => worksIn(item).some((each) => idOf(each) === idOf(work));
export const dayOf = (item) =>
  item.purchaseDate ?? (item.importId ? null : item.createdAt.slice(0, 10));
const cents = (amount) => (amount === null ? NaN : Number(amount.replace(".", "")));

export function seasonsOf(shelf, work) {
  const whole = shelf.facts.get(idOf(work))?.seasons.map(({ number }) => number) ?? [NaN];
  return (work.seasons.length > 0 ? work.seasons : whole).filter((number) => number !== 0);
}

/** The ids of the groups that one work in one item is in, by grouping. */
function groupsOf(shelf, item, work) {
  const facts = shelf.facts.get(idOf(work));
  const watched =
    work.kind === "film"
      ? shelf.items.some((each) => each.watched && holds(each, work))
      : item.watched;
  const groups = {
    kind: work.kind,
    lacks: facts ? "nothing" : work.tmdbId === null ? "match" : "facts",
    format: item.format,
    condition: item.condition,
    store: item.store?.toLowerCase(),
    location: item.location?.toLowerCase(),
    tag: item.tags.map((tag) => tag.toLowerCase()),
    yearBought: item.purchaseDate?.slice(0, 4),
    monthBought: item.purchaseDate?.slice(0, 7),
    yearAdded: dayOf(item)?.slice(0, 4),
    monthAdded: dayOf(item)?.slice(0, 7),
    genre: work.genreIds.map((id) => GENRES[id]),
    decade: work.year && `${Math.floor(work.year / 10)}0`,
    releaseYear: work.year && `${work.year}`,
    director: facts?.directors.map(({ id }) => id),
    actor: facts?.cast.map(({ id }) => id),
    franchise: facts?.franchise?.id,
    watched: watched ? "Watched" : "Unwatched",
  };
  return (by) => {
    const ids = [groups[by]].flat().filter(Boolean);
    return ids.length > 0 ? ids : ["UNKNOWN"];
  };
}

export function copiesWhere(shelf, where = {}) {
  return shelf.items
    .flatMap((item) =>
      worksIn(item).map((work) => ({ item, work, groups: groupsOf(shelf, item, work) })),
    )
    .filter(({ groups }) => Object.entries(where).every(([by, id]) => groups(by).includes(id)));
}

/** What each item or work adds, and NaN where that is not known. */
function sharesOf(shelf, copies, measure, currency) {
  const items = distinct(copies.map(({ item }) => item));
  const works = (kind) =>
    distinct(copies.filter(({ work }) => work.kind === kind).map(({ work }) => idOf(work)));
  const seasons = (id) =>
    distinct(
      copies.filter(({ work }) => idOf(work) === id).flatMap(({ work }) => seasonsOf(shelf, work)),
    );
  const episodes = (id) =>
    sum(seasons(id).map((number) => shelf.facts.get(id)?.seasons[number].episodes ?? NaN)) || NaN;
  const runtime = (id) => shelf.facts.get(id)?.runtime ?? NaN;
  const money = (of) => items.map((item) => (item.currency === currency ? of(item) : NaN));
  const value = () => money((item) => cents(item.estimatedValue ?? item.purchasePrice));
  const spent = () => money((item) => cents(item.purchasePrice));
  return {
    count: () => items.map(() => 1),
    value,
    averageValue: value,
    spent,
    averagePrice: spent,
    gain: () => money((item) => cents(item.estimatedValue) - cents(item.purchasePrice)),
    films: () => works("film").map(() => 1),
    works: () => [...works("film"), ...works("series")].map(() => 1),
    seasons: () =>
      works("series").map((id) => (seasons(id).includes(NaN) ? NaN : seasons(id).length)),
    runtime: () => [
      ...works("film").map(runtime),
      ...works("series").map((id) => runtime(id) * episodes(id)),
    ],
  }[measure]();
}

export function naiveTotal(shelf, copies, measure, currency = "USD") {
  const all = sharesOf(shelf, copies, measure, currency);
  const known = all.filter((share) => !Number.isNaN(share));
  const smallestCoin = currency === "JPY" ? 100 : 1;
  const figure = measure.startsWith("average")
    ? Math.round(sum(known) / known.length / smallestCoin) * smallestCoin
    : sum(known);
  const unknown = Number.isNaN(figure) || (known.length === 0 && all.length > 0);
  return {
    figure: unknown ? null : figure,
    known: known.length,
    outOf: all.length,
    shares: known.sort((a, b) => b - a),
  };
}
