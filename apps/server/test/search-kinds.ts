// One row for each kind of thing that people type, and the films that the rows need.
import { contentsLabel } from "@shelf/rules/contents";
import { fakeFilm } from "@shelf/test/fake-tmdb/films";

let lastId = 0;
const film = (title, year, more) => fakeFilm(++lastId, title, year, { vote_count: 500, ...more });

function franchise(name, years) {
  const belongs_to_collection = { id: ++lastId, name: `${name} Collection` };
  return Object.entries(years).map(([title, year]) => film(title, year, { belongs_to_collection }));
}

export const FILMS = [
  ...franchise("Alien", { Alien: 1979, Aliens: 1986, "Alien³": 1992, "Alien Resurrection": 1997 }),
  ...franchise("The Matrix", {
    "The Matrix Resurrections": 2021,
    "The Matrix": 1999,
    "The Matrix Reloaded": 2003,
    "The Matrix Revolutions": 2003,
  }),
  ...franchise("Die Hard", {
    "Die Hard": 1988,
    "Die Hard 2": 1990,
    "Die Hard: With a Vengeance": 1995,
    "Live Free or Die Hard": 2007,
    "A Good Day to Die Hard": 2013,
  }),
  ...franchise("Rocky", {
    Rocky: 1976,
    "Rocky II": 1979,
    "Rocky III": 1982,
    "Rocky IV": 1985,
    "Rocky V": 1990,
  }),
  ...franchise("Back to the Future", {
    "Back to the Future": 1985,
    "Back to the Future Part II": 1989,
    "Back to the Future Part III": 1990,
    "Back to the Future Part IV": 2150,
  }),
  ...franchise("Bill & Ted's Most Excellent", {
    "Bill & Ted's Excellent Adventure": 1989,
    "Bill & Ted's Bogus Journey": 1991,
  }),
  ...franchise("Star Trek: Alternate Reality", { "Star Trek": 2009, "Star Trek Beyond": 2016 }),
  ...franchise("Star Trek: The Original Motion Pictures", {
    "Star Trek: The Motion Picture": 1979,
    "Star Trek II: The Wrath of Khan": 1982,
    "Star Trek III: The Search for Spock": 1984,
  }),
  film("Tom & Jerry", 2021),
  film("Jerry Maguire", 1996, { vote_count: 590 }),
  film("Bill", 2015),
  film("Ted", 2012),
  film("Romeo + Juliet", 1996),
  film("El Camino: A Breaking Bad Movie", 2019),
  film("Stalker", 1979, { director: "Andrei Tarkovsky" }),
  film("Face/Off", 1997),
  film("Face", 1997),
  film("Off", 2005),
  film("Snake Eyes", 1998),
  film("Serenity", 2005),
  film("Hannibal", 2001),
  film("Friends", 1971, { vote_count: 1 }),
  film("Fast & Furious", 2009),
  film("A Man for All Seasons", 1966, { vote_count: 1 }),
  film("The Empire Strikes Back", 1980, {
    translated_title: "Star Wars: Episode V - Das Imperium schlägt zurück",
  }),
  film("The Godfather", 1972, { translated_title: "Der Pate", imdb_id: "tt0068646" }),
  film("The Shining", 1980, { director: "Stanley Kubrick", cast: ["Shelley Duvall"] }),
  film("Barry Lyndon", 1975, { director: "Stanley Kubrick" }),
  film("Napoleon", null, { director: "Stanley Kubrick" }),
  film("Jaws", 1975, { director: "Steven Spielberg" }),
  film("Suspiria", 1977, { director: "Dario Argento" }),
  film("Suspiria", 2018, { director: "Luca Guadagnino", vote_count: 40 }),
  film("The Nest", 2020, { vote_count: 4 }),
  film("The Nest", 2019, { vote_count: 1 }),
];

export const ALL_KINDS = "film,series,set,person";

/** Short enough for a table, and enough to tell namesakes apart. */
export function describeHit({ kind, title, year, contents }) {
  if (kind === "set") return `set of ${contents.map((work) => work.year).join(" ")}`;
  if (kind === "series") return `${contents[0].title}, ${contentsLabel(contents)}`;
  return kind === "film" ? `${title} (${year})` : title;
}

export const TYPED = [
  ["murder she wrote season 3 dvd", "Murder, She Wrote, Season 3"],
  ["The Wire S2", "The Wire, Season 2"],
  ["Hannibal (series 1)", "Hannibal, Season 1"],
  ["Friends Staffel 4", "Friends, Season 4"],
  ["The X-Files: The Complete First Season", "The X-Files, Season 1"],
  ["South Park seasons 1-5", "South Park, Seasons 1–5"],
  ["30 Rock complete series", "30 Rock, Seasons 1–7"],
  ["tt0903747", "Breaking Bad, Seasons 1–5"],
  ["https://www.themoviedb.org/tv/1396-breaking-bad/season/2", "Breaking Bad, Season 2"],
  ["alien quadrilogy", "set of 1979 1986 1992 1997"],
  ["The Matrix Trilogy", "set of 1999 2003 2003"],
  ["die hard 4", "Live Free or Die Hard (2007)"],
  ["Die Hard 5 Movie Collection", "set of 1988 1990 1995 2007 2013"],
  ["rocky 1-4", "set of 1976 1979 1982 1985"],
  ["Back to the Future box set", "set of 1985 1989 1990"],
  ["Face/Off / Snake Eyes", "set of 1997 1998"],
  ["Firefly + Serenity", "set of 2002 2005"],
  ["rocky 1 2 3", "set of 1976 1979 1982"],
  ["The Wire seasons 1 2 3", "The Wire, Seasons 1–3"],
  ["Face/Off", "Face/Off (1997)"],
  ["Fast & Furious", "Fast & Furious (2009)"],
  ["A Man for All Seasons", "A Man for All Seasons (1966)"],
  ["star wars episode 5", "The Empire Strikes Back (1980)"],
  ["kubrick", "Stanley Kubrick"],
  ["speilberg", "Steven Spielberg"],
  ["Suspiria (Guadagnino) [Blu-ray]", "Suspiria (2018)"],
  ["suspiria guadagnino", "Suspiria (2018)"],
  ["DER PATE", "Der Pate (1972)"],
];
