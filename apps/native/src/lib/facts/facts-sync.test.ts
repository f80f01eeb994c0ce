import { FactsSync } from "./facts-sync";

const DAY_MS = 24 * 60 * 60 * 1000;
const film = (tmdbId) => ({
  kind: "film",
  tmdbId,
  title: `Reel ${tmdbId}`,
  year: 1990,
  posterPath: null,
  genreIds: [],
});

/** A device whose shelf holds these films, all of one franchise, and a server that knows them. */
function deviceWith(...shelf) {
  const records = new Map();
  const device = {
    shelf,
    records,
    now: 0,
    online: true,
    full: false,
    server: { runtime: 100, fetchedAt: new Date(0).toISOString(), lacks: [], unavailable: [] },
    requests: [],
    launch() {
      device.facts = undefined;
      device.sync = new FactsSync({
        store: {
          readAll: async () => new Map(records),
          async write(changes) {
            if (device.full) throw new Error("Storage is full");
            for (const [key, value] of changes) {
              if (value) records.set(key, value);
              else records.delete(key);
            }
          },
        },
        packages: () => [{ contents: device.shelf.map(film) }],
        async fetchFacts(works) {
          if (!device.online) throw new Error("Offline");
          const { runtime, fetchedAt, lacks } = device.server;
          const ids = works.map((work) => work.tmdbId);
          device.requests.push(ids);
          const facts = {
            otherTitles: [],
            directors: [],
            cast: [],
            seasons: [],
            franchiseId: "7",
            runtime,
            fetchedAt,
          };
          return {
            works: ids.filter((id) => !lacks.includes(id)).map((id) => ({ ...film(id), ...facts })),
            franchises: [{ id: "7", name: "Reels", parts: [], fetchedAt }],
            unavailable: device.server.unavailable,
          };
        },
        now: () => device.now,
        onChange: (facts, unavailable) => Object.assign(device, { facts, unavailable }),
      });
      return device.sync.sync();
    },
  };
  return device;
}

test("remembers offline which facts will not come, until the server says otherwise", async () => {
  const device = deviceWith(1, 2, 3);
  Object.assign(device.server, { lacks: [2, 3], unavailable: ["film:3"] });
  await device.launch();
  device.online = false;
  await device.launch();
  expect([...device.unavailable]).toEqual(["film:3"]);

  device.online = true;
  device.server.unavailable = [];
  await device.launch();
  expect([...device.unavailable]).toEqual([]);
});

test("facts come 500 at a time, share one franchise, and open offline", async () => {
  const device = deviceWith(...Array.from({ length: 600 }, (_, at) => at + 1));
  await device.launch();
  expect(device.requests.map((ids) => ids.length)).toEqual([500, 100]);
  expect(device.records.size).toBe(601);

  device.online = false;
  await device.launch();
  expect(device.facts.get("film:600")).toMatchObject({
    runtime: 100,
    franchise: { name: "Reels" },
  });
  expect(device.facts.get("film:1").franchise).toBe(device.facts.get("film:2").franchise);
});

test("it follows the shelf, and asks only for what it lacks", async () => {
  const device = deviceWith(1, 2);
  await device.launch();
  await device.launch();
  const before = device.facts.get("film:2");
  device.shelf = [2, 3];
  await device.sync.sync();
  expect(device.requests).toEqual([[1, 2], [3]]);
  expect([...device.facts.keys()]).toEqual(["film:2", "film:3"]);
  expect(device.facts.get("film:2")).toBe(before);

  device.shelf = [];
  await device.sync.sync();
  expect(device.records.size).toBe(0);

  device.shelf = [3];
  await device.sync.sync();
  expect([...device.facts.keys()]).toEqual(["film:3"]);
});

test("a work that the server lacks is asked for again when announced, also after a failure", async () => {
  const device = deviceWith(1);
  device.server.lacks = [1];
  await device.launch();
  await device.sync.sync();
  expect(device.requests).toHaveLength(1);

  device.server.lacks = [];
  device.sync.markChanged(["film:1"]);
  device.online = false;
  await device.sync.sync();
  device.online = true;
  await device.sync.sync();
  expect(device.facts.has("film:1")).toBe(true);
});

test("the starter catalogue's facts are replaced by TMDB's on reconnecting", async () => {
  const device = deviceWith(1);
  const withToken = { ...device.server, runtime: 117 };
  device.server.fetchedAt = null;
  await device.launch();
  device.server = withToken;
  device.sync.recheck();
  await device.sync.sync();
  expect(device.facts.get("film:1").runtime).toBe(117);
});

test("old facts are refreshed, or dropped 180 days after TMDB gave them", async () => {
  const device = deviceWith(1);
  await device.launch();
  device.now = 70 * DAY_MS;
  device.server.fetchedAt = new Date(60 * DAY_MS).toISOString();
  await device.launch();

  Object.assign(device, { online: false, now: 239 * DAY_MS });
  await device.launch();
  expect(device.facts.size).toBe(1);
  device.now = 240 * DAY_MS;
  await device.launch();
  expect([device.facts.size, device.records.size]).toEqual([0, 0]);
});

test("a damaged record is fetched again, and another version's is left alone", async () => {
  const device = deviceWith(1, 2);
  await device.launch();
  device.records.get("v2:work:film:2").cast = "nobody";
  device.records.set("v3:work:film:9", "newer");
  await device.launch();
  expect(device.requests).toEqual([[1, 2], [2]]);
  expect(device.facts.get("film:2").cast).toEqual([]);
  expect(device.records.get("v3:work:film:9")).toBe("newer");
});

test("a full device shows the facts, and stores them once there is room", async () => {
  const device = Object.assign(deviceWith(1), { full: true });
  await device.launch();
  expect([device.facts.size, device.records.size]).toEqual([1, 0]);
  device.full = false;
  await device.sync.sync();
  expect(device.records.size).toBe(2);
});
