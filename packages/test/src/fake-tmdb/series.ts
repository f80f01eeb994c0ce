/** A series in TMDB's own field names. */
export interface FakeSeries {
  id: number;
  name: string;
  first_air_date: string;
  vote_count: number;
  imdb_id?: string;
  genres: { id: number }[];
  poster_path: string;
  backdrop_path: string;
  created_by: { id: number; name: string }[];
  episode_run_time: number[];
  seasons: { season_number: number; air_date: string | null; episode_count: number }[];
}

/** It has specials, and a season of ten episodes in each of the years. */
function fakeSeries(id: number, name: string, creator: string, years: number[]): FakeSeries {
  return {
    id,
    name,
    first_air_date: `${years[0]}-06-02`,
    vote_count: 50,
    genres: [{ id: 80 }, { id: 18 }],
    poster_path: `/series${id}.jpg`,
    backdrop_path: `/series-backdrop${id}.jpg`,
    created_by: [{ id: 500_000 + id, name: creator }],
    episode_run_time: [59],
    seasons: [years[0], ...years].map((year, season_number) => ({
      season_number,
      air_date: `${year}-06-02`,
      episode_count: 10,
    })),
  };
}

function yearly(from: number, seasons: number): number[] {
  return Array.from({ length: seasons }, (_, at) => from + at);
}

export const FAKE_SERIES: FakeSeries[] = [
  fakeSeries(1438, "The Wire", "David Simon", [2002, 2003, 2004, 2006, 2008]),
  { ...fakeSeries(1396, "Breaking Bad", "Vince Gilligan", yearly(2008, 5)), imdb_id: "tt0903747" },
  // The film Stalker has this id too.
  fakeSeries(1398, "The Sopranos", "David Chase", [1999, 2000, 2001, 2002, 2004, 2006]),
  fakeSeries(484, "Murder, She Wrote", "Peter S. Fischer", yearly(1984, 12)),
  fakeSeries(1437, "Firefly", "Joss Whedon", [2002]),
  fakeSeries(1668, "Friends", "Marta Kauffman", yearly(1994, 10)),
  fakeSeries(2190, "South Park", "Trey Parker", yearly(1997, 20)),
  fakeSeries(4087, "The X-Files", "Chris Carter", yearly(1993, 9)),
  fakeSeries(40008, "Hannibal", "Bryan Fuller", yearly(2013, 3)),
  // Warming does not reach this one.
  { ...fakeSeries(4608, "30 Rock", "Tina Fey", yearly(2006, 7)), vote_count: 1 },
  // Invented, with a third season that is only announced.
  fakeSeries(9_100_001, "Harbour Watch", "Alan Smithee", [2020, 2021, 2150]),
];
