/** TMDB's genres of films and of series, by its ids. */
const GENRE_NAMES: Record<number, string> = {
  28: "Action",
  12: "Adventure",
  16: "Animation",
  35: "Comedy",
  80: "Crime",
  99: "Documentary",
  18: "Drama",
  10751: "Family",
  14: "Fantasy",
  36: "History",
  27: "Horror",
  10402: "Music",
  9648: "Mystery",
  10749: "Romance",
  878: "Science Fiction",
  10770: "TV Movie",
  53: "Thriller",
  10752: "War",
  37: "Western",
  10759: "Action & Adventure",
  10762: "Kids",
  10763: "News",
  10764: "Reality",
  10765: "Sci-Fi & Fantasy",
  10766: "Soap",
  10767: "Talk",
  10768: "War & Politics",
};

/** The names of the genres we know, each once, in the order given. */
export function genreNames(genreIds: readonly number[]): string[] {
  const names: string[] = [];
  for (const id of genreIds) {
    const name = GENRE_NAMES[id];
    if (name !== undefined && !names.includes(name)) names.push(name);
  }
  return names;
}

export function genreIdsNamed(names: readonly string[]): number[] {
  const ids = Object.keys(GENRE_NAMES).map(Number);
  return names.flatMap((name) => ids.find((id) => GENRE_NAMES[id] === name) ?? []);
}
