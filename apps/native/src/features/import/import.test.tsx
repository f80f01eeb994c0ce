import { fakeServer, refusal } from "@test/fake-server";
import { formSentBy } from "@test/phone-form";
import { answerAlert, showScreens, signIn } from "@test/screens";
import { act, fireEvent, screen } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";

import { requestSync } from "@/lib/collection/actions";
import { collectionStateAtom } from "@/lib/collection/current";
import { newId } from "@/lib/new-id";
import { store } from "@/lib/store";
import { filmPackage } from "@shelf/rules/contents";
import { importRowId } from "@shelf/rules/imports";
import { IMPORT_LIMITS } from "@shelf/rules/limits";

import { ChooseScreen, ImportScreen, LimitScreen, ReviewScreen } from "./import-routes";

// The picker's copy has a name of its own. Like the real File, it has a Blob's members without being one.
const mockCopy = {
  name: "5B1E.tc",
  type: "",
  exists: true,
  bytes: async () => new TextEncoder().encode("Alien"),
  delete: jest.fn(),
};
jest.mock("expo-file-system", () => ({ File: jest.fn(() => mockCopy) }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const ID = newId();
const ROUTES = {
  "import/index": ChooseScreen,
  "import/[id]/index": ImportScreen,
  "import/[id]/review": ReviewScreen,
  "import/[id]/limit": LimitScreen,
};

const press = async (name, role = "button") => {
  const target = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(target));
};

function pickerGives(size) {
  mockCopy.size = size;
  const asset = { uri: "file:///cache/DocumentPicker/5B1E.tc", name: "Mes vidéos.tc" };
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [asset] });
}

test("a picked file goes up under its own name, in a form that the phone's fetch can send", async () => {
  fakeServer.on("POST /imports", { id: ID });
  await showScreens(ChooseScreen);
  pickerGives(5);
  const body = await formSentBy(() => press("Choose a file"));
  expect(body).toContain('name="file"; filename="5B1E.tc"\r\n\r\nAlien\r\n');
  expect(body).toContain('name="name"\r\n\r\nMes vidéos.tc\r\n');
  expect(mockCopy.delete).toHaveBeenCalledTimes(1);
  expect(screen).toHavePathname(`/import/${ID}`);
});

test("a cancelled or oversized pick sends nothing, and a refusal says why", async () => {
  const issues = [{ field: "file", message: "That is a PDF." }];
  fakeServer.on("POST /imports", refusal("FILE_UNREADABLE", { issues }));
  await showScreens(ChooseScreen);
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  await press("Choose a file");
  pickerGives(IMPORT_LIMITS.bytes + 1);
  await press("Choose a file");
  await screen.findByText(/over 50 MB/);
  expect(fakeServer.requests("POST /imports")).toEqual([]);

  pickerGives(5);
  await press("Choose a file");
  await screen.findByText("That is a PDF.");
  expect(mockCopy.delete).toHaveBeenCalledTimes(2);
});

const aRow = (line, fields) => ({
  id: importRowId(ID, line),
  line,
  list: "items",
  verdict: "unmatched",
  draft: { title: `Disc ${line}`, format: "DVD", importId: ID },
  candidates: [],
  unread: [],
  ...fields,
});

function serverHas(rows, matched = rows.length) {
  fakeServer.on("GET /imports/{id}", ({ query }) => ({
    id: ID,
    name: "films.csv",
    source: "spreadsheet",
    revision: "1",
    createdAt: "2026-01-01T00:00:00.000Z",
    totals: { fileRows: rows.length },
    leftOut: [],
    open: {},
    answers: {},
    progress: { matched, total: rows.length },
    rows: rows.slice(query.cursor, matched),
    nextCursor: matched < rows.length ? `${matched}` : null,
  }));
}

async function showReview() {
  signIn();
  const empty = { items: [], wishes: [], removed: [], after: 0, upTo: 0, newest: 0, more: false };
  fakeServer.on("GET /sync", { ...empty, plan: "free", now: new Date().toISOString() });
  fakeServer.on("GET /imports", { imports: [] });
  await showScreens(ROUTES, `/import/${ID}/review`);
  await act(requestSync);
}

test("the review starts during matching, outlasts an outage, and keeps the owner's title and date", async () => {
  const dune = filmPackage({
    tmdbId: 841,
    title: "Dune",
    year: 1984,
    posterPath: null,
    genreIds: [],
  });
  const draft = { title: "Der Wüstenplanet", format: "VHS", createdAt: "2020-02-02T00:00:00.000Z" };
  const rows = [aRow(1, { verdict: "unsure", draft, candidates: [dune] }), aRow(2)];
  serverHas(rows, 1);
  await showReview();
  await press("Dune, 1984", "checkbox");
  expect(screen.getByText("Matching 1 of 2")).toBeTruthy();

  fakeServer.on("GET /imports/{id}", refusal("DATABASE_UNAVAILABLE"));
  await screen.findByText(/can't reach its database/);
  serverHas(rows);
  await screen.findByText("1 matched · 1 as typed", {}, { timeout: 5000 });
  await press("Add 2 items");
  expect(store.get(collectionStateAtom).items).toMatchObject([
    { ...draft, year: 1984, tmdbId: 841 },
    { title: "Disc 2", contents: [] },
  ]);
});

test("undo takes back the items, the wishes and what waits for Pro", async () => {
  serverHas(Array.from({ length: 153 }, (_, at) => aRow(at, at === 0 && { list: "wishes" })));
  await showReview();
  await press("Add 152 items and 1 wish");
  await press("Add 150 now, keep 2 waiting");
  fakeServer.on("GET /imports/{id}/edited", { titles: ["A", "B", "C", "D"] });
  await press("Undo this import");
  const { message } = await answerAlert("Undo import");
  expect(message).toMatch(/150 items and 1 wish.* 2 still waiting.* edited A, B, C and 1 more/);
  expect(store.get(collectionStateAtom)).toMatchObject({ items: [], wishes: [], unsaved: [] });
});
