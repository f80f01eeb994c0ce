/** A series in TMDB's own field names. */
export interface FakeSeries {
  id: number;
  name: string;
  first_air_date: string;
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

export const FAKE_SERIES: FakeSeries[] = [
  fakeSeries(1438, "The Wire", "David Simon", [2002, 2003, 2004, 2006, 2008]),
  fakeSeries(1396, "Breaking Bad", "Vince Gilligan", [2008, 2009, 2010, 2011, 2012]),
  // The film Stalker has this id too.
  fakeSeries(1398, "The Sopranos", "David Chase", [1999, 2000, 2001, 2002, 2004, 2006]),
  // Invented, with a third season that is only announced.
  fakeSeries(9_100_001, "Harbour Watch", "Alan Smithee", [2020, 2021, 2150]),
];
